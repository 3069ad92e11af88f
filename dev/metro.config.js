const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const getMetroCacheVersion = require('../scripts/getMetroCacheVersion');

const config = getDefaultConfig(__dirname);

config.cacheVersion = getMetroCacheVersion();

// The app's source and packages lie outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
