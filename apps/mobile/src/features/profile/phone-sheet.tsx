import { phoneSchema } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { commonStrings, useStrings } from '../../i18n';
import { FormField, Sheet, SubmitButton, TextField, useConfirmedClose, useFeedback, useZodForm } from '../../ui';
import { useMembership, useRuntime } from '../session';
import { updateProfileCommand } from './commands';
import { profileStrings } from './strings';

const phoneFormSchema = z.object({ phone: phoneSchema });

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings(profileStrings);
  const tCommon = useStrings(commonStrings);
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const form = useZodForm(phoneFormSchema, { phone: useMembership().member.phone });
  const closeSheet = useConfirmedClose(form, onClose);

  function savePhone(changes: { phone: string }): void {
    outbox.enqueue(updateProfileCommand, changes);
    onClose();
    showSuccess(tCommon('saved'));
  }

  return (
    <Sheet
      title={t('phone')}
      onClose={closeSheet}
      footer={<SubmitButton form={form} submitLabel={tCommon('save')} onSubmit={savePhone} />}
    >
      <FormField form={form} name="phone">
        {(field) => (
          <TextField
            {...field}
            label={t('phoneNumber')}
            hint={t('phoneHint')}
            inputMode="tel"
            autoComplete="tel"
            autoFocus
          />
        )}
      </FormField>
    </Sheet>
  );
}
