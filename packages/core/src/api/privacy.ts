import { defineRoute } from './route';

export const PURGE_AFTER_DAYS = 30;

/** Says nothing about the app: others may see a member's downloads. */
export const EXPORT_FILE_NAME = 'td-data.json';

export const privacyApi = {
  exportData: defineRoute({
    method: 'GET',
    path: '/me/export',
    summary: 'All that is held about the member, as one JSON file with the photos inside',
    access: 'signedIn',
    produces: 'application/json',
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: `Hide the account at once, and purge it after ${PURGE_AFTER_DAYS} days`,
    access: 'signedIn',
  }),
};
