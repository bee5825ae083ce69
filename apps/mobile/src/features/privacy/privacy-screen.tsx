import { getPrivacyDetailsEndpoint, type PrivacyDetails } from '@car-wash/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { Avatar, Introduction, QueryContent, Row, RowGroup, Screen, Section, Skeleton, useFeedback } from '../../ui';
import { usePhoneCall } from '../profile/use-phone-call';
import { useEndpointQuery, useMembership } from '../session';
import { DeleteDataRow } from './delete-data-row';
import { privacyStrings } from './strings';

const COLLECTED_DATA = [
  { key: 'profile', icon: UserRound },
  { key: 'location', icon: MapPin },
  { key: 'hours', icon: Clock },
  { key: 'messages', icon: MessageCircle },
  { key: 'reports', icon: TriangleAlert },
  { key: 'work', icon: ClipboardCheck },
  { key: 'phone', icon: Smartphone },
] as const;

function ContactCard({ contact }: { contact: PrivacyDetails['contacts'][number] }): ReactElement {
  const t = useStrings(privacyStrings);
  const { system } = useDevice();
  const { showError } = useFeedback();
  const callPhone = usePhoneCall();
  const { name, email, phone } = contact;
  const writeMail = (): Promise<void> =>
    system.openUrl(`mailto:${email}`).catch(() => showError(t('noMailApp', { email })));

  return (
    <RowGroup>
      <Row leading={<Avatar member={contact} />} title={name} caption={t('owner')} />
      <Row icon={Mail} iconTone="neutral" title={t('mailContact')} caption={email} onPress={writeMail} />
      {phone !== '' && (
        <Row
          icon={Phone}
          iconTone="neutral"
          title={t('callContact')}
          caption={phone}
          onPress={() => callPhone(phone)}
        />
      )}
    </RowGroup>
  );
}

export function PrivacyScreen(): ReactElement {
  const t = useStrings(privacyStrings);
  const { workspace } = useMembership();
  const query = useEndpointQuery(getPrivacyDetailsEndpoint, {});
  return (
    <Screen title={t('privacy')} onRefresh={query.refetch}>
      <Introduction icon={ShieldCheck} title={t('summaryTitle', { business: workspace.name })} message={t('summary')} />
      <Section title={t('whoSees')}>
        <RowGroup>
          {COLLECTED_DATA.map(({ key, icon }) => (
            <Row key={key} icon={icon} title={t(key)} caption={t(`${key}Detail`)} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('contact')}>
        <QueryContent query={query} skeleton={<Skeleton rowCount={2} />}>
          {({ contacts }) => contacts.map((contact) => <ContactCard key={contact.id} contact={contact} />)}
        </QueryContent>
      </Section>
      <DeleteDataRow />
    </Screen>
  );
}
