import type { LocalizedText } from '@car-wash/domain';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType, ReactElement } from 'react';
import type { IconComponent } from '../../../ui';
import { useCurrentSite } from '../../session';
import { StarterContentForm } from '../../starter-content/starter-content-form';
import { starterStrings } from '../../starter-content/strings';
import type { FormFrame } from '../form-frame';
import { SiteForm } from '../sites/site-form';
import { WorkspaceForm } from '../workspace/workspace-form';
import { PayStep } from './pay-step';
import { setupStrings } from './strings';
import { TeamStep } from './team-step';

export interface SetupStep {
  /** The last segment of the step's route. */
  key: string;
  icon: IconComponent;
  title: LocalizedText;
  detail: LocalizedText;
  /** A whole screen, which calls `onSaved` when the step is done. */
  Step: ComponentType<FormFrame>;
}

/** `workspace:create` has created the site with its name only. */
function SiteStep(frame: FormFrame): ReactElement {
  return <SiteForm {...frame} site={useCurrentSite().site} />;
}

function StarterContentStep(frame: FormFrame): ReactElement {
  return <StarterContentForm {...frame} isSkippable />;
}

const getText = setupStrings.getLocalizedText;

/** In order. Completing the last step ends the setup. */
export const SETUP_STEPS: [SetupStep, ...SetupStep[]] = [
  {
    key: 'business',
    icon: Building,
    title: getText('business'),
    detail: getText('businessDetail'),
    Step: WorkspaceForm,
  },
  { key: 'site', icon: MapPin, title: getText('site'), detail: getText('siteDetail'), Step: SiteStep },
  { key: 'pay', icon: Wallet, title: getText('pay'), detail: getText('payDetail'), Step: PayStep },
  {
    key: 'content',
    icon: PackagePlus,
    title: starterStrings.getLocalizedText('title'),
    detail: starterStrings.getLocalizedText('stepDetail'),
    Step: StarterContentStep,
  },
  { key: 'team', icon: UsersRound, title: getText('team'), detail: getText('teamDetail'), Step: TeamStep },
];

export function openSetupStep({ key }: SetupStep): void {
  router.push({ pathname: '/setup/[stepKey]', params: { stepKey: key } });
}
