/** The keys that the preview uses in `localStorage`. */
export const DEVICE_STATE_KEY = 'deviceState';
export const APP_RECORD_KEY_PREFIX = 'app:';
