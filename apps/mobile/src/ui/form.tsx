import { ApiError, getInputProblems, type Language } from '@car-wash/domain';
import { useRef, type ReactElement, type RefObject } from 'react';
import {
  get,
  set,
  useController,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';
import { useDevice } from '../device/context';
import { describeError, describeInputProblem, useLocale } from '../i18n';
import { useFeedback } from './feedback';
import type { FieldProps } from './field';
import { useIsMountedRef } from './use-is-mounted-ref';

export interface ZodForm<Values extends FieldValues, Output = unknown> extends UseFormReturn<Values, unknown, Output> {
  /** Validates, then runs `onValid`. A thrown error appears beside its fields, or as `errors.root`. */
  submit(onValid: (values: Output) => unknown): Promise<void>;
  /** True while leaving the screen loses nothing: from a valid submission until it fails. */
  isSafeToLeaveRef: RefObject<boolean>;
}

function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  language: Language,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const [path, problem] of Object.entries(getInputProblems(result.error))) {
      const isChoiceMissing = problem.code === 'invalid_value' && (get(values, path) ?? '') === '';
      set(errors, path, {
        type: problem.code,
        message: describeInputProblem(isChoiceMissing ? { code: 'required' } : problem, language),
      });
    }
    return { values: {}, errors };
  };
}

/** A form that validates with a schema built from the endpoint's contract, and translates its errors. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): ZodForm<Values, Output> {
  const { language } = useLocale();
  const { system } = useDevice();
  const form = useForm<Values, unknown, Output>({ defaultValues, resolver: createResolver(schema, language) });
  const { showError } = useFeedback();
  const isSafeToLeaveRef = useRef(false);
  const isMountedRef = useIsMountedRef();

  function showSubmitError(error: unknown): void {
    // The member can leave the form during a slow request.
    if (!isMountedRef.current) return showError(error);
    system.playHaptic('error');
    AccessibilityInfo.announceForAccessibility(describeError(error, language));
    if (!(error instanceof ApiError)) system.reportError(error);
    const apiFields = error instanceof ApiError ? (error.fields ?? {}) : {};
    const fieldErrors = Object.entries(apiFields).filter(([path]) => get(form.getValues(), path) !== undefined);
    for (const [path, code] of fieldErrors) {
      form.setError(
        path as FieldPath<Values>,
        { message: describeInputProblem({ code }, language) },
        { shouldFocus: true },
      );
    }
    if (fieldErrors.length === 0) form.setError('root', { message: describeError(error, language) });
  }

  function submit(onValid: (values: Output) => unknown): Promise<void> {
    return form.handleSubmit(
      async (values) => {
        isSafeToLeaveRef.current = true;
        try {
          await onValid(values);
        } catch (error) {
          isSafeToLeaveRef.current = false;
          showSubmitError(error);
        }
      },
      () => system.playHaptic('error'),
    )();
  }

  return { ...form, submit, isSafeToLeaveRef };
}

export interface BoundField<Value> extends Pick<FieldProps, 'error' | 'focusRef'> {
  value: Value;
  onChange: (value: Value) => void;
}

interface FormFieldProps<Values extends FieldValues, Output, Name extends FieldPath<Values>> {
  form: ZodForm<Values, Output>;
  name: Name;
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactElement;
}

/** Binds one value of a form to any field component. Typing renders only this field. */
export function FormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  form,
  name,
  children,
}: FormFieldProps<Values, Output, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref: focusRef } = field;
  return children({ value, onChange, focusRef, error: fieldState.error?.message });
}
