import { createTestMember, createWorkspaceFixture } from '../../apps/server/test/support/factories';
import { CHEMICAL_COURSE, HEAT_COURSE, LOADING_COURSE } from '../../dev/demo/training-courses';
import { defineScreenshots } from '../support/screenshot-test';

const createNewMember = ({ server, workspace, sites }) =>
  createTestMember(server, workspace.id, { name: 'Noor Haddad', sites: [sites.oakStreet] });
const createEmptyWorkspaceManager = async ({ server }) => (await createWorkspaceFixture(server)).manager;

/** Returns the `route` and `url` of a shot. */
function showCourse(route, { title } = LOADING_COURSE, lessonIndex = 0) {
  async function buildUrl({ server }) {
    const course = await server.database
      .selectFrom('courses')
      .selectAll()
      .where('title', '=', title)
      .executeTakeFirst();
    return route.replace('[courseId]', course.id).replace('[lessonId]', course.lessons[lessonIndex].id);
  }
  return { route, url: buildUrl };
}

const showLesson = (lessonIndex) => ({
  ...showCourse('/training/[courseId]/lessons/[lessonId]', LOADING_COURSE, lessonIndex),
  member: createNewMember,
});
const quizShot = { ...showCourse('/training/[courseId]/quiz'), member: createNewMember };
const editorShot = { ...showCourse('/courses/[courseId]/edit'), member: 'dana' };
const assignShot = { ...showCourse('/courses/[courseId]/assign'), member: 'dana' };

function answerQuiz(optionIndexes) {
  return async (phone) => {
    for (const optionIndex of optionIndexes) {
      await phone.page.getByRole('radio').nth(optionIndex).click();
      await phone.press(/^(Next|Submit answers|Siguiente|Enviar respuestas)$/);
    }
  };
}

async function startStalledVideoUpload(phone) {
  await phone.page.evaluate(() => {
    window.previewDevice.files.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.42));
  });
  await phone.press('Add lesson: Video');
  await phone.press(/^Record$/);
}

defineScreenshots('training', [
  { name: 'list', route: '/training', member: 'ana', hasDark: true },
  { name: 'list-spanish', route: '/training', member: 'maria', language: 'es' },
  { name: 'list-empty', route: '/training', member: createEmptyWorkspaceManager },
  { name: 'list-error', route: '/training', member: 'ana', state: 'error' },
  { name: 'course', ...showCourse('/training/[courseId]'), member: 'ana', hasDark: true },
  { name: 'course-spanish', ...showCourse('/training/[courseId]'), member: 'maria', language: 'es' },
  { name: 'course-missing', ...showCourse('/training/[courseId]', HEAT_COURSE), member: 'ana' },
  { name: 'lesson-text', ...showLesson(0) },
  { name: 'lesson-image', ...showLesson(1), hasDark: true },
  { name: 'lesson-video', ...showLesson(2) },
  { name: 'lesson-video-offline', ...showLesson(1), state: 'offline', act: (phone) => phone.press('Next lesson') },
  { name: 'quiz', ...quizShot, act: (phone) => phone.press('Beside the lane', 'radio'), hasDark: true },
  {
    name: 'quiz-offline',
    ...showCourse('/training/[courseId]'),
    member: 'ana',
    state: 'offline',
    act: (phone) => phone.press(/^Quiz/),
  },
  { name: 'quiz-failed', ...quizShot, act: answerQuiz([0, 0, 1, 1]), hasLargeText: true },
  { name: 'quiz-failed-spanish', ...quizShot, language: 'es', act: answerQuiz([0, 0, 1, 1]) },
  { name: 'quiz-passed', ...quizShot, act: answerQuiz([1, 0, 2, 1]) },
]);

defineScreenshots('courses', [
  { name: 'list', route: '/courses', member: 'dana' },
  { name: 'list-empty', route: '/courses', member: createEmptyWorkspaceManager },
  { name: 'learners', ...showCourse('/courses/[courseId]', CHEMICAL_COURSE), member: 'dana', hasDark: true },
  { name: 'learners-spanish', ...showCourse('/courses/[courseId]'), member: 'dana', language: 'es' },
  { name: 'draft', ...showCourse('/courses/[courseId]', HEAT_COURSE), member: 'dana' },
  { name: 'assign', ...assignShot },
  { name: 'assign-spanish', ...assignShot, language: 'es' },
  { name: 'assign-people', ...assignShot, member: 'olivia', act: (phone) => phone.press('People', 'radio') },
  { name: 'new', route: '/courses/new', member: 'dana' },
  { name: 'new-invalid', route: '/courses/new', member: 'dana', act: (phone) => phone.press(/^Publish$/) },
  { name: 'new-spanish', route: '/courses/new', member: 'dana', language: 'es', height: 800 },
  { name: 'new-video-uploading', route: '/courses/new', member: 'dana', act: startStalledVideoUpload },
  { name: 'edit', ...editorShot, height: 1300 },
  { name: 'edit-image', ...editorShot, act: (phone) => phone.press(/^Line up/), hasDark: true },
  { name: 'edit-video', ...editorShot, act: (phone) => phone.press(/^The four signals/) },
  {
    name: 'edit-question-invalid',
    hasLargeText: true,
    ...showCourse('/courses/[courseId]/edit', HEAT_COURSE),
    member: 'dana',
    act: (phone) => phone.press(/^Publish$/),
  },
]);
