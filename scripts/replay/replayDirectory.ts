import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {findMismatches} from './findMismatches';
import {parseMatchLog} from './matchLog';
import {playMatch} from './playMatch';

export interface ReplayResult {
  fileName: string;
  /** Input errors or mismatches. Empty if the match passed. */
  failures: string[];
}

async function replayFile(filePath: string): Promise<string[]> {
  const result = parseMatchLog(readFileSync(filePath, 'utf8'));
  if ('errors' in result) {
    return result.errors.map(error => `invalid log: ${error}`);
  }
  const match = await playMatch(result.log);
  return match === null
    ? ['the history holds no readable match after the reset']
    : findMismatches(result.log, match);
}

/** Throws if `directory` is not a directory or has no .json file. */
export async function replayDirectory(
  directory: string,
): Promise<ReplayResult[]> {
  if (!statSync(directory, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`"${directory}" is not a directory`);
  }
  const fileNames = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort();
  if (fileNames.length === 0) {
    throw new Error(`"${directory}" contains no .json file`);
  }

  const results: ReplayResult[] = [];
  for (const fileName of fileNames) {
    const failures = await replayFile(path.join(directory, fileName)).catch(
      (error: unknown) => [String(error)],
    );
    results.push({fileName, failures});
  }
  return results;
}
