import appConfig from '../app.json';

/** The version that the stores show. */
export const APP_VERSION = appConfig.expo.version;
