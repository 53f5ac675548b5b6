import {COLOR_IDS, type ColorId, type Match} from 'rules/types';

import {
  createFullTimeSample,
  createLiveSample,
  createSampleMatch,
  createSamplePunishment,
  createSampleRecord,
  parseClock,
} from '../../dev/sampleMatches';
import {NOW_MS, type Scenario} from './scenario';

export const LIVE = createLiveSample(NOW_MS);
const STOPPED: Match = {...LIVE, running: false, runningSince: null};
const SETUP = createSampleMatch({
  status: 'setup',
  startedAt: null,
  colorIds: ['white', 'blue'],
});
const HALF_TIME: Match = {...LIVE, clockMs: parseClock('30:04')};
const TIMEOUT = createSampleRecord('away', 2, parseClock('27:12'));

export const TIED = createFullTimeSample(NOW_MS, {scorers: 'haah'.repeat(14)});

/** The longest names, three-digit scores, a three-digit clock and five countdowns. */
export const EXTREME = createSampleMatch({
  names: ['WWWWWWWWWWWWWWWWWWWW', 'Hückeswagen-Wermelsk'],
  colorIds: ['black', 'yellow'],
  period: 2,
  clockMs: parseClock('100:00'),
  scorers: 'ha'.repeat(104),
  punishments: [0, 23, 44, 77, 99, 10, 11].flatMap((player, index) => [
    createSamplePunishment(
      'home',
      player,
      'suspension2',
      2,
      index < 5 ? `29:1${index}` : '05:00',
    ),
    createSamplePunishment('away', 88, 'suspension2', 2, `0${index}:00`),
    createSamplePunishment('away', 88, 'warning', 1, `0${index}:00`),
  ]),
});

function createColorScenarios(): Record<string, Scenario> {
  const half = COLOR_IDS.length / 2;
  const pairs = COLOR_IDS.slice(0, half).map(
    (colorId, index) =>
      [colorId, COLOR_IDS[half + index]] as [ColorId, ColorId],
  );
  return Object.fromEntries(
    pairs.map(colorIds => [
      `colors-${colorIds.join('-')}`,
      {matches: [createSampleMatch({colorIds, scorers: 'hah', clockMs: 5000})]},
    ]),
  );
}

export const MATCH_SCENARIOS: Record<string, Scenario> = {
  'first-use': {settings: {gestureHintDismissed: false}},
  setup: {matches: [SETUP]},
  'color-picker': {matches: [SETUP], taps: ['team-panel-home']},
  'starting-team': {matches: [SETUP], taps: ['starting-team-button']},
  running: {matches: [LIVE]},
  'duplicate-goal': {
    matches: [STOPPED],
    taps: ['team-panel-home', 'team-panel-home'],
  },
  'team-timeout': {
    matches: [
      createFullTimeSample(NOW_MS, {
        colorIds: ['black', 'yellow'],
        clockMs: TIMEOUT.clockMs,
        teamTimeouts: [TIMEOUT],
        stoppageTimer: {
          type: 'teamTimeout',
          startedAt: NOW_MS - 22000,
          teamTimeoutId: TIMEOUT.id,
        },
      }),
    ],
  },
  'time-up': {matches: [HALF_TIME]},
  'next-period': {matches: [HALF_TIME], taps: ['next-step-button']},
  break: {
    matches: [{...STOPPED, clockMs: parseClock('18:00')}],
    taps: ['menu-button', 'menu-item-next-period', 'dialog-confirm'],
  },
  'tie-dialog': {matches: [TIED], taps: ['next-step-button']},
  overtime: {
    matches: [TIED],
    taps: ['next-step-button', 'overtime-toss-away', 'dialog-confirm'],
  },
  menu: {matches: [TIED], taps: ['menu-button']},
  reset: {
    matches: [LIVE],
    perform: driver => driver.holdTarget('team-panel-home'),
  },
  locked: {matches: [LIVE], taps: ['touch-lock-button']},
  undone: {matches: [LIVE], taps: ['team-panel-away', 'undo-button']},
  'save-failure': {
    matches: [LIVE],
    switchNames: ['rejectWrites'],
    taps: ['team-panel-away'],
  },
  'save-warning': {
    matches: [LIVE],
    switchNames: ['rejectWrites'],
    taps: ['team-panel-away', 'notice'],
  },
  'unreadable-match': {storageItems: {currentMatch: '{'}},
  extreme: {matches: [EXTREME]},
  'extreme-notice': {
    matches: [EXTREME],
    taps: [
      'open-registration-button-away',
      'keypad-8',
      'keypad-8',
      'punishment-button-disqualification',
    ],
  },
  registration: {
    matches: [LIVE],
    taps: ['open-registration-button-away', 'keypad-7'],
  },
  'registration-bench': {
    matches: [{...LIVE, punishments: []}],
    taps: ['open-registration-button-home', 'keypad-bench'],
  },
  'registration-over-limit': {
    matches: [EXTREME],
    taps: ['open-registration-button-away', 'offender-chip-88'],
  },
  'registration-many-offenders': {
    matches: [EXTREME],
    taps: ['open-registration-button-home', 'offender-chip-0'],
  },
  'third-suspension': {
    matches: [LIVE],
    taps: [
      'open-registration-button-away',
      'keypad-7',
      'punishment-button-suspension2',
    ],
  },
  log: {matches: [createFullTimeSample(NOW_MS)], taps: ['log-button']},
  'log-empty': {taps: ['log-button']},
  'log-extreme': {matches: [EXTREME], taps: ['log-button']},
  'log-delete': {
    matches: [LIVE],
    taps: ['log-button'],
    perform: driver => driver.holdTarget('log-entry'),
  },
  ...createColorScenarios(),
};
