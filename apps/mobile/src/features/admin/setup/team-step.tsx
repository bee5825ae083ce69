import { listManagedMembersEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n';
import { Button, QueryContent, RowGroup, Skeleton, Text } from '../../../ui';
import { useEndpointQuery } from '../../session';
import type { FormFrame } from '../form-frame';
import { MemberRow } from '../members/member-row';
import { memberStrings } from '../members/strings';
import { StepScreen } from './step-screen';
import { setupStrings } from './strings';

export function TeamStep(frame: FormFrame): ReactElement {
  const t = useStrings(setupStrings);
  const tMember = useStrings(memberStrings);
  const query = useEndpointQuery(listManagedMembersEndpoint, {});
  return (
    <StepScreen {...frame}>
      <Button
        variant="secondary"
        icon={UserRoundPlus}
        label={tMember('invite')}
        onPress={() => router.push('/admin/members/invite')}
      />
      <QueryContent query={query} skeleton={<Skeleton rowCount={1} />}>
        {({ items }) => (
          <RowGroup>
            {items.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      <Text variant="caption" color="textMuted" isCentered>
        {t('teamNote')}
      </Text>
    </StepScreen>
  );
}
