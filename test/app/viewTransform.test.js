import fc from 'fast-check';
import {
  FITTED_VIEW,
  MAX_ZOOM,
  panView,
  toScenePoint,
  zoomView,
} from '../../src/screens/yard/map/viewTransform';

const SIZE = { width: 300, height: 200 };
const BOUNDS = { x: -50, y: 10, width: 600, height: 400 };
const CORNERS = [
  { x: 0, y: 0 },
  { x: SIZE.width, y: SIZE.height },
];

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
const generatePinch = (minScale) =>
  fc.record({
    scaleChange: generateNumber(minScale, 3),
    focalX: generateNumber(0, SIZE.width),
    focalY: generateNumber(0, SIZE.height),
  });
const drag = fc.record({ changeX: generateNumber(-900, 900), changeY: generateNumber(-900, 900) });
const anyView = fc
  .array(fc.tuple(generatePinch(0.2), drag))
  .map((moves) =>
    moves.reduce((view, [pinch, change]) => panView(zoomView(view, SIZE, pinch), SIZE, change), FITTED_VIEW),
  );

test('zooming in keeps the point under the fingers in place', () => {
  const keepsFocus = (view, pinch) => {
    const focus = { x: pinch.focalX, y: pinch.focalY };
    const [x, y] = toScenePoint(view, SIZE, BOUNDS, focus);
    expect(toScenePoint(zoomView(view, SIZE, pinch), SIZE, BOUNDS, focus)).toEqual([
      expect.closeTo(x),
      expect.closeTo(y),
    ]);
  };
  fc.assert(fc.property(anyView, generatePinch(1), keepsFocus), { seed: 1 });
});

test('no gesture shows anything outside the scene', () => {
  const isInside = ([x, y]) =>
    Math.abs(x - BOUNDS.x - BOUNDS.width / 2) <= BOUNDS.width / 2 + 0.001 &&
    Math.abs(y - BOUNDS.y - BOUNDS.height / 2) <= BOUNDS.height / 2 + 0.001;
  const showsSceneOnly = (view) =>
    CORNERS.every((corner) => isInside(toScenePoint(view, SIZE, BOUNDS, corner)));
  fc.assert(fc.property(anyView, showsSceneOnly), { seed: 1 });
});

test('the zoom stays between the whole block and its limit', () => {
  fc.assert(
    fc.property(anyView, ({ zoom }) => zoom >= 1 && zoom <= MAX_ZOOM),
    { seed: 1 },
  );
});
