/** The backend serves the web app, so they share an origin. */
export const API_URL = window.location.origin;
