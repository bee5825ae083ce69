import type { ComponentType, ReactElement } from 'react';
import { RoleGuard } from '../session';

/** Wraps a screen, so that its hooks and queries run only for an owner. */
export function restrictToOwners(OwnerScreen: ComponentType): () => ReactElement {
  return function GuardedScreen() {
    return (
      <RoleGuard minimumRole="owner">
        <OwnerScreen />
      </RoleGuard>
    );
  };
}
