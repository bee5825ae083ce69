import { addStarterItemsEndpoint, listStarterItemsEndpoint } from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { addStarterItems, listStarterItems } from './service';

export const starterContentFeature: ServerFeature = {
  routes: [
    createRoute(listStarterItemsEndpoint, async (context, input) => ({
      items: await listStarterItems(context, input),
    })),
    createRoute(addStarterItemsEndpoint, addStarterItems),
  ],
};
