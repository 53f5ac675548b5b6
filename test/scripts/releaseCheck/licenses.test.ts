import {
  buildLicensesJson,
  checkLicenses,
  LICENSES_PATH,
} from '../../../scripts/release-check/licenses';
import {FixtureProject} from './fixtureProject';

let project: FixtureProject;

beforeEach(() => {
  project = new FixtureProject();
});

afterEach(() => project.removePath('.'));

/** Installs an MIT package and returns the path of its entry module. */
function addPackage(name: string): string {
  project.writeJson(`node_modules/${name}/package.json`, {
    name,
    license: 'MIT',
  });
  project.writeFile(
    `node_modules/${name}/LICENSE`,
    `Copyright 2020 ${name} Ltd\n\nPermission is\nhereby granted.\n`,
  );
  return project.getPath(`node_modules/${name}/index.js`);
}

function writeLicenses(sourcePaths: string[]): void {
  project.writeFile(
    LICENSES_PATH,
    buildLicensesJson(project.directory, sourcePaths, []),
  );
}

test('lists bundled packages, linked libraries and the font once each', () => {
  const sourcePath = addPackage('bundled');
  const library = project.addNativeLibrary('linked');
  const sourcePaths = [sourcePath, `${library.root}/index.js`];

  const json = buildLicensesJson(project.directory, sourcePaths, [library]);

  expect(JSON.parse(json).packages).toEqual([
    {name: 'bundled', license: 'MIT', copyright: 'Copyright 2020 bundled Ltd'},
    {name: 'linked', license: 'MIT', copyright: 'The linked authors'},
    {
      name: 'Nunito',
      license: 'OFL-1.1',
      copyright: 'Copyright 2014 The Nunito Project Authors',
    },
  ]);
});

test('stores a licence text without copyright lines or line wraps', () => {
  const json = buildLicensesJson(project.directory, [addPackage('first')], []);

  expect(JSON.parse(json).texts.MIT).toBe('Permission is hereby granted.');
});

test('throws if no package has the text of a licence', () => {
  const library = project.addNativeLibrary('linked');

  expect(() => buildLicensesJson(project.directory, [], [library])).toThrow(
    'No shipped package has a licence file for MIT.',
  );
});

test('accepts a file that matches the shipped packages', () => {
  const sourcePaths = [addPackage('first')];
  writeLicenses(sourcePaths);

  expect(checkLicenses(project.directory, sourcePaths, [])).toEqual([]);
});

test('reports a file that omits a shipped package', () => {
  const sourcePaths = [addPackage('first'), addPackage('second')];
  writeLicenses(sourcePaths.slice(0, 1));

  expect(checkLicenses(project.directory, sourcePaths, [])).toEqual([
    `${LICENSES_PATH} is stale. Run "npm run generate:licenses".`,
  ]);
});
