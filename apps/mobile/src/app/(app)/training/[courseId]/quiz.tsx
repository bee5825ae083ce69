export { QuizScreen as default } from '../../../../features/training/learner/quiz-screen';
