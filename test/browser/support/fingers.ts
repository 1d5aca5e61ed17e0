import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Point } from '@stickleaf/types';

export async function centreOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element is not on screen');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function offset({ x, y }: Point, right: number, down: number): Point {
  return { x: x + right, y: y + down };
}

/** Real touch events, for any number of fingers. */
export class Fingers {
  private touching: (Point & { id: number })[] = [];
  private nextId = 0;

  private constructor(private readonly session: CDPSession) {}

  static async on(page: Page): Promise<Fingers> {
    return new Fingers(await page.context().newCDPSession(page));
  }

  async down(...points: Point[]): Promise<void> {
    for (const { x, y } of points) {
      this.touching.push({ x, y, id: this.nextId++ % 10 });
      await this.send('touchStart', this.touching);
    }
  }

  /** Slides each finger that is down to its target, in the order they landed. */
  async moveTo(targets: Point[], steps = 6): Promise<void> {
    const starts = this.touching;
    for (let step = 1; step <= steps; step++) {
      this.touching = starts.map((start, index) => {
        const target = targets[index] ?? start;
        const share = step / steps;
        const point = offset(start, (target.x - start.x) * share, (target.y - start.y) * share);
        return { ...point, id: start.id };
      });
      await this.send('touchMove', this.touching);
    }
  }

  async lift(index: number): Promise<void> {
    await this.send('touchEnd', this.touching.splice(index, 1));
  }

  async up(): Promise<void> {
    this.touching = [];
    await this.send('touchEnd', []);
  }

  async tap(point: Point): Promise<void> {
    await Promise.all([this.down(point), this.up()]);
  }

  async drag(from: Point, to: Point, steps?: number): Promise<void> {
    await this.down(from);
    await this.moveTo([to], steps);
    await this.up();
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
