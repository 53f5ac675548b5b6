import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {LinkedLibrary} from '../../../scripts/release-check/autolinking';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
const COPIED_PATHS = [
  'android/settings.gradle',
  'android/app/build.gradle',
  'android/app/src',
  'ios/Podfile',
  'ios/RefereeWatch',
  'ios/RefereeWatch.xcodeproj',
  'src/assets',
];

export function buildAndroidManifest(elements: string): string {
  const namespace = 'http://schemas.android.com/apk/res/android';
  return `<manifest xmlns:android="${namespace}">${elements}</manifest>`;
}

/** A temporary copy of the native projects and assets, with no dependencies. */
export class FixtureProject {
  readonly directory = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'release-check-')),
  );

  constructor() {
    for (const copiedPath of COPIED_PATHS) {
      const sourcePath = path.join(REPOSITORY_DIRECTORY, copiedPath);
      fs.cpSync(sourcePath, this.getPath(copiedPath), {recursive: true});
    }
    this.writeJson('package.json', {name: 'fixture'});
    this.writeFile(
      'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
      buildAndroidManifest(''),
    );
  }

  getPath(filePath: string): string {
    return path.join(this.directory, filePath);
  }

  writeFile(filePath: string, content: string): void {
    fs.mkdirSync(path.dirname(this.getPath(filePath)), {recursive: true});
    fs.writeFileSync(this.getPath(filePath), content);
  }

  writeJson(filePath: string, value: object): void {
    this.writeFile(filePath, JSON.stringify(value));
  }

  replaceText(filePath: string, pattern: string | RegExp, text: string): void {
    const content = fs.readFileSync(this.getPath(filePath), 'utf8');
    this.writeFile(filePath, content.replace(pattern, text));
  }

  removePath(filePath: string): void {
    fs.rmSync(this.getPath(filePath), {recursive: true});
  }

  /** Installs a package with native code and returns its autolinking entry. */
  addNativeLibrary(name: string): LinkedLibrary {
    const root = `node_modules/${name}`;
    this.writeJson(`${root}/package.json`, {name, license: 'MIT'});
    this.writeFile(`${root}/Library.podspec`, '');
    this.writeFile(
      `${root}/android/src/main/AndroidManifest.xml`,
      buildAndroidManifest(''),
    );
    return {
      root: this.getPath(root),
      platforms: {
        android: {sourceDir: this.getPath(`${root}/android`)},
        ios: {podspecPath: this.getPath(`${root}/Library.podspec`)},
      },
    };
  }
}
