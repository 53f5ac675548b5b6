import {checkBundleContents} from '../../../scripts/release-check/bundleContents';

function checkBundleWith(sourcePath: string): string[] {
  return checkBundleContents('/project', {
    platform: 'ios',
    bundlePath: '/project/build/index.bundle',
    sourcePaths: ['/project/index.js', `/project/${sourcePath}`],
  });
}

test.each([
  'dev/sampleMatch.ts',
  'test/fakes/storage.ts',
  'scripts/generateSounds.ts',
  'benchmark/index.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', sourcePath => {
  expect(checkBundleWith(sourcePath)).toEqual([
    `The ios bundle contains ${sourcePath}.`,
  ]);
});

test.each([
  'src/rules/clock.ts',
  'node_modules/library/dev/index.js',
  'node_modules/react-native-webview/index.js',
])('accepts %s', sourcePath => {
  expect(checkBundleWith(sourcePath)).toEqual([]);
});
