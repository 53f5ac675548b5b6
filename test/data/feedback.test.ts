import {longPressRecognized, touchRejected} from 'data/redux/slices/interface';
import {adjustClockBy, startMatchClock} from 'data/redux/thunks/clock';
import {
  recordGoal,
  recordPunishment,
  recordTeamTimeout,
  removeLastGoal,
} from 'data/redux/thunks/records';
import {recordThrow} from 'data/redux/thunks/shootout';

import {advanceTime, installFakeTimers, launchApp} from '../builders/app';
import {buildGoal, buildMatch, buildShootout} from '../builders/match';

installFakeTimers();

const match = buildMatch({goals: [buildGoal()], shootout: buildShootout()});

async function getFeedback(app, action) {
  app.dispatch(action);
  await advanceTime();
  return {
    sounds: app.device.playedSounds,
    haptics: app.device.triggeredHaptics,
  };
}

test.each([
  ['a goal', recordGoal('home'), ['success'], ['record']],
  ['a removed goal', removeLastGoal('home'), ['alert'], ['record']],
  ['no goal to remove', removeLastGoal('away'), [], ['error']],
  [
    'a punishment',
    recordPunishment({side: 'home', player: 7}, 'warning'),
    ['success'],
    ['record'],
  ],
  ['a team time-out', recordTeamTimeout('home'), [], ['record']],
  ['a shoot-out goal', recordThrow(true), ['success'], ['record']],
  ['a shoot-out miss', recordThrow(false), [], ['record']],
  ['a clock start', startMatchClock(), [], ['record']],
  ['a clock adjustment', adjustClockBy(1), [], []],
  ['a long press', longPressRecognized(), [], ['longPress']],
  ['a rejected touch', touchRejected(), [], ['error']],
])('gives the feedback for %s', async (_case, action, sounds, haptics) => {
  const app = await launchApp({match});

  expect(await getFeedback(app, action)).toEqual({sounds, haptics});
});

test('only vibrates while the ringer is muted', async () => {
  const app = await launchApp({match});
  app.device.isRingerMuted = true;

  expect(await getFeedback(app, recordGoal('home'))).toEqual({
    sounds: [],
    haptics: ['record'],
  });
});

test('only vibrates if the ringer mode cannot be read', async () => {
  const app = await launchApp({match});
  app.services.ringerModeReader.isRingerMuted = () =>
    Promise.reject(new Error('ringer mode unavailable'));

  expect(await getFeedback(app, recordGoal('home'))).toEqual({
    sounds: [],
    haptics: ['record'],
  });
});

test('only vibrates with sounds off', async () => {
  const app = await launchApp({match, settings: {sounds: false}});

  expect(await getFeedback(app, recordGoal('home'))).toEqual({
    sounds: [],
    haptics: ['record'],
  });
});

test('only plays the sound with vibration off', async () => {
  const app = await launchApp({match, settings: {haptics: false}});

  expect(await getFeedback(app, recordGoal('home'))).toEqual({
    sounds: ['success'],
    haptics: [],
  });
});
