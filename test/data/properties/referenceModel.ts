/**
 * The expected behaviour, written without any code from src/. A match is an
 * immutable value of three parts: `clock`, `records` and `details`.
 */

const CLOCK_STEP_LIFETIME_MS = 60_000;
const WHEEL_TURN_GAP_MS = 1000;

function createMatch(id, {periodCount, periodMs}) {
  return {
    id,
    clock: {startedAt: null, period: 1, clockMs: 0, runningSince: null},
    records: {goals: [], punishments: [], teamTimeouts: [], throws: null},
    details: {
      home: 'white',
      away: 'blue',
      homeName: '',
      areSidesSwapped: false,
      periodCount,
      periodMs,
    },
  };
}

export class ReferenceModel {
  undoSteps = [];
  redoSteps = [];
  automaticStop = null;
  /** The records of each archived match, by storage key. */
  history = {};
  /** Every state since the last one that is certain to be stored. */
  restartCandidates = [];

  constructor(matchId) {
    this.setMatch(createMatch(matchId, {periodCount: 2, periodMs: 1_800_000}));
  }

  setMatch(match) {
    this.match = match;
    this.automaticStop = null;
    this.restartCandidates.push({match, history: this.history});
  }

  markSaved() {
    this.restartCandidates = [{match: this.match, history: this.history}];
  }

  restartFrom(match, history) {
    this.undoSteps = [];
    this.redoSteps = [];
    this.history = history;
    this.setMatch(match);
    this.markSaved();
  }

  /** A change that has no undo step of its own. */
  changeMatch(parts = {}) {
    this.redoSteps = [];
    this.undoSteps = this.undoSteps.filter(({part}) => part !== 'all');
    this.setMatch({...this.match, ...parts});
  }

  changeDetails(fields) {
    const {details} = this.match;
    if (Object.keys(fields).some(key => fields[key] !== details[key])) {
      this.changeMatch({details: {...details, ...fields}});
    }
  }

  performStep(part, fields) {
    const before = this.match[part];
    const after = {...before, ...fields};
    this.changeMatch({[part]: after});
    const step = {part, before, after, performedAt: Date.now()};
    this.undoSteps.push(step);
    return step;
  }

  getMoment() {
    const {period, clockMs, runningSince} = this.match.clock;
    const elapsedMs = runningSince === null ? 0 : Date.now() - runningSince;
    return {period, clockMs: clockMs + Math.max(0, elapsedMs)};
  }

  isRunning() {
    return this.match.clock.runningSince !== null;
  }

  startClock() {
    const startedAt = this.match.clock.startedAt ?? Date.now();
    this.performStep('clock', {startedAt, runningSince: Date.now()});
  }

  stopClock() {
    return this.isRunning()
      ? this.performStep('clock', {...this.getMoment(), runningSince: null})
      : null;
  }

  adjustClock(secondCount) {
    const {startedAt, clockMs} = this.match.clock;
    const adjustedMs = Math.max(0, clockMs + secondCount * 1000);
    if (startedAt === null || this.isRunning() || adjustedMs === clockMs) {
      return;
    }
    const lastStep = this.undoSteps.at(-1);
    const step = this.performStep('clock', {clockMs: adjustedMs});
    step.isAdjustment = true;
    if (
      lastStep?.isAdjustment &&
      Date.now() - lastStep.performedAt < WHEEL_TURN_GAP_MS
    ) {
      step.before = lastStep.before;
      this.undoSteps.splice(-2, 1);
    }
  }

  reverseAutomaticStop() {
    const step = this.automaticStop;
    if (step) {
      this.changeMatch({clock: step.before});
      this.undoSteps = this.undoSteps.filter(other => other !== step);
    }
  }

  addRecord(collection, fields) {
    const record = {...this.getMoment(), ...fields};
    this.performStep('records', {
      [collection]: [...this.match.records[collection], record],
    });
  }

  /** Deletes the record at `index`, or replaces it with `replacement`. */
  spliceRecord(collection, index, ...replacement) {
    this.performStep('records', {
      [collection]: this.match.records[collection].toSpliced(
        index,
        1,
        ...replacement,
      ),
    });
  }

  getHistoryKey() {
    return `finishedMatch:${this.match.clock.startedAt}:${this.match.id}`;
  }

  getListedHistory() {
    const history = {...this.history};
    delete history[this.getHistoryKey()];
    return history;
  }

  deletePastMatch(key) {
    for (const owner of [this, ...this.restartCandidates]) {
      owner.history = {...owner.history};
      delete owner.history[key];
    }
  }

  resetMatch(nextMatchId) {
    const before = this.match;
    if (before.clock.startedAt !== null) {
      this.history = {...this.history, [this.getHistoryKey()]: before.records};
    }
    this.changeMatch(createMatch(nextMatchId, before.details));
    this.undoSteps = [{part: 'all', before}];
  }

  expireClockSteps() {
    const lastExpiredIndex = this.undoSteps.findLastIndex(step => {
      const ageMs = Date.now() - step.performedAt;
      return (
        step.part === 'clock' && (ageMs < 0 || ageMs >= CLOCK_STEP_LIFETIME_MS)
      );
    });
    this.undoSteps = this.undoSteps.filter(
      (step, index) => step.part !== 'clock' || index > lastExpiredIndex,
    );
  }

  undoLastStep() {
    const step = this.undoSteps.pop();
    if (step) {
      this.redoSteps.push(step);
      this.setMatch(
        step.part === 'all'
          ? step.before
          : {...this.match, [step.part]: step.before},
      );
    }
  }

  redoLastStep(currentMatchId) {
    const step = this.redoSteps.pop();
    if (step?.part === 'all') {
      this.resetMatch(currentMatchId);
    } else if (step) {
      this.undoSteps.push(step);
      this.setMatch({...this.match, [step.part]: step.after});
    }
  }
}

/** The app's `match` in the shape of the model. */
export function projectMatch(match) {
  const {id, startedAt, period, clockMs, runningSince, teams} = match;
  const projectRecord = record => ({
    period: record.period,
    clockMs: record.clockMs,
    side: record.side,
  });
  return {
    id,
    clock: {startedAt, period, clockMs, runningSince},
    records: {
      goals: match.goals.map(projectRecord),
      punishments: match.punishments.map(punishment => ({
        ...projectRecord(punishment),
        player: punishment.player,
        type: punishment.type,
        hasWrittenReport: punishment.hasWrittenReport,
      })),
      teamTimeouts: match.teamTimeouts.map(projectRecord),
      throws: match.shootout?.throws.map(({isGoal}) => isGoal) ?? null,
    },
    details: {
      home: teams.home.colorId,
      away: teams.away.colorId,
      homeName: teams.home.name,
      areSidesSwapped: match.areSidesSwapped,
      periodCount: match.matchFormat.periodCount,
      periodMs: match.matchFormat.periodMs,
    },
  };
}
