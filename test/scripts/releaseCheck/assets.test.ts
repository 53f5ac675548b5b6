import {checkFont, checkSound} from '../../../scripts/release-check/assets';
import {
  INFO_PLIST_PATH,
  XCODE_PROJECT_PATH,
} from '../../../scripts/release-check/iosProject';
import {FixtureProject} from './fixtureProject';

let project: FixtureProject;

beforeEach(() => {
  project = new FixtureProject();
});

afterEach(() => project.removePath('.'));

describe.each([
  {
    checkAsset: checkFont,
    name: 'Nunito-Bold',
    sourcePath: 'src/assets/fonts/Nunito-Bold.ttf',
    androidPath: 'android/app/src/main/assets/fonts/Nunito-Bold.ttf',
  },
  {
    checkAsset: checkSound,
    name: 'alert',
    sourcePath: 'src/assets/sounds/alert.wav',
    androidPath: 'android/app/src/main/res/raw/alert.wav',
  },
])('$sourcePath', ({checkAsset, name, sourcePath, androidPath}) => {
  test('is accepted when both projects have it', () => {
    expect(checkAsset(project.directory, name)).toEqual([]);
  });

  test('is reported when the source file is missing', () => {
    project.removePath(sourcePath);

    expect(checkAsset(project.directory, name)).toEqual([
      `${sourcePath} is missing.`,
    ]);
  });

  test('is reported when the Android copy is missing', () => {
    project.removePath(androidPath);

    expect(checkAsset(project.directory, name)).toEqual([
      `${androidPath} is missing.`,
    ]);
  });

  test('is reported when the Android copy is stale', () => {
    project.writeFile(androidPath, 'stale');

    expect(checkAsset(project.directory, name)).toEqual([
      `${androidPath} differs from ${sourcePath}.`,
    ]);
  });

  test('is reported when the Xcode resources phase omits it', () => {
    const buildPhaseEntry = new RegExp(`.* ${name}\\.\\w+ in Resources \\*/,`);
    project.replaceText(XCODE_PROJECT_PATH, buildPhaseEntry, '');

    expect(checkAsset(project.directory, name)).toEqual([
      `${sourcePath} is not a resource in ${XCODE_PROJECT_PATH}.`,
    ]);
  });
});

test('reports a font that UIAppFonts omits', () => {
  project.replaceText(INFO_PLIST_PATH, '<string>Nunito-Bold.ttf</string>', '');

  expect(checkFont(project.directory, 'Nunito-Bold')).toEqual([
    `Nunito-Bold.ttf is not in UIAppFonts of ${INFO_PLIST_PATH}.`,
  ]);
});
