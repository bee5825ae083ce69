import {
  archiveInspectionTemplateEndpoint,
  createInspectionTemplateEndpoint,
  getSiteInspectionsEndpoint,
  inspectionItemSchema,
  inspectionTemplateFieldsSchema,
  updateInspectionTemplateEndpoint,
  type InspectionItem,
  type InspectionTemplate,
} from '@car-wash/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { ArchiveRow, FormField, Introduction, RowGroup, TextField, useCloseScreen, useZodForm } from '../../ui';
import { checklistStrings } from '../checklists/strings';
import { TemplateFormScreen, TemplateLoader } from '../checklists/template-form-screen';
import { ItemSheet, TemplateItemsField, type ItemSheetProps } from '../checklists/template-items';
import { RoleGuard, useDraftForm, useRuntime } from '../session';
import { inspectionStrings } from './strings';
import { useSiteInspections } from './use-inspections';

function InspectionItemSheet(props: ItemSheetProps<InspectionItem>): ReactElement {
  const tChecklists = useStrings(checklistStrings);
  const { system } = useDevice();
  const form = useZodForm(inspectionItemSchema, props.item ?? { id: system.generateUuid(), label: '' });
  return (
    <ItemSheet {...props} form={form}>
      <FormField form={form} name="label">
        {(field) => (
          <TextField
            {...field}
            label={tChecklists('itemLabel')}
            autoFocus={!props.item}
            returnKeyType="done"
            onSubmitEditing={() => form.submit(props.onSave)}
          />
        )}
      </FormField>
    </ItemSheet>
  );
}

function TemplateForm({ template }: { template: InspectionTemplate | undefined }): ReactElement {
  const t = useStrings(inspectionStrings);
  const tChecklists = useStrings(checklistStrings);
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const savedFields = { title: template?.title ?? '', items: template?.items ?? [] };
  const form = useDraftForm(
    `inspection-template:${template?.id ?? 'new'}`,
    inspectionTemplateFieldsSchema,
    savedFields,
  );

  async function archiveTemplate(templateId: string): Promise<void> {
    await writeOnline(archiveInspectionTemplateEndpoint, { templateId }, [getSiteInspectionsEndpoint]);
    closeScreen(tChecklists('archived'));
  }

  const saveEndpoint = template ? updateInspectionTemplateEndpoint : createInspectionTemplateEndpoint;

  return (
    <TemplateFormScreen
      form={form}
      title={t(template ? 'editTemplate' : 'newTemplate')}
      savedTemplateId={template?.id}
      onSave={(input) => writeOnline(saveEndpoint, input, [getSiteInspectionsEndpoint])}
    >
      {!template && <Introduction icon={ClipboardCheck} message={t('templateIntroduction')} />}
      <FormField form={form} name="title">
        {(field) => (
          <TextField
            {...field}
            label={t('templateTitle')}
            placeholder={t('templateTitleExample')}
            returnKeyType="done"
          />
        )}
      </FormField>
      <FormField form={form} name="items">
        {(field) => <TemplateItemsField {...field} renderItemSheet={(props) => <InspectionItemSheet {...props} />} />}
      </FormField>
      {template && (
        <RowGroup>
          <ArchiveRow
            label={tChecklists('archive')}
            question={t('archiveTitle')}
            message={t('archiveMessage')}
            onArchive={() => archiveTemplate(template.id)}
          />
        </RowGroup>
      )}
    </TemplateFormScreen>
  );
}

export function InspectionTemplateScreen(): ReactElement {
  const t = useStrings(inspectionStrings);
  const query = useSiteInspections();
  return (
    <RoleGuard minimumRole="manager">
      <TemplateLoader title={t('editTemplate')} query={query}>
        {(template) => <TemplateForm template={template} />}
      </TemplateLoader>
    </RoleGuard>
  );
}
