/** Projects a block to the isometric shapes that draw it, far stacks first. */

const LENGTHS = { 20: 34, 40: 58, 45: 64 };
const [WIDTH, HEIGHT, GAP] = [24, 23, 4];
const RIB_SPACING = 7;
/** Above this many containers the ribs would be too small to see. */
const MAX_RIBBED_COUNT = 300;
const AXIS_OFFSET = 14;
const MARGIN = 24;

function project(x, y, z) {
  return [(x - y) * 0.866, (x + y) / 2 - z];
}

function toPath(points, isClosed = true) {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}${isClosed ? 'Z' : ''}`;
}

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The ground rectangle of a stack, with the block turned by `quarterTurns`. */
function locateStack(block, row, bay, quarterTurns) {
  const length = LENGTHS[block.containerSize];
  let [x, y, width, depth] = [(bay - 1) * (length + GAP), (row - 1) * (WIDTH + GAP), length, WIDTH];
  for (let turn = 0; turn < quarterTurns; turn += 1) [x, y, width, depth] = [-y - depth, x, depth, width];
  return { x0: x, y0: y, x1: x + width, y1: y + depth };
}

/** The three visible faces and the outline of a box. Tier 0 is the flat ground under a stack. */
function buildBox({ x0, y0, x1, y1 }, tier) {
  const [low, high] = [Math.max(0, tier - 1) * HEIGHT, tier * HEIGHT];
  const [back, right, front, left] = [
    project(x0, y0, high),
    project(x1, y0, high),
    project(x1, y1, high),
    project(x0, y1, high),
  ];
  const [rightFoot, frontFoot, leftFoot] = [project(x1, y0, low), project(x1, y1, low), project(x0, y1, low)];
  return {
    top: [back, right, front, left],
    leftFace: [left, front, frontFoot, leftFoot],
    rightFace: [front, right, rightFoot, frontFoot],
    outline: [back, right, rightFoot, frontFoot, leftFoot, left],
  };
}

function buildRibs({ x0, y0, x1, y1 }, tier) {
  const isAlongX = x1 - x0 > y1 - y0;
  const count = Math.round((isAlongX ? x1 - x0 : y1 - y0) / RIB_SPACING);
  return listRange(1, count - 1).map((index) => {
    const [x, y] = isAlongX ? [x0 + ((x1 - x0) * index) / count, y1] : [x1, y0 + ((y1 - y0) * index) / count];
    return toPath([project(x, y, (tier - 0.85) * HEIGHT), project(x, y, (tier - 0.15) * HEIGHT)], false);
  });
}

function buildHighlight({ top, leftFace, rightFace }) {
  return { path: [top, leftFace, rightFace].map((face) => toPath(face)).join(''), nearCorner: top[2] };
}

/** A stack is a few paths whatever its height: one for each colour, then light, shade and lines. */
function buildStack({ row, bay, footprint, containers }, { getColor, hasRibs, highlight }) {
  const boxes = containers.map((container) => ({ container, ...buildBox(footprint, container.tier) }));
  const fills = {};
  for (const [index, { container, outline, leftFace, rightFace }] of boxes.entries()) {
    const faces = index === boxes.length - 1 ? [outline] : [leftFace, rightFace];
    const color = getColor(container);
    fills[color] = (fills[color] ?? '') + faces.map((face) => toPath(face)).join('');
  }
  const seams = boxes.slice(1).map(({ outline }) => toPath(outline.slice(2, 5), false));
  const ribs = hasRibs ? boxes.flatMap(({ container }) => buildRibs(footprint, container.tier)) : [];
  const isHighlighted = highlight?.row === row && highlight.bay === bay;
  return {
    row,
    bay,
    boxes,
    ground: buildBox(footprint, 0).top,
    fills: Object.entries(fills),
    light: boxes.length > 0 ? toPath(boxes.at(-1).top) : '',
    shade: boxes.map(({ rightFace }) => toPath(rightFace)).join(''),
    lines: [...seams, ...ribs].join(''),
    highlight: isHighlighted ? buildHighlight(buildBox(footprint, highlight.tier)) : null,
  };
}

/** Marks the stacks in front that would hide the highlighted slot, so that they are drawn see-through. */
function markCoveringStacks(stacks) {
  const highlightIndex = stacks.findIndex((stack) => stack.highlight);
  if (highlightIndex < 0) return stacks;
  const { nearCorner } = stacks[highlightIndex].highlight;
  return stacks.map((stack, index) => ({
    ...stack,
    isCovering:
      index > highlightIndex && stack.boxes.some(({ outline }) => containsPoint(outline, nearCorner)),
  }));
}

/** The bay and row numbers along the two near edges. */
function buildAxisLabels(cells, quarterTurns) {
  const nearest = cells.at(-1).footprint;
  const [xAxis, yAxis] = quarterTurns % 2 === 0 ? ['bay', 'row'] : ['row', 'bay'];
  const buildLabels = (axis, isOnEdge, locate) =>
    cells
      .filter(({ footprint }) => isOnEdge(footprint))
      .map((cell) => ({ axis, number: cell[axis], point: locate(cell.footprint) }));
  return [
    ...buildLabels(
      xAxis,
      ({ y1 }) => y1 === nearest.y1,
      ({ x0, x1, y1 }) => project((x0 + x1) / 2, y1 + AXIS_OFFSET, 0),
    ),
    ...buildLabels(
      yAxis,
      ({ x1 }) => x1 === nearest.x1,
      ({ y0, y1, x1 }) => project(x1 + AXIS_OFFSET, (y0 + y1) / 2, 0),
    ),
  ];
}

function computeBounds(points) {
  const computeSpan = (axis) => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min, Math.max].map((pick) =>
      values.reduce((first, second) => pick(first, second)),
    );
    return [low - MARGIN, high - low + 2 * MARGIN];
  };
  const [[x, width], [y, height]] = [computeSpan(0), computeSpan(1)];
  return { x, y, width, height };
}

/**
 * The containers of each occupied stack, lowest first, by `row-bay`.
 * @param {import('../../../api/generated/client').MapContainer[]} containers In the server's order.
 */
export function groupStacks(containers) {
  const stacks = {};
  for (const container of containers) (stacks[`${container.row}-${container.bay}`] ??= []).push(container);
  return stacks;
}

/**
 * `slice` shows one `bay`, or the tiers up to `tier`. `highlight` is a slot to outline.
 * @param {import('../../../api/generated/client').BlockMap} map
 */
export function buildScene({ block, containers }, { quarterTurns = 0, slice = {}, highlight, getColor }) {
  const visible = containers.filter(({ tier }) => tier <= (slice.tier ?? tier));
  const stacksByKey = groupStacks(visible);
  const cells = listRange(1, block.rowCount)
    .flatMap((row) =>
      listRange(slice.bay ?? 1, slice.bay ?? block.bayCount).map((bay) => ({
        row,
        bay,
        footprint: locateStack(block, row, bay, quarterTurns),
        containers: stacksByKey[`${row}-${bay}`] ?? [],
      })),
    )
    .sort(({ footprint: first }, { footprint: second }) => first.x0 + first.y0 - (second.x0 + second.y0));
  const hasRibs = Boolean(slice.bay) || visible.length <= MAX_RIBBED_COUNT;
  const stacks = markCoveringStacks(cells.map((cell) => buildStack(cell, { getColor, hasRibs, highlight })));
  const corners = cells.flatMap(({ footprint }) => [
    ...buildBox(footprint, 0).top,
    buildBox(footprint, block.maxTier).top[0],
  ]);
  return {
    stacks,
    ground: stacks.map((stack) => toPath(stack.ground)).join(''),
    axisLabels: buildAxisLabels(cells, quarterTurns),
    bounds: computeBounds(corners),
  };
}

/** `polygon` is convex and clockwise on screen. */
function containsPoint(polygon, [x, y]) {
  return polygon.every(([startX, startY], index) => {
    const [endX, endY] = polygon[(index + 1) % polygon.length];
    return (endX - startX) * (y - startY) - (endY - startY) * (x - startX) >= 0;
  });
}

/** The nearest stack drawn at a point of the scene, with the container there if any; or null. */
export function findAtPoint(scene, point) {
  for (const { row, bay, boxes, ground } of [...scene.stacks].reverse()) {
    const box = [...boxes].reverse().find(({ outline }) => containsPoint(outline, point));
    if (box || containsPoint(ground, point)) return { row, bay, container: box?.container };
  }
  return null;
}
