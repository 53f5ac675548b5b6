import {matchActions} from 'data/redux/slices/match';
import {
  beginShootout,
  recordThrow,
  withdrawLastThrow,
} from 'data/redux/thunks/shootout';
import {getScore} from 'rules/goals';

import {
  advanceTime,
  installFakeTimers,
  launchApp,
  restartApp,
} from '../../builders/app';
import {
  buildMatch,
  buildRunningMatch,
  buildShootout,
} from '../../builders/match';

installFakeTimers();

function launchShootout(throwsText = '') {
  return launchApp({match: buildMatch({shootout: buildShootout(throwsText)})});
}

test('stops the clock when the shoot-out begins', async () => {
  const app = await launchApp({match: buildRunningMatch()});

  app.dispatch(beginShootout('away'));

  expect(app.getMatch()).toMatchObject({
    running: false,
    shootout: {startingSide: 'away'},
  });
});

test('gives the throws to the teams in turn', async () => {
  const app = await launchShootout();

  [true, false, false].forEach(isGoal => app.dispatch(recordThrow(isGoal)));

  expect(app.getMatch().shootout).toEqual(buildShootout('Ha h'));
});

test('gives a throw to the team that the referee chose', async () => {
  const app = await launchShootout();

  app.dispatch(matchActions.nextThrowSideOverridden('away'));
  app.dispatch(recordThrow(true));

  expect(app.getMatch().shootout).toEqual(buildShootout('A'));
});

test('keeps its goals out of the score of the match', async () => {
  const app = await launchShootout();

  app.dispatch(recordThrow(true));

  expect(getScore(app.getMatch())).toEqual({home: 0, away: 0});
});

test('withdraws a throw after a restart', async () => {
  const app = await launchShootout('HA');
  app.dispatch(recordThrow(true));
  app.dispatch(recordThrow(false));
  await advanceTime();
  const restartedApp = await restartApp(app);

  restartedApp.dispatch(withdrawLastThrow());

  expect(restartedApp.getMatch().shootout).toEqual(buildShootout('HA H'));
});
