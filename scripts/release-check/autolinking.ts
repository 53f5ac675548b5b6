import fs from 'node:fs';
import path from 'node:path';
import {
  getDependencyDirectories,
  getPackageDirectories,
  readPackageManifest,
} from './packages';
import {PLATFORMS, type Platform} from './releaseBundle';
import {runReactNativeScript} from './runReactNativeScript';

/** An entry of `dependencies` in the output of `react-native config`. */
export interface LinkedLibrary {
  root: string;
  platforms: {
    android: {sourceDir: string} | null;
    ios: {podspecPath: string} | null;
  };
}

/** Without these calls, a native build ignores `react-native config`. */
const AUTOLINKING_CALL_BY_PATH = {
  'android/settings.gradle': 'autolinkLibrariesFromCommand()',
  'android/app/build.gradle': 'autolinkLibrariesWithApp()',
  'ios/Podfile': 'use_native_modules!',
};
const LINE_COMMENT_PATTERN = /(\/\/|#).*$/gm;
const NATIVE_ENTRY_PATTERNS: Record<Platform, RegExp> = {
  android: /^android$/,
  ios: /^ios$|\.podspec$/,
};

export function readLinkedLibraries(projectDirectory: string): LinkedLibrary[] {
  const config: {dependencies: Record<string, LinkedLibrary>} = JSON.parse(
    runReactNativeScript(projectDirectory, 'cli.js', ['config']),
  );
  return Object.values(config.dependencies);
}

function hasNativeCode(packageDirectory: string, platform: Platform): boolean {
  return fs
    .readdirSync(packageDirectory)
    .some(fileName => NATIVE_ENTRY_PATTERNS[platform].test(fileName));
}

function checkAutolinkingCalls(projectDirectory: string): string[] {
  return Object.entries(AUTOLINKING_CALL_BY_PATH)
    .filter(([filePath, call]) => {
      const text = fs.readFileSync(
        path.join(projectDirectory, filePath),
        'utf8',
      );
      return !text.replace(LINE_COMMENT_PATTERN, '').includes(call);
    })
    .map(([filePath, call]) => `${filePath} does not call ${call}.`);
}

/** `sourcePaths` adds transitive dependencies, which are never autolinked. */
export function checkAutolinking(
  projectDirectory: string,
  sourcePaths: string[],
  libraries: LinkedLibrary[],
): string[] {
  const packageDirectories = new Set([
    ...getDependencyDirectories(projectDirectory),
    ...getPackageDirectories(sourcePaths),
  ]);
  packageDirectories.delete(
    path.join(projectDirectory, 'node_modules/react-native'),
  );

  const failures = checkAutolinkingCalls(projectDirectory);
  for (const packageDirectory of packageDirectories) {
    const library = libraries.find(({root}) => root === packageDirectory);
    for (const platform of PLATFORMS) {
      if (
        hasNativeCode(packageDirectory, platform) &&
        !library?.platforms[platform]
      ) {
        const {name} = readPackageManifest(packageDirectory);
        failures.push(`${name} is not autolinked on ${platform}.`);
      }
    }
  }
  return failures;
}
