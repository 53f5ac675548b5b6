import {screen} from '@testing-library/react-native';

import {
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  buildWarning,
} from '../builders/match';
import {
  getAllTexts,
  getAnnouncements,
  installScreenEnvironment,
  isShown,
  passTime,
  pressButtons,
  renderApp,
  runAccessibilityAction,
} from '../driver/screens';
import {swipeSurface, tapSurface} from '../driver/touches';

installScreenEnvironment();

function runAction(testID: string, actionName: string) {
  return runAccessibilityAction(screen.getByTestId(testID), actionName);
}

/** The `testID` of each pressable element that lacks a role or a label. */
function listUnlabelledControls() {
  return screen.root
    .findAll(
      node =>
        typeof node.type === 'string' &&
        node.props.accessible &&
        node.props.onClick,
    )
    .filter(
      ({props}) =>
        !props.accessibilityLabel || !(props.role ?? props.accessibilityRole),
    )
    .map(({props}) => props.testID);
}

test('runs a whole match through accessibility actions', async () => {
  await renderApp();

  await runAction('clock-panel', 'activate');
  await runAction('team-panel-home', 'activate');
  await runAction('team-panel-away', 'activate');
  await runAction('team-panel-away', 'removeGoal');
  await runAction('team-panel-away', 'punish');
  await runAction('player-wheel', 'increment');
  await pressButtons('punishment-button-warning');
  await runAction('clock-panel', 'nextPeriod');
  await pressButtons('dialog-confirm');
  await runAction('team-panel-home', 'longpress');
  await pressButtons(
    'dialog-confirm',
    'history-button',
    'history-entry',
    'summary-tab-timeline',
  );

  expect(getAllTexts('timeline-entry')).toEqual([
    '00:00 P1 Goal Home 1 : 0',
    '00:02 P1 Warning Away 2 1 : 0',
  ]);
});

test.each([
  ['increment', '05:01'],
  ['decrement', '04:59'],
  ['jumpBack', '04:50'],
  ['jumpForward', '05:10'],
])('adjusts the time wheel with %s', async (actionName, expected) => {
  await renderApp({match: buildMatch({clockText: '05:00'})});

  await runAction('time-wheel', actionName);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: expected,
  });
});

test('deletes a log entry with an action', async () => {
  await renderApp({match: buildMatch({punishments: [buildWarning()]})});
  await runAction('team-panel-home', 'openLog');

  await runAction('log-entry', 'delete');
  await pressButtons('dialog-confirm');

  expect(isShown('log-entry')).toBe(false);
});

test('releases the touch lock with an action', async () => {
  await renderApp({match: buildMatch()});
  await pressButtons('touch-lock-button');

  await runAction('unlock-button', 'activate');

  expect(screen.getByTestId('menu-button')).toBeEnabled();
});

test('announces a goal with the score', async () => {
  await renderApp({match: buildRunningMatch()});

  await tapSurface('team-panel-away');

  expect(getAnnouncements()).toEqual(['Goal Away. 0 : 1']);
});

test('announces a notice', async () => {
  await renderApp();

  await swipeSurface('team-panel-away', 'down');

  expect(getAnnouncements()).toEqual(['No goal to remove']);
});

test('keeps the ticking clock out of announcements and of its value', async () => {
  await renderApp({
    match: buildRunningMatch({
      clockText: '10:00',
      punishments: [buildSuspension()],
    }),
  });

  await passTime(5000);

  expect(getAnnouncements()).toEqual([]);
  expect(screen.getByTestId('clock-panel')).toHaveAccessibilityValue({
    text: 'Running',
  });
});

test('reads the running time on request', async () => {
  await renderApp({match: buildRunningMatch({clockText: '17:42'})});

  await runAction('clock-panel', 'readTime');

  expect(getAnnouncements()).toEqual(['17:42, Running 12:18 left']);
});

test.each([
  ['the match view', []],
  ['Register punishment', ['open-registration-button-home']],
  ['the editor', ['log-button', 'log-entry']],
  ['the format', ['menu-button', 'menu-item-format']],
  ['the settings', ['menu-button', 'menu-item-settings']],
  ['the summary', ['menu-button', 'menu-item-finish']],
])('gives every control of %s a role and a label', async (_name, testIDs) => {
  await renderApp({match: buildMatch({punishments: [buildWarning()]})});

  await pressButtons(...testIDs);

  expect(listUnlabelledControls()).toEqual([]);
});
