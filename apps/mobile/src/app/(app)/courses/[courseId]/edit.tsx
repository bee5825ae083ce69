export { EditCourseScreen as default } from '../../../../features/training/manager/course-editor-screen';
