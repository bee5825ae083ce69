import {
  decimalTextSchema,
  DEFAULT_PASS_PERCENT,
  getCoursePublishProblems,
  saveCourseEndpoint,
  type ManagedCourse,
} from '@car-wash/domain';
import { get, useFormState } from 'react-hook-form';
import { z } from 'zod';
import type { DraftForm } from '../../session';

export const courseFormSchema = saveCourseEndpoint.input
  .extend({
    passPercent: z
      .string()
      .overwrite((text) => text.replace('%', ''))
      .pipe(decimalTextSchema)
      .pipe(saveCourseEndpoint.input.shape.passPercent),
  })
  .superRefine((course, context) => {
    if (course.status !== 'published') return;
    for (const [path, code] of Object.entries(getCoursePublishProblems(course))) {
      context.addIssue({ code: 'custom', path: path.split('.'), message: code });
    }
  });

export type CourseFormValues = z.input<typeof courseFormSchema>;
export type CourseFormOutput = z.output<typeof courseFormSchema>;
export type CourseForm = DraftForm<CourseFormValues, CourseFormOutput>;

export function createBlankCourseValues(courseId: string): CourseFormValues {
  const content = { title: '', description: '', lessons: [], quiz: [], passPercent: String(DEFAULT_PASS_PERCENT) };
  return { ...content, courseId, status: 'draft', baseRevision: null };
}

export function createCourseValues(course: ManagedCourse): CourseFormValues {
  return {
    courseId: course.id,
    status: course.status === 'published' ? 'published' : 'draft',
    baseRevision: course.revision,
    title: course.title,
    description: course.description,
    lessons: course.lessons.map(({ photo, videoUrl, ...lesson }) => lesson),
    quiz: course.quiz,
    passPercent: String(course.passPercent),
  };
}

/** The errors of one lesson or question. */
export interface ItemErrors {
  hasErrors: boolean;
  /** `path` is relative to the item, such as `options.1`. */
  getError(path: string): string | undefined;
}

export function useItemErrors(form: CourseForm, listName: 'lessons' | 'quiz'): (index: number) => ItemErrors {
  const { errors } = useFormState({ control: form.control, name: listName });
  return (index) => ({
    hasErrors: get(errors, `${listName}.${index}`) !== undefined,
    getError: (path) => get(errors, `${listName}.${index}.${path}.message`),
  });
}

/** Returns the id of the first lesson or question with an error. */
export function findInvalidItemId(form: CourseForm): string | undefined {
  const invalidItems = (['lessons', 'quiz'] as const).flatMap((listName) => {
    const items: { id: string }[] = form.getValues(listName);
    return items.filter((_item, index) => form.getFieldState(`${listName}.${index}`).invalid);
  });
  return invalidItems[0]?.id;
}
