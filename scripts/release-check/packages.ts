import fs from 'node:fs';
import path from 'node:path';

export interface PackageManifest {
  name: string;
  license?: string;
  author?: string | {name: string};
  dependencies?: Record<string, string>;
}

/** Matches up to the package name after the last `node_modules` of a path. */
const PACKAGE_DIRECTORY_PATTERN =
  /^.*[\\/]node_modules[\\/](?:@[^\\/]+[\\/])?[^\\/]+/;

export function readPackageManifest(packageDirectory: string): PackageManifest {
  const manifestPath = path.join(packageDirectory, 'package.json');
  return JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
}

export function getDependencyDirectories(projectDirectory: string): string[] {
  const {dependencies = {}} = readPackageManifest(projectDirectory);
  return Object.keys(dependencies).map(packageName =>
    path.join(projectDirectory, 'node_modules', packageName),
  );
}

/** Returns the root of each package that contains one of `sourcePaths`. */
export function getPackageDirectories(sourcePaths: string[]): string[] {
  const packageDirectories = sourcePaths.flatMap(
    sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
  return [...new Set(packageDirectories)];
}
