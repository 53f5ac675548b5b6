import {test as baseTest, expect} from '@playwright/test';

import {openWithStorage} from '../../dev/automation/openWithStorage';
import {TouchDriver} from '../../dev/automation/TouchDriver';
import {toStorageItems} from '../../dev/sampleMatches';

export {expect};

/** Every test fails on an uncaught error or a console error of the page. */
export const test = baseTest.extend({
  async driver({page}, runTest) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await page.addInitScript(() => {
      const getRealNow = Date.now;
      Date.now = () =>
        getRealNow() + Number(sessionStorage.getItem('timeOffsetMs'));
    });
    await runTest(await TouchDriver.attachTo(page));
    expect(errors).toEqual([]);
  },
});

export async function openApp({page}: TouchDriver, match?) {
  await openWithStorage(page, '/', toStorageItems(match ? [match] : []));

  await page.getByTestId('clock-panel').waitFor();
}

/** Moves the device time forward. The offset survives a reload. */
export function skipTime({page}: TouchDriver, durationMs: number) {
  return page.evaluate(
    offsetMs =>
      sessionStorage.setItem(
        'timeOffsetMs',
        String(Number(sessionStorage.getItem('timeOffsetMs')) + offsetMs),
      ),
    durationMs,
  );
}

export function readCurrentMatch({page}: TouchDriver) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('currentMatch')));
}

export function expectText(driver: TouchDriver, testID: string, expected) {
  return expect(driver.locateAll(testID)).toHaveText(expected);
}

/** A positive `stepCount` selects a higher value. The finger rests before it lifts, so the wheel does not coast. */
export async function turnWheel(
  driver: TouchDriver,
  testID: string,
  stepCount: number,
) {
  const item = await driver
    .locateAll(testID)
    .getByTestId('wheel-item')
    .first()
    .boundingBox();
  const browserTouchSlop = 15;
  const y = -(
    stepCount * item.height +
    Math.sign(stepCount) * browserTouchSlop
  );
  await driver.pressAndMove(await driver.getCenter(testID), {x: 0, y}, 30);
  await driver.page.waitForTimeout(200);
  await driver.sendTouch('touchEnd');
  await driver.page.waitForTimeout(500);
}
