import { hasMinimumRole, type Membership, type Site } from '@car-wash/domain';
import { useIsFocused } from 'expo-router';
import { createContext, useContext, type Context } from 'react';
import type { SessionManager } from '../../sync/session-manager';
import type { SessionRuntime } from '../../sync/session-runtime';
import { IsObscuredContext } from '../../ui';
import type { Feature } from './feature';

export interface CurrentSite {
  site: Site;
  /** The member's sites that are not archived. */
  activeSites: Site[];
  selectSite(siteId: string): void;
}

export const FeaturesContext = createContext<Feature[]>([]);
export const SessionManagerContext = createContext<SessionManager | null>(null);
export const RuntimeContext = createContext<SessionRuntime | null>(null);
export const MembershipContext = createContext<Membership | null>(null);
export const CurrentSiteContext = createContext<CurrentSite | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

export function useFeatures(): Feature[] {
  return useContext(FeaturesContext);
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useRuntime(): SessionRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

/** True for managers and owners. */
export function useIsManager(): boolean {
  return hasMinimumRole(useMembership().member, 'manager');
}

export function useCurrentSite(): CurrentSite {
  return useRequiredContext(CurrentSiteContext, 'CurrentSiteContext');
}

/** True while the member can see this screen: it is focused, unlocked and in the foreground. */
export function useIsScreenVisible(): boolean {
  const isObscured = useContext(IsObscuredContext);
  return useIsFocused() && !isObscured;
}
