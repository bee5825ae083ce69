import { ApiError, listLessonMediaKeys, saveCourseEndpoint } from '@car-wash/domain';
import { commonStrings, useStrings } from '../../../i18n';
import { useFeedback } from '../../../ui';
import { useRuntime } from '../../session';
import type { CourseFormOutput } from './course-form';
import { COURSE_QUERIES } from './course-queries';
import { courseManagerStrings } from './strings';

/** Returns a function that saves once the images are uploaded, and asks before it replaces someone else's edit. */
export function useSaveCourse(): (course: CourseFormOutput) => Promise<void> {
  const t = useStrings(courseManagerStrings);
  const tCommon = useStrings(commonStrings);
  const { uploads, writeOnline } = useRuntime();
  const { confirm } = useFeedback();

  async function sendCourse(course: CourseFormOutput): Promise<void> {
    await uploads.waitForUploads(listLessonMediaKeys(course.lessons));
    await writeOnline(saveCourseEndpoint, course, COURSE_QUERIES);
  }

  function confirmReplacement(): Promise<boolean> {
    const labels = { confirmLabel: t('replace'), cancelLabel: tCommon('keepEditing') };
    return confirm({ title: t('replaceTitle'), message: t('replaceMessage'), ...labels, isDestructive: true });
  }

  return async (course) => {
    try {
      await sendCourse(course);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'photo_missing') {
        uploads.markMissing(Object.keys(error.fields ?? {}));
        return sendCourse(course);
      }
      if (error.code !== 'course_changed' || !(await confirmReplacement())) throw error;
      await sendCourse({ ...course, baseRevision: null });
    }
  };
}
