import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {runReactNativeScript} from './runReactNativeScript';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  platform: Platform;
  bundlePath: string;
  /** Absolute path of every module in the bundle. */
  sourcePaths: string[];
}

export interface Bytecode {
  bytecodePath: string;
  byteCount: number;
}

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles index.js into build/release/<platform>, unminified as for Hermes. */
export function buildReleaseBundle(
  projectDirectory: string,
  platform: Platform,
): ReleaseBundle {
  const outputDirectory = path.join(
    projectDirectory,
    'build/release',
    platform,
  );
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  fs.mkdirSync(outputDirectory, {recursive: true});

  runReactNativeScript(projectDirectory, 'cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourceMap: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return {platform, bundlePath, sourcePaths: sourceMap.sources};
}

/** Compiles with the flags of React Native's Gradle plugin. */
export function compileBytecode({bundlePath}: ReleaseBundle): Bytecode {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST[process.platform]}`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {bytecodePath, byteCount: fs.statSync(bytecodePath).size};
}
