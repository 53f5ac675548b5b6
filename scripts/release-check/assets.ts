import fs from 'node:fs';
import path from 'node:path';
import {
  INFO_PLIST_PATH,
  readInfoPlist,
  readResourcePaths,
  XCODE_PROJECT_PATH,
} from './iosProject';

interface Asset {
  /** The original, which the Xcode project references. */
  sourcePath: string;
  /** The copy in the Android project. */
  androidPath: string;
}

function checkAsset(
  projectDirectory: string,
  {sourcePath, androidPath}: Asset,
): string[] {
  const sourceFile = path.join(projectDirectory, sourcePath);
  const androidFile = path.join(projectDirectory, androidPath);
  if (!fs.existsSync(sourceFile)) {
    return [`${sourcePath} is missing.`];
  }

  const failures: string[] = [];
  if (!fs.existsSync(androidFile)) {
    failures.push(`${androidPath} is missing.`);
  } else if (
    !fs.readFileSync(androidFile).equals(fs.readFileSync(sourceFile))
  ) {
    failures.push(`${androidPath} differs from ${sourcePath}.`);
  }
  if (!readResourcePaths(projectDirectory).includes(sourceFile)) {
    failures.push(`${sourcePath} is not a resource in ${XCODE_PROJECT_PATH}.`);
  }
  return failures;
}

export function checkFont(
  projectDirectory: string,
  fontName: string,
): string[] {
  const fileName = `${fontName}.ttf`;
  const failures = checkAsset(projectDirectory, {
    sourcePath: `src/assets/fonts/${fileName}`,
    androidPath: `android/app/src/main/assets/fonts/${fileName}`,
  });
  if (!readInfoPlist(projectDirectory).UIAppFonts?.includes(fileName)) {
    failures.push(`${fileName} is not in UIAppFonts of ${INFO_PLIST_PATH}.`);
  }
  return failures;
}

export function checkSound(
  projectDirectory: string,
  soundName: string,
): string[] {
  return checkAsset(projectDirectory, {
    sourcePath: `src/assets/sounds/${soundName}.wav`,
    androidPath: `android/app/src/main/res/raw/${soundName}.wav`,
  });
}
