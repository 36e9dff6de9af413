const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Settings are inlined into cached files, so a release could otherwise inherit the emulators'.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// The HTML renderer imports all 331 of Ramda's modules for the sake of one.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'ramda' ? require.resolve('./scripts/ramda-subset') : name,
    platform,
  );

module.exports = config;
