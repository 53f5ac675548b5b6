/** Each command applies one action of the referee to the app and to the model. */
import fc from 'fast-check';

import {getNoticeAction} from 'data/redux/notices';
import {noticeDismissed} from 'data/redux/slices/interface';
import {matchActions} from 'data/redux/slices/match';
import {settingsChanged} from 'data/redux/slices/settings';
import * as clockThunks from 'data/redux/thunks/clock';
import {resetMatch} from 'data/redux/thunks/history';
import {runNoticeAction} from 'data/redux/thunks/noticeActions';
import * as recordThunks from 'data/redux/thunks/records';
import * as shootoutThunks from 'data/redux/thunks/shootout';
import {redoLastStep, undoLastStep} from 'data/redux/thunks/undo';
import {findEvent} from 'rules/events';
import {getCurrentToss} from 'rules/periods';
import {PUNISHMENT_TYPES, SIDES, STARTING_TEAMS} from 'rules/types';

const side = fc.constantFrom(...SIDES);
const player = fc.constantFrom(0, 7, 7, 7, 99);
const type = fc.constantFrom(...PUNISHMENT_TYPES, 'suspension2');
const collection = fc.constantFrom('goals', 'punishments', 'teamTimeouts');
const moment = fc.record({
  period: fc.integer({min: 1, max: 4}),
  clockMs: fc.nat(2_000_000),
});
const index = fc.nat(20);

function limitMoment({period, clockMs}, model) {
  return {period: Math.min(period, model.match.clock.period), clockMs};
}

function applyNoticeAction(model, action, matchId) {
  const {goals, punishments} = model.match.records;
  const punishment = punishments.at(-1);
  switch (action) {
    case 'remove':
      return model.spliceRecord('goals', goals.length - 1);
    case 'start':
      return model.startClock();
    case 'redo':
      return model.redoLastStep(matchId);
    case 'redCard':
      return model.addRecord('punishments', {
        ...punishment,
        type: 'disqualification',
      });
    case 'blueCard':
      return model.spliceRecord('punishments', punishments.length - 1, {
        ...punishment,
        hasWrittenReport: true,
      });
  }
}

/** Commands that add at most one undo step. */
export const SINGLE_STEP_COMMANDS = {
  toggleClock: {
    weight: 6,
    run({app, model}) {
      app.dispatch(clockThunks.toggleMatchClock());
      if (model.isRunning()) {
        model.stopClock();
      } else {
        model.startClock();
      }
    },
  },
  adjustClock: {
    weight: 2,
    parameters: {secondCount: fc.constantFrom(-10, -1, 0, 1, 10, 1790)},
    run({app, model}, {secondCount}) {
      app.dispatch(clockThunks.adjustClockBy(secondCount));
      model.adjustClock(secondCount);
    },
  },
  goToNextPeriod: {
    weight: 2,
    parameters: {toss: fc.constantFrom(undefined, ...STARTING_TEAMS)},
    run({app, model}, {toss}) {
      app.dispatch(clockThunks.goToNextPeriod(toss));
      const period = model.match.clock.period + 1;
      model.performStep('clock', {period, clockMs: 0, runningSince: null});
    },
  },
  recordGoal: {
    weight: 5,
    parameters: {side},
    run({app, model}, {side}) {
      app.dispatch(recordThunks.recordGoal(side));
      model.addRecord('goals', {side});
    },
  },
  removeLastGoal: {
    parameters: {side},
    run({app, model}, {side}) {
      app.dispatch(recordThunks.removeLastGoal(side));
      const {goals} = model.match.records;
      const goalIndex = goals.findLastIndex(goal => goal.side === side);
      if (goalIndex >= 0) {
        model.spliceRecord('goals', goalIndex);
      }
    },
  },
  recordPunishment: {
    weight: 5,
    parameters: {side, player, type},
    run({app, model}, fields) {
      app.dispatch(recordThunks.recordPunishment(fields, fields.type));
      if (fields.type === 'warning') {
        model.reverseAutomaticStop();
      }
      model.addRecord('punishments', {...fields, hasWrittenReport: false});
    },
  },
  addMissedGoal: {
    parameters: {side, moment},
    run({app, model}, {side, moment}) {
      const record = app.dispatch(recordThunks.createRecord(side));
      app.dispatch(
        recordThunks.saveMatchEvent({...record, ...moment, type: 'goal'}),
      );
      model.addRecord('goals', {side, ...limitMoment(moment, model)});
    },
  },
  editRecord: {
    weight: 2,
    parameters: {collection, index, side, moment},
    run({app, model}, {collection, index, side, moment}) {
      const records = app.getMatch()[collection];
      if (records.length > 0) {
        const recordIndex = index % records.length;
        const event = findEvent(app.getMatch(), records[recordIndex].id);
        app.dispatch(recordThunks.saveMatchEvent({...event, ...moment, side}));
        model.spliceRecord(collection, recordIndex, {
          ...model.match.records[collection][recordIndex],
          ...limitMoment(moment, model),
          side,
        });
      }
    },
  },
  deleteRecord: {
    weight: 2,
    parameters: {collection, index},
    run({app, model}, {collection, index}) {
      const records = app.getMatch()[collection];
      const recordIndex = index % Math.max(1, records.length);
      const id = records[recordIndex]?.id ?? 'unknown';
      app.dispatch(recordThunks.deleteMatchEvent(id));
      if (records.length > 0) {
        model.spliceRecord(collection, recordIndex);
      }
    },
  },
  recordThrow: {
    weight: 2,
    parameters: {isGoal: fc.boolean()},
    run({app, model}, {isGoal}) {
      app.dispatch(shootoutThunks.recordThrow(isGoal));
      const {throws} = model.match.records;
      if (throws) {
        model.performStep('records', {throws: [...throws, isGoal]});
      }
    },
  },
  withdrawThrow: {
    run({app, model}) {
      app.dispatch(shootoutThunks.withdrawLastThrow());
      const {throws} = model.match.records;
      if (throws) {
        model.performStep('records', {
          throws: throws.length > 0 ? throws.slice(0, -1) : null,
        });
      }
    },
  },
  resetMatch: {
    weight: 2,
    run({app, model}) {
      app.dispatch(resetMatch());
      model.resetMatch(app.getMatch().id);
    },
  },
};

