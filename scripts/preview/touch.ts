import { setTimeout as delay } from 'node:timers/promises';
import type { Page } from 'playwright-core';

import type { Point } from '@/models/map';

const MOVE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;

interface FingerPath {
  from: Point;
  to?: Point;
}

/**
 * Sends real touch events: every finger goes down, holds for `holdMs`, moves in a straight line if
 * it has a `to`, and lifts. One finger taps, long-presses or drags; two fingers pinch.
 */
export async function performTouch(page: Page, fingers: FingerPath[], holdMs = 0): Promise<void> {
  const client = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number): (Point & { id: number })[] =>
    fingers.map(({ from, to = from }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await client.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await delay(holdMs);
  if (fingers.some((finger) => finger.to)) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const touchPoints = getTouchPoints(step / MOVE_STEP_COUNT);
      await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      await delay(FRAME_DURATION_MS);
    }
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}
