export { CourseListScreen as default } from '../../../features/training/learner/course-list-screen';
