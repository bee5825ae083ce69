import {
  archiveInspectionTemplateEndpoint,
  createInspectionTemplateEndpoint,
  getSiteInspectionsEndpoint,
  inspectionItemSchema,
  inspectionTemplateFieldsSchema,
  updateInspectionTemplateEndpoint,
  type InspectionItem,
  type InspectionTemplate,
  type InspectionTemplateFields,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { FormField, FormScreen, Row, RowGroup, TextField, useCloseScreen, useFeedback, useZodForm } from '../../ui';
import { checklistStrings } from '../checklists/strings';
import {
  ItemSheet,
  RestoredDraftNotice,
  TemplateItemsField,
  TemplateLoader,
  type ItemSheetProps,
} from '../checklists/template-editor';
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
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const { confirm } = useFeedback();
  const closeScreen = useCloseScreen();
  const [templateId] = useState(() => template?.id ?? system.generateUuid());
  const savedFields = { title: template?.title ?? '', items: template?.items ?? [] };
  const form = useDraftForm(
    `inspection-template:${template?.id ?? 'new'}`,
    inspectionTemplateFieldsSchema,
    savedFields,
  );

  async function saveTemplate(fields: InspectionTemplateFields): Promise<void> {
    const endpoint = template ? updateInspectionTemplateEndpoint : createInspectionTemplateEndpoint;
    await writeOnline(endpoint, { templateId, ...fields }, [getSiteInspectionsEndpoint]);
    closeScreen(tCommon('saved'));
  }

  async function archiveTemplate(): Promise<void> {
    const confirmation = {
      title: t('archiveTitle'),
      message: t('archiveMessage'),
      confirmLabel: tChecklists('archive'),
    };
    if (!(await confirm({ ...confirmation, icon: Archive, isDestructive: true }))) return;
    await writeOnline(archiveInspectionTemplateEndpoint, { templateId }, [getSiteInspectionsEndpoint]);
    closeScreen(tChecklists('archived'));
  }

  return (
    <FormScreen
      hasDraft
      needsConnection
      form={form}
      title={t(template ? 'editTemplate' : 'newTemplate')}
      submitLabel={tCommon('save')}
      onSubmit={saveTemplate}
    >
      <RestoredDraftNotice form={form} />
      <FormField form={form} name="title">
        {(field) => <TextField {...field} label={t('templateTitle')} returnKeyType="done" />}
      </FormField>
      <FormField form={form} name="items">
        {(field) => <TemplateItemsField {...field} renderItemSheet={(props) => <InspectionItemSheet {...props} />} />}
      </FormField>
      {template && (
        <RowGroup>
          <Row
            icon={Archive}
            iconTone="danger"
            title={tChecklists('archive')}
            titleColor="danger"
            trailing={null}
            onPress={archiveTemplate}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function InspectionTemplateScreen(): ReactElement {
  const t = useStrings(inspectionStrings);
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const query = useSiteInspections();
  return (
    <RoleGuard minimumRole="manager">
      <TemplateLoader title={t('editTemplate')} query={query} templateId={templateId}>
        {(template) => <TemplateForm template={template} />}
      </TemplateLoader>
    </RoleGuard>
  );
}
