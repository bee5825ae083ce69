import type { CourseSummary } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, SendingPill } from '../../../ui';
import { useIsSending } from '../../session';
import { getCoursePartitionKey } from '../commands';
import { CourseCover, CourseProgress, EnrollmentPills, useCourseSizeText } from '../course-parts';

export function CourseRow({ course }: { course: CourseSummary }): ReactElement {
  const getSizeText = useCourseSizeText();
  const isSending = useIsSending(getCoursePartitionKey(course.id));
  return (
    <Row
      leading={<CourseCover course={course} />}
      title={course.title}
      caption={getSizeText(course)}
      onPress={() => router.push(`/training/${course.id}`)}
    >
      <CourseProgress course={course} />
      <EnrollmentPills enrollment={course.enrollment} />
      {isSending && <SendingPill />}
    </Row>
  );
}
