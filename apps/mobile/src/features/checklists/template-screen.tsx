import {
  archiveChecklistTemplateEndpoint,
  checklistKindSchema,
  checklistTemplateFieldsSchema,
  copyChecklistTemplateEndpoint,
  createChecklistTemplateEndpoint,
  getChecklistRunEndpoint,
  getChecklistTitle,
  getSiteChecklistsEndpoint,
  listChecklistReadingsEndpoint,
  listChecklistRunsEndpoint,
  updateChecklistTemplateEndpoint,
  type ChecklistItem,
  type ChecklistTemplate,
  type ChecklistTemplateFields,
} from '@car-wash/domain';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useDevice } from '../../device/context';
import { commonStrings, joinCaption, useLocale, useStrings } from '../../i18n';
import {
  ArchiveRow,
  ChoiceField,
  FormField,
  Row,
  RowGroup,
  SelectSheet,
  TextField,
  useCloseScreen,
  useFeedback,
} from '../../ui';
import { WeekdayField } from '../schedule/weekday-field';
import { RoleGuard, SiteField, useCurrentSite, useDraftForm, useRuntime, useSiteName } from '../session';
import { isDeepEqual } from './item-frame';
import { KIND_ICONS } from './run-rows';
import { checklistStrings } from './strings';
import { TemplateFormScreen, TemplateLoader } from './template-form-screen';
import { ChecklistItemSheet } from './template-item-sheet';
import { TemplateItemsField } from './template-items';
import { useRangeFormatter, useSiteChecklists } from './use-checklists';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const AFFECTED_QUERIES = [
  getSiteChecklistsEndpoint,
  getChecklistRunEndpoint,
  listChecklistRunsEndpoint,
  listChecklistReadingsEndpoint,
];

/** The form holds complete items, so its values have the schema's output type. */
const templateFormSchema = checklistTemplateFieldsSchema as z.ZodType<ChecklistTemplateFields, ChecklistTemplateFields>;

function TemplateActions({
  template,
  isEdited,
}: {
  template: ChecklistTemplate;
  isEdited: () => boolean;
}): ReactElement {
  const t = useStrings(checklistStrings);
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const { showSuccess, showError } = useFeedback();
  const closeScreen = useCloseScreen();
  const getSiteName = useSiteName();
  const otherSites = useCurrentSite().activeSites.filter(({ id }) => id !== template.siteId);
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const templateId = template.id;

  async function copyTemplate(siteId: string): Promise<void> {
    await writeOnline(
      copyChecklistTemplateEndpoint,
      { templateId, siteId, newTemplateId: system.generateUuid() },
      AFFECTED_QUERIES,
    );
    setIsChoosingSite(false);
    showSuccess(t('copied', { site: getSiteName(siteId) }));
  }

  async function archiveTemplate(): Promise<void> {
    await writeOnline(archiveChecklistTemplateEndpoint, { templateId }, AFFECTED_QUERIES);
    closeScreen(t('archived'));
  }

  return (
    <>
      <RowGroup>
        {otherSites.length > 0 && (
          <Row
            icon={Copy}
            title={t('copyToSite')}
            onPress={() => (isEdited() ? showError(t('saveBeforeCopy')) : setIsChoosingSite(true))}
          />
        )}
        <ArchiveRow
          label={t('archive')}
          question={t('archiveTitle')}
          message={t('archiveMessage')}
          onArchive={archiveTemplate}
        />
      </RowGroup>
      {isChoosingSite && (
        <SelectSheet
          title={t('copyToSite')}
          options={otherSites.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValues={[]}
          onSelect={copyTemplate}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </>
  );
}

function TemplateForm({ template }: { template: ChecklistTemplate | undefined }): ReactElement {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const formatRange = useRangeFormatter();
  const { language } = useLocale();
  const { site } = useCurrentSite();
  const { writeOnline } = useRuntime();
  const savedFields: ChecklistTemplateFields = template
    ? templateFormSchema.parse(template)
    : { siteId: site.id, kind: 'opening', name: '', weekdays: WEEKDAYS, items: [] };
  const form = useDraftForm(`checklist-template:${template?.id ?? 'new'}`, templateFormSchema, savedFields);
  const kind = useWatch({ control: form.control, name: 'kind' });

  function describeItem(item: ChecklistItem): string {
    return joinCaption(t(item.type), formatRange(item) || item.unit, !item.isRequired && tCommon('optional'));
  }

  const saveEndpoint = template ? updateChecklistTemplateEndpoint : createChecklistTemplateEndpoint;

  return (
    <TemplateFormScreen
      form={form}
      title={t(template ? 'editTemplate' : 'newTemplate')}
      savedTemplateId={template?.id}
      onSave={(input) => writeOnline(saveEndpoint, input, AFFECTED_QUERIES)}
    >
      <FormField form={form} name="siteId">
        {(field) => <SiteField {...field} />}
      </FormField>
      <FormField form={form} name="kind">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('kind')}
            choices={checklistKindSchema.options.map((value) => ({ value, label: t(value), icon: KIND_ICONS[value] }))}
          />
        )}
      </FormField>
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('name')}
            placeholder={getChecklistTitle({ kind, name: '' }, language)}
            isOptional
            returnKeyType="done"
          />
        )}
      </FormField>
      <FormField form={form} name="weekdays">
        {(field) => <WeekdayField {...field} label={t('weekdays')} />}
      </FormField>
      <FormField form={form} name="items">
        {(field) => (
          <TemplateItemsField
            {...field}
            describeItem={describeItem}
            renderItemSheet={(props) => <ChecklistItemSheet {...props} />}
          />
        )}
      </FormField>
      {template && <TemplateActions template={template} isEdited={() => !isDeepEqual(savedFields, form.getValues())} />}
    </TemplateFormScreen>
  );
}

export function ChecklistTemplateScreen(): ReactElement {
  const t = useStrings(checklistStrings);
  const query = useSiteChecklists();
  return (
    <RoleGuard minimumRole="manager">
      <TemplateLoader title={t('editTemplate')} query={query}>
        {(template) => <TemplateForm template={template} />}
      </TemplateLoader>
    </RoleGuard>
  );
}
