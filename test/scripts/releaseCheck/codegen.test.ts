import {checkCodegen} from '../../../scripts/release-check/codegen';
import {FixtureProject} from './fixtureProject';

let project: FixtureProject;

beforeEach(() => {
  project = new FixtureProject();
});

afterEach(() => project.removePath('.'));

function addNativeModuleSpec(returnType: string): void {
  project.writeJson('node_modules/react-native/package.json', {
    name: 'react-native',
  });
  project.writeJson('package.json', {
    name: 'fixture',
    codegenConfig: {name: 'FixtureSpec', type: 'modules', jsSrcsDir: 'specs'},
  });
  project.writeFile(
    'specs/NativeCounter.ts',
    `import {TurboModuleRegistry, type TurboModule} from 'react-native';
    export interface Spec extends TurboModule {
      getCount(): ${returnType};
    }
    export default TurboModuleRegistry.getEnforcing<Spec>('Counter');`,
  );
}

test('accepts a valid native module specification', () => {
  addNativeModuleSpec('number');

  expect(checkCodegen(project.directory)).toEqual([]);
});

test('reports a specification with an unsupported type', () => {
  addNativeModuleSpec('UndeclaredType');

  expect(checkCodegen(project.directory)).toEqual([
    expect.stringMatching(/^Codegen failed:.*UndeclaredType/s),
  ]);
});
