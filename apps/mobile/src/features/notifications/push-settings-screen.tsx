import { getPushSettingsEndpoint, listNotificationKinds } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { QueryContent, RowGroup, Screen, Section, Skeleton, SwitchRow, Text } from '../../ui';
import { useEndpointQuery, useMembership, useRuntime } from '../session';
import { setPushKindCommand } from './commands';
import { KIND_ICONS } from './kind-icons';
import { PushPermissionNotice } from './push-permission';
import { notificationStrings } from './strings';

export function PushSettingsScreen(): ReactElement {
  const t = useStrings(notificationStrings);
  const { outbox } = useRuntime();
  const kinds = listNotificationKinds(useMembership().member);
  const query = useEndpointQuery(getPushSettingsEndpoint, {});

  return (
    <Screen title={t('settings')} onRefresh={query.refetch}>
      <PushPermissionNotice />
      <QueryContent query={query} skeleton={<Skeleton rowCount={8} />}>
        {({ mutedKinds }) => (
          <Section title={t('kindsTitle')}>
            <RowGroup>
              {kinds.map((kind) => (
                <SwitchRow
                  key={kind}
                  icon={KIND_ICONS[kind]}
                  iconTone={mutedKinds.includes(kind) ? 'neutral' : 'primary'}
                  title={t(kind)}
                  caption={t(`${kind}Detail`)}
                  value={!mutedKinds.includes(kind)}
                  onChange={(isEnabled) => outbox.enqueue(setPushKindCommand, { kind, isEnabled })}
                />
              ))}
            </RowGroup>
            <Text variant="caption" color="textMuted" isCentered>
              {t('kindsNote')}
            </Text>
          </Section>
        )}
      </QueryContent>
    </Screen>
  );
}
