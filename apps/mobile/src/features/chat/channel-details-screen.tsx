import type { Channel, ChannelMember, MemberSummary } from '@car-wash/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { getFirstName, useLocale, useStrings } from '../../i18n';
import { Avatar, Icon, QueryList, Row, RowGroup, Screen, SwitchRow, Text, useFeedback, VStack } from '../../ui';
import { useRoleName, useRuntime } from '../session';
import { ChannelAvatar } from './channel-avatar';
import { setChannelBlockedCommand, setChannelMutedCommand } from './commands';
import { getChannelName } from './names';
import { chatStrings } from './strings';
import { useRouteChannel } from './use-channel';

const AVATAR_SIZE = 72;

function BlockRow({ channel, peer }: { channel: Channel; peer: MemberSummary }): ReactElement {
  const t = useStrings(chatStrings);
  const { outbox } = useRuntime();
  const { confirm } = useFeedback();
  const name = getFirstName(peer.name);

  async function toggleBlock(): Promise<void> {
    const confirmation = { title: t('blockTitle', { name }), message: t('blockDetail'), icon: Ban };
    if (
      channel.isBlocked ||
      (await confirm({ ...confirmation, confirmLabel: t('block', { name }), isDestructive: true }))
    ) {
      outbox.enqueue(setChannelBlockedCommand, { channelId: channel.id, isBlocked: !channel.isBlocked });
    }
  }

  return (
    <Row
      icon={Ban}
      iconTone={channel.isBlocked ? 'neutral' : 'danger'}
      title={t(channel.isBlocked ? 'unblock' : 'block', { name })}
      trailing={null}
      onPress={toggleBlock}
    />
  );
}

function ChannelSettings({ channel }: { channel: Channel }): ReactElement {
  const t = useStrings(chatStrings);
  const { language } = useLocale();
  const { outbox } = useRuntime();
  return (
    <VStack gap="xl">
      <VStack align="center" gap="md">
        <ChannelAvatar channel={channel} size={AVATAR_SIZE} />
        <VStack gap="xs">
          <Text variant="heading" isCentered>
            {getChannelName(channel, language)}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {t(channel.kind)}
          </Text>
        </VStack>
      </VStack>
      <RowGroup>
        <SwitchRow
          icon={BellOff}
          title={t('mute')}
          caption={t('muteDetail')}
          value={channel.isMuted}
          onChange={(isMuted) => outbox.enqueue(setChannelMutedCommand, { channelId: channel.id, isMuted })}
        />
        {channel.peer && <BlockRow channel={channel} peer={channel.peer} />}
      </RowGroup>
    </VStack>
  );
}

function MemberRow({ member }: { member: ChannelMember }): ReactElement {
  const t = useStrings(chatStrings);
  const getRoleName = useRoleName();
  const isSelf = member.id === useRuntime().memberId;
  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      caption={getRoleName(member)}
      trailing={isSelf ? t('you') : <Icon icon={MessageCircle} color="primary" />}
      onPress={isSelf ? undefined : () => router.push(`/chat/direct/${member.id}`)}
    />
  );
}

export function ChannelDetailsScreen(): ReactElement {
  const t = useStrings(chatStrings);
  const { channel, detailQuery } = useRouteChannel();

  if (channel?.kind === 'direct') {
    return (
      <Screen title={t('details')}>
        <ChannelSettings channel={channel} />
      </Screen>
    );
  }
  return (
    <Screen title={t('details')} isScrollable={false}>
      <QueryList
        query={detailQuery}
        header={channel && <ChannelSettings channel={channel} />}
        getItems={({ members }) => members}
        getSectionTitle={() => t('memberCount', { count: detailQuery.data?.members.length ?? 0 })}
        renderItem={(member) => <MemberRow member={member} />}
        empty={null}
      />
    </Screen>
  );
}
