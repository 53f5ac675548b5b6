import type {Match} from 'rules/types';

import {
  createFullTimeSample,
  createPastSamples,
  createSampleMatch,
  createSamplePunishment,
  createSampleShootout,
} from '../../dev/sampleMatches';
import {EXTREME, LIVE, TIED} from './matchScenarios';
import {NOW_MS, type Scenario} from './scenario';

const FULL_TIME = createFullTimeSample(NOW_MS);
const PAST_MATCHES = createPastSamples(NOW_MS);
const SHOOTOUT: Match = {
  ...TIED,
  shootout: createSampleShootout('1110011'),
  punishments: [
    ...TIED.punishments,
    createSamplePunishment('home', 7, 'suspension2', 2, '29:10'),
  ],
};
const DECIDED_SHOOTOUT: Match = {
  ...SHOOTOUT,
  shootout: createSampleShootout('11101110'),
};

const OPEN_SUMMARY = ['menu-button', 'menu-item-finish'];
const OPEN_TIMELINE = ['menu-button', 'menu-item-timeline'];
const OPEN_SETTINGS = ['menu-button', 'menu-item-settings'];

export const PAGE_SCENARIOS: Record<string, Scenario> = {
  timeline: {matches: [LIVE], taps: OPEN_TIMELINE},
  'timeline-empty': {matches: [createSampleMatch({})], taps: OPEN_TIMELINE},
  editor: {
    matches: [LIVE],
    taps: ['log-button', 'log-entry', 'event-type-disqualification'],
  },
  'editor-add': {
    matches: [EXTREME],
    taps: [...OPEN_TIMELINE, 'add-event-button'],
  },
  'editor-keyboard': {
    matches: [LIVE],
    taps: ['log-button', 'log-entry'],
    hasKeyboard: true,
    perform: driver => driver.locateAll('event-second-input').fill('75'),
  },
  'editor-discard': {
    matches: [LIVE],
    taps: ['log-button', 'log-entry', 'event-side-away', 'back-button'],
  },
  format: {taps: ['match-format-button']},
  'format-keyboard': {
    matches: [EXTREME],
    taps: ['menu-button', 'menu-item-format'],
    hasKeyboard: true,
    perform: driver =>
      driver.locateAll('team-name-input-away').fill('x'.repeat(21)),
  },
  settings: {taps: OPEN_SETTINGS},
  language: {taps: [...OPEN_SETTINGS, 'setting-language']},
  gestures: {taps: ['menu-button', 'menu-item-gestures']},
  about: {taps: [...OPEN_SETTINGS, 'setting-about']},
  licenses: {taps: [...OPEN_SETTINGS, 'setting-about', 'licenses-button']},
  'shootout-start': {
    matches: [TIED],
    taps: ['next-step-button', 'dialog-shootout'],
  },
  shootout: {matches: [SHOOTOUT]},
  'shootout-extreme': {
    matches: [{...EXTREME, shootout: createSampleShootout('1'.repeat(23))}],
  },
  'shootout-decided': {matches: [DECIDED_SHOOTOUT], taps: ['next-step-button']},
  summary: {matches: [FULL_TIME], taps: OPEN_SUMMARY},
  'summary-shootout': {matches: [DECIDED_SHOOTOUT], taps: OPEN_SUMMARY},
  'summary-extreme': {matches: [EXTREME], taps: OPEN_SUMMARY},
  'summary-players': {
    matches: [FULL_TIME],
    taps: [...OPEN_SUMMARY, 'summary-tab-players'],
  },
  'summary-timeline': {
    matches: [FULL_TIME],
    taps: [...OPEN_SUMMARY, 'summary-tab-timeline'],
  },
  history: {matches: PAST_MATCHES, taps: ['history-button']},
  'history-extreme': {
    matches: [{...EXTREME, status: 'finished', startedAt: NOW_MS - 1000}],
    storageItems: {[`finishedMatch:${NOW_MS - 4e10}:unreadable`]: '{'},
    taps: ['history-button'],
  },
  'history-empty': {taps: ['history-button']},
  'history-failure': {
    switchNames: ['rejectReads'],
    taps: ['notice', 'notice', 'history-button'],
  },
  'history-delete-all': {
    matches: PAST_MATCHES,
    taps: ['history-button', 'delete-all-matches-button'],
  },
  'past-match': {
    matches: PAST_MATCHES,
    taps: ['history-button', 'history-entry'],
  },
  recovery: {
    matches: PAST_MATCHES,
    async perform(driver) {
      await driver.page.evaluate('Intl.DateTimeFormat = undefined');
      await driver.tapTargets('history-button');
    },
  },
  loading: {switchNames: ['stallReads']},
};
