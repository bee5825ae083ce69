import { ApiError } from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { FormScreen, QueryContent, Screen, useCloseScreen, type QueryState, type ZodForm } from '../../ui';
import { RestoredDraftNotice } from '../session';

// The frame of the checklist and the inspection template editors.

interface Draft {
  isRestored: boolean;
  discardDraft(): void;
}

interface TemplateFormScreenProps<Values extends FieldValues, Fields> {
  title: string;
  form: ZodForm<Values, Fields> & Draft;
  /** Undefined for a new template, which keeps one generated id over retries. */
  savedTemplateId: string | undefined;
  onSave: (input: Fields & { templateId: string }) => Promise<unknown>;
  children: ReactNode;
}

export function TemplateFormScreen<Values extends FieldValues, Fields>({
  title,
  form,
  savedTemplateId,
  onSave,
  children,
}: TemplateFormScreenProps<Values, Fields>): ReactElement {
  const t = useStrings(commonStrings);
  const { system } = useDevice();
  const closeScreen = useCloseScreen();
  const [templateId] = useState(() => savedTemplateId ?? system.generateUuid());

  async function saveTemplate(fields: Fields): Promise<void> {
    await onSave({ ...fields, templateId });
    closeScreen(t('saved'));
  }

  return (
    <FormScreen hasDraft needsConnection form={form} title={title} submitLabel={t('save')} onSubmit={saveTemplate}>
      <RestoredDraftNotice isRestored={form.isRestored} onDiscard={form.discardDraft} />
      {children}
    </FormScreen>
  );
}

interface TemplateLoaderProps<Template> {
  title: string;
  query: QueryState<{ templates: Template[] }>;
  /** `template` is undefined when the route has no `templateId`. */
  children: (template: Template | undefined) => ReactElement;
}

/** Keeps the template that it found, so that the editor stays mounted while a save moves or archives it. */
export function TemplateLoader<Template extends { id: string }>({
  title,
  query,
  children,
}: TemplateLoaderProps<Template>): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const listedTemplate = query.data?.templates.find(({ id }) => id === templateId);
  const [template, setTemplate] = useState(listedTemplate);
  if (listedTemplate && !template) setTemplate(listedTemplate);
  if (templateId === undefined || template) return children(template);

  const notFoundError = new ApiError(404, { code: 'not_found', message: `templateId=${templateId} is not listed` });
  return (
    <Screen title={title}>
      <QueryContent query={{ ...query, data: undefined, error: query.data ? notFoundError : query.error }}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
