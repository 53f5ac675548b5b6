import path from 'node:path';
import type {ReleaseBundle} from './releaseBundle';

const FORBIDDEN_DIRECTORIES = [
  'benchmark',
  'dev',
  'scripts',
  'test',
  'node_modules/react-native-web',
];

export function checkBundleContents(
  projectDirectory: string,
  {platform, sourcePaths}: ReleaseBundle,
): string[] {
  return FORBIDDEN_DIRECTORIES.flatMap(directory => {
    const pathPrefix = path.join(projectDirectory, directory, path.sep);
    const forbiddenPath = sourcePaths.find(sourcePath =>
      sourcePath.startsWith(pathPrefix),
    );
    return forbiddenPath
      ? `The ${platform} bundle contains ${path.relative(projectDirectory, forbiddenPath)}.`
      : [];
  });
}
