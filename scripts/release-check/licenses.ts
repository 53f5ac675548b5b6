import fs from 'node:fs';
import path from 'node:path';
import type {LinkedLibrary} from './autolinking';
import {getPackageDirectories, readPackageManifest} from './packages';

export const LICENSES_PATH = 'src/assets/licenses.json';
const FONT_LICENSE_PATH = 'src/assets/fonts/OFL.txt';
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
/** Excludes licence clauses that happen to start a line with "Copyright". */
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (?!and |notice|Holder).*$/gm;
/** These packages have no licence file: react-native's own covers them. */
const REACT_NATIVE_SCOPE = '@react-native/';

interface LicensedWork {
  name: string;
  license: string;
  author?: string;
  /** Empty if the package has no licence file. */
  licenseFileText: string;
}

function readPackageWork(packageDirectory: string): LicensedWork {
  const {name, license, author} = readPackageManifest(packageDirectory);
  if (license === undefined) {
    throw new Error(`package.json of ${name} has no "license" field.`);
  }
  const licenseFileName = fs
    .readdirSync(packageDirectory)
    .sort()
    .find(fileName => LICENSE_FILE_PATTERN.test(fileName));
  return {
    name,
    license,
    author: typeof author === 'string' ? author : author?.name,
    licenseFileText: licenseFileName
      ? fs.readFileSync(path.join(packageDirectory, licenseFileName), 'utf8')
      : '',
  };
}

function readFontWork(projectDirectory: string): LicensedWork {
  const licensePath = path.join(projectDirectory, FONT_LICENSE_PATH);
  return {
    name: 'Nunito',
    license: 'OFL-1.1',
    licenseFileText: fs.readFileSync(licensePath, 'utf8'),
  };
}

/** Joins the copyright lines, or names the author if there are none. */
function getCopyright({name, author, licenseFileText}: LicensedWork): string {
  const lines = licenseFileText.match(COPYRIGHT_LINE_PATTERN) ?? [
    author || `The ${name} authors`,
  ];
  return lines
    .map(line => line.replace(/<[^>]*>|\(https?:[^)]*\)|`/g, ''))
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n');
}

/** Removes copyright lines, horizontal rules and hard line wraps. */
function getLicenseTerms(licenseFileText: string): string {
  return licenseFileText
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .join('\n\n');
}

/** Takes the shortest file, since longer ones add package-specific remarks. */
function getLicenseText(license: string, works: LicensedWork[]): string {
  const [shortestText] = works
    .filter(work => work.license === license && work.licenseFileText !== '')
    .map(work => getLicenseTerms(work.licenseFileText))
    .sort((first, second) => first.length - second.length);
  if (shortestText === undefined) {
    throw new Error(`No shipped package has a licence file for ${license}.`);
  }
  return shortestText;
}

/** Returns the content of `LICENSES_PATH` for the code that ships. */
export function buildLicensesJson(
  projectDirectory: string,
  sourcePaths: string[],
  libraries: LinkedLibrary[],
): string {
  const works = [
    ...getPackageDirectories(sourcePaths),
    ...libraries.map(library => library.root),
  ]
    .map(readPackageWork)
    .filter(work => !work.name.startsWith(REACT_NATIVE_SCOPE))
    .concat(readFontWork(projectDirectory))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const uniqueWorks = works.filter(
    (work, index) => work.name !== works[index - 1]?.name,
  );

  const packages = uniqueWorks.map(work => ({
    name: work.name,
    license: work.license,
    copyright: getCopyright(work),
  }));
  const licenses = [...new Set(packages.map(({license}) => license))].sort();
  const texts = Object.fromEntries(
    licenses.map(license => [license, getLicenseText(license, works)]),
  );
  return `${JSON.stringify({packages, texts}, null, 2)}\n`;
}

export function checkLicenses(
  projectDirectory: string,
  sourcePaths: string[],
  libraries: LinkedLibrary[],
): string[] {
  const licensesPath = path.join(projectDirectory, LICENSES_PATH);
  const actualJson = fs.readFileSync(licensesPath, 'utf8');
  const expectedJson = buildLicensesJson(
    projectDirectory,
    sourcePaths,
    libraries,
  );
  return actualJson === expectedJson
    ? []
    : [`${LICENSES_PATH} is stale. Run "npm run generate:licenses".`];
}
