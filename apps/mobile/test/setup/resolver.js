/** Resolves packages as Metro does, by preferring their `react-native` entry point. */
module.exports = (request, options) =>
  options.defaultResolver(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
