const VARIANT_OPTIONS = {
  spanish: { language: 'es' },
  long: { hasLongText: true },
  loading: { state: 'loading' },
  error: { state: 'error' },
};

const isDefaultShot = ({ act, state, language, hasLongText }) => !act && !state && !language && !hasLongText;

/** Returns the names of the variants that `shot` captures. */
export function listVariantNames(shot) {
  return [
    isDefaultShot(shot) && 'default',
    shot.language === 'es' && 'spanish',
    shot.hasLongText && 'long',
    shot.hasLargeText && 'large-text',
    shot.hasOffline && 'offline',
    shot.state,
  ].filter(Boolean);
}

/** Returns `routeShots`, which share one route, with the variants that they lack. */
function addRouteVariants(routeShots) {
  const candidates = routeShots.filter(({ hasVariants }) => hasVariants !== false);
  if (candidates.length === 0) return routeShots;

  const existingNames = routeShots.flatMap(listVariantNames);
  const defaultShot = candidates.find(isDefaultShot);
  const sourceShot = defaultShot ?? candidates[0];
  const { name, route, url, member, settings } = sourceShot;
  const location = { route, url, member, settings, sourceShot };

  const baseShot = {
    ...(defaultShot ?? { ...location, name: `${name}.initial` }),
    hasLargeText: true,
    hasOffline: !existingNames.includes('offline'),
  };
  const addedShots = Object.entries(VARIANT_OPTIONS)
    .filter(([variantName]) => !existingNames.includes(variantName))
    // A signed-out screen loads nothing.
    .filter(([, { state }]) => member || !state)
    .map(([variantName, options]) => ({ ...location, ...options, name: `${name}.${variantName}` }));
  return [baseShot, ...routeShots.filter((shot) => shot !== defaultShot), ...addedShots];
}

/** Returns `shots` with the variants that each of their routes lacks. */
export function addMissingVariants(shots) {
  const routes = [...new Set(shots.map(({ route }) => route))];
  return routes.flatMap((route) => addRouteVariants(shots.filter((shot) => shot.route === route)));
}
