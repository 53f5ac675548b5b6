import {fireEvent, screen, within} from '@testing-library/react-native';

import {getFinishedMatchKey} from 'data/storage/matchHistory';
import {encodeValue} from 'data/storage/storageFormat';

import {buildStorage} from '../builders/app';
import {buildGoal, buildMatch, NOW_MS} from '../builders/match';
import {
  getAllTexts,
  getElementText,
  getText,
  installScreenEnvironment,
  isShown,
  longPressElement,
  passTime,
  pressButtons,
  pressElement,
  renderApp,
} from '../driver/screens';

installScreenEnvironment();

const DAY_MS = 24 * 60 * 60 * 1000;

/** The nth match started `agesMs[n]` ago and has n home goals. */
function buildHistoryTexts(agesMs: number[]) {
  const matches = agesMs.map((ageMs, index) =>
    buildMatch({
      id: `past-${index}`,
      status: 'finished',
      startedAt: NOW_MS - ageMs,
      goals: Array.from({length: index % 20}, () => buildGoal()),
    }),
  );
  return Object.fromEntries(
    matches.map(match => [getFinishedMatchKey(match), encodeValue(match)]),
  );
}

async function openHistory(options) {
  const services = await renderApp(options);
  await pressButtons('history-button');
  return services;
}

function listHomeScores() {
  return getAllTexts('history-entry').map(text => text.split(' ')[1]);
}

function countHistoryReads({storage}) {
  return storage.operations.filter(
    ({name, key}) => name === 'getItem' && key.startsWith('finishedMatch'),
  ).length;
}

test('has an empty state', async () => {
  await openHistory();

  expect(screen.getByText('No past matches yet')).toBeOnTheScreen();
});

test('lists the newest match first', async () => {
  await openHistory({texts: buildHistoryTexts([2000, 3000, 1000])});

  expect(listHomeScores()).toEqual(['2', '0', '1']);
});

test('groups the matches by day', async () => {
  await openHistory({texts: buildHistoryTexts([0, 1, DAY_MS, 400 * DAY_MS])});

  expect(
    within(screen.getByTestId('history-list'))
      .getAllByRole('heading')
      .map(getElementText),
  ).toEqual(['Today', 'Yesterday', expect.stringMatching(/February 2025$/)]);
});

test('writes dates in the language of the app', async () => {
  await openHistory({
    texts: buildHistoryTexts([3 * DAY_MS]),
    settings: {language: 'de'},
  });

  expect(screen.getByText(/\d+\. März$/)).toBeOnTheScreen();
});

test('reads one page of 1,000 matches at a time', async () => {
  const services = await openHistory({
    texts: buildHistoryTexts(Array.from({length: 1000}, (_, index) => index)),
  });
  expect(countHistoryReads(services)).toBe(10);

  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await passTime();

  expect(countHistoryReads(services)).toBe(20);
});

test('opens the summary of a past match', async () => {
  await openHistory({texts: buildHistoryTexts([2000, 1000])});

  await pressElement(screen.getAllByTestId('history-entry')[0]);

  expect(getText('summary-score-home')).toBe('1');
});

test('offers no correction in the timeline of a past match', async () => {
  await openHistory({texts: buildHistoryTexts([1000])});

  await pressButtons('history-entry', 'summary-tab-timeline');

  expect([isShown('match-timeline'), isShown('add-event-button')]).toEqual([
    true,
    false,
  ]);
});

test('deletes one match after a long press and a confirmation', async () => {
  await openHistory({texts: buildHistoryTexts([1000, 2000])});

  await longPressElement(screen.getAllByTestId('history-entry')[0]);
  await pressButtons('dialog-confirm');

  expect(listHomeScores()).toEqual(['1']);
});

test('deletes a match from its summary', async () => {
  await openHistory({texts: buildHistoryTexts([1000])});

  await pressButtons('history-entry', 'delete-match-button', 'dialog-confirm');

  expect(screen.getByText('No past matches yet')).toBeOnTheScreen();
});

test('deletes all matches, including those of unread pages', async () => {
  const {storage} = await openHistory({
    texts: buildHistoryTexts(Array.from({length: 25}, (_, index) => index)),
  });

  await pressButtons('delete-all-matches-button', 'dialog-confirm');

  expect([...storage.items.keys()].sort()).toEqual([
    'currentMatch',
    'settings',
  ]);
});

test('keeps a match whose deletion failed and says so', async () => {
  const {storage} = await openHistory({texts: buildHistoryTexts([1000])});
  storage.shouldReject = ({name}) => name === 'removeItem';

  await pressButtons('delete-all-matches-button', 'dialog-confirm');

  expect(getText('notice')).toBe('Could not delete. Please try again');
  expect(listHomeScores()).toEqual(['0']);
});

test('shows a row for a match that cannot be read, beside the others', async () => {
  await openHistory({
    texts: {
      ...buildHistoryTexts([1000]),
      [`finishedMatch:${NOW_MS}:corrupt`]: '{',
    },
  });

  expect(['unreadable-history-entry', 'history-entry'].map(isShown)).toEqual([
    true,
    true,
  ]);
});

test('lists the matches on a retry after the listing failed', async () => {
  const storage = buildStorage({texts: buildHistoryTexts([1000])});
  storage.shouldReject = ({name}) => name === 'getAllKeys';
  await openHistory({storage});
  storage.shouldReject = () => false;

  await pressButtons('history-retry-button');

  expect(listHomeScores()).toEqual(['0']);
});
