const { withSentry } = require('@sentry/react-native/expo');

/** Adds Sentry's source map upload, which fails a release build that has no credentials. */
module.exports = function withSentryUploads(config) {
  const { SENTRY_AUTH_TOKEN, SENTRY_ORG, SENTRY_PROJECT } = process.env;
  if (!SENTRY_AUTH_TOKEN) return config;
  return withSentry(config, { organization: SENTRY_ORG, project: SENTRY_PROJECT });
};
