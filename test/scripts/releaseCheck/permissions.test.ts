import {INFO_PLIST_PATH} from '../../../scripts/release-check/iosProject';
import {
  checkAndroidPermissions,
  checkIosPermissions,
} from '../../../scripts/release-check/permissions';
import {buildAndroidManifest, FixtureProject} from './fixtureProject';

let project: FixtureProject;

beforeEach(() => {
  project = new FixtureProject();
});

afterEach(() => project.removePath('.'));

function writeCameraManifest(
  manifestPath: string,
  tagName = 'uses-permission',
): void {
  const element = `<${tagName} android:name="android.permission.CAMERA" />`;
  project.writeFile(manifestPath, buildAndroidManifest(element));
}

test('accepts VIBRATE in release and INTERNET in debug manifests', () => {
  expect(checkAndroidPermissions(project.directory, [])).toEqual([]);
});

test.each([
  'android/app/src/main/AndroidManifest.xml',
  'android/app/src/release/AndroidManifest.xml',
  'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
  'node_modules/camera/android/src/main/AndroidManifest.xml',
  'node_modules/camera/android/src/main/AndroidManifestNew.xml',
])('reports a permission in %s', manifestPath => {
  const library = project.addNativeLibrary('camera');
  writeCameraManifest(manifestPath);

  expect(checkAndroidPermissions(project.directory, [library])).toEqual([
    `${manifestPath} requests android.permission.CAMERA.`,
  ]);
});

test('reports a uses-permission-sdk-23 element', () => {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  writeCameraManifest(manifestPath, 'uses-permission-sdk-23');

  expect(checkAndroidPermissions(project.directory, [])).toEqual([
    `${manifestPath} requests android.permission.CAMERA.`,
  ]);
});

test('accepts an Info.plist without usage descriptions', () => {
  expect(checkIosPermissions(project.directory)).toEqual([]);
});

test('reports a usage description in Info.plist', () => {
  const entry = '<key>NSCameraUsageDescription</key><string>Photos</string>';
  project.replaceText(INFO_PLIST_PATH, '<dict>', `<dict>${entry}`);

  expect(checkIosPermissions(project.directory)).toEqual([
    `${INFO_PLIST_PATH} declares NSCameraUsageDescription.`,
  ]);
});
