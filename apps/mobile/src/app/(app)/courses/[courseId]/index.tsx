export { ManagedCourseScreen as default } from '../../../../features/training/manager/managed-course-screen';
