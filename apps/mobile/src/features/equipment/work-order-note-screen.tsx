import {
  workOrderCommentSchema,
  workOrderHoldNoteSchema,
  workOrderNoteSchema,
  type WorkOrder,
  type WorkOrderNote,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { FormField, FormScreen, goBack, QueryGate, Row, RowGroup, TextField } from '../../ui';
import { PhotoField } from '../photos';
import { useDraftForm } from '../session';
import { useWorkOrder } from './use-equipment';
import { EMPTY_NOTE, useWorkOrderActions } from './use-work-order-actions';
import { WorkOrderPicture } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const NOTE_FORMS = {
  comment: { schema: workOrderCommentSchema, actionKey: 'addComment', labelKey: 'comment', icon: MessageSquare },
  on_hold: { schema: workOrderHoldNoteSchema, actionKey: 'hold', labelKey: 'holdReason', icon: Pause },
  done: { schema: workOrderNoteSchema, actionKey: 'finish', labelKey: 'closingNote', icon: Check },
} as const;

type NoteKind = keyof typeof NOTE_FORMS;

function NoteForm({ workOrder, kind }: { workOrder: WorkOrder; kind: NoteKind }): ReactElement {
  const t = useStrings(workOrderStrings);
  const { addComment, changeStatus } = useWorkOrderActions(workOrder);
  const { schema, actionKey, labelKey, icon } = NOTE_FORMS[kind];
  const draftKey = `work-order:${kind}:${workOrder.id}`;
  const form = useDraftForm(draftKey, schema, EMPTY_NOTE);

  function submitNote(content: WorkOrderNote): void {
    if (kind === 'comment') addComment(content);
    else changeStatus(kind, content);
    goBack();
  }

  return (
    <FormScreen
      hasDraft
      title={t(actionKey)}

      form={form}
      submitLabel={t(actionKey)}
      submitIcon={icon}
      onSubmit={submitNote}
    >
      <RowGroup>
        <Row
          leading={<WorkOrderPicture workOrder={workOrder} />}
          title={workOrder.title}
          caption={workOrder.assetName}
        />
      </RowGroup>
      <FormField form={form} name="note">
        {(field) => (
          <TextField
            {...field}
            label={t(labelKey)}
            isOptional={kind === 'done'}
            autoFocus={kind !== 'done'}
            multiline
          />
        )}
      </FormField>
      <FormField form={form} name="photoKeys">
        {(field) => <PhotoField {...field} label={t('photos')} isOptional entity="work-order" captureId={draftKey} />}
      </FormField>
    </FormScreen>
  );
}

/** Takes a note and photos: for the change to the `status` parameter, or else as a comment. */
export function WorkOrderNoteScreen(): ReactElement {
  const t = useStrings(workOrderStrings);
  const { status } = useLocalSearchParams<{ status?: string }>();
  const kind = status === 'on_hold' || status === 'done' ? status : 'comment';
  return (
    <QueryGate query={useWorkOrder()} title={t(NOTE_FORMS[kind].actionKey)}>
      {(workOrder) => <NoteForm workOrder={workOrder} kind={kind} />}
    </QueryGate>
  );
}
