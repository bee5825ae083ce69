import { listAssignedCoursesEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { RowGroup, Section } from '../../../ui';
import { useEndpointQuery } from '../../session';
import { trainingStrings } from '../strings';
import { CourseRow } from './course-row';

const MAX_ROW_COUNT = 3;

/** Home's list of assigned, unfinished courses. */
export function TrainingSection(): ReactNode {
  const t = useStrings(trainingStrings);
  const tCommon = useStrings(commonStrings);
  const { data } = useEndpointQuery(listAssignedCoursesEndpoint, {});
  // A course that was finished offline is still in the cached response.
  const courses = data?.courses.filter(({ enrollment }) => enrollment.passedAt === null) ?? [];
  if (courses.length === 0) return null;

  return (
    <Section title={t('title')} action={{ label: tCommon('seeAll'), onPress: () => router.push('/training') }}>
      <RowGroup>
        {courses.slice(0, MAX_ROW_COUNT).map((course) => (
          <CourseRow key={course.id} course={course} />
        ))}
      </RowGroup>
    </Section>
  );
}
