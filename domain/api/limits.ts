export const MAX_BODY_BYTES = 4 * 2 ** 20;
export const REPORT_LIFE_DAYS = 30;
export const INBOX_PAGE_SIZE = 50;
export const SHORTEST_PASSWORD = 8;
export const LONGEST_PASSWORD = 200;

/** Changes in one sync request, and in one reply. */
export const MAX_SYNC_CHANGES = 500;
/** The length of one record's data as JSON. */
export const MAX_RECORD_LENGTH = 250_000;
