import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildLog} from './buildLog';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
});
afterEach(() => rmSync(directory, {recursive: true}));

function writeLog(fileName, log) {
  writeFileSync(path.join(directory, fileName), JSON.stringify(log));
}

function runReplay(...commandArguments) {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [
      require.resolve('tsx/cli'),
      'scripts/replay/index.ts',
      ...commandArguments,
    ],
    {cwd: path.resolve(__dirname, '../../..'), encoding: 'utf8'},
  );
  return {status, lines: `${stdout}${stderr}`.trim().split('\n')};
}

test('exits with 0 if every match agrees', () => {
  writeLog('a.json', buildLog());
  writeLog('notes.txt', 'not a log');

  expect(runReplay(directory)).toEqual({
    status: 0,
    lines: ['1 of 1 matches replayed without a mismatch'],
  });
});

test('reports every failing file and exits with 1', () => {
  writeLog('a.json', buildLog({periodLengthsMs: [1_200_000]}));
  writeLog('b.json', buildLog({expected: {finalScore: {home: 9, away: 1}}}));
  writeLog('c.json', buildLog());

  expect(runReplay(directory)).toEqual({
    status: 1,
    lines: [
      'FAIL a.json',
      '  invalid log: events.3.period: 2 has no entry in periodLengthsMs',
      'FAIL b.json',
      '  finalScore: expected 9:1, actual 1:1',
      '1 of 3 matches replayed without a mismatch',
    ],
  });
});

test('exits with 1 on an empty directory', () => {
  expect(runReplay(directory)).toEqual({
    status: 1,
    lines: [`"${directory}" contains no .json file`],
  });
});

test('exits with 1 on a missing directory', () => {
  const missingDirectory = path.join(directory, 'missing');

  expect(runReplay(missingDirectory)).toEqual({
    status: 1,
    lines: [`"${missingDirectory}" is not a directory`],
  });
});

test('prints the usage without an argument', () => {
  expect(runReplay()).toEqual({
    status: 1,
    lines: ['Usage: npm run replay -- <directory>'],
  });
});
