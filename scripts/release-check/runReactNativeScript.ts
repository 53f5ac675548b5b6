import {execFileSync} from 'node:child_process';
import path from 'node:path';

/** Runs a script of the react-native package and returns its standard output. */
export function runReactNativeScript(
  projectDirectory: string,
  scriptPath: string,
  scriptArguments: string[],
): string {
  const packageDirectory = path.dirname(
    require.resolve('react-native/package.json'),
  );
  return execFileSync(
    process.execPath,
    [path.join(packageDirectory, scriptPath), ...scriptArguments],
    {cwd: projectDirectory, encoding: 'utf8', stdio: 'pipe'},
  );
}
