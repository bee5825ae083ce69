import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getFirstName, useStrings } from '../../../i18n';
import { Avatar, Pill, RowGroup, Section, SPACING, Text, VStack } from '../../../ui';
import { attendanceStrings } from './strings';
import { ATTENDANCE_TONES, useSiteAttendance } from './use-attendance';

const MAX_MEMBER_COUNT = 12;
const AVATAR_SIZE = 44;

export function AttendanceSection(): ReactNode {
  const t = useStrings(attendanceStrings);
  const dueMembers = useSiteAttendance().data?.filter(({ status }) => status !== 'expected') ?? [];
  if (dueMembers.length === 0) return null;

  const counts = {
    presentCount: dueMembers.filter(({ status }) => status !== 'late').length,
    dueCount: dueMembers.length,
  };
  return (
    <Section
      title={t('title')}
      action={{ label: t('presentCount', counts), onPress: () => router.push('/attendance') }}
    >
      <RowGroup>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.members}>
          {dueMembers.slice(0, MAX_MEMBER_COUNT).map(({ member, status }) => (
            <VStack key={member.id} accessible gap="xs" align="center" style={styles.member}>
              <Avatar member={member} size={AVATAR_SIZE} />
              <Text variant="label" numberOfLines={1}>
                {getFirstName(member.name)}
              </Text>
              <Pill tone={ATTENDANCE_TONES[status]} label={t(status)} />
            </VStack>
          ))}
        </ScrollView>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  members: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
  member: { minWidth: 60 },
});
