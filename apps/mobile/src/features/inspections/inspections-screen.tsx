import {
  listUnmarkedInspectionItems,
  type Inspection,
  type InspectionTemplate,
  type SiteInspections,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useFormat, useStrings } from '../../i18n';
import {
  EmptyState,
  HStack,
  IconButton,
  Pill,
  QueryList,
  Row,
  Screen,
  Segments,
  SendingPill,
  useIsSmallScreen,
  VStack,
} from '../../ui';
import { ItemProgress } from '../checklists/item-frame';
import { checklistStrings } from '../checklists/strings';
import { useCurrentSite, useIsManager, useMembership, useRuntime } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { StarterContentButton } from '../starter-content/starter-content-button';
import { startInspectionCommand } from './commands';
import { InspectionHistory } from './inspection-history';
import { inspectionStrings } from './strings';
import { useIsInspectionSending, useSiteInspections } from './use-inspections';

const VIEWS = ['inspect', 'history'] as const;

function UnfinishedRow({ inspection }: { inspection: Inspection }): ReactElement {
  const format = useFormat();
  const isSending = useIsInspectionSending(inspection.id);
  const itemCount = inspection.items.length;
  return (
    <Row
      icon={ClipboardPen}
      title={inspection.title}
      caption={format.formatDayAndTime(inspection.startedAt)}
      onPress={() => router.push(`/inspections/${inspection.id}`)}
    >
      <ItemProgress doneCount={itemCount - listUnmarkedInspectionItems(inspection).length} itemCount={itemCount} />
      {isSending && <SendingPill />}
    </Row>
  );
}

function TemplateRow({ template }: { template: InspectionTemplate }): ReactElement {
  const t = useStrings(inspectionStrings);
  const tChecklists = useStrings(checklistStrings);
  const { system, systemClock } = useDevice();
  const { outbox } = useRuntime();
  const { member } = useMembership();
  const isManager = useIsManager();
  // Beside the edit button, the pill would leave a small screen no room for the title.
  const hasRoomForPill = !useIsSmallScreen() || !isManager;
  const siteId = useCurrentSite().site.id;
  const { id: templateId, title, items } = template;

  function startInspection(): void {
    const inspection: Inspection = {
      id: system.generateUuid(),
      templateId,
      siteId,
      title,
      items,
      inspectorId: member.id,
      inspectorName: member.name,
      status: 'in_progress',
      results: [],
      score: null,
      failCount: 0,
      startedAt: systemClock.getNow(),
      completedAt: null,
    };
    outbox.enqueue(
      startInspectionCommand,
      { inspectionId: inspection.id, templateId, siteId },
      { metadata: inspection },
    );
    router.push(`/inspections/${inspection.id}`);
  }

  return (
    <HStack gap="none">
      <VStack fills>
        <Row
          icon={ClipboardCheck}
          title={title}
          caption={tChecklists('itemCount', { count: items.length })}
          trailing={hasRoomForPill && <Pill tone="primary" label={t('startShort')} />}
          onPress={startInspection}
        />
      </VStack>
      {isManager && (
        <IconButton
          icon={Pencil}
          label={t('editNamed', { title })}
          onPress={() => router.push(`/inspections/templates/${templateId}`)}
        />
      )}
    </HStack>
  );
}

function listRows({ inspections, templates }: SiteInspections): (Inspection | InspectionTemplate)[] {
  return [...inspections.filter(({ status }) => status === 'in_progress'), ...templates];
}

export function InspectionsScreen(): ReactElement {
  const t = useStrings(inspectionStrings);
  const { site } = useCurrentSite();
  const siteSwitcher = useSiteSwitcher();
  const query = useSiteInspections();
  const params = useLocalSearchParams<{ view?: string }>();
  const [view, setView] = useState<(typeof VIEWS)[number]>(params.view === 'history' ? 'history' : 'inspect');
  const newTemplateAction = useIsManager()
    ? { label: t('newTemplate'), icon: Plus, onPress: () => router.push('/inspections/templates/new') }
    : undefined;

  return (
    <Screen
      title={t('title')}
      subtitle={site.name}
      isScrollable={false}
      actions={[siteSwitcher.action, newTemplateAction]}
      toolbar={
        <Segments choices={VIEWS.map((value) => ({ value, label: t(value) }))} value={view} onChange={setView} />
      }
    >
      {view === 'history' ? (
        <InspectionHistory startAction={{ label: t('startOne'), onPress: () => setView('inspect') }} />
      ) : (
        <QueryList
          query={query}
          getItems={listRows}
          getSectionTitle={(row) => t('status' in row ? 'inProgress' : 'startOne')}
          renderItem={(row) => ('status' in row ? <UnfinishedRow inspection={row} /> : <TemplateRow template={row} />)}
          empty={
            <EmptyState icon={ClipboardCheck} title={t('templatesEmpty')} action={newTemplateAction}>
              <StarterContentButton category="inspections" />
            </EmptyState>
          }
        />
      )}
      {siteSwitcher.sheet}
    </Screen>
  );
}
