export { ManagedCourseListScreen as default } from '../../../features/training/manager/managed-course-list-screen';
