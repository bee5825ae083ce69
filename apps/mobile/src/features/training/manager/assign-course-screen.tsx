import { assignCourseEndpoint, courseAudienceRoleSchema, type ManagedCourse } from '@car-wash/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { commonStrings, useFormat, useStrings } from '../../../i18n';
import {
  ChoiceField,
  DateField,
  FormField,
  FormScreen,
  MultipleChoiceField,
  MultipleSelectField,
  Notice,
  TextButton,
  useCloseScreen,
  useZodForm,
  type BoundField,
} from '../../../ui';
import { SiteField, useCurrentSite, useMemberOptions, useRuntime, useSiteMembers, useSiteName } from '../../session';
import { COURSE_QUERIES } from './course-queries';
import { RouteManagedCourse } from './route-managed-course';
import { courseManagerStrings } from './strings';

const assignmentFormSchema = assignCourseEndpoint.input
  .extend({ audience: z.enum(['groups', 'people']) })
  .refine(({ audience, siteIds }) => audience !== 'groups' || siteIds.length > 0, {
    path: ['siteIds'],
    error: 'course_sites_required',
  })
  .refine(({ audience, memberIds }) => audience !== 'people' || memberIds.length > 0, {
    path: ['memberIds'],
    error: 'course_people_required',
  })
  .transform(({ audience, ...input }) =>
    audience === 'people' ? { ...input, siteIds: [], roles: [] } : { ...input, memberIds: [] },
  );

/** Selects people at one site. A change of the site clears the selection, which the list could no longer show. */
function PeopleField(field: BoundField<string[]>): ReactElement {
  const t = useStrings(courseManagerStrings);
  const getSiteName = useSiteName();
  const [siteId, setSiteId] = useState(useCurrentSite().site.id);
  const options = useMemberOptions(useSiteMembers(siteId));

  function changeSite(newSiteId: string): void {
    if (newSiteId !== siteId) field.onChange([]);
    setSiteId(newSiteId);
  }

  return (
    <>
      <SiteField value={siteId} onChange={changeSite} />
      <MultipleSelectField
        {...field}
        label={t('peopleAt', { site: getSiteName(siteId) })}
        options={options}
        formatCount={(count) => t('selectedCount', { count })}
      />
    </>
  );
}

function AssignmentForm({ course }: { course: ManagedCourse }): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const { site, activeSites } = useCurrentSite();

  const form = useZodForm(assignmentFormSchema, {
    courseId: course.id,
    audience: 'groups',
    siteIds: [site.id],
    roles: [],
    memberIds: [],
    dueDate: null,
  });
  const audience = useWatch({ control: form.control, name: 'audience' });
  const audienceChoices = (['groups', 'people'] as const).map((value) => ({ value, label: t(value) }));
  const roleChoices = courseAudienceRoleSchema.options.map((value) => ({ value, label: tCommon(value) }));
  const siteOptions = activeSites.map(({ id, name }) => ({ value: id, label: name }));
  const formatCount = (count: number): string => t('selectedCount', { count });

  // `PeopleField` starts again at the current site, where an earlier selection may not be listed.
  function changeAudience(newAudience: typeof audience): void {
    if (newAudience !== audience) form.setValue('memberIds', []);
    form.setValue('audience', newAudience, { shouldDirty: true });
  }

  async function assignCourse(input: z.output<typeof assignmentFormSchema>): Promise<void> {
    await writeOnline(assignCourseEndpoint, input, COURSE_QUERIES);
    closeScreen(t('courseAssigned'));
  }

  return (
    <FormScreen
      needsConnection
      title={t('assignCourse')}
      subtitle={course.title}
      form={form}
      submitLabel={t('assignCourse')}
      onSubmit={assignCourse}
    >
      <FormField form={form} name="audience">
        {(field) => (
          <ChoiceField {...field} label={t('assignTo')} choices={audienceChoices} onChange={changeAudience} />
        )}
      </FormField>
      {audience === 'groups' ? (
        <>
          <FormField form={form} name="siteIds">
            {(field) => (
              <MultipleSelectField {...field} label={t('sites')} options={siteOptions} formatCount={formatCount} />
            )}
          </FormField>
          <FormField form={form} name="roles">
            {(field) => (
              <MultipleChoiceField {...field} label={t('roles')} hint={t('rolesHint')} choices={roleChoices} />
            )}
          </FormField>
        </>
      ) : (
        <FormField form={form} name="memberIds">
          {(field) => <PeopleField {...field} />}
        </FormField>
      )}
      <FormField form={form} name="dueDate">
        {(field) => (
          <>
            <DateField
              {...field}
              isOptional
              label={t('dueDate')}
              placeholder={t('noDueDate')}
              minimumDate={format.getToday()}
            />
            {field.value !== null && <TextButton label={t('removeDueDate')} onPress={() => field.onChange(null)} />}
          </>
        )}
      </FormField>
      <Notice tone="primary" icon={Bell} message={t('assignExplanation')} />
    </FormScreen>
  );
}

export function AssignCourseScreen(): ReactElement {
  const t = useStrings(courseManagerStrings);
  return (
    <RouteManagedCourse title={t('assignCourse')}>
      {({ course }) => <AssignmentForm course={course} />}
    </RouteManagedCourse>
  );
}
