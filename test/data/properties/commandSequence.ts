import fc from 'fast-check';

import {advanceTime, launchApp} from '../../builders/app';
import {NOW_MS} from '../../builders/match';
import {DEVICE_COMMANDS} from './deviceCommands';
import {MATCH_COMMANDS} from './matchCommands';
import {ReferenceModel} from './referenceModel';

const COMMANDS = {...MATCH_COMMANDS, ...DEVICE_COMMANDS};

export function createCommandArbitrary(commands) {
  return fc.oneof(
    ...Object.entries(commands).map(([name, {weight = 1, parameters}]) => ({
      weight,
      arbitrary: fc.record({
        name: fc.constant(name),
        parameters: fc.record(parameters ?? {}),
      }),
    })),
  );
}

export const sequenceArbitrary = fc.array(createCommandArbitrary(COMMANDS), {
  maxLength: 50,
  size: 'max',
});

export async function runCommand(context, {name, parameters}) {
  await COMMANDS[name].run(context, parameters);
  await advanceTime();
  // A tick after each command makes undo expiry independent of the tick phase.
  context.app.ticker.resumeTicks();
  context.model.expireClockSteps();
  if (!context.isStorageFaulty) {
    context.model.markSaved();
  }
}

/** Runs `commands` on a fresh install and calls `verify` after each. */
export async function runSequence(commands, verify = () => {}) {
  jest.clearAllTimers();
  jest.setSystemTime(NOW_MS);
  const app = await launchApp();
  const model = new ReferenceModel(app.getMatch().id);
  const context = {app, model, isStorageFaulty: false};
  for (const command of commands) {
    await runCommand(context, command);
    await verify(context);
  }
  return context;
}
