import {
  dismissPunchConflictsEndpoint,
  isEntryOfPunchGroup,
  reopenTimeEntryEndpoint,
  type DismissedPunch,
  type MemberTimesheet,
  type PunchGroup,
  type TimesheetEntry,
} from '@car-wash/domain';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../device/context';
import { useFormat, useStrings } from '../../i18n';
import { Button, Card, HStack, IconTile, Text, useFeedback, VStack, type IconComponent, type Tone } from '../../ui';
import { useRuntime } from '../session';
import { timeClockStrings } from '../time-clock/strings';
import { NoteSheet } from './note-sheet';
import { timesheetStrings } from './strings';
import { TIMESHEET_QUERIES } from './timesheet';

interface PunchGroupSummaryProps {
  group: PunchGroup;
  icon: IconComponent;
  tone: Tone;
  title: string;
  caption: string;
}

function PunchGroupSummary({ group, icon, tone, title, caption }: PunchGroupSummaryProps): ReactElement {
  const tClock = useStrings(timeClockStrings);
  const format = useFormat();
  return (
    <>
      <HStack gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <VStack fills gap="none">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </VStack>
      </HStack>
      <VStack>
        {group.punches.map(({ id, kind, occurredAt }) => (
          <HStack key={id} accessible wraps gap="xs" justify="space-between">
            <Text variant="caption" color="textMuted">
              {tClock(kind)}
            </Text>
            <Text variant="captionStrong" isTabular>
              {`${format.formatDate(format.getDate(occurredAt))} · ${format.formatTime(occurredAt)}`}
            </Text>
          </HStack>
        ))}
      </VStack>
    </>
  );
}

export function DismissedPunchesCard({ group }: { group: PunchGroup<DismissedPunch> }): ReactElement {
  const t = useStrings(timesheetStrings);
  const { resolverName, note } = group.lastPunch;
  return (
    <Card>
      <PunchGroupSummary
        group={group}
        icon={Ban}
        tone="neutral"
        title={t('dismissedBy', { name: resolverName })}
        caption={note}
      />
    </Card>
  );
}

interface ConflictCardProps {
  group: PunchGroup;
  timesheet: MemberTimesheet;
  /** Opens the entry form with the punches: for the entry `entryId`, or for a new entry. */
  onOpenForm: (entryId?: string) => void;
  /** Runs when the manager chooses an action, before its first request. */
  onResolve: () => void;
}

export function ConflictCard({
  group,
  timesheet: { member, entries },
  onOpenForm,
  onResolve,
}: ConflictCardProps): ReactElement {
  const t = useStrings(timesheetStrings);
  const isOnline = useIsOnline();
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const [isDismissing, setIsDismissing] = useState(false);
  const relatedEntry = entries.find((entry) => isEntryOfPunchGroup(entry, group));

  async function mergeIntoEntry({ id, version, status }: TimesheetEntry): Promise<void> {
    onResolve();
    if (status === 'approved') await writeOnline(reopenTimeEntryEndpoint, { entryId: id, version }, TIMESHEET_QUERIES);
    onOpenForm(id);
  }

  function addEntry(): void {
    onResolve();
    onOpenForm();
  }

  async function dismissPunches(note: string): Promise<void> {
    onResolve();
    const conflictIds = group.punches.map(({ id }) => id);
    await writeOnline(dismissPunchConflictsEndpoint, { memberId: member.id, conflictIds, note }, TIMESHEET_QUERIES);
    showSuccess(t('punchesDismissed'));
  }

  return (
    <Card>
      <PunchGroupSummary
        group={group}
        icon={ClockAlert}
        tone="warning"
        title={t('conflictTitle')}
        caption={t(group.firstPunch.reason)}
      />
      <VStack>
        {relatedEntry && (
          <Button
            size="compact"
            variant="secondary"
            label={t(relatedEntry.status === 'approved' ? 'reopenAndMergePunches' : 'mergePunches')}
            isDisabled={!isOnline}
            onPress={() => mergeIntoEntry(relatedEntry)}
          />
        )}
        <HStack wraps align="stretch">
          <Button
            fills
            size="compact"
            variant="neutral"
            label={t('dismiss')}
            isDisabled={!isOnline}
            onPress={() => setIsDismissing(true)}
          />
          <Button
            fills
            size="compact"
            variant={relatedEntry ? 'neutral' : 'secondary'}
            label={t('addPunches')}
            isDisabled={!isOnline}
            onPress={addEntry}
          />
        </HStack>
      </VStack>
      {isDismissing && (
        <NoteSheet
          title={t('dismissPunches')}
          message={t('dismissMessage')}
          memberName={member.name}
          onSubmit={dismissPunches}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </Card>
  );
}
