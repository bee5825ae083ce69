import { randomUUID } from 'node:crypto';
import {
  BYTES_PER_MEGABYTE,
  getManagedCourseEndpoint,
  listCourseLearnersEndpoint,
  listCoursesEndpoint,
  listManagedCoursesEndpoint,
  requestUploadUrlEndpoint,
  saveCourseEndpoint,
} from '@car-wash/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildLesson, buildQuestion, createTestCourse } from '../../../server/test/support/courses';
import { getPhotoFileName } from '../../src/device/files';
import sampleMedia from '../fakes/sample-media.json';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  navigateTo,
  press,
  restartApp,
  server,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let staff, manager, owner;

beforeEach(async () => {
  ({ staff, manager, owner } = await backend.createWorkspaceFixture(server));
});

const getEnrollment = async () => (await staff.call(listCoursesEndpoint, {})).courses[0].enrollment;
const getSavedCourse = async ({ courseId }) => (await manager.call(getManagedCourseEndpoint, { courseId })).course;

async function createVideoLesson() {
  const mediaKey = `ws/${manager.workspaceId}/course/${randomUUID().slice(0, 21)}.mp4`;
  const { url } = await manager.call(requestUploadUrlEndpoint, { key: mediaKey, byteCount: 12 });
  await backend.transport.fetch(url, { method: 'PUT', body: '\0\0\0\x0cftypmp42' });
  return buildLesson({ kind: 'video', mediaKey });
}

