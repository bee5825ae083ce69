import {
  applyInspectionCompletion,
  getInspectionResult,
  inspectionSummarySchema,
  listUnmarkedInspectionItems,
  type Inspection,
  type InspectionItem,
} from '@car-wash/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { Button, goBack, Screen, useFeedback } from '../../ui';
import { ItemProgress, type ItemHighlight } from '../checklists/item-frame';
import { useTypedTexts, type TypedTexts } from '../checklists/use-typed-texts';
import { useRuntime, useSiteName } from '../session';
import { completeInspectionCommand, discardInspectionCommand, saveInspectionResultCommand } from './commands';
import { getResultValues, InspectionItemCard, type ResultValues } from './inspection-item';
import { inspectionStrings } from './strings';

/** The inspector's own unfinished inspection. Every change is saved, so leaving the screen loses nothing. */
export function InspectionEditor({ inspection }: { inspection: Inspection }): ReactElement {
  const t = useStrings(inspectionStrings);
  const { system, systemClock } = useDevice();
  const { outbox } = useRuntime();
  const { confirm, showSuccess } = useFeedback();
  const getSiteName = useSiteName();
  const [highlight, setHighlight] = useState<ItemHighlight | null>(null);
  const { id: inspectionId, siteId, inspectorId, title, items } = inspection;
  const unmarkedItems = listUnmarkedInspectionItems(inspection);

  const saveResult = useCallback(
    (item: InspectionItem, values: ResultValues) => {
      outbox.enqueue(
        saveInspectionResultCommand,
        { inspectionId, itemId: item.id, ...values },
        { metadata: { label: item.label } },
      );
    },
    [outbox, inspectionId],
  );

  function saveTypedNotes(texts: TypedTexts): void {
    for (const item of items) {
      const note = texts.get(item.id);
      if (note !== undefined) saveResult(item, { ...getResultValues(getInspectionResult(inspection, item.id)), note });
    }
    texts.clear();
  }
  const typedTexts = useTypedTexts(saveTypedNotes);

  function finishInspection(): void {
    saveTypedNotes(typedTexts);
    const [unmarkedItem] = unmarkedItems;
    if (unmarkedItem) {
      system.playHaptic('error');
      AccessibilityInfo.announceForAccessibility(`${t('markFirst')}: ${unmarkedItem.label}`);
      setHighlight({ itemId: unmarkedItem.id, attemptCount: (highlight?.attemptCount ?? 0) + 1 });
      return;
    }
    const summary = inspectionSummarySchema.parse(applyInspectionCompletion(inspection, systemClock.getNow()));
    outbox.enqueue(completeInspectionCommand, { inspectionId }, { metadata: summary });
    showSuccess(t('finished'));
  }

  async function discardInspection(): Promise<void> {
    const confirmation = { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: t('discard') };
    if (!(await confirm({ ...confirmation, cancelLabel: t('keep'), icon: Trash2, isDestructive: true }))) return;
    typedTexts.clear();
    outbox.enqueue(discardInspectionCommand, { inspectionId }, { metadata: { title } });
    goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={getSiteName(siteId)}
      actions={[{ label: t('discard'), icon: Trash2, onPress: discardInspection }]}
      toolbar={<ItemProgress doneCount={items.length - unmarkedItems.length} itemCount={items.length} />}
      footer={<Button label={t('finish')} onPress={finishInspection} />}
    >
      <View>
        {items.map((item) => (
          <InspectionItemCard
            key={item.id}
            inspection={{ id: inspectionId, siteId, inspectorId }}
            item={item}
            result={getInspectionResult(inspection, item.id)}
            highlight={highlight?.itemId === item.id && unmarkedItems.includes(item) ? highlight : null}
            typedTexts={typedTexts}
            onSave={saveResult}
          />
        ))}
      </View>
    </Screen>
  );
}
