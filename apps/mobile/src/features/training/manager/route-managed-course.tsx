import type { ReactElement } from 'react';
import { QueryContent, Screen, Skeleton } from '../../../ui';
import { RoleGuard } from '../../session';
import { useManagedCourse, type ManagedCourseResponse } from './course-queries';

interface RouteManagedCourseProps {
  title: string;
  children: (response: ManagedCourseResponse) => ReactElement;
}

function ManagedCourseContent({ title, children }: RouteManagedCourseProps): ReactElement {
  const query = useManagedCourse();
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<Skeleton hasSummary />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

/** Renders a manager's screen for the route's `courseId`, or the forbidden, loading or failed state. */
export function RouteManagedCourse(props: RouteManagedCourseProps): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <ManagedCourseContent {...props} />
    </RoleGuard>
  );
}
