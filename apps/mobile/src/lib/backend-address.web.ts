/** The backend serves the browser build itself. */
export const backend = { baseUrl: window.location.origin, requireHttps: false };
