import { expect, test } from '../support/flow-test';

const COURSE_TITLE = 'Loading cars';

async function addQuestion(manager, question, correctAnswer, wrongAnswer) {
  await manager.press('Add a question');
  await manager.fillField('Question', question);
  await manager.fillField('Answer 1', wrongAnswer);
  await manager.fillField('Answer 2', correctAnswer);
  await manager.press('Answer 2 is correct', 'radio');
}

async function authorCourse(manager) {
  await manager.press('New course');
  await manager.fillField('Title', COURSE_TITLE);
  await manager.press('Add lesson: Text');
  await manager.fillField('Lesson title', 'Look the car over');
  await manager.fillField('Lesson text', 'Check for loose trim.');
  await manager.press('Add lesson: Image');
  await manager.fillField('Lesson title', 'Line up the tire');
  await manager.press('Take photo');
  await expect(manager.getControl('Photo 1 of 1')).toBeVisible();
  await manager.press('Add lesson: Video');
  await manager.fillField('Lesson title', 'The four signals');
  await manager.press(/^Record$/);
  await expect(manager.getText('Video uploaded')).toBeVisible();
  await addQuestion(manager, 'Which gear?', 'Neutral', 'Park');
  await addQuestion(manager, 'Where do you stand?', 'Beside the lane', 'In front');
  await manager.press(/^Publish$/);
}

async function takeLessons(washer) {
  await washer.press('Start course');
  await expect(washer.getText('Check for loose trim.')).toBeVisible();
  await washer.press('Next lesson');
  await expect(washer.getControl('Enlarge the image').locator('img')).toHaveJSProperty('naturalWidth', 600);
  const videoResponse = washer.page.waitForResponse(/\.mp4\?/);
  await washer.press('Next lesson');
  expect((await videoResponse).status()).toBe(206);
  await expect(washer.getText('The four signals')).toBeVisible();
  await washer.press('Take the quiz');
}

async function answerQuiz(washer, firstAnswer, secondAnswer) {
  await washer.press(firstAnswer, 'radio');
  await washer.press(/^Next$/);
  await washer.press(secondAnswer, 'radio');
  await washer.press('Submit answers');
}

test('a manager authors and assigns a course, and a washer fails, retakes and passes it', async ({
  fixture,
  openPhone,
}) => {
  const manager = await openPhone(fixture.manager, '/courses');
  await authorCourse(manager);
  await manager.press(/^Assign$/);
  await manager.press('People', 'radio');
  await manager.press('People at Riverside');
  await manager.press('Ana Ruiz', 'checkbox');
  await manager.press(/^Done$/);
  await manager.press('Assign course');
  await expect(manager.getText('0/1')).toBeVisible();

  const washer = await openPhone(fixture.staff);
  await washer.press(COURSE_TITLE);
  await takeLessons(washer);
  await answerQuiz(washer, 'Park', 'Beside the lane');
  await expect(washer.getText('Not passed yet')).toBeVisible();
  await expect(washer.getText('Your answer: Park')).toBeVisible();

  await washer.press('Retake');
  await answerQuiz(washer, 'Neutral', 'Beside the lane');
  await expect(washer.getText('You passed')).toBeVisible();
  await washer.press(/^Done$/);
  await expect(washer.getText('Passed · 100%')).toBeVisible();
  await expect(manager.getText('Passed · 100%')).toBeVisible();
});
