/** Importing package.json instead would put all of it into the bundle. */
export const APP_VERSION = '1.0.0'
