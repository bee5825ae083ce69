export { AssignCourseScreen as default } from '../../../../features/training/manager/assign-course-screen';
