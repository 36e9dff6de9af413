const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Settings are inlined into cached files, so a release could otherwise inherit the emulators'.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // The HTML renderer imports all of Ramda for the sake of one function.
  if (name === 'ramda') {
    return { type: 'sourceFile', filePath: require.resolve('./scripts/ramda-subset') };
  }
  // Metro takes an inlined re-export for a `require`, and would bundle a second React Query.
  const isESMImport = context.isESMImport || name.startsWith('@tanstack/');
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
};

module.exports = config;
