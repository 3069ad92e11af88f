const { getDefaultConfig } = require('expo/metro-config');

const getMetroCacheVersion = require('./scripts/getMetroCacheVersion');
const getMetroTransformOptions = require('./scripts/getMetroTransformOptions');

const config = getDefaultConfig(__dirname);

config.cacheVersion = getMetroCacheVersion();
config.transformer.getTransformOptions = getMetroTransformOptions;

module.exports = config;
