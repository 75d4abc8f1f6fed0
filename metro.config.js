const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Large, rewritten while Metro runs, and never imported by the app.
const builtFolders = [
  'build',
  'backend/generated',
  'backend/lib',
  'dev/functions/lib',
];

function everythingIn(folder) {
  const escaped = path.join(__dirname, folder).replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escaped}($|[/\\\\])`);
}

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  resolver: {
    blockList: builtFolders
      .map(everythingIn)
      .concat(defaults.resolver.blockList),
  },
});
