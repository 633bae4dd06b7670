export const APP_VERSION_HEADER = 'x-app-version';
export const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/;
