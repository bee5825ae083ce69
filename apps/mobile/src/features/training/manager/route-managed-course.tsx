import type { ReactElement } from 'react';
import { QueryGate } from '../../../ui';
import { RoleGuard } from '../../session';
import { useManagedCourse, type ManagedCourseResponse } from './course-queries';

interface RouteManagedCourseProps {
  title: string;
  children: (response: ManagedCourseResponse) => ReactElement;
}

function ManagedCourseContent({ title, children }: RouteManagedCourseProps): ReactElement {
  return (
    <QueryGate query={useManagedCourse()} title={title}>
      {children}
    </QueryGate>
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
