import {
  announcementFieldsSchema,
  announcementRoleSchema,
  createAnnouncementEndpoint,
  updateAnnouncementEndpoint,
  type Announcement,
  type AnnouncementFields,
} from '@car-wash/domain';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import {
  FormField,
  FormScreen,
  MultipleChoiceField,
  QueryGate,
  RowGroup,
  SwitchRow,
  TextField,
  useCloseScreen,
  useFeedback,
  useZodForm,
  type ZodForm,
} from '../../ui';
import { RoleGuard, useCurrentSite, useDraftForm, useRuntime } from '../session';
import { AudienceCount, AudienceSitesField } from './audience-fields';
import { announcementStrings } from './strings';
import { ANNOUNCEMENT_QUERIES, useAnnouncement } from './use-announcement';

interface FormFieldsProps {
  form: ZodForm<AnnouncementFields, AnnouncementFields>;
  bodyHint?: string;
}

function FormFields({ form, bodyHint }: FormFieldsProps): ReactElement {
  const t = useStrings(announcementStrings);
  const [siteIds, roles] = useWatch({ control: form.control, name: ['siteIds', 'roles'] });
  const roleChoices = announcementRoleSchema.options.map((value) => ({ value, label: t(value) }));
  return (
    <>
      <FormField form={form} name="title">
        {(field) => (
          <TextField
            {...field}
            label={t('title')}
            placeholder={t('titlePlaceholder')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('body')}
          />
        )}
      </FormField>
      <FormField form={form} name="body">
        {(field) => (
          <TextField {...field} label={t('body')} placeholder={t('bodyPlaceholder')} hint={bodyHint} multiline />
        )}
      </FormField>
      <FormField form={form} name="siteIds">
        {(field) => <AudienceSitesField {...field} />}
      </FormField>
      <FormField form={form} name="roles">
        {(field) => <MultipleChoiceField {...field} label={t('roles')} choices={roleChoices} />}
      </FormField>
      <AudienceCount siteIds={siteIds} roles={roles} />
      <FormField form={form} name="isPinned">
        {({ value, onChange }) => (
          <RowGroup>
            <SwitchRow icon={Pin} title={t('pin')} caption={t('pinHint')} value={value} onChange={onChange} />
          </RowGroup>
        )}
      </FormField>
    </>
  );
}

/** A restored draft can name a site that the manager has since lost, which no field would let them remove. */
function useLostSiteRemoval({ getValues, setValue }: FormFieldsProps['form']): void {
  const { site, activeSites } = useCurrentSite();
  useEffect(() => {
    const siteIds = getValues('siteIds');
    const activeSiteIds = siteIds.filter((siteId) => activeSites.some(({ id }) => id === siteId));
    if (activeSiteIds.length === siteIds.length) return;
    setValue('siteIds', activeSiteIds.length > 0 ? activeSiteIds : [site.id]);
  }, [site.id, activeSites, getValues, setValue]);
}

function NewAnnouncementForm(): ReactElement {
  const t = useStrings(announcementStrings);
  const { site } = useCurrentSite();
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const [announcementId] = useState(useDevice().system.generateUuid);
  const form = useDraftForm(`announcement:${site.id}`, announcementFieldsSchema, {
    title: '',
    body: '',
    siteIds: [site.id],
    roles: ['staff'],
    isPinned: false,
  });
  useLostSiteRemoval(form);

  async function postAnnouncement(fields: AnnouncementFields): Promise<void> {
    await writeOnline(createAnnouncementEndpoint, { announcementId, ...fields }, ANNOUNCEMENT_QUERIES);
    showSuccess(t('posted'));
    router.replace(`/announcements/${announcementId}`);
  }

  return (
    <FormScreen
      needsConnection
      hasDraft
      title={t('newAnnouncement')}
      form={form}
      submitLabel={t('post')}
      submitIcon={Megaphone}
      onSubmit={postAnnouncement}
    >
      <FormFields form={form} />
    </FormScreen>
  );
}

function EditAnnouncementForm({ announcement }: { announcement: Announcement }): ReactElement {
  const t = useStrings(announcementStrings);
  const tCommon = useStrings(commonStrings);
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const { id, title, body, siteIds, roles, isPinned } = announcement;
  const form = useZodForm(announcementFieldsSchema, { title, body, siteIds, roles, isPinned });

  async function saveAnnouncement(fields: AnnouncementFields): Promise<void> {
    await writeOnline(updateAnnouncementEndpoint, { announcementId: id, ...fields }, ANNOUNCEMENT_QUERIES);
    closeScreen(tCommon('saved'));
  }

  return (
    <FormScreen
      needsConnection
      title={t('editAnnouncement')}
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={saveAnnouncement}
    >
      <FormFields form={form} bodyHint={t('editHint')} />
    </FormScreen>
  );
}

export function NewAnnouncementScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <NewAnnouncementForm />
    </RoleGuard>
  );
}

export function EditAnnouncementScreen(): ReactElement {
  const t = useStrings(announcementStrings);
  const query = useAnnouncement();
  return (
    <RoleGuard minimumRole="manager">
      <QueryGate query={query} title={t('editAnnouncement')}>
        {(announcement) => <EditAnnouncementForm announcement={announcement} />}
      </QueryGate>
    </RoleGuard>
  );
}
