import { createSubmittedClaim, getClaimEndpoint, listClaimsEndpoint, type Claim } from '@car-wash/domain';
import type { QueryState } from '../../ui';
import { useCachedResponses, useCommands, useEndpointQuery, useMembership } from '../session';
import { submitClaimCommand } from './commands';

/** Returns a claim from the server, from a cached list, or from the outbox while it is being sent. */
export function useClaim(claimId: string): QueryState<Claim> & { isSending: boolean } {
  const { member } = useMembership();
  const listedClaim = useCachedResponses(listClaimsEndpoint)
    .flatMap(({ items }) => items)
    .find(({ id }) => id === claimId);
  const command = useCommands(submitClaimCommand).find(({ input, failure }) => input.claimId === claimId && !failure);
  const fallbackData = command ? createSubmittedClaim(command.input, member, command.occurredAt) : listedClaim;
  const query = useEndpointQuery(getClaimEndpoint, { claimId }, { isEnabled: !command, fallbackData });
  return { ...query, isSending: command !== undefined };
}
