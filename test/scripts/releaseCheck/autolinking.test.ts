import {checkAutolinking} from '../../../scripts/release-check/autolinking';
import {FixtureProject} from './fixtureProject';

let project: FixtureProject;

beforeEach(() => {
  project = new FixtureProject();
});

afterEach(() => project.removePath('.'));

function addDirectDependency(name: string) {
  project.writeJson('package.json', {dependencies: {[name]: '1.0.0'}});
  return project.addNativeLibrary(name);
}

test('accepts a dependency that is linked on both platforms', () => {
  const library = addDirectDependency('camera');

  expect(checkAutolinking(project.directory, [], [library])).toEqual([]);
});

test('accepts an unlinked package without native code', () => {
  project.writeFile('node_modules/plain/index.js', '');
  const sourcePaths = [project.getPath('node_modules/plain/index.js')];

  expect(checkAutolinking(project.directory, sourcePaths, [])).toEqual([]);
});

test.each(['android', 'ios'] as const)(
  'reports a dependency that is not linked on %s',
  platform => {
    const library = addDirectDependency('camera');
    library.platforms[platform] = null;

    expect(checkAutolinking(project.directory, [], [library])).toEqual([
      `camera is not autolinked on ${platform}.`,
    ]);
  },
);

test('reports a bundled transitive dependency with native code', () => {
  project.addNativeLibrary('@scope/camera');
  const sourcePaths = [project.getPath('node_modules/@scope/camera/index.js')];

  expect(checkAutolinking(project.directory, sourcePaths, [])).toEqual([
    '@scope/camera is not autolinked on android.',
    '@scope/camera is not autolinked on ios.',
  ]);
});

test.each([
  ['android/settings.gradle', 'autolinkLibrariesFromCommand()', '//'],
  ['android/app/build.gradle', 'autolinkLibrariesWithApp()', '//'],
  ['ios/Podfile', 'use_native_modules!', '#'],
])('reports %s with %s commented out', (filePath, call, commentMarker) => {
  project.replaceText(filePath, call, `${commentMarker} ${call}`);

  expect(checkAutolinking(project.directory, [], [])).toEqual([
    `${filePath} does not call ${call}.`,
  ]);
});
