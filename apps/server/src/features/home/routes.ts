import { getHomeEndpoint } from '@car-wash/domain';
import { canCallEndpoint } from '../../http/register-endpoint';
import { createRoute, type MemberRoute, type Route } from '../../http/route';

/** Creates the route that runs the Home section queries among `routes`. */
export function createHomeRoute(routes: Route[]): Route {
  const sectionRoutes = routes.filter((route): route is MemberRoute => route.endpoint.isHomeSection === true);

  return createRoute(getHomeEndpoint, async (context, { sections }) => {
    const sectionNames = sections.split(',');
    const responses = sectionRoutes
      .filter(({ endpoint }) => sectionNames.includes(endpoint.name) && canCallEndpoint(context, endpoint))
      .map(async ({ endpoint, handler }) => [endpoint.name, endpoint.response.parse(await handler(context, {}))]);
    return Object.fromEntries(await Promise.all(responses));
  });
}
