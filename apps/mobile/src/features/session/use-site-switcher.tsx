import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import type { HeaderAction } from '../../ui';
import { useCurrentSite } from './contexts';
import { SwitchSiteSheet } from './site-picker';
import { sessionStrings } from './strings';

/** Returns a header action that switches the current site, and its sheet. A member with one site gets no action. */
export function useSiteSwitcher(): { action: HeaderAction | false; sheet: ReactNode } {
  const t = useStrings(sessionStrings);
  const { activeSites } = useCurrentSite();
  const [isOpen, setIsOpen] = useState(false);
  return {
    action: activeSites.length > 1 && { label: t('switchSite'), icon: MapPin, onPress: () => setIsOpen(true) },
    sheet: isOpen && <SwitchSiteSheet onClose={() => setIsOpen(false)} />,
  };
}
