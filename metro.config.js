const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Keeps the file watcher out of the Python environment and of build output.
    blockList: ['server', 'output'].map(
      name => new RegExp(`^${escapeRegExp(join(__dirname, name))}[/\\\\]`),
    ),
  },
});
