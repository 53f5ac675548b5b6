import type {SpawnSyncReturns} from 'node:child_process';
import path from 'node:path';
import {runReactNativeScript} from './runReactNativeScript';

/** The generator logs its error last, after one line per library. */
const REPORTED_LINE_COUNT = 5;

/** Generates both platforms' native interfaces into build/release/codegen. */
export function checkCodegen(projectDirectory: string): string[] {
  try {
    runReactNativeScript(
      projectDirectory,
      'scripts/generate-codegen-artifacts.js',
      [
        `--path=${projectDirectory}`,
        '--targetPlatform=all',
        `--outputPath=${path.join(projectDirectory, 'build/release/codegen')}`,
        '--forceOutputPath',
      ],
    );
    return [];
  } catch (error) {
    const {stdout, stderr} = error as SpawnSyncReturns<string>;
    const lines = `${stdout}${stderr}`.trim().split('\n');
    return [`Codegen failed:\n${lines.slice(-REPORTED_LINE_COUNT).join('\n')}`];
  }
}
