import * as Sentry from '@sentry/react-native';

const FAILED_REQUEST_CATEGORY = 'api.failure';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
const JWT_PATTERN = /eyJ[\w-]*\.[\w-]+\.[\w-]+/g;
const PHONE_PATTERN = /\+?\d[\d ()-]{7,}\d/g;

function isFailedRequest(breadcrumb) {
  return breadcrumb.category === FAILED_REQUEST_CATEGORY;
}

/** Drops the query string, which can hold a search for a name or phone, and record ids. */
function redactUrl(url) {
  return url.split('?')[0].replace(UUID_PATTERN, '{id}');
}

function redactException(exception) {
  // The server writes an ApiError's message for the cashier, so it can name a customer.
  if (exception.type === 'ApiError') return { ...exception, value: 'API request failed' };

  const value = exception.value?.replace(JWT_PATTERN, '[token]').replace(PHONE_PATTERN, '[number]');
  return { ...exception, value };
}

function redactEvent({ extra, request, user, ...event }) {
  return {
    ...event,
    // Native breadcrumbs join the event without passing through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.filter(isFailedRequest),
    exception: event.exception && { values: event.exception.values.map(redactException) },
  };
}

/** Sends errors and failed requests to Sentry. Without `dsn`, both methods do nothing. */
export function createCrashReporter(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Read by the iOS SDK, whose own crash reports would list request URLs and tapped labels.
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      beforeBreadcrumb: (breadcrumb) => (isFailedRequest(breadcrumb) ? breadcrumb : null),
      beforeSend: redactEvent,
    });
  }

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
    recordFailedRequest({ method, url, status, code }) {
      Sentry.addBreadcrumb({
        category: FAILED_REQUEST_CATEGORY,
        level: 'warning',
        data: { method, url: redactUrl(url), status, code },
      });
    },
  };
}
