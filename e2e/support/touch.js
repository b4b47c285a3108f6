import {runWithoutTimeouts, waitForPaint} from './timing';

const STEP_COUNT = 20;

function interpolate(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/**
 * Puts one finger on each of `points`, with real touch events. The result moves
 * them together and lifts them.
 */
export async function pressFingers(page, points) {
  const session = await page.context().newCDPSession(page);
  let currentPoints = points;

  function dispatchTouch(type, touchPoints) {
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touchPoints.map((point, id) => ({...point, id})),
    });
  }

  // The compositor decides whether a touch scrolls, from what was last painted.
  await waitForPaint(page);
  await dispatchTouch('touchStart', points);
  return {
    async moveTo(targetPoints) {
      for (let step = 1; step <= STEP_COUNT; step++) {
        await dispatchTouch(
          'touchMove',
          currentPoints.map((point, index) =>
            interpolate(point, targetPoints[index], step / STEP_COUNT),
          ),
        );
      }
      currentPoints = targetPoints;
    },

    async addFinger(point) {
      currentPoints = [...currentPoints, point];
      await dispatchTouch('touchStart', currentPoints);
    },

    lift() {
      return dispatchTouch('touchEnd', []);
    },
  };
}

export function dragFingers(page, startPoints, endPoints) {
  return runWithoutTimeouts(page, async () => {
    const fingers = await pressFingers(page, startPoints);
    await fingers.moveTo(endPoints);
    await fingers.lift();
  });
}

export function tapPoint(page, {x, y}, {tapCount = 1} = {}) {
  return runWithoutTimeouts(page, async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      await page.touchscreen.tap(x, y);
    }
  });
}
