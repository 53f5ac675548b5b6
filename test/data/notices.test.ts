import {getNoticeAction} from 'data/redux/notices';
import {noticeDismissed} from 'data/redux/slices/interface';
import {adjustClockBy} from 'data/redux/thunks/clock';
import {runNoticeAction} from 'data/redux/thunks/noticeActions';
import {
  recordGoal,
  recordPunishment,
  recordTeamTimeout,
  removeLastGoal,
} from 'data/redux/thunks/records';
import {undoLastStep} from 'data/redux/thunks/undo';

import {advanceTime, installFakeTimers, launchApp} from '../builders/app';
import {
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  buildTeamTimeout,
  buildWarning,
  parseClock,
} from '../builders/match';
import {isWriteOperation} from '../fakes/fakeStorage';

installFakeTimers();

const HOME_7 = {side: 'home', player: 7};

function pressNoticeAction(app) {
  app.dispatch(runNoticeAction(app.getNotice()));
}

/** Dismisses every notice and returns their types in the order shown. */
function dismissNotices(app) {
  const types = [];
  while (app.getNotice()) {
    types.push(app.getNotice().type);
    app.dispatch(noticeDismissed());
  }
  return types;
}

async function recordTwoGoals({
  match = buildRunningMatch(),
  intervalMs = 3000,
} = {}) {
  const app = await launchApp({match});
  app.dispatch(recordGoal('home'));
  await advanceTime(intervalMs);
  app.dispatch(recordGoal('home'));
  return app;
}

describe('goals', () => {
  test('reports that there is no goal to remove', async () => {
    const app = await launchApp({match: buildMatch()});

    app.dispatch(removeLastGoal('home'));

    expect(app.getNotice()).toEqual({type: 'noGoalToRemove'});
  });

  test('reports a second goal within 8 s', async () => {
    const app = await recordTwoGoals();

    expect(app.getNotice()).toMatchObject({
      type: 'duplicateGoal',
      intervalMs: 3000,
    });
  });

  test('shows nothing for a second goal after 9 s', async () => {
    const app = await recordTwoGoals({intervalMs: 9000});

    expect(app.getNotice()).toBeNull();
  });

  test('Remove deletes the second goal', async () => {
    const app = await recordTwoGoals();

    pressNoticeAction(app);

    expect(app.getMatch().goals).toMatchObject([{clockMs: 0}]);
  });

  test('Start starts the clock after a goal on a stopped clock', async () => {
    const app = await launchApp({match: buildMatch()});
    app.dispatch(recordGoal('home'));

    pressNoticeAction(app);

    expect(app.getMatch().running).toBe(true);
  });

  test('does not offer Start after time is up', async () => {
    const app = await launchApp({match: buildMatch({clockText: '30:00'})});

    app.dispatch(recordGoal('home'));

    expect(app.getNotice()).toBeNull();
  });
});

describe('punishments and time-outs', () => {
  test('names the saved punishment', async () => {
    const app = await launchApp();

    app.dispatch(recordPunishment(HOME_7, 'warning'));

    expect(app.getNotice()).toMatchObject({
      type: 'punishmentSaved',
      punishment: {...HOME_7, type: 'warning'},
      isOverLimit: false,
      followUpCard: null,
    });
  });

  test('reports a punishment over the limit', async () => {
    const app = await launchApp({
      match: buildMatch({punishments: [buildWarning()]}),
    });

    app.dispatch(recordPunishment(HOME_7, 'warning'));

    expect(app.getNotice().isOverLimit).toBe(true);
  });

  test('Red card records a disqualification at the time of the third suspension', async () => {
    const punishments = [buildSuspension(), buildSuspension()];
    const app = await launchApp({
      match: buildRunningMatch({clockText: '20:00', punishments}),
    });
    app.dispatch(recordPunishment(HOME_7, 'suspension2'));
    await advanceTime(6000);

    pressNoticeAction(app);

    expect(app.getMatch().punishments[3]).toMatchObject({
      ...HOME_7,
      type: 'disqualification',
      clockMs: parseClock('20:00'),
    });
  });

  test('Blue card adds the written report to the disqualification', async () => {
    const app = await launchApp();
    app.dispatch(recordPunishment(HOME_7, 'disqualification'));

    pressNoticeAction(app);

    expect(app.getMatch().punishments).toMatchObject([
      {hasWrittenReport: true},
    ]);
  });

  test('names the rule that a time-out exceeds', async () => {
    const teamTimeouts = [buildTeamTimeout(), buildTeamTimeout()];
    const app = await launchApp({match: buildMatch({teamTimeouts})});

    app.dispatch(recordTeamTimeout('home'));

    expect(app.getNotice()).toEqual({
      type: 'timeoutOverLimit',
      side: 'home',
      limit: 'twoPerHalf',
    });
  });
});

describe('redo', () => {
  test('restores what was undone', async () => {
    const app = await recordTwoGoals();
    app.dispatch(undoLastStep());

    pressNoticeAction(app);

    expect(app.getMatch().goals).toHaveLength(2);
  });

  test('is offered until every undone step is redone', async () => {
    const app = await recordTwoGoals();
    app.dispatch(undoLastStep());
    app.dispatch(undoLastStep());

    const actions = [1, 2].map(() => {
      pressNoticeAction(app);
      return getNoticeAction(app.getNotice());
    });

    expect(actions).toEqual(['redo', null]);
  });
});

describe('lifetime and priority', () => {
  test('a notice goes away with the next change to the match', async () => {
    const app = await recordTwoGoals();

    app.dispatch(recordGoal('away'));

    expect(app.getNotice()).toBeNull();
  });

  test('a notice stays after an action that changes nothing', async () => {
    const app = await recordTwoGoals({match: buildMatch()});

    app.dispatch(adjustClockBy(0));

    expect(app.getNotice()?.type).toBe('duplicateGoal');
  });

  test('an action acts once on a double tap', async () => {
    const punishments = [buildSuspension(), buildSuspension()];
    const app = await launchApp({match: buildMatch({punishments})});
    app.dispatch(recordPunishment(HOME_7, 'suspension2'));
    const notice = app.getNotice();

    app.dispatch(runNoticeAction(notice));
    app.dispatch(runNoticeAction(notice));

    expect(app.getMatch().punishments).toHaveLength(4);
  });

  test('a duplicate goal shows before a goal on a stopped clock', async () => {
    const app = await recordTwoGoals({match: buildMatch()});

    expect(dismissNotices(app)).toEqual([
      'duplicateGoal',
      'goalOnStoppedClock',
    ]);
  });

  test('a save failure shows before a card, and a card before an alert', async () => {
    const app = await launchApp({
      match: buildRunningMatch({clockText: '29:59'}),
    });
    app.storage.shouldReject = isWriteOperation;

    app.dispatch(recordPunishment(HOME_7, 'disqualification'));
    await advanceTime(1000);

    expect(dismissNotices(app)).toEqual([
      'saveFailure',
      'punishmentSaved',
      'timedAlerts',
    ]);
  });
});
