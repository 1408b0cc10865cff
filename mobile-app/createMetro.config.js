const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration for an Expo project at `projectRoot` that bundles this app. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite's web build loads SQLite as a wasm asset.
  config.resolver.assetExts.push('wasm');
  // Inline requires evaluate each module on first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
