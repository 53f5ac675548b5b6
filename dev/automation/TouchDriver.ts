import type {CDPSession, Locator, Page} from '@playwright/test';

import {TOUCH} from 'configuration/touch';
import type {Point} from 'touch/classifyTouch';

const MOVE_STEP_COUNT = 6;
const SWIPE_DISTANCE = 110;
const SWIPE_VECTORS = {
  up: {x: 0, y: -1},
  down: {x: 0, y: 1},
  left: {x: -1, y: 0},
  right: {x: 1, y: 0},
};

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** Operates the preview with real touch events. A target is a `testID`. */
export class TouchDriver {
  private constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {}

  static async attachTo(page: Page): Promise<TouchDriver> {
    return new TouchDriver(page, await page.context().newCDPSession(page));
  }

  /** Ignores the screens beneath the current one. */
  locateAll(testID: string): Locator {
    return this.page.getByTestId(testID).filter({visible: true});
  }

  /** Waits until the target is uncovered and has stopped moving. */
  async getCenter(testID: string): Promise<Point> {
    const locator = this.locateAll(testID).first();
    await locator.hover({trial: true});
    const box = await locator.boundingBox();
    if (box === null) {
      throw new Error(`testID "${testID}" has no bounding box`);
    }
    return {x: box.x + box.width / 2, y: box.y + box.height / 2};
  }

  async sendTouch(
    type: TouchEventType,
    points: readonly Point[] = [],
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({...point, id}));
    await this.session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  async tapPoint(point: Point): Promise<void> {
    await Promise.all([
      this.sendTouch('touchStart', [point]),
      this.sendTouch('touchEnd'),
    ]);
  }

  /** Taps each target in turn, slowly enough that no two taps form a double tap. */
  async tapTargets(...testIDs: string[]): Promise<void> {
    for (const testID of testIDs) {
      await this.tapPoint(await this.getCenter(testID));
      await this.page.waitForTimeout(TOUCH.doubleTapMs + 50);
    }
  }

  async holdPoint(point: Point, durationMs: number): Promise<void> {
    await this.sendTouch('touchStart', [point]);
    await this.page.waitForTimeout(durationMs);
    await this.sendTouch('touchEnd');
  }

  async holdTarget(testID: string): Promise<void> {
    await this.holdPoint(await this.getCenter(testID), TOUCH.longPressMs + 250);
  }

  /** Leaves the finger down at the end of `translation`. */
  async pressAndMove(
    start: Point,
    translation: Point,
    stepDelayMs = 0,
  ): Promise<void> {
    await this.sendTouch('touchStart', [start]);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      await this.sendTouch('touchMove', [
        {
          x: start.x + translation.x * fraction,
          y: start.y + translation.y * fraction,
        },
      ]);
      await this.page.waitForTimeout(stepDelayMs);
    }
  }

  async dragTarget(
    testID: string,
    translation: Point,
    stepDelayMs = 0,
  ): Promise<void> {
    await this.pressAndMove(
      await this.getCenter(testID),
      translation,
      stepDelayMs,
    );
    await this.sendTouch('touchEnd');
  }

  async swipeTarget(
    testID: string,
    direction: keyof typeof SWIPE_VECTORS,
  ): Promise<void> {
    const {x, y} = SWIPE_VECTORS[direction];
    await this.dragTarget(testID, {
      x: x * SWIPE_DISTANCE,
      y: y * SWIPE_DISTANCE,
    });
  }
}
