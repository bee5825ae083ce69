import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { commonStrings, useStrings } from '../i18n';
import { Button } from './button';
import { useFeedback } from './feedback';
import type { ZodForm } from './form';
import type { IconComponent } from './icon';
import { Notice } from './notice';
import { Screen, type ScreenProps } from './screen';

function useDiscardPrompt(): () => Promise<boolean> {
  const t = useStrings(commonStrings);
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    });
}

/** Asks before any navigation, swipe-back and Android back included, discards unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, isSafeToLeave: () => boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSafeToLeave() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}

/** Returns the close handler of a sheet that holds `form`. It asks before it discards unsaved input. */
export function useConfirmedClose<Values extends FieldValues, Output>(
  form: ZodForm<Values, Output>,
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useDiscardPrompt();
  const { isDirty } = useFormState({ control: form.control });
  return async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
}

export interface SubmitProps<Values extends FieldValues, Output> {
  form: ZodForm<Values, Output>;
  submitLabel: string;
  submitIcon?: IconComponent;
  onSubmit: (values: Output) => unknown;
}

/** The submit button, below the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  submitLabel,
  submitIcon,
  onSubmit,
}: SubmitProps<Values, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      <Button label={submitLabel} icon={submitIcon} isBusy={isSubmitting} onPress={() => form.submit(onSubmit)} />
    </>
  );
}

interface FormScreenProps<Values extends FieldValues, Output>
  extends Omit<ScreenProps, 'footer'>, SubmitProps<Values, Output> {
  /** A form with a draft keeps its input, so leaving it asks nothing. */
  hasDraft?: boolean;
  /** A secondary button below the submit button. */
  footer?: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>): ReactElement {
  const { form, submitLabel, submitIcon, onSubmit, hasDraft, footer, ...screenProps } = props;
  const { isDirty } = useFormState({ control: form.control });
  useDiscardConfirmation(isDirty && !hasDraft, () => form.isSafeToLeaveRef.current);
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <SubmitButton form={form} submitLabel={submitLabel} submitIcon={submitIcon} onSubmit={onSubmit} />
          {footer}
        </>
      }
    />
  );
}
