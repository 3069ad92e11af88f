const { withSentry } = require('@sentry/react-native/expo');

/** Adds Sentry's source map upload, which fails a release build that has no credentials. */
module.exports = function withSentryUploads(config) {
  if (!process.env.SENTRY_AUTH_TOKEN) return config;
  return withSentry(config, {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
  });
};
