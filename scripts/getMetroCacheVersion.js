/**
 * Babel inlines the `EXPO_PUBLIC_` variables, but Metro's cache key does not cover them. Without
 * this `cacheVersion`, a build could reuse a module that holds another build's server address.
 */
module.exports = function getMetroCacheVersion() {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return JSON.stringify(variables.sort());
};
