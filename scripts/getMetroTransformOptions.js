/**
 * Expo's defaults, plus `inlineRequires`: a module is evaluated when one of its exports is first
 * used, so a start does not evaluate the libraries of other screens.
 */
module.exports = async function getMetroTransformOptions() {
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};
