import { ApiError, hasMinimumRole, type Role } from '@car-wash/domain';
import type { ReactNode } from 'react';
import { ErrorState, Screen } from '../../ui';
import { useMembership, useRuntime } from './contexts';

/** Guards a route that a deep link, or a change of role, can leave open to a lower role. */
export function RoleGuard({ minimumRole, children }: { minimumRole: Role; children: ReactNode }): ReactNode {
  const { member } = useMembership();
  const { synchronize } = useRuntime();
  if (hasMinimumRole(member, minimumRole)) return children;

  const error = new ApiError(403, { code: 'forbidden', message: `The route requires role=${minimumRole}` });
  return (
    <Screen title="">
      <ErrorState error={error} onRetry={synchronize} />
    </Screen>
  );
}
