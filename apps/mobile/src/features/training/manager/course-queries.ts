import {
  getManagedCourseEndpoint,
  listAssignedCoursesEndpoint,
  listCourseLearnersEndpoint,
  listCoursesEndpoint,
  listManagedCoursesEndpoint,
  listSiteTrainingEndpoint,
  type EndpointResponse,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEndpointQuery, type EndpointQuery } from '../../session';

export type ManagedCourseResponse = EndpointResponse<typeof getManagedCourseEndpoint>;

/** The queries that a manager's write can change. */
export const COURSE_QUERIES = [
  listManagedCoursesEndpoint,
  getManagedCourseEndpoint,
  listCourseLearnersEndpoint,
  listCoursesEndpoint,
  listAssignedCoursesEndpoint,
  listSiteTrainingEndpoint,
];

/** Returns the query of the route's `courseId`. */
export function useManagedCourse(): EndpointQuery<ManagedCourseResponse> {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return useEndpointQuery(getManagedCourseEndpoint, { courseId });
}
