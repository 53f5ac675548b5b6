import {existsSync} from 'node:fs';
import path from 'node:path';

import type {LaunchOptions} from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      PATH.split(path.delimiter).map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(
  extraArguments: readonly string[] = [],
): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-quic', ...extraArguments],
  };
}
