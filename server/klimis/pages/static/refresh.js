// Replaces the body with a new copy. A reload would end on the browser's error page at the first
// lost connection, and a television would stay there.
const REQUEST_TIMEOUT_MS = 15000;

/** The page's warning about a lost connection. A page that has none has stopped changing. */
function findWarning() {
  return document.querySelector('[data-refresh-seconds]');
}

async function replaceBody() {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(location.href, { signal: controller.signal });
  // A ticket that has not reached the server yet is a 404 with a page.
  if (!response.ok && response.status !== 404) throw new Error(`status=${response.status}`);
  document.body = new DOMParser().parseFromString(await response.text(), 'text/html').body;
}

async function refreshPage() {
  try {
    if (!document.hidden) await replaceBody();
  } catch {
    findWarning().hidden = false;
  }
  scheduleRefresh();
}

function scheduleRefresh() {
  const warning = findWarning();
  if (warning) setTimeout(refreshPage, warning.dataset.refreshSeconds * 1000);
}

scheduleRefresh();
