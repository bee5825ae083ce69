import { changePasswordEndpoint, updateProfileEndpoint } from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { changePassword, updateProfile } from './service';

export const profileFeature: ServerFeature = {
  routes: [createRoute(updateProfileEndpoint, updateProfile), createRoute(changePasswordEndpoint, changePassword)],
};
