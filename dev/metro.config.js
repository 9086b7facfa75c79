const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is in the parent directory; Metro ignores edits outside the watched ones.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
