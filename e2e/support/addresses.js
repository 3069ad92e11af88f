// `npm run build:preview` compiles the same API port into the app.
export const API_PORT = 8100;
export const APP_PORT = 8181;
export const SMTP_PORT = 8125;
export const MAILBOX_PORT = 8126;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const MAILBOX_URL = `http://127.0.0.1:${MAILBOX_PORT}`;
