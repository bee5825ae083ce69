import type { TeamMember } from '@car-wash/domain';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { HStack, IconButton } from '../../ui';
import { profileStrings } from './strings';
import { usePhoneCall } from './use-phone-call';

export function ContactButtons({ member: { id, name, phone } }: { member: TeamMember }): ReactElement {
  const t = useStrings(profileStrings);
  const callPhone = usePhoneCall();
  return (
    <HStack gap="xs">
      {phone !== '' && (
        <IconButton
          icon={Phone}
          label={t('call', { name })}
          color="success"
          background="successMuted"
          onPress={() => callPhone(phone)}
        />
      )}
      <IconButton
        icon={MessageCircle}
        label={t('message', { name })}
        background="primaryMuted"
        onPress={() => router.push({ pathname: '/chat/direct/[memberId]', params: { memberId: id } })}
      />
    </HStack>
  );
}
