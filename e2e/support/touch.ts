import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface TouchScreen {
  press(...points: Point[]): Promise<void>;
  /** Moves every finger to its point in even steps, one frame apart. */
  moveTo(...points: Point[]): Promise<void>;
  release(): Promise<void>;
}

const STEP_COUNT = 12;
const FRAME_MS = 16;

/** Sends real touch input, which Playwright's own API offers only as a tap. */
export async function connectTouchScreen(page: Page): Promise<TouchScreen> {
  const session = await page.context().newCDPSession(page);
  let currentPoints: Point[] = [];

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    currentPoints = points;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  return {
    press: (...points) => dispatchTouch('touchStart', points),
    async moveTo(...targets) {
      const origins = currentPoints;
      for (let step = 1; step <= STEP_COUNT; step++) {
        const share = step / STEP_COUNT;
        const points = origins.map(({ x, y }, index) => ({
          x: x + (targets[index].x - x) * share,
          y: y + (targets[index].y - y) * share,
        }));
        await dispatchTouch('touchMove', points);
        await page.waitForTimeout(FRAME_MS);
      }
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
