export { LessonScreen as default } from '../../../../../features/training/learner/lesson-screen';
