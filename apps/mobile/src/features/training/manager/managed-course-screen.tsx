import {
  enrollmentStatusSchema,
  getCoursePublishProblems,
  listCourseLearnersEndpoint,
  setCourseStatusEndpoint,
  type CourseStatus,
  type EnrollmentStatus,
  type ManagedCourse,
} from '@car-wash/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import {
  Button,
  Card,
  EmptyState,
  HStack,
  QueryList,
  Screen,
  SelectField,
  StatTile,
  SummaryHeading,
  useFeedback,
} from '../../../ui';
import { useEndpointQuery, useRuntime } from '../../session';
import { CourseCover, useCourseSizeText } from '../course-parts';
import { trainingStrings } from '../strings';
import { COURSE_QUERIES, type ManagedCourseResponse } from './course-queries';
import { LearnerRow } from './learner-row';
import { RouteManagedCourse } from './route-managed-course';
import { courseManagerStrings } from './strings';

function countLearners({ learnerCounts }: ManagedCourseResponse): number {
  return Object.values(learnerCounts).reduce((sum, count) => sum + count, 0);
}

function SummaryCard(response: ManagedCourseResponse): ReactElement {
  const t = useStrings(trainingStrings);
  const getSizeText = useCourseSizeText();
  const { course, learnerCounts } = response;
  const learnerCount = countLearners(response);
  return (
    <Card>
      <SummaryHeading picture={<CourseCover course={course} />} title={course.title} caption={getSizeText(course)} />
      {learnerCount > 0 && (
        <HStack wraps>
          <StatTile value={`${learnerCounts.passed}/${learnerCount}`} label={t('passed')} />
          <StatTile value={String(learnerCounts.in_progress)} label={t('in_progress')} />
          <StatTile
            value={String(learnerCounts.overdue)}
            label={t('overdue')}
            color={learnerCounts.overdue > 0 ? 'danger' : 'text'}
          />
        </HStack>
      )}
      {course.status === 'published' && (
        <Button
          variant="secondary"
          size="compact"
          icon={Eye}
          label={t('viewCourse')}
          onPress={() => router.push(`/training/${course.id}`)}
        />
      )}
    </Card>
  );
}

function useStatusChange(courseId: string): (status: CourseStatus, successMessage: string) => Promise<void> {
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  return async (status, successMessage) => {
    await writeOnline(setCourseStatusEndpoint, { courseId, status }, COURSE_QUERIES);
    showSuccess(successMessage);
  };
}

function PrimaryAction({ course }: { course: ManagedCourse }): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tCommon = useStrings(commonStrings);
  const changeStatus = useStatusChange(course.id);

  if (course.status === 'published') {
    return <Button label={t('assign')} icon={UserPlus} onPress={() => router.push(`/courses/${course.id}/assign`)} />;
  }
  if (course.status === 'archived') {
    return <Button variant="secondary" label={t('restore')} onPress={() => changeStatus('draft', tCommon('saved'))} />;
  }
  return Object.keys(getCoursePublishProblems(course)).length === 0 ? (
    <Button label={t('publish')} onPress={() => changeStatus('published', t('coursePublished'))} />
  ) : (
    <Button label={t('finishEditing')} icon={Pencil} onPress={() => router.push(`/courses/${course.id}/edit`)} />
  );
}

function LearnerReport(response: ManagedCourseResponse): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tTraining = useStrings(trainingStrings);
  const { confirm } = useFeedback();
  const { course } = response;
  const changeStatus = useStatusChange(course.id);
  const [filter, setFilter] = useState<EnrollmentStatus | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const query = useEndpointQuery(listCourseLearnersEndpoint, { courseId: course.id, status });
  const isEditable = course.status !== 'archived';
  const filterOptions = [
    { value: 'all' as const, label: t('all') },
    ...enrollmentStatusSchema.options.map((value) => ({ value, label: tTraining(value) })),
  ];

  async function archiveCourse(): Promise<void> {
    const confirmation = { title: t('archiveTitle'), message: t('archiveMessage'), confirmLabel: t('archive') };
    if (await confirm({ ...confirmation, icon: Archive, isDestructive: true }))
      await changeStatus('archived', t('courseArchived'));
  }

  return (
    <Screen
      title={t('course')}
      subtitle={t(course.status)}
      isScrollable={false}
      actions={[
        isEditable && { label: t('archive'), icon: Archive, onPress: archiveCourse },
        isEditable && {
          label: t('editCourse'),
          icon: Pencil,
          onPress: () => router.push(`/courses/${course.id}/edit`),
        },
      ]}
      footer={<PrimaryAction course={course} />}
    >
      <QueryList
        query={query}
        getItems={({ items }) => items.map((learner) => ({ ...learner, id: learner.member.id }))}
        renderItem={(learner) => <LearnerRow course={course} learner={learner} />}
        header={
          <>
            <SummaryCard {...response} />
            {(countLearners(response) > 0 || status) && (
              <SelectField label={t('show')} options={filterOptions} value={filter} onChange={setFilter} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Users}
            title={t(status ? 'noLearnersWithStatus' : 'noLearners')}
            message={course.status === 'draft' ? t('draftExplanation') : undefined}
          />
        }
      />
    </Screen>
  );
}

export function ManagedCourseScreen(): ReactElement {
  const t = useStrings(courseManagerStrings);
  return <RouteManagedCourse title={t('course')}>{(response) => <LearnerReport {...response} />}</RouteManagedCourse>;
}
