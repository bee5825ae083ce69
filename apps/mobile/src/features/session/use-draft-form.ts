import { useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm, type ZodForm } from '../../ui';
import { useRuntime } from './contexts';

export interface DraftForm<Values extends FieldValues, Output> extends ZodForm<Values, Output> {
  /** Whether the form opened with a stored draft. */
  isRestored: boolean;
  /** Deletes the draft and returns the form to its default values. */
  discardDraft(): void;
}

/** A form whose input is stored on every change, and deleted once it is submitted. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): DraftForm<Values, Output> {
  const { drafts } = useRuntime();
  const [storedValues] = useState(() => drafts.get<Partial<Values>>(draftKey));
  const form = useZodForm(schema, { ...defaultValues, ...storedValues });
  const { subscribe } = form;
  const isSubmittedRef = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => !isSubmittedRef.current && drafts.set(draftKey, values),
      }),
    [subscribe, drafts, draftKey],
  );

  return {
    ...form,
    isRestored: storedValues !== undefined,
    submit: (onValid) =>
      form.submit(async (values) => {
        await onValid(values);
        isSubmittedRef.current = true;
        drafts.remove(draftKey);
      }),
    discardDraft() {
      form.reset(defaultValues);
      drafts.remove(draftKey);
    },
  };
}
