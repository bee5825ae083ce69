export { NewCourseScreen as default } from '../../../features/training/manager/course-editor-screen';
