import {SOUND_NAMES} from 'services/types';
import {fonts} from 'theme/fonts';
import {checkFont, checkSound} from './assets';
import {checkAutolinking, readLinkedLibraries} from './autolinking';
import {checkBundleContents} from './bundleContents';
import {checkCodegen} from './codegen';
import {checkLicenses} from './licenses';
import {checkAndroidPermissions, checkIosPermissions} from './permissions';
import {buildReleaseBundle, compileBytecode, PLATFORMS} from './releaseBundle';

function reportCheck(checkName: string, failures: string[]): void {
  console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const failure of failures) {
    console.log(`  ${failure}`);
    process.exitCode = 1;
  }
}

const projectDirectory = process.cwd();

const bundles = PLATFORMS.map(platform => {
  const bundle = buildReleaseBundle(projectDirectory, platform);
  const {byteCount} = compileBytecode(bundle);
  console.log(`${platform} bytecode: ${byteCount.toLocaleString('en')} bytes`);
  return bundle;
});
const sourcePaths = bundles.flatMap(bundle => bundle.sourcePaths);
const libraries = readLinkedLibraries(projectDirectory);

reportCheck(
  'autolinking',
  checkAutolinking(projectDirectory, sourcePaths, libraries),
);
reportCheck('codegen', checkCodegen(projectDirectory));
reportCheck(
  'fonts',
  Object.values(fonts).flatMap(name => checkFont(projectDirectory, name)),
);
reportCheck(
  'sounds',
  SOUND_NAMES.flatMap(name => checkSound(projectDirectory, name)),
);
reportCheck('permissions', [
  ...checkAndroidPermissions(projectDirectory, libraries),
  ...checkIosPermissions(projectDirectory),
]);
reportCheck(
  'bundle contents',
  bundles.flatMap(bundle => checkBundleContents(projectDirectory, bundle)),
);
reportCheck(
  'licences',
  checkLicenses(projectDirectory, sourcePaths, libraries),
);
