import path from 'node:path';

import {replayDirectory} from './replayDirectory';

async function runReplay([
  directory,
  ...otherArguments
]: string[]): Promise<void> {
  if (directory === undefined || otherArguments.length > 0) {
    throw new Error('Usage: npm run replay -- <directory>');
  }
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const results = await replayDirectory(
    path.resolve(process.env.INIT_CWD ?? '.', directory),
  );

  const failedResults = results.filter(({failures}) => failures.length > 0);
  for (const {fileName, failures} of failedResults) {
    console.log(`FAIL ${fileName}`);
    failures.forEach(failure => console.log(`  ${failure}`));
    process.exitCode = 1;
  }
  console.log(
    `${results.length - failedResults.length} of ${results.length} matches replayed without a mismatch`,
  );
}

runReplay(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
