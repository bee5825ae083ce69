import { signOutEndpoint, type ApiError, type Membership, type SignedIn } from '@car-wash/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/services';
import { createApiClient } from './api-client';
import { deletePersistedCache } from './cache-persistence';
import { classifyError } from './classify-error';
import { clearMemberContent } from './clear-member-content';
import { getCommandDefinition } from './command';
import { getStoredMemberships } from './membership-store';
import { createSessionRuntime, type SessionRuntime, type SyncFeature } from './session-runtime';

const SESSION_KEY = 'session';
/** Tokens of sessions that ended on the phone, until the server confirms their revocation. */
const ENDED_TOKENS_KEY = 'ended-session-tokens';
const MAX_ENDED_TOKEN_COUNT = 20;

export type SignOutReason = 'chosen' | 'session_expired' | 'member_deactivated' | 'too_many_pin_attempts';

export interface SessionState {
  runtime: SessionRuntime | null;
  /** True when the session began with a password or an invite in this process, rather than being restored. */
  isNewSignIn: boolean;
  signOutReason: SignOutReason | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  startSession(signedIn: SignedIn): void;
  /** Clears the cache. The member's outbox, drafts and queued photos stay for their next sign-in. */
  signOut(reason: SignOutReason): void;
  /** Stops all activity and leaves the stored session as it is. */
  stop(): void;
}

interface StoredSession {
  sessionToken: string;
  memberId: string;
}

/** Restores the stored session without a request, and owns the runtime of whoever is signed in. */
export function createSessionManager(device: DeviceServices, features: SyncFeature[]): SessionManager {
  const { secureStore, keyValueStore } = device;
  const memberships = getStoredMemberships(keyValueStore);
  const store = createStore<SessionState>(() => ({ runtime: null, isNewSignIn: false, signOutReason: null }));
  const getStoredSession = (): StoredSession | null => JSON.parse(secureStore.getItem(SESSION_KEY) ?? 'null');
  const getEndedTokens = (): string[] => JSON.parse(secureStore.getItem(ENDED_TOKENS_KEY) ?? '[]');
  const setEndedTokens = (tokens: string[]): void =>
    secureStore.setItem(ENDED_TOKENS_KEY, JSON.stringify(tokens.slice(-MAX_ENDED_TOKEN_COUNT)));

  async function revokeEndedSessions(): Promise<void> {
    for (const sessionToken of getEndedTokens()) {
      try {
        await createApiClient(device, { sessionToken }).call(signOutEndpoint, {});
      } catch (error) {
        if (classifyError(error) === 'transient') return;
      }
      setEndedTokens(getEndedTokens().filter((token) => token !== sessionToken));
    }
  }

  function signOut(reason: SignOutReason): void {
    const { runtime } = store.getState();
    const session = getStoredSession();
    if (!runtime || !session) return;
    runtime.stop();
    setEndedTokens([...getEndedTokens(), session.sessionToken]);
    // The secure store deletes only asynchronously, which could remove the session of the next sign-in.
    secureStore.setItem(SESSION_KEY, 'null');
    deletePersistedCache(keyValueStore, session.memberId);
    memberships.remove(session.memberId);
    void clearMemberContent(device, runtime);
    store.setState({ runtime: null, signOutReason: reason });
    void revokeEndedSessions();
  }

  /** A deactivated member's token still submits earlier punches, so those are sent before the sign-out. */
  async function submitPunchesAndSignOut(runtime: SessionRuntime, sessionToken: string): Promise<void> {
    const api = createApiClient(device, { sessionToken });
    for (const { id, commandName, input, occurredAt, failure } of runtime.outbox.store.getState().commands) {
      const { endpoint } = getCommandDefinition(runtime.registry, commandName);
      if (!endpoint.allowsDeactivatedMember || failure) continue;
      try {
        await api.call(endpoint, input, { idempotencyKey: id, occurredAt });
      } catch (error) {
        // The session stays, and the next request that is refused repeats this.
        if (classifyError(error) === 'transient') return;
      }
    }
    if (store.getState().runtime === runtime) signOut('member_deactivated');
  }

  function startRuntime(sessionToken: string, membership: Membership, isNewSignIn: boolean): void {
    let punchSubmission: Promise<void> | undefined;
    function onUnauthorized(error: ApiError): void {
      if (error.code !== 'member_deactivated') return signOut('session_expired');
      punchSubmission ??= submitPunchesAndSignOut(runtime, sessionToken).finally(() => (punchSubmission = undefined));
    }
    const runtime = createSessionRuntime({ device, features, sessionToken, membership, onUnauthorized });
    store.setState({ runtime, isNewSignIn, signOutReason: null });
  }

  const storedSession = getStoredSession();
  const storedMembership = storedSession && memberships.get(storedSession.memberId);
  if (storedSession && storedMembership) startRuntime(storedSession.sessionToken, storedMembership, false);
  void revokeEndedSessions();
  const stopWatchingNetwork = device.isOnline.subscribe(() => void revokeEndedSessions());

  return {
    store,
    signOut,
    startSession({ sessionToken, membership }) {
      signOut('chosen');
      memberships.set(membership.member.id, membership);
      secureStore.setItem(SESSION_KEY, JSON.stringify({ sessionToken, memberId: membership.member.id }));
      startRuntime(sessionToken, membership, true);
    },
    stop() {
      stopWatchingNetwork();
      store.getState().runtime?.stop();
    },
  };
}
