/** Returns an object with the keys of `loaders`. Reading a namespace loads its texts. */
export function defineNamespaces(loaders) {
  const namespaces = {};
  for (const [name, loadTexts] of Object.entries(loaders)) {
    Object.defineProperty(namespaces, name, { get: loadTexts, enumerable: true });
  }
  return namespaces;
}
