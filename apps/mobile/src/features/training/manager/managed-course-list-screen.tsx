import { listManagedCoursesEndpoint, type CourseStatus } from '@car-wash/domain';
import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { Button, EmptyState, QueryList, Row, Screen, Segments, type Choice } from '../../../ui';
import { RoleGuard, useEndpointQuery } from '../../session';
import { StarterContentButton } from '../../starter-content/starter-content-button';
import { CourseCover, useCourseSizeText } from '../course-parts';
import { trainingStrings } from '../strings';
import { courseManagerStrings } from './strings';

function ManagedCourseList(): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tTraining = useStrings(trainingStrings);
  const getSizeText = useCourseSizeText();
  const [status, setStatus] = useState<CourseStatus>('published');
  const query = useEndpointQuery(listManagedCoursesEndpoint, { status });
  const statusChoices: Choice<CourseStatus>[] = [
    { value: 'published', label: t('publishedCourses') },
    { value: 'draft', label: t('drafts') },
    { value: 'archived', label: t('archivedCourses') },
  ];

  return (
    <Screen
      title={tTraining('manageCourses')}
      isScrollable={false}
      toolbar={<Segments choices={statusChoices} value={status} onChange={setStatus} />}
      footer={<Button label={tTraining('newCourse')} icon={Plus} onPress={() => router.push('/courses/new')} />}
    >
      <QueryList
        query={query}
        getItems={({ items }) => items}
        renderItem={(course) => (
          <Row
            leading={<CourseCover course={course} />}
            title={course.title}
            caption={getSizeText(course)}
            onPress={() => router.push(`/courses/${course.id}`)}
          />
        )}
        empty={
          <EmptyState icon={BookOpenText} title={t(`empty_${status}`)}>
            {status === 'published' && <StarterContentButton category="courses" />}
          </EmptyState>
        }
      />
    </Screen>
  );
}

export function ManagedCourseListScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <ManagedCourseList />
    </RoleGuard>
  );
}
