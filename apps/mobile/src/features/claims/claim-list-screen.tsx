import { claimStageSchema, listClaimsEndpoint, type ClaimStage } from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { Button, EmptyState, QueryList, Screen, SearchField, Segments, useDebouncedText } from '../../ui';
import { useEndpointQuery, useIsManager, useRuntime, useSiteName } from '../session';
import { ClaimRow } from './claim-row';
import { claimStrings } from './strings';

/** Returns `typedText` once typing pauses. The results of a search leave the cache when it ends. */
function useSearch(typedText: string): string {
  const { queryClient } = useRuntime().cache;
  const search = useDebouncedText(typedText.trim());
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: [listClaimsEndpoint.name, { search }] }),
    [queryClient, search],
  );

  return search;
}

export function ClaimListScreen(): ReactElement {
  const t = useStrings(claimStrings);
  const tCommon = useStrings(commonStrings);
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  const getSiteName = useSiteName();
  const isManager = useIsManager();
  const [stage, setStage] = useState<ClaimStage>('open');
  const [typedText, setTypedText] = useState('');
  const search = useSearch(typedText);
  const query = useEndpointQuery(listClaimsEndpoint, search ? { search, siteId } : { stage, siteId });
  const stageChoices = claimStageSchema.options.map((value) => ({ value, label: t(value) }));

  return (
    <Screen
      title={t('claims')}
      subtitle={siteId && getSiteName(siteId)}
      isScrollable={false}
      toolbar={
        <>
          {isManager && <SearchField value={typedText} onChange={setTypedText} placeholder={t('searchPlaceholder')} />}
          {!search && <Segments choices={stageChoices} value={stage} onChange={setStage} />}
        </>
      }
      footer={!typedText && <Button icon={Plus} label={t('newClaim')} onPress={() => router.push('/claims/new')} />}
    >
      <QueryList
        query={query}
        getItems={(page) => page.items}
        renderItem={(claim) => <ClaimRow claim={claim} />}
        empty={
          search ? (
            <EmptyState icon={SearchX} tone="neutral" title={tCommon('noMatches')} />
          ) : (
            <EmptyState icon={CarFront} title={t(stage === 'open' ? 'noOpenClaims' : 'noDecidedClaims')} />
          )
        }
      />
    </Screen>
  );
}
