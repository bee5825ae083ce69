import { listChannelsEndpoint, listMessageReportsEndpoint, matchesSearchText, sortChannels } from '@car-wash/domain';
import { router, useIsFocused } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement, type ReactNode } from 'react';
import { commonStrings, useLocale, useStrings } from '../../i18n';
import { EmptyState, QueryList, Row, RowGroup, Screen, SearchField } from '../../ui';
import { useEndpointQuery, useIsManager, useRuntime } from '../session';
import { ChannelRow } from './channel-row';
import { getChannelName } from './names';
import { chatStrings } from './strings';
import { getMessageDraftKey } from './use-message-draft';

function OpenReportsRow(): ReactNode {
  const t = useStrings(chatStrings);
  const reportCount = useEndpointQuery(listMessageReportsEndpoint, {}).data?.items.length ?? 0;
  if (reportCount === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={Flag}
        iconTone="warning"
        title={t('reports')}
        caption={t('reportCount', { count: reportCount })}
        onPress={() => router.push('/chat/reports')}
      />
    </RowGroup>
  );
}

export function ChannelListScreen(): ReactElement {
  const t = useStrings(chatStrings);
  const tCommon = useStrings(commonStrings);
  const { language } = useLocale();
  const { drafts } = useRuntime();
  const isManager = useIsManager();
  const query = useEndpointQuery(listChannelsEndpoint, {});
  const [searchText, setSearchText] = useState('');
  // Drafts are not observable. Returning from a thread renders again, which reads them.
  useIsFocused();
  const newMessageAction = { icon: SquarePen, label: t('newMessage'), onPress: () => router.push('/chat/new') };

  return (
    <Screen
      isTab
      title={t('title')}
      isScrollable={false}
      actions={[newMessageAction]}
      toolbar={<SearchField value={searchText} onChange={setSearchText} placeholder={t('searchChats')} />}
    >
      <QueryList
        query={query}
        getItems={({ channels }) =>
          sortChannels(channels).filter((channel) => matchesSearchText(searchText, getChannelName(channel, language)))
        }
        renderItem={(channel) => <ChannelRow channel={channel} draft={drafts.get(getMessageDraftKey(channel.id))} />}
        header={isManager && <OpenReportsRow />}
        empty={
          <EmptyState
            icon={searchText ? SearchX : MessageCircle}
            title={searchText ? tCommon('noMatches') : t('noChats')}
            action={newMessageAction}
          />
        }
      />
    </Screen>
  );
}
