import { timesheetNoteSchema } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { getFirstName, useStrings } from '../../i18n';
import {
  FormField,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useConfirmedClose,
  useZodForm,
  type BoundField,
} from '../../ui';
import { timesheetStrings } from './strings';

const noteFormSchema = z.object({ note: timesheetNoteSchema });

export function NoteField({ memberName, ...field }: BoundField<string> & { memberName: string }): ReactElement {
  const t = useStrings(timesheetStrings);
  const hint = t('noteHint', { name: getFirstName(memberName) });
  return <TextField {...field} multiline label={t('note')} hint={hint} autoCapitalize="sentences" />;
}

interface NoteSheetProps {
  /** Also the label of the submit button. */
  title: string;
  /** Names the consequence. */
  message: string;
  memberName: string;
  onSubmit: (note: string) => Promise<void>;
  onClose: () => void;
}

/** Confirms an action that removes hours, and asks for its required note. */
export function NoteSheet({ title, message, memberName, onSubmit, onClose }: NoteSheetProps): ReactElement {
  const form = useZodForm(noteFormSchema, { note: '' });
  const closeSheet = useConfirmedClose(form, onClose);

  async function submitNote({ note }: { note: string }): Promise<void> {
    await onSubmit(note);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={<SubmitButton form={form} submitLabel={title} onSubmit={submitNote} />}
    >
      <Text color="textMuted">{message}</Text>
      <FormField form={form} name="note">
        {(field) => <NoteField {...field} memberName={memberName} />}
      </FormField>
    </Sheet>
  );
}
