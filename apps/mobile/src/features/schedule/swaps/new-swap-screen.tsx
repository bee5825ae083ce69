import {
  isSwapPending,
  listSwapsEndpoint,
  listUpcomingShiftsEndpoint,
  requestSwapEndpoint,
  type Shift,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../../device/context';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import {
  Avatar,
  ChoiceRow,
  EmptyState,
  Field,
  FormField,
  FormScreen,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  SelectField,
  useCloseScreen,
  useNow,
  useZodForm,
  type BoundField,
} from '../../../ui';
import { useEndpointQuery, useMembership, useRoleName, useRuntime, useSiteMembers, useSiteName } from '../../session';
import { formatShiftDay } from '../schedule-format';
import { SCHEDULE_QUERIES } from '../schedule-queries';
import { useShift } from '../shifts/use-shift';
import { swapStrings } from './strings';

const formSchema = requestSwapEndpoint.input.omit({ swapRequestId: true });

/** Coworkers who are free come first. */
function RecipientField({
  shift,
  value,
  onChange,
  ...field
}: BoundField<string | null> & { shift: Shift }): ReactElement {
  const t = useStrings(swapStrings);
  const getRoleName = useRoleName();
  const { member } = useMembership();
  const workingIds = useShift(shift.id).data?.coworkerShifts.map(({ memberId }) => memberId) ?? [];
  const coworkers = useSiteMembers(shift.siteId)
    .filter(({ id }) => id !== member.id)
    .map((coworker) => ({ ...coworker, isWorking: workingIds.includes(coworker.id) }))
    .sort((first, second) => Number(first.isWorking) - Number(second.isWorking));

  return (
    <Field {...field} label={t('recipient')}>
      <RowGroup>
        <ChoiceRow
          icon={Users}
          title={t('anyone')}
          caption={t('anyoneDetail')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {coworkers.map((coworker) => (
          <ChoiceRow
            key={coworker.id}
            leading={<Avatar member={coworker} />}
            title={coworker.name}
            caption={coworker.isWorking ? t('alreadyWorking') : getRoleName(coworker)}
            captionColor={coworker.isWorking ? 'warning' : 'textMuted'}
            isSelected={value === coworker.id}
            onPress={() => onChange(coworker.id)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

function SwapForm({ shifts, firstShift }: { shifts: Shift[]; firstShift: Shift }): ReactElement {
  const t = useStrings(swapStrings);
  const format = useFormat();
  const getSiteName = useSiteName();
  const { writeOnline } = useRuntime();
  const closeScreen = useCloseScreen();
  const [swapRequestId] = useState(useDevice().system.generateUuid);
  const form = useZodForm(formSchema, { shiftId: firstShift.id, recipientId: null });
  const shiftId = useWatch({ control: form.control, name: 'shiftId' });
  const shiftOptions = shifts.map((shift) => ({
    value: shift.id,
    label: formatShiftDay(shift, format),
    caption: joinCaption(shift.position, getSiteName(shift.siteId)),
  }));

  function selectShift(selectedShiftId: string): void {
    form.setValue('shiftId', selectedShiftId);
    // The chosen coworker may not work at the site of the other shift.
    form.setValue('recipientId', null);
  }

  return (
    <FormScreen
      needsConnection
      title={t('offerShift')}
      form={form}
      submitLabel={t('send')}
      onSubmit={async (values) => {
        await writeOnline(requestSwapEndpoint, { ...values, swapRequestId }, SCHEDULE_QUERIES);
        closeScreen(t('sent'));
      }}
    >
      <SelectField label={t('shift')} options={shiftOptions} value={shiftId} onChange={selectShift} />
      <Notice tone="primary" icon={Info} message={t('stillYours')} />
      <FormField form={form} name="recipientId">
        {(field) => <RecipientField {...field} shift={shifts.find(({ id }) => id === shiftId) ?? firstShift} />}
      </FormField>
    </FormScreen>
  );
}

/** Keeps the shifts that it opened with, because sending the request removes one from `offerableShifts`. */
function SwapFormOrEmptyState({ offerableShifts }: { offerableShifts: Shift[] }): ReactElement {
  const t = useStrings(swapStrings);
  const [shifts] = useState(offerableShifts);
  const [firstShift] = shifts;
  if (firstShift) return <SwapForm shifts={shifts} firstShift={firstShift} />;
  return (
    <Screen title={t('offerShift')}>
      <EmptyState icon={CalendarDays} title={t('nothingToOffer')} />
    </Screen>
  );
}

export function NewSwapScreen(): ReactElement {
  const t = useStrings(swapStrings);
  const now = useNow();
  const { shiftId = '' } = useLocalSearchParams<{ shiftId?: string }>();
  const chosenShiftQuery = useShift(shiftId);
  const upcomingQuery = useEndpointQuery(listUpcomingShiftsEndpoint, {});
  const swapRequests = useEndpointQuery(listSwapsEndpoint, {}).data?.swapRequests ?? [];

  if (chosenShiftQuery.data) return <SwapFormOrEmptyState offerableShifts={[chosenShiftQuery.data]} />;
  if (shiftId === '' && upcomingQuery.data) {
    const offeredShiftIds = swapRequests
      .filter((request) => isSwapPending(request, now))
      .map((request) => request.shiftId);
    const shifts = upcomingQuery.data.shifts.filter(({ id, start }) => start > now && !offeredShiftIds.includes(id));
    return <SwapFormOrEmptyState offerableShifts={shifts} />;
  }
  return (
    <Screen needsConnection title={t('offerShift')}>
      <QueryContent<unknown> query={shiftId === '' ? upcomingQuery : chosenShiftQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
