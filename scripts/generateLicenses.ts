import fs from 'node:fs';
import {readLinkedLibraries} from './release-check/autolinking';
import {buildLicensesJson, LICENSES_PATH} from './release-check/licenses';
import {buildReleaseBundle, PLATFORMS} from './release-check/releaseBundle';

const projectDirectory = process.cwd();
const sourcePaths = PLATFORMS.flatMap(
  platform => buildReleaseBundle(projectDirectory, platform).sourcePaths,
);
const libraries = readLinkedLibraries(projectDirectory);

fs.writeFileSync(
  LICENSES_PATH,
  buildLicensesJson(projectDirectory, sourcePaths, libraries),
);
console.log(`Wrote ${LICENSES_PATH}`);
