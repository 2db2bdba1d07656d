const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project, and edits to it are ignored unless it is watched.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
