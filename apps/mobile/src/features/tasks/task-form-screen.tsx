import {
  addDays,
  convertLocalTimeToInstant,
  createOpenTask,
  dateSchema,
  getLocalDate,
  getLocalTime,
  idSchema,
  localTimeSchema,
  taskFieldsSchema,
  type Task,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDevice } from '../../device/context';
import { commonStrings, useFormat, useLocale, useStrings } from '../../i18n';
import {
  Columns,
  DateField,
  FormField,
  FormScreen,
  goBack,
  QueryGate,
  RowGroup,
  SwitchRow,
  TextField,
  TimeField,
  useFeedback,
  useZodForm,
} from '../../ui';
import {
  MemberField,
  RoleGuard,
  SiteField,
  useCurrentSite,
  useMembership,
  useRuntime,
  useSiteMembers,
} from '../session';
import { createTaskCommand, updateTaskCommand } from './commands';
import { taskStrings } from './strings';
import { useTask } from './use-tasks';

const DEFAULT_DUE_TIME = '17:00';

const taskFormSchema = taskFieldsSchema.omit({ dueAt: true }).extend({
  siteId: idSchema,
  assigneeId: z.string().nullable().pipe(idSchema),
  dueDate: dateSchema,
  dueTime: localTimeSchema,
});

function useDefaultValues(task: Task | undefined): z.input<typeof taskFormSchema> {
  const { timezone } = useLocale();
  const { site } = useCurrentSite();
  const now = useDevice().systemClock.getNow();
  if (task) {
    const { siteId, title, notes, requiresPhoto, assignee, dueAt } = task;
    const due = { dueDate: getLocalDate(dueAt, timezone), dueTime: getLocalTime(dueAt, timezone) };
    return { siteId, title, notes, requiresPhoto, assigneeId: assignee.id, ...due };
  }
  const dueDate = addDays(getLocalDate(now, timezone), getLocalTime(now, timezone) < DEFAULT_DUE_TIME ? 0 : 1);
  return {
    siteId: site.id,
    title: '',
    notes: '',
    requiresPhoto: false,
    assigneeId: null,
    dueDate,
    dueTime: DEFAULT_DUE_TIME,
  };
}

function TaskForm({ task }: { task?: Task }): ReactElement {
  const t = useStrings(taskStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const { timezone } = useLocale();
  const { system } = useDevice();
  const { outbox } = useRuntime();
  const { member } = useMembership();
  const { showSuccess } = useFeedback();
  const form = useZodForm(taskFormSchema, useDefaultValues(task));
  const members = useSiteMembers(useWatch({ control: form.control, name: 'siteId' }));

  function saveTask({ dueDate, dueTime, assigneeId, siteId, ...values }: z.output<typeof taskFormSchema>): void {
    const assignee = members.find(({ id }) => id === assigneeId) ?? task?.assignee;
    if (!assignee) throw new Error(`assigneeId=${assigneeId} is not a member of siteId=${siteId}`);
    const fields = { ...values, dueAt: convertLocalTimeToInstant(dueDate, dueTime, timezone) };
    const taskId = task?.id ?? system.generateUuid();
    const input = { ...fields, taskId, siteId, assigneeId };

    if (task) {
      outbox.enqueue(updateTaskCommand, input, { metadata: { ...task, ...fields, assignee } });
      showSuccess(tCommon('saved'));
    } else {
      const newTask = createOpenTask({ ...fields, id: taskId, siteId, assignee, creatorName: member.name });
      outbox.enqueue(createTaskCommand, input, { metadata: newTask });
      showSuccess(t(dueDate > format.getToday() ? 'createdForLater' : 'created'));
    }
    goBack();
  }

  function changeSite(siteId: string): void {
    form.setValue('siteId', siteId, { shouldDirty: true });
    form.setValue('assigneeId', null);
  }

  return (
    <FormScreen
      form={form}
      title={t(task ? 'editTask' : 'newTask')}
      submitLabel={task ? tCommon('save') : t('createTask')}
      onSubmit={saveTask}
    >
      <FormField form={form} name="title">
        {(field) => (
          <TextField {...field} label={t('titleLabel')} placeholder={t('titlePlaceholder')} returnKeyType="done" />
        )}
      </FormField>
      {!task && (
        <FormField form={form} name="siteId">
          {(field) => <SiteField {...field} onChange={changeSite} />}
        </FormField>
      )}
      <FormField form={form} name="assigneeId">
        {(field) => <MemberField {...field} label={t('assignee')} members={members} />}
      </FormField>
      <Columns>
        <FormField form={form} name="dueDate">
          {(field) => <DateField {...field} label={t('dueDate')} />}
        </FormField>
        <FormField form={form} name="dueTime">
          {(field) => <TimeField {...field} label={t('dueTime')} />}
        </FormField>
      </Columns>
      <FormField form={form} name="notes">
        {(field) => <TextField {...field} label={t('notes')} isOptional multiline />}
      </FormField>
      <RowGroup>
        <FormField form={form} name="requiresPhoto">
          {({ value, onChange }) => (
            <SwitchRow
              title={t('requiresPhoto')}
              caption={t('requiresPhotoDetail')}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </RowGroup>
    </FormScreen>
  );
}

export function NewTaskScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <TaskForm />
    </RoleGuard>
  );
}

export function EditTaskScreen(): ReactElement {
  const t = useStrings(taskStrings);
  const query = useTask(useLocalSearchParams<{ taskId: string }>().taskId);
  return (
    <RoleGuard minimumRole="manager">
      <QueryGate query={query} title={t('editTask')}>
        {(task) => <TaskForm task={task} />}
      </QueryGate>
    </RoleGuard>
  );
}
