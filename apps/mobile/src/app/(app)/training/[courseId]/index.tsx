export { CourseScreen as default } from '../../../../features/training/learner/course-screen';
