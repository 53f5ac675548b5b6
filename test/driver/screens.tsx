import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  StyleSheet,
} from 'react-native';

import App from '../../App';
import {
  buildStorage,
  installFakeTimers,
  shiftDeviceTime,
} from '../builders/app';
import {createFakeServices} from '../fakes/fakeServices';
import {createFakeStorage} from '../fakes/fakeStorage';

/** Longer than a double tap, a notice's action delay and every animation. */
export const SETTLE_MS = 400;

const appStateListeners = new Set<(state: string) => void>();

export function installScreenEnvironment() {
  installFakeTimers();
  beforeEach(() => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return {remove: () => appStateListeners.delete(listener)};
      });
  });
}

export function passTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp({storage, languageTags, ...contents} = {}) {
  const services = createFakeServices({
    storage: storage ?? buildStorage(contents),
  });
  services.device.languageTags = languageTags ?? services.device.languageTags;
  render(<App services={services} />);
  await passTime();
  return services;
}

/** Kills the app and renders another on the texts that it had stored. */
export function reopenApp(services, {closedMs = 0} = {}) {
  services.storage.disconnect();
  screen.unmount();
  shiftDeviceTime(closedMs);
  return renderApp({storage: createFakeStorage(services.storage.items)});
}

export function setAppState(state: string) {
  return act(async () =>
    appStateListeners.forEach(listener => listener(state)),
  );
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await passTime(SETTLE_MS);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await passTime(SETTLE_MS);
}

/** Presses each `testID` in turn, letting `SETTLE_MS` pass after each. */
export async function pressButtons(...testIDs: string[]) {
  for (const testID of testIDs) {
    await pressElement(screen.getByTestId(testID));
  }
}

export async function longPressElement(element) {
  fireEvent(element, 'longPress');
  await passTime(SETTLE_MS);
}

export async function runAccessibilityAction(element, actionName: string) {
  expect(element.props.accessibilityActions.map(({name}) => name)).toContain(
    actionName,
  );
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await passTime(SETTLE_MS);
}

/**
 * Sets the offset that the native driver reports while the wheel is moving. A
 * positive `stepCount` selects a higher value.
 */
export function turnWheel(testID: string, stepCount: number) {
  const list = screen
    .getByTestId(testID)
    .findByProps({nestedScrollEnabled: true});
  const {initialScrollIndex, snapToOffsets, scrollOffset} = list.props;
  return act(async () =>
    scrollOffset.setValue(snapToOffsets[initialScrollIndex + stepCount]),
  );
}

function collectTexts(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  const texts = node.children.flatMap(collectTexts);
  return node.type === 'Text' ? [texts.join('')] : texts;
}

/** The visible texts of `element`, separated by spaces. */
export function getElementText(element) {
  return collectTexts(element).filter(Boolean).join(' ');
}

export function getText(testID: string) {
  return getElementText(screen.getByTestId(testID));
}

export function getAllTexts(testID: string) {
  return screen.queryAllByTestId(testID).map(getElementText);
}

export function getStyle(testID: string) {
  return StyleSheet.flatten(screen.getByTestId(testID).props.style);
}

export function isShown(testID: string) {
  return screen.queryByTestId(testID) !== null;
}

export function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.flat();
}
