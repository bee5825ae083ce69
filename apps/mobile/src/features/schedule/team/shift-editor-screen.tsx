import {
  ApiError,
  createShiftEndpoint,
  deleteShiftEndpoint,
  getTeamScheduleEndpoint,
  shiftFieldsSchema,
  updateShiftEndpoint,
  type Shift,
  type ShiftFields,
  type TeamSchedule,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../../device/context';
import { joinCaption, useStrings } from '../../../i18n';
import {
  DateField,
  ErrorState,
  FormField,
  FormScreen,
  Notice,
  QueryContent,
  Screen,
  useCloseScreen,
  useFeedback,
  useZodForm,
} from '../../../ui';
import { RoleGuard, useCurrentSite, useEndpointQuery, useRuntime, useSiteName } from '../../session';
import { SCHEDULE_QUERIES } from '../schedule-queries';
import { scheduleStrings } from '../strings';
import { useRouteDate, useWorkweek } from '../week-navigator';
import type { ShiftEditorTarget } from './open-shift-editor';
import { AssigneeField, PositionField, ShiftTimeFields } from './shift-fields';
import { teamScheduleStrings } from './strings';
import { useShiftCheck } from './use-shift-check';

const FIRST_SHIFT_PRESET = { position: '', startTime: '08:00', endTime: '16:00' };

interface ShiftEditorProps {
  target: ShiftEditorTarget;
  schedule: TeamSchedule;
}

/** A new shift starts from the member's last shift of the week, or else from the site's most used one. */
function getDefaultFields({ target, schedule }: ShiftEditorProps, savedShift: Shift | undefined): ShiftFields {
  const requestedMemberId = savedShift ? savedShift.memberId : target.memberId;
  const memberId = schedule.members.find(({ id, isAtSite }) => id === requestedMemberId && isAtSite)?.id ?? null;
  const lastShift = schedule.shifts.filter((shift) => shift.memberId === memberId).at(-1);
  const { position, startTime, endTime } = savedShift ?? lastShift ?? schedule.presets[0] ?? FIRST_SHIFT_PRESET;
  return { memberId, date: savedShift?.date ?? target.date, position, startTime, endTime };
}

function ShiftForm({ savedShift, ...props }: ShiftEditorProps & { savedShift: Shift | undefined }): ReactElement {
  const t = useStrings(teamScheduleStrings);
  const tSchedule = useStrings(scheduleStrings);
  const getSiteName = useSiteName();
  const { system } = useDevice();
  const { writeOnline } = useRuntime();
  const { confirm } = useFeedback();
  const closeScreen = useCloseScreen();
  const { schedule, target } = props;
  const { siteId } = target;
  const isPublished = savedShift?.isPublished === true;
  const [shiftId] = useState(() => savedShift?.id ?? system.generateUuid());
  const form = useZodForm(shiftFieldsSchema, getDefaultFields(props, savedShift));
  const { isSafeToLeaveRef } = form;
  const [memberId, date, startTime, endTime] = useWatch({
    control: form.control,
    name: ['memberId', 'date', 'startTime', 'endTime'],
  });
  const { overlapMessage, warningMessages } = useShiftCheck(siteId, shiftId, { memberId, date, startTime, endTime });
  const saveLabel = t(isPublished ? 'saveAndNotify' : 'saveDraft');

  async function saveShift(fields: ShiftFields): Promise<void> {
    if (savedShift) await writeOnline(updateShiftEndpoint, { ...fields, shiftId }, SCHEDULE_QUERIES);
    else await writeOnline(createShiftEndpoint, { ...fields, shiftId, siteId }, SCHEDULE_QUERIES);
    closeScreen(t(isPublished ? 'shiftSaved' : 'draftSaved'));
  }

  async function removeShift(): Promise<void> {
    const message = t(isPublished ? 'removePublishedMessage' : 'removeDraftMessage');
    if (
      !(await confirm({
        title: t('removeQuestion'),
        message,
        confirmLabel: t('removeShift'),
        icon: Trash2,
        isDestructive: true,
      }))
    )
      return;
    await writeOnline(deleteShiftEndpoint, { shiftId }, SCHEDULE_QUERIES);
    isSafeToLeaveRef.current = true;
    closeScreen(t('shiftRemoved'));
  }

  return (
    <FormScreen
      needsConnection
      title={t(savedShift ? 'editShift' : 'newShift')}
      subtitle={joinCaption(getSiteName(siteId), !isPublished && tSchedule('draft'))}
      actions={[savedShift && { label: t('removeShift'), icon: Trash2, onPress: removeShift }]}
      form={form}
      submitLabel={warningMessages.length > 0 ? t('saveAnyway') : saveLabel}
      onSubmit={saveShift}
    >
      <FormField form={form} name="memberId">
        {(field) => <AssigneeField {...field} schedule={schedule} />}
      </FormField>
      {overlapMessage && <Notice tone="danger" message={overlapMessage} />}
      {warningMessages.map((message) => (
        <Notice key={message} icon={TriangleAlert} message={message} />
      ))}
      <FormField form={form} name="date">
        {(field) => <DateField {...field} label={t('day')} />}
      </FormField>
      <ShiftTimeFields form={form} presets={schedule.presets} />
      <PositionField form={form} presets={schedule.presets} />
    </FormScreen>
  );
}

/** Keeps the shift that it opened with, because saving can move the shift out of `schedule`. */
function LoadedShiftEditor({
  onRetry,
  ...props
}: ShiftEditorProps & { onRetry: () => Promise<unknown> }): ReactElement {
  const t = useStrings(teamScheduleStrings);
  const { shiftId } = props.target;
  const listedShift = props.schedule.shifts.find(({ id }) => id === shiftId);
  const [savedShift, setSavedShift] = useState(listedShift);
  if (listedShift && !savedShift) setSavedShift(listedShift);

  if (savedShift || shiftId === undefined) return <ShiftForm {...props} savedShift={savedShift} />;
  const error = new ApiError(404, { code: 'not_found', message: `shiftId=${shiftId} is not in the week` });
  return (
    <Screen title={t('editShift')}>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}

function ShiftEditor(): ReactElement {
  const t = useStrings(teamScheduleStrings);
  const currentSiteId = useCurrentSite().site.id;
  const {
    siteId = currentSiteId,
    shiftId,
    memberId,
  } = useLocalSearchParams<{ siteId?: string; shiftId?: string; memberId?: string }>();
  const date = useRouteDate();
  const query = useEndpointQuery(getTeamScheduleEndpoint, { siteId, date: useWorkweek(date).startDate });

  if (query.data) {
    return (
      <LoadedShiftEditor target={{ siteId, date, shiftId, memberId }} schedule={query.data} onRetry={query.refetch} />
    );
  }
  return (
    <Screen needsConnection title={t(shiftId ? 'editShift' : 'newShift')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

export function ShiftEditorScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <ShiftEditor />
    </RoleGuard>
  );
}
