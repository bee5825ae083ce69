import { listCoursesEndpoint, type Course } from '@car-wash/domain';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { EmptyState, QueryList, Screen } from '../../../ui';
import { useEndpointQuery, useIsManager } from '../../session';
import { StarterContentButton } from '../../starter-content/starter-content-button';
import { trainingStrings } from '../strings';
import { CourseRow } from './course-row';

const SECTIONS = ['assigned', 'available', 'completed'] as const;
const NO_DUE_DATE = '9999-12-31';

function getSection({ enrollment }: Course): (typeof SECTIONS)[number] {
  if (enrollment.passedAt !== null) return 'completed';
  return enrollment.isAssigned ? 'assigned' : 'available';
}

function sortCourses(courses: Course[]): Course[] {
  const getDueDate = ({ enrollment }: Course): string => enrollment.dueDate ?? NO_DUE_DATE;
  const coursesByDueDate = [...courses].sort((first, second) => getDueDate(first).localeCompare(getDueDate(second)));
  return SECTIONS.flatMap((section) => coursesByDueDate.filter((course) => getSection(course) === section));
}

export function CourseListScreen(): ReactElement {
  const t = useStrings(trainingStrings);
  const query = useEndpointQuery(listCoursesEndpoint, {});
  const isManager = useIsManager();
  const createAction = { label: t('newCourse'), icon: Plus, onPress: () => router.push('/courses/new') };

  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryList
        query={query}
        getItems={({ courses }) => sortCourses(courses)}
        getSectionTitle={(course) => t(getSection(course))}
        renderItem={(course) => <CourseRow course={course} />}
        empty={
          <EmptyState icon={GraduationCap} title={t('empty')} action={isManager ? createAction : undefined}>
            <StarterContentButton category="courses" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
