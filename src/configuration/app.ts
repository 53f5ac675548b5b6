import packageManifest from '../../package.json';

export const APP_NAME = 'Handball Referee Watch';
export const APP_VERSION = packageManifest.version;
