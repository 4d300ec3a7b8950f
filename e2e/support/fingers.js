// Real touches, sent through the DevTools protocol, since Playwright itself can only tap.

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Puts one finger on each point, and returns the means to move and lift them. */
export async function touch(page, ...points) {
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
    });
  let current = points;
  await send('touchStart', current);

  return {
    async moveTo(targets, steps = 10) {
      for (let step = 1; step <= steps; step++) {
        await send(
          'touchMove',
          current.map((point, finger) => between(point, targets[finger], step / steps)),
        );
      }
      current = targets;
    },
    async lift() {
      await send('touchEnd', []);
      await session.detach();
    },
  };
}

export async function swipe(page, from, to, steps) {
  const finger = await touch(page, from);
  await finger.moveTo([to], steps);
  await finger.lift();
}

/** Two fingers, `span` apart on either side of a point. */
export const spread = ({ x, y }, span) => [
  { x: x - span / 2, y },
  { x: x + span / 2, y },
];

export async function pinch(page, center, { from, to, steps }) {
  const fingers = await touch(page, ...spread(center, from));
  await fingers.moveTo(spread(center, to), steps);
  await fingers.lift();
}
