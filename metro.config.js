const { getDefaultConfig } = require('expo/metro-config');

const getMetroCacheVersion = require('./scripts/getMetroCacheVersion');

const config = getDefaultConfig(__dirname);

config.cacheVersion = getMetroCacheVersion();

module.exports = config;
