/** The server enforces these limits; the app uses them to explain. Text lengths are in code points. */

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_PLACE_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 280;
export const MAX_LIST_NAME_LENGTH = 80;
export const MAX_LIST_PLACE_COUNT = 1_000;
export const MAX_PLAN_NAME_LENGTH = 80;
export const MAX_PLAN_DAY_COUNT = 14;
export const MAX_PLAN_DAY_STOP_COUNT = 20;
export const LIST_STOPS_PER_DAY = 5;
export const MAX_MEETUP_TITLE_LENGTH = 80;
export const MAX_SONG_TEXT_LENGTH = 200;
export const MAX_SONGS_PER_PLACE = 3;
export const MAX_NOTES_PER_PLACE = 5;
export const MAX_SEARCH_LENGTH = 500;
export const MAX_REPORT_COMMENT_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_URL_LENGTH = 2_048;
export const MAX_PAGE_SIZE = 100;
export const MAX_SELECTED_CELL_COUNT = 256;
export const MAX_CONTACT_HASHES_PER_REQUEST = 5_000;

export const MAX_FREE_SAVE_COUNT = 10;

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60_000;
export const CODE_RESEND_DELAY_MS = 30_000;

export const MAX_CAPTURE_ACCURACY_M = 50;
export const MAX_CHECKIN_DISTANCE_M = 200;
export const MAX_DUPLICATE_DISTANCE_M = 50;
export const PUBLIC_PLACE_LIMIT_RADIUS_M = 25;
export const PUBLISH_DELAY_MIN = 120;
export const ACTIVE_CHECKIN_DURATION_MS = 2 * 60 * 60_000;
export const MAX_SUBMIT_DELAY_MS = 5 * 60_000;
export const MAX_SEND_DELAY_MS = 30 * 60_000;

export const MEETUP_RADIUS_M = 100_000;
export const QUIET_HOURS = { start: 22, end: 8 };

export const MAX_CAPTURE_PROMPT_DISTANCE_M = 50;
export const MAX_PRIVATE_NOTE_LENGTH = 5_000;
export const MAX_IMPORT_FILE_BYTES = 32 * 1024 * 1024;
export const MAX_IMPORT_FILE_COUNT = 50;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_CHECKIN_SEND_DELAY_MS = 24 * 60 * 60_000;
/** A form checks `MAX_SUBMIT_DELAY_MS` once a second, so it closes this much earlier. */
export const SUBMIT_MARGIN_MS = 2_000;
