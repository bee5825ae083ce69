import { unassignCourseEndpoint, type CourseLearner, type ManagedCourse } from '@car-wash/domain';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { Avatar, IconButton, Pill, Row, useFeedback } from '../../../ui';
import { useRuntime } from '../../session';
import { CourseProgress, EnrollmentPills } from '../course-parts';
import { trainingStrings } from '../strings';
import { COURSE_QUERIES } from './course-queries';
import { courseManagerStrings } from './strings';

export function LearnerRow({ course, learner }: { course: ManagedCourse; learner: CourseLearner }): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tTraining = useStrings(trainingStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();
  const { member, status, enrollment } = learner;
  const canUnassign = enrollment.isAssigned && status !== 'passed';

  async function unassignCourse(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('unassignTitle', { name: member.name }),
      message: t('unassignMessage'),
      confirmLabel: t('unassign'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeOnline(unassignCourseEndpoint, { courseId: course.id, memberId: member.id }, COURSE_QUERIES);
    showSuccess(t('unassigned'));
  }

  const unassignLabel = `${t('unassign')}: ${member.name}`;
  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      trailing={
        canUnassign && <IconButton icon={UserMinus} color="textMuted" label={unassignLabel} onPress={unassignCourse} />
      }
    >
      {status === 'in_progress' && <Pill tone="primary" label={tTraining(status)} />}
      {status === 'not_started' && <Pill label={tTraining(status)} />}
      <EnrollmentPills enrollment={enrollment} />
      <CourseProgress course={{ ...course, enrollment }} />
    </Row>
  );
}
