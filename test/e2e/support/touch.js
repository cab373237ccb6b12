/** Multi-touch gestures through Chromium's DevTools protocol. The page's context needs `hasTouch`. */

const STEP_COUNT = 30;

/** `locateFingers` takes the progress from 0 to 1, and returns each finger's offset from the centre of `locator`. */
async function moveFingers(locator, locateFingers) {
  const session = await locator.page().context().newCDPSession(locator.page());
  const box = await locator.boundingBox();
  const listPoints = (progress) =>
    locateFingers(progress).map(([x, y], id) => ({
      id,
      x: box.x + box.width / 2 + x,
      y: box.y + box.height / 2 + y,
    }));
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', listPoints(0));
  for (let step = 1; step <= STEP_COUNT; step += 1)
    await dispatchTouch('touchMove', listPoints(step / STEP_COUNT));
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

function placeOpposite(radius, angle) {
  const [x, y] = [radius * Math.cos(angle), radius * Math.sin(angle)];
  return [
    [-x, -y],
    [x, y],
  ];
}

/** The radii are each finger's distance from the centre, in points. */
export function pinchFingers(locator, startRadius, endRadius) {
  return moveFingers(locator, (progress) =>
    placeOpposite(startRadius + (endRadius - startRadius) * progress, 0),
  );
}

/** A positive angle is clockwise. */
export function twistFingers(locator, radians) {
  return moveFingers(locator, (progress) => placeOpposite(80, radians * progress));
}

export function dragFinger(locator, x, y) {
  return moveFingers(locator, (progress) => [[x * progress, y * progress]]);
}
