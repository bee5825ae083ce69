import {
  applyProfileChanges,
  getMembershipEndpoint,
  listSiteMembersEndpoint,
  updateProfileEndpoint,
} from '@car-wash/domain';
import { defineOutboxCommand } from '../../sync/command';
import { profileStrings } from './strings';

export const PROFILE_DETAILS_PARTITION_KEY = 'profile';
/** A slow upload must not hold back a change of phone number or language. */
export const PROFILE_PHOTO_PARTITION_KEY = 'profile-photo';

export const updateProfileCommand = defineOutboxCommand(updateProfileEndpoint, {
  getPartitionKey: ({ photoKey }) =>
    photoKey === undefined ? PROFILE_DETAILS_PARTITION_KEY : PROFILE_PHOTO_PARTITION_KEY,
  getPhotoKeys: ({ photoKey }) => (photoKey ? [photoKey] : []),
  describe: ({ input }, language) => ({ title: profileStrings.translate(language, 'title'), content: input.phone }),
  getUpdates: (defineUpdate) => [
    defineUpdate(getMembershipEndpoint, (membership, { input }) => ({
      ...membership,
      member: applyProfileChanges(membership.member, input),
    })),
  ],
  invalidates: [listSiteMembersEndpoint],
});
