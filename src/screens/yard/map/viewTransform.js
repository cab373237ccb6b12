/**
 * How a scene sits in its viewport: scaled by `zoom` about the centre, then moved by `x` and `y` points.
 * @typedef {{ zoom: number, x: number, y: number }} ViewTransform
 * @typedef {{ width: number, height: number }} Size
 */

export const MAX_ZOOM = 6;

/** @type {ViewTransform} */
export const FITTED_VIEW = { zoom: 1, x: 0, y: 0 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/**
 * Moves the view, no further than where the scene's edge meets the viewport's.
 * @param {ViewTransform} view
 * @param {Size} size
 */
export function panView({ zoom, x, y }, size, { changeX, changeY }) {
  const clampOffset = (offset, length) => clamp(offset, (length * (1 - zoom)) / 2, (length * (zoom - 1)) / 2);
  return { zoom, x: clampOffset(x + changeX, size.width), y: clampOffset(y + changeY, size.height) };
}

/**
 * Scales the view, keeping what is under the focal point in place.
 * @param {ViewTransform} view
 * @param {Size} size
 */
export function zoomView(view, size, { scaleChange, focalX, focalY }) {
  const zoom = clamp(view.zoom * scaleChange, 1, MAX_ZOOM);
  const growth = zoom / view.zoom - 1;
  return panView({ ...view, zoom }, size, {
    changeX: (view.x + size.width / 2 - focalX) * growth,
    changeY: (view.y + size.height / 2 - focalY) * growth,
  });
}

/** The scene length of one point on screen, at the zoom that fits `bounds` into `size`. */
export function computeSceneUnit(bounds, size) {
  return Math.max(bounds.width / size.width, bounds.height / size.height);
}

/**
 * The point of the scene that is drawn at `x` and `y` in the viewport.
 * @param {ViewTransform} view
 * @param {Size} size
 */
export function toScenePoint(view, size, bounds, { x, y }) {
  const unit = computeSceneUnit(bounds, size) / view.zoom;
  return [
    bounds.x + bounds.width / 2 + (x - size.width / 2 - view.x) * unit,
    bounds.y + bounds.height / 2 + (y - size.height / 2 - view.y) * unit,
  ];
}
