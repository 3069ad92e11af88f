const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const getMetroCacheVersion = require('../scripts/getMetroCacheVersion');
const getMetroTransformOptions = require('../scripts/getMetroTransformOptions');

const config = getDefaultConfig(__dirname);

config.cacheVersion = getMetroCacheVersion();
config.transformer.getTransformOptions = getMetroTransformOptions;

// The app's source and packages lie outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
