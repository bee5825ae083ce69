import { ApiError, listCoursesEndpoint, type Course } from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { QueryContent, Screen, Skeleton } from '../../../ui';
import { useEndpointQuery, useRuntime } from '../../session';
import { trainingStrings } from '../strings';

interface RouteCourseProps {
  /** Returns null when the course lacks the lesson or the quiz that the route names. */
  children: (course: Course) => ReactElement | null;
}

/** Renders the screen of the route's `courseId` from the course list, or the loading, failed or missing state. */
export function RouteCourse({ children }: RouteCourseProps): ReactElement {
  const t = useStrings(trainingStrings);
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const { cache } = useRuntime();
  const query = useEndpointQuery(listCoursesEndpoint, {});
  const [hasRefetched, setHasRefetched] = useState(false);
  const course = query.data?.courses.find(({ id }) => id === courseId);
  const isMissing = query.data !== undefined && !course;

  // A notification can name a course that is newer than the cached list.
  useEffect(() => {
    if (isMissing) void cache.invalidateQueries([listCoursesEndpoint.name]).then(() => setHasRefetched(true));
  }, [isMissing, cache]);

  const screen = course && children(course);
  if (screen) return screen;

  const notFoundError = new ApiError(404, { code: 'not_found', message: `courseId=${courseId} lacks the route` });
  const error = course ? notFoundError : (query.error ?? (hasRefetched ? notFoundError : null));
  return (
    <Screen title={t('title')}>
      <QueryContent query={{ ...query, data: undefined, error }} skeleton={<Skeleton hasSummary rowCount={3} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
