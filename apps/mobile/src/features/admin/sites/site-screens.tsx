import { ApiError, setSiteArchivedEndpoint, type Site } from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { ArchiveRow, ErrorState, Introduction, Notice, Row, RowGroup, Screen, useCloseScreen } from '../../../ui';
import { RoleGuard, useMembership, useRuntime } from '../../session';
import { useSavedExit } from '../use-saved-exit';
import { SITE_QUERIES, SiteForm } from './site-form';
import { siteStrings } from './strings';

function SiteActions({ site: { id: siteId, name, isArchived } }: { site: Site }): ReactElement {
  const t = useStrings(siteStrings);
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();

  async function setArchived(willBeArchived: boolean): Promise<void> {
    await writeOnline(setSiteArchivedEndpoint, { siteId, isArchived: willBeArchived }, SITE_QUERIES);
    closeScreen(t(willBeArchived ? 'siteArchived' : 'siteRestored'));
  }

  return (
    <RowGroup>
      {isArchived ? (
        <Row icon={ArchiveRestore} title={t('restore')} trailing={null} onPress={() => setArchived(false)} />
      ) : (
        <ArchiveRow
          label={t('archive')}
          question={t('archiveTitle', { name })}
          message={t('archiveMessage')}
          onArchive={() => setArchived(true)}
        />
      )}
    </RowGroup>
  );
}

function SiteEditor(): ReactElement {
  const t = useStrings(siteStrings);
  const tCommon = useStrings(commonStrings);
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const { synchronize } = useRuntime();
  const exitScreen = useSavedExit();
  const site = useMembership().sites.find(({ id }) => id === siteId);

  if (!site) {
    const error = new ApiError(404, { code: 'not_found', message: `siteId=${siteId} is not in the membership` });
    return (
      <Screen title={t('editSite')}>
        <ErrorState error={error} onRetry={synchronize} />
      </Screen>
    );
  }
  return (
    <SiteForm
      site={site}
      title={t('editSite')}
      introduction={site.isArchived && <Notice tone="neutral" icon={Archive} message={t('archivedNote')} />}
      submitLabel={tCommon('save')}
      onSaved={exitScreen}
    >
      <SiteActions site={site} />
    </SiteForm>
  );
}

function SiteCreator(): ReactElement {
  const t = useStrings(siteStrings);
  return (
    <SiteForm
      title={t('newSite')}
      introduction={<Introduction icon={MapPin} message={t('introduction')} />}
      submitLabel={t('addSite')}
      onSaved={useSavedExit()}
    />
  );
}

export function EditSiteScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <SiteEditor />
    </RoleGuard>
  );
}

export function NewSiteScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <SiteCreator />
    </RoleGuard>
  );
}
