const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB AsyncStorage limit, which a large customer list exceeds, to `sizeMb`. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ];
    return gradleConfig;
  });
};
