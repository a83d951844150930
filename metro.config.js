const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { readBuildConfig } = require('./scripts/buildConfig');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the build configuration, so a change to it must invalidate the transform cache.
  cacheVersion: JSON.stringify(readBuildConfig()),
  resolver: { blockList: [/\/server\/\.venv\//] },
});