describe('learner', () => {
  test('lessons that were never opened work offline, and their progress arrives later', async () => {
    const mediaKey = await backend.createUploadedPhoto(server, manager, 'course');
    const lessons = [buildLesson(), buildLesson({ kind: 'image', mediaKey })];
    const { courseId } = await createTestCourse(manager, { lessons, quiz: [] });
    const device = await launchAppAs(staff);
    await waitFor(() => expect(device.files.getFileUri(getPhotoFileName(mediaKey))).not.toBeNull());
    changeDeviceSettings(device, { isOnline: false });

    navigateTo(`/training/${courseId}`);
    for (const label of ['Start course', 'Next lesson', 'Finish course']) await press(label);
    await screen.findByText('Passed');
    changeDeviceSettings(device, { isOnline: true });
    await waitUntilOutboxIsEmpty(device);

    expect((await getEnrollment()).passedAt).not.toBeNull();
  });

  test('a video resumes where it was left, after a restart', async () => {
    const { courseId } = await createTestCourse(manager, { lessons: [await createVideoLesson()] });
    const device = await launchAppAs(staff, `/training/${courseId}`);
    await press('Start course');
    fireEvent(await screen.findByTestId('video-player'), 'positionChange', 17.6);
    await press('Back');
    await waitFor(async () => expect((await getEnrollment()).resumeSeconds).toBe(17));

    await restartApp(device, `/training/${courseId}`);
    await press('Continue');

    expect(await screen.findByTestId('video-player')).toHaveProp('startSeconds', 17);
  });

  test("six minutes of playback in Android's fullscreen activity do not lock the app", async () => {
    const { courseId } = await createTestCourse(manager, { lessons: [await createVideoLesson()] });
    const device = await launchAppAs(staff, `/training/${courseId}`);
    await press('Start course');
    const player = await screen.findByTestId('video-player');

    changeDeviceSettings(device, { appState: 'background' });
    for (const positionSeconds of [180, 360]) {
      server.clock.advanceMinutes(3);
      fireEvent(player, 'positionChange', positionSeconds);
    }
    changeDeviceSettings(device, { appState: 'active' });

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  test('a quiz that changes while it is answered starts again, ungraded', async () => {
    const course = await createTestCourse(manager, { quiz: [buildQuestion()] });
    await launchAppAs(staff, `/training/${course.courseId}/quiz`);
    await press('Only you', 'radio');

    await manager.call(saveCourseEndpoint, { ...course, quiz: [buildQuestion({ question: 'Who keeps the key?' })] });

    expect(await screen.findByText(/This quiz was just updated/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Only you' })).not.toBeChecked();
  });
});

describe('editor', () => {
  test('an owner assigns a course to a member of another site', async () => {
    const { courseId } = await createTestCourse(manager);
    await launchAppAs(owner, `/courses/${courseId}/assign`);
    await press('People', 'radio');
    await press(/^Site:/);
    await press('Oak Street', 'radio');
    await press(/^People at Oak Street/);
    await press(/Priya Shah/, 'checkbox');
    await press('Done');

    await press('Assign course');

    await screen.findByText('Course assigned');
    expect((await owner.call(listCourseLearnersEndpoint, { courseId })).items).toMatchObject([
      { member: { name: 'Priya Shah' } },
    ]);
  });

  test('a manager opens a published course as a learner', async () => {
    const { courseId } = await createTestCourse(manager);
    await launchAppAs(manager, `/courses/${courseId}`);

    await press('View as a learner');

    expect(await screen.findByRole('button', { name: 'Start course' })).toBeOnTheScreen();
  });

  test('a question with no correct option blocks publishing', async () => {
    const quiz = [buildQuestion({ correctOptionIndex: null })];
    const course = await createTestCourse(manager, { status: 'draft', quiz });
    await launchAppAs(manager, `/courses/${course.courseId}/edit`);

    await press('Publish');

    expect(await screen.findByText('Mark the correct answer')).toBeOnTheScreen();
    expect((await getSavedCourse(course)).status).toBe('draft');
  });

  test('a video over 500 MB is refused before upload, with the limit named', async () => {
    const device = await launchAppAs(manager, '/courses/new');
    device.files.getByteCount = () => 501 * BYTES_PER_MEGABYTE;
    device.files.uploadFile = jest.fn();

    await press('Add lesson: Video');
    await press('Library');

    expect(await screen.findByText(/over the 500 MB limit/)).toBeOnTheScreen();
    expect(device.files.uploadFile).not.toHaveBeenCalled();
  });

  async function uploadVideo(device, uri) {
    device.video.pickVideo = async () => ({ uri, mimeType: 'video/mp4' });
    await press('Library');
    await waitFor(() => expect(screen.getByTestId('video-player')).toHaveProp('url', uri));
  }

  test('a picked video is deleted from the phone when the editor closes', async () => {
    const device = await launchAppAs(manager, '/courses/new');
    const deleteTemporaryFile = jest.spyOn(device.files, 'deleteTemporaryFile');
    await press('Add lesson: Video');
    await uploadVideo(device, sampleMedia.videoUri);
    expect(deleteTemporaryFile).not.toHaveBeenCalled();

    screen.unmount();

    expect(deleteTemporaryFile.mock.calls).toEqual([[sampleMedia.videoUri]]);
  });

  test('a picked video is deleted from the phone when another replaces it', async () => {
    const device = await launchAppAs(manager, '/courses/new');
    const deleteTemporaryFile = jest.spyOn(device.files, 'deleteTemporaryFile');
    await press('Add lesson: Video');
    await uploadVideo(device, sampleMedia.videoUri);

    await uploadVideo(device, sampleMedia.videoUri.replace('video/mp4', 'video/quicktime'));

    expect(deleteTemporaryFile.mock.calls).toEqual([[sampleMedia.videoUri]]);
  });

  test('an unsaved course survives a restart', async () => {
    const device = await launchAppAs(manager, '/courses/new');
    await fillField('Title', 'Working in the heat');
    await press('Add lesson: Text');

    await restartApp(device, '/courses/new');
    await press('Save draft');

    await screen.findByText('Saved');
    expect((await manager.call(listManagedCoursesEndpoint, { status: 'draft' })).items).toMatchObject([
      { title: 'Working in the heat', lessonIds: [expect.any(String)] },
    ]);
  });

  test('a reorder replaces a concurrent edit only after confirmation', async () => {
    const course = await createTestCourse(manager);
    await launchAppAs(manager, `/courses/${course.courseId}/edit`);
    await press(/^Stop the conveyor/);
    await press('Move down: Stop the conveyor');
    await owner.call(saveCourseEndpoint, { ...course, title: 'Lockout' });

    await press('Save changes');
    await press('Replace');

    await screen.findByText('Saved');
    expect(await getSavedCourse(course)).toMatchObject({ title: course.title, lessons: [...course.lessons].reverse() });
  });
});
