const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const rootPattern = `^${escapeRegExp(__dirname)}[/\\\\]`;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Keeps the file watcher out of build output and of the server, except for the legal text.
    blockList: [
      new RegExp(`${rootPattern}output[/\\\\]`),
      new RegExp(
        `${rootPattern}server[/\\\\](?!hereabouts([/\\\\]legal\\.json)?$)`,
      ),
    ],
  },
});
