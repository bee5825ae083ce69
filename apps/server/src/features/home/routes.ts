import { canAccessSite, getHomeEndpoint } from '@car-wash/domain';
import { z } from 'zod';
import { canCallEndpoint } from '../../http/register-endpoint';
import { createRoute, type MemberRoute, type Route } from '../../http/route';

/** Creates the route that runs the Home section queries among `routes`. */
export function createHomeRoute(routes: Route[]): Route {
  const sectionRoutes = routes
    .filter((route): route is MemberRoute => route.endpoint.isHomeSection === true)
    .map((route) => ({ ...route, responseSchema: z.compile(route.endpoint.response) }));

  return createRoute(getHomeEndpoint, async (context, { sections, siteId }) => {
    const sectionNames = sections.split(',');
    // A lost site must not fail the request, because its membership section tells the phone of the loss.
    const hasSiteAccess = siteId !== undefined && canAccessSite(context.member, siteId);
    const responses = sectionRoutes
      .filter(({ endpoint }) => sectionNames.includes(endpoint.name) && canCallEndpoint(context, endpoint))
      .filter(({ endpoint }) => hasSiteAccess || !('siteId' in endpoint.input.shape))
      .map(async ({ endpoint, handler, responseSchema }) => [
        endpoint.name,
        responseSchema.parse(await handler(context, { siteId })),
      ]);
    return Object.fromEntries(await Promise.all(responses));
  });
}
