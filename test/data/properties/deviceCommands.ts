/** Commands for time, storage faults, restarts and the history. */
import {isDeepStrictEqual} from 'node:util';

import fc from 'fast-check';

import {
  deletePastMatches,
  listPastMatchKeys,
  readPastMatches,
} from 'data/redux/thunks/history';

import {advanceTime, restartApp, shiftDeviceTime} from '../../builders/app';
import {isWriteOperation} from '../../fakes/fakeStorage';
import {projectMatch} from './referenceModel';

const MAX_WRITE_DELAY_MS = 700;
/** One write in flight, then the write queue's retry delay. */
const RECOVERY_MS = MAX_WRITE_DELAY_MS + 2000;

/** The records of each listed match, by key. */
export async function readHistory(app) {
  const keys = await app.dispatch(listPastMatchKeys());
  const entries = await app.dispatch(readPastMatches(keys));
  return Object.fromEntries(
    entries.map(({key, match}) => [key, projectMatch(match).records]),
  );
}

async function repairStorage(context) {
  context.app.storage.shouldReject = () => false;
  context.app.storage.getDelayMs = () => 0;
  await advanceTime(RECOVERY_MS);
  context.isStorageFaulty = false;
}

/**
 * The loaded match must be one of the states since the last certain save, and
 * every match that was archived before that state must be in the history.
 */
async function restartAndVerify(context, {closedMs}) {
  const {model} = context;
  context.app = await restartApp(context.app, {closedMs});
  context.isStorageFaulty = false;

  const match = projectMatch(context.app.getMatch());
  const candidateIndex = model.restartCandidates.findIndex(candidate =>
    isDeepStrictEqual(candidate.match, match),
  );
  expect(candidateIndex).not.toBe(-1);
  expect(context.app.getNotice()).toBeNull();

  const candidates = model.restartCandidates.slice(candidateIndex);
  const history = await readHistory(context.app);
  model.restartFrom(match, history);
  for (const key of Object.keys(candidates[0].history)) {
    if (key !== model.getHistoryKey()) {
      const versions = candidates.map(candidate => candidate.history[key]);
      expect(versions).toContainEqual(history[key] ?? 'missing');
    }
  }
}

export const DEVICE_COMMANDS = {
  advanceTime: {
    weight: 6,
    parameters: {durationMs: fc.nat(2500)},
    run: (_context, {durationMs}) => advanceTime(durationMs),
  },
  shiftDeviceTime: {
    weight: 4,
    parameters: {
      offsetMs: fc.oneof(
        fc.integer({min: 1000, max: 130_000}),
        fc.integer({min: -3_600_000, max: 3_600_000}),
      ),
    },
    run: (_context, {offsetMs}) => shiftDeviceTime(offsetMs),
  },
  breakStorage: {
    weight: 3,
    parameters: {
      rejections: fc.array(fc.boolean(), {minLength: 1, maxLength: 4}),
      delaysMs: fc.array(fc.nat(MAX_WRITE_DELAY_MS), {
        minLength: 1,
        maxLength: 3,
      }),
    },
    run(context, {rejections, delaysMs}) {
      const {storage} = context.app;
      let writeCount = 0;
      storage.getDelayMs = operation =>
        isWriteOperation(operation)
          ? delaysMs[(writeCount += 1) % delaysMs.length]
          : 0;
      storage.shouldReject = operation =>
        isWriteOperation(operation) &&
        rejections[writeCount % rejections.length];
      context.isStorageFaulty = true;
    },
  },
  repairStorage: {weight: 2, run: repairStorage},
  restart: {
    weight: 2,
    parameters: {closedMs: fc.nat(100_000)},
    run: restartAndVerify,
  },
  deletePastMatch: {
    async run({app, model}) {
      const [key] = await app.dispatch(listPastMatchKeys());
      if (key) {
        const deletion = app.dispatch(deletePastMatches([key]));
        await advanceTime(MAX_WRITE_DELAY_MS);
        expect(await deletion).toEqual([key]);
        model.deletePastMatch(key);
      }
    },
  },
};
