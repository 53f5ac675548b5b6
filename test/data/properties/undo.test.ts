import fc from 'fast-check';

import {reverseAutomaticStop} from 'data/redux/thunks/clock';
import {redoLastStep, undoLastStep} from 'data/redux/thunks/undo';
import {isClockStep} from 'rules/undo';

import {installFakeTimers, shiftDeviceTime} from '../../builders/app';
import {
  createCommandArbitrary,
  runCommand,
  runSequence,
  sequenceArbitrary,
} from './commandSequence';
import {SINGLE_STEP_COMMANDS} from './matchCommands';
import {PROPERTY_OPTIONS, PROPERTY_TIMEOUT_MS} from './propertyOptions';
import {projectMatch} from './referenceModel';

installFakeTimers();
jest.setTimeout(PROPERTY_TIMEOUT_MS);

const stepArbitrary = createCommandArbitrary(SINGLE_STEP_COMMANDS);

/** Performs `step` after `commands`, and skips the run if it changes nothing. */
async function performStepAfter(commands, step) {
  const context = await runSequence(commands);
  const {app} = context;
  // Ends any automatic stop and any turn of the time wheel, which `step` would join.
  app.dispatch(reverseAutomaticStop());
  shiftDeviceTime(1000);
  const before = app.getMatch();
  await runCommand(context, step);
  fc.pre(app.getMatch() !== before);
  return {app, before, after: app.getMatch()};
}

test('undo directly after any step restores the earlier match', async () => {
  const property = fc.asyncProperty(
    sequenceArbitrary,
    stepArbitrary,
    async (commands, step) => {
      const {app, before} = await performStepAfter(commands, step);

      app.dispatch(undoLastStep());

      expect(app.getMatch()).toEqual(before);
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('redo directly after that undo restores the later match', async () => {
  const property = fc.asyncProperty(
    sequenceArbitrary,
    stepArbitrary,
    async (commands, step) => {
      const {app, after} = await performStepAfter(commands, step);

      app.dispatch(undoLastStep());
      app.dispatch(redoLastStep());

      // A redone reset creates a match with a new id.
      expect({...app.getMatch(), id: after.id}).toEqual(after);
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('undoing a record never moves the clock', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async commands => {
    const {app} = await runSequence(commands);
    shiftDeviceTime(60_000);
    app.ticker.resumeTicks();
    const {undoSteps} = app.getState().undo;
    const recordSteps = undoSteps.filter(
      step => !isClockStep(step) && step.type !== 'reset',
    );
    fc.pre(recordSteps.length > 0);
    const {clock} = projectMatch(app.getMatch());

    for (let count = 0; count < recordSteps.length; count += 1) {
      app.dispatch(undoLastStep());

      expect(projectMatch(app.getMatch()).clock).toEqual(clock);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