export const MATCH_COMMANDS = {
  ...SINGLE_STEP_COMMANDS,
  recordTeamTimeout: {
    weight: 2,
    parameters: {side},
    run({app, model}, {side}) {
      app.dispatch(recordThunks.recordTeamTimeout(side));
      model.stopClock();
      model.addRecord('teamTimeouts', {side});
    },
  },
  beginShootout: {
    parameters: {side},
    run({app, model}, {side}) {
      app.dispatch(shootoutThunks.beginShootout(side));
      model.stopClock();
      model.performStep('records', {throws: []});
    },
  },
  overrideThrowSide: {
    parameters: {side},
    run({app, model}, {side}) {
      app.dispatch(matchActions.nextThrowSideOverridden(side));
      if (model.match.records.throws) {
        model.changeMatch();
      }
    },
  },
  openRegistration: {
    weight: 2,
    parameters: {stopClockForPunishments: fc.boolean()},
    run({app, model}, settings) {
      app.dispatch(settingsChanged(settings));
      app.dispatch(clockThunks.applyAutomaticStop());
      if (settings.stopClockForPunishments && model.isRunning()) {
        model.automaticStop = model.stopClock();
      }
    },
  },
  cancelRegistration: {
    weight: 2,
    run({app, model}) {
      app.dispatch(clockThunks.reverseAutomaticStop());
      model.reverseAutomaticStop();
    },
  },
  undo: {
    weight: 7,
    run({app, model}) {
      app.dispatch(undoLastStep());
      model.undoLastStep();
    },
  },
  redo: {
    weight: 3,
    run({app, model}) {
      app.dispatch(redoLastStep());
      model.redoLastStep(app.getMatch().id);
    },
  },
  runNoticeAction: {
    weight: 4,
    run({app, model}) {
      const notice = app.getNotice();
      if (notice && getNoticeAction(notice)) {
        app.dispatch(runNoticeAction(notice));
        applyNoticeAction(model, getNoticeAction(notice), app.getMatch().id);
      } else {
        app.dispatch(noticeDismissed());
      }
    },
  },
  chooseColor: {
    parameters: {side, colorId: fc.constantFrom('white', 'blue', 'red')},
    run({app, model}, {side, colorId}) {
      app.dispatch(matchActions.teamColorChosen({side, colorId}));
      if (SIDES.every(teamSide => model.match.details[teamSide] !== colorId)) {
        model.changeDetails({[side]: colorId});
      }
    },
  },
  chooseToss: {
    parameters: {toss: fc.constantFrom(...STARTING_TEAMS)},
    run({app, model}, {toss}) {
      if (toss !== getCurrentToss(app.getMatch())) {
        model.changeMatch();
      }
      app.dispatch(matchActions.tossChosen(toss));
    },
  },
  swapSides: {
    run({app, model}) {
      app.dispatch(matchActions.sidesSwapped());
      const {areSidesSwapped} = model.match.details;
      model.changeDetails({areSidesSwapped: !areSidesSwapped});
    },
  },
  changeDetails: {
    parameters: {
      periodCount: fc.integer({min: 1, max: 4}),
      periodMs: fc.constantFrom(60_000, 750_000, 1_800_000),
      homeName: fc.constantFrom('', 'Nørre "🤾"'),
    },
    run({app, model}, {homeName, ...format}) {
      app.dispatch(
        matchActions.detailsChanged({
          matchFormat: {...app.getMatch().matchFormat, ...format},
          teamNames: {home: homeName, away: ''},
        }),
      );
      const {clock, details} = model.match;
      const periodCount =
        clock.period > details.periodCount
          ? details.periodCount
          : Math.max(format.periodCount, clock.period);
      model.changeDetails({...format, periodCount, homeName});
    },
  },
};
