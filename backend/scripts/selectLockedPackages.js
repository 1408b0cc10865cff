/** Follows Node's resolution: the nearest node_modules directory at or above `location`. */
function resolveLocation(packages, location, name) {
  const segments = location.split('/');
  for (let length = segments.length; length >= 0; length -= 1) {
    const candidate = [...segments.slice(0, length), 'node_modules', name].join('/');
    if (packages[candidate]) return candidate;
  }
  throw new Error(`package-lock.json has no entry for ${name}, which ${location} requires`);
}

function listRequiredNames({
  dependencies,
  optionalDependencies,
  peerDependencies = {},
  peerDependenciesMeta,
}) {
  const peerNames = Object.keys(peerDependencies).filter(
    (name) => !peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...dependencies, ...optionalDependencies }), ...peerNames];
}

/**
 * Returns the entries of a lockfile's `packages` that the hoisted packages `names` need. It drops
 * `resolved`, so that npm downloads each from its configured registry and checks its `integrity`.
 */
export function selectLockedPackages(packages, names) {
  const locations = new Set(names.map((name) => `node_modules/${name}`));
  // A Set's iterator also visits the elements that are added during the loop.
  for (const location of locations) {
    for (const name of listRequiredNames(packages[location])) {
      locations.add(resolveLocation(packages, location, name));
    }
  }
  return Object.fromEntries(
    [...locations].sort().map((location) => {
      const { resolved: _resolved, ...entry } = packages[location];
      return [location, entry];
    }),
  );
}
