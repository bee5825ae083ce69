import { hasMinimumRole, type MemberScope } from '../access';
import { getLocalDate } from '../time';
import type { Task } from './contract';

export const TASK_FILTERS = ['today', 'upcoming', 'overdue', 'done'] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

type TaskState = Pick<Task, 'status' | 'dueAt'>;
type TaskActor = Pick<MemberScope, 'id' | 'role'>;

export function isTaskOverdue(task: TaskState, now: string): boolean {
  return task.status === 'open' && task.dueAt < now;
}

/** An open task whose time passed earlier today matches both `today` and `overdue`. `done` includes cancelled. */
export function matchesTaskFilter(task: TaskState, filter: TaskFilter, now: string, timezone: string): boolean {
  if (filter === 'done') return task.status !== 'open';
  if (filter === 'overdue') return isTaskOverdue(task, now);
  if (task.status !== 'open') return false;
  const dueDate = getLocalDate(task.dueAt, timezone);
  const today = getLocalDate(now, timezone);
  return filter === 'today' ? dueDate === today : dueDate > today;
}

export function canCompleteTask(member: TaskActor, assigneeId: string): boolean {
  return member.id === assigneeId || hasMinimumRole(member, 'manager');
}

export function canReopenTask(member: TaskActor, assigneeId: string, status: Task['status']): boolean {
  return status === 'cancelled' ? hasMinimumRole(member, 'manager') : canCompleteTask(member, assigneeId);
}

export function isTaskEvidenceMissing(task: Pick<Task, 'requiresPhoto'>, photoCount: number): boolean {
  return task.requiresPhoto && photoCount === 0;
}

type NewTaskValues = Omit<
  Task,
  'status' | 'photos' | 'closerName' | 'closedAt' | 'sourceInspectionId' | 'sourcePhotos'
>;

/** Returns a new task as the server will store it. */
export function createOpenTask(values: NewTaskValues): Task {
  return {
    ...values,
    status: 'open',
    photos: [],
    closerName: null,
    closedAt: null,
    sourceInspectionId: null,
    sourcePhotos: [],
  };
}
