import {XMLParser} from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import type {LinkedLibrary} from './autolinking';
import {INFO_PLIST_PATH, readInfoPlist} from './iosProject';

type PermissionElements = Record<string, {name: string}[]>;

const ALLOWED_PERMISSION = 'android.permission.VIBRATE';
/** Also matches `uses-permission-sdk-23`. */
const PERMISSION_TAG_PREFIX = 'uses-permission';
const MANIFEST_FILE_PATTERN = /AndroidManifest\w*\.xml$/;
const NON_RELEASE_SOURCE_SET_PATTERN = /^(debug|test|androidTest)/;

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName.startsWith(PERMISSION_TAG_PREFIX),
});

function findReleaseManifests(moduleDirectory: string): string[] {
  const sourceDirectory = path.join(moduleDirectory, 'src');
  return fs
    .readdirSync(sourceDirectory, {recursive: true, encoding: 'utf8'})
    .filter(filePath => MANIFEST_FILE_PATTERN.test(filePath))
    .filter(filePath => !NON_RELEASE_SOURCE_SET_PATTERN.test(filePath))
    .map(filePath => path.join(sourceDirectory, filePath));
}

function readPermissions(manifestPath: string): string[] {
  const {manifest}: {manifest: PermissionElements} = manifestParser.parse(
    fs.readFileSync(manifestPath),
  );
  return Object.entries(manifest)
    .filter(([tagName]) => tagName.startsWith(PERMISSION_TAG_PREFIX))
    .flatMap(([, elements]) => elements.map(element => element.name));
}

export function checkAndroidPermissions(
  projectDirectory: string,
  libraries: LinkedLibrary[],
): string[] {
  const moduleDirectories = [
    path.join(projectDirectory, 'android/app'),
    path.join(projectDirectory, 'node_modules/react-native/ReactAndroid'),
    ...libraries.flatMap(library => library.platforms.android?.sourceDir ?? []),
  ];
  return moduleDirectories
    .flatMap(findReleaseManifests)
    .flatMap(manifestPath => {
      const relativePath = path.relative(projectDirectory, manifestPath);
      return readPermissions(manifestPath)
        .filter(permission => permission !== ALLOWED_PERMISSION)
        .map(permission => `${relativePath} requests ${permission}.`);
    });
}

export function checkIosPermissions(projectDirectory: string): string[] {
  return Object.keys(readInfoPlist(projectDirectory))
    .filter(key => key.endsWith('UsageDescription'))
    .map(key => `${INFO_PLIST_PATH} declares ${key}.`);
}
