import {
  MAX_INSPECTION_NOTE_LENGTH,
  type InspectionItem,
  type InspectionOutcome,
  type InspectionResult,
} from '@car-wash/domain';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStrings } from '../../i18n';
import { FieldError, HStack, IconButton, SPACING, Text, TextField, VStack } from '../../ui';
import { isDeepEqual, ItemFrame, type ItemHighlight } from '../checklists/item-frame';
import type { TypedTexts } from '../checklists/use-typed-texts';
import { PhotoField } from '../photos';
import { useRuntime } from '../session';
import { OutcomeButtons } from './outcomes';
import { inspectionStrings } from './strings';
import { TaskButton, type InspectionIdentity } from './task-button';

export interface ResultValues {
  outcome: InspectionOutcome | null;
  note: string;
  photoKeys: string[];
}

export function getResultValues({ outcome, note, photos }: InspectionResult): ResultValues {
  return { outcome, note, photoKeys: photos.map(({ key }) => key) };
}

interface InspectionItemCardProps {
  inspection: InspectionIdentity;
  item: InspectionItem;
  result: InspectionResult;
  highlight: ItemHighlight | null;
  typedTexts: TypedTexts;
  onSave: (item: InspectionItem, values: ResultValues) => void;
}

export const InspectionItemCard = memo(function InspectionItemCard(props: InspectionItemCardProps): ReactElement {
  const { inspection, item, result, highlight, typedTexts, onSave } = props;
  const t = useStrings(inspectionStrings);
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const captureId = `inspection:${inspection.id}:${item.id}`;
  // Only a mounted `PhotoField` receives a photo that is recovered after a restart.
  const hasRecoveredPhoto = useStore(useRuntime().uploads.store, ({ photos }) =>
    Object.values(photos).some(({ unclaimedTarget }) => unclaimedTarget?.captureId === captureId),
  );
  if (hasRecoveredPhoto && !isExpanded) setIsExpanded(true);
  const values = { ...getResultValues(result), note: typedNote ?? result.note };
  const showsDetails = isExpanded || result.outcome === 'fail' || values.note !== '' || result.photos.length > 0;

  function changeNote(note: string): void {
    typedTexts.set(item.id, note);
    setTypedNote(note);
    setIsExpanded(true);
  }

  function saveResult(changes: Partial<ResultValues>): void {
    typedTexts.delete(item.id);
    onSave(item, { ...values, ...changes });
  }

  function saveNote(): void {
    if (typedTexts.has(item.id)) saveResult({});
    setTypedNote(null);
  }

  return (
    <ItemFrame itemId={item.id} isFirst isLast highlight={highlight}>
      <VStack gap="md" style={styles.content}>
        <HStack>
          <Text variant="bodyStrong" style={styles.label}>
            {item.label}
          </Text>
          {!showsDetails && (
            <View style={styles.detailsButton}>
              <IconButton
                icon={MessageSquarePlus}
                label={t('addDetails', { label: item.label })}
                onPress={() => setIsExpanded(true)}
              />
            </View>
          )}
        </HStack>
        {highlight && <FieldError message={t('markFirst')} />}
        <OutcomeButtons label={item.label} value={result.outcome} onChange={(outcome) => saveResult({ outcome })} />
        {showsDetails && (
          <>
            <TextField
              label={t('note')}
              isOptional
              multiline
              maxLength={MAX_INSPECTION_NOTE_LENGTH}
              value={values.note}
              onChange={changeNote}
              onBlur={saveNote}
            />
            <PhotoField
              label={t('photos')}
              isOptional
              entity="inspection"
              captureId={captureId}
              value={values.photoKeys}
              savedPhotos={result.photos}
              onChange={(photoKeys) => saveResult({ photoKeys })}
            />
          </>
        )}
        <TaskButton
          inspection={inspection}
          item={item}
          result={{ ...result, note: values.note }}
          onBeforeCreate={saveNote}
        />
      </VStack>
    </ItemFrame>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  label: { flex: 1 },
  // The touch target is taller than the label.
  detailsButton: { margin: -SPACING.md, marginLeft: 0 },
});
