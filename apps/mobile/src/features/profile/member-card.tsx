import type { TeamMember } from '@car-wash/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, SPACING, Text, VStack } from '../../ui';
import { useRoleName } from '../session';

const AVATAR_SIZE = 88;

/** A member's photo, name and role at the top of a screen, above `children`. */
export function MemberCard({ member, children }: { member: TeamMember; children?: ReactNode }): ReactElement {
  const getRoleName = useRoleName();
  return (
    <Card style={styles.card}>
      <Avatar member={member} size={AVATAR_SIZE} />
      <VStack gap="none">
        <Text variant="heading" isCentered>
          {member.name}
        </Text>
        <Text color="textMuted" isCentered>
          {getRoleName(member)}
        </Text>
      </VStack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: SPACING.xl } });
