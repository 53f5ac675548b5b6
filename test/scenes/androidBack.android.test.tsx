import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {buildMatch} from '../builders/match';
import {
  installScreenEnvironment,
  isShown,
  pressAndroidBack,
  pressButtons,
  renderApp,
} from '../driver/screens';
import {holdSurface} from '../driver/touches';

installScreenEnvironment();

let exitApp;
beforeEach(() => {
  exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
});
afterEach(() => exitApp.mockRestore());

test('asks before leaving a live match', async () => {
  await renderApp({match: buildMatch()});

  await pressAndroidBack();

  expect(screen.getByText('Leave the app?')).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

test('leaves a live match after the confirmation', async () => {
  await renderApp({match: buildMatch()});
  await pressAndroidBack();

  await pressButtons('dialog-confirm');

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('leaves at once in setup', async () => {
  await renderApp();

  await pressAndroidBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('closes an open sheet', async () => {
  await renderApp({match: buildMatch()});
  await pressButtons('menu-button');

  await pressAndroidBack();

  expect([isShown('clock-panel'), isShown('dialog')]).toEqual([true, false]);
});

test('closes an open dialog', async () => {
  await renderApp({match: buildMatch()});
  await holdSurface('clock-panel');

  await pressAndroidBack();

  expect(isShown('dialog')).toBe(false);
});

test('closes an open screen', async () => {
  await renderApp({match: buildMatch()});
  await pressButtons('log-button');

  await pressAndroidBack();

  expect([isShown('punishment-log'), isShown('dialog')]).toEqual([
    false,
    false,
  ]);
});
