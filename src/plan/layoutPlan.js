import { getScaleBar, toGroundPoint, toScreenPoint } from './viewport.js';

const MAX_MARKER_COUNT = 1500;
const MAX_LABEL_COUNT = 120;

const MIN_CELL_SIZE = 4;
const MIN_MARKER_RADIUS = 3;
const MAX_MARKER_RADIUS = 7;
// A few markers in one row have room beside the row.
const MIN_EXTENT = 120;
const RADIUS_PER_SPACING = 0.3;

export const LABEL_FONT_SIZE = 12;
const LABEL_CHARACTER_WIDTH = 7.5;
const MIN_LABELED_SPACING = 36;

const TAP_RADIUS = 24;
// Less than this behind the nearest, a monument was as likely the target of a tap.
const TAP_AMBIGUITY = 12;

function listVisiblePoints(points, viewport, size) {
  const northWest = toGroundPoint({ x: 0, y: 0 }, viewport, size);
  const southEast = toGroundPoint({ x: size.width, y: size.height }, viewport, size);
  return points.filter(
    ({ eastM, northM }) =>
      eastM >= northWest.eastM &&
      eastM <= southEast.eastM &&
      northM <= northWest.northM &&
      northM >= southEast.northM,
  );
}

/** Returns the smallest cell of which at most MAX_MARKER_COUNT can touch the view. */
function getBoundingCellSize({ width, height }) {
  let cellSize = MIN_CELL_SIZE;
  while ((width / cellSize + 2) * (height / cellSize + 2) > MAX_MARKER_COUNT) cellSize += 1;
  return cellSize;
}

/** Draws the first point of each grid cell. The grid is fixed to the ground, so panning keeps it. */
function createMarkers(visiblePoints, cellSize, viewport, size) {
  const cellsPerMeter = viewport.scale / cellSize;
  const columnCount = Math.ceil(size.width / cellSize) + 2;
  const markersByCell = new Map();
  for (const point of visiblePoints) {
    const row = Math.floor(point.northM * cellsPerMeter);
    const cellIndex = row * columnCount + Math.floor(point.eastM * cellsPerMeter);
    const marker = markersByCell.get(cellIndex);
    if (marker) {
      marker.hiddenCount += 1;
    } else {
      const { x, y } = toScreenPoint(point, viewport, size);
      markersByCell.set(cellIndex, { x, y, monument: point.monument, hiddenCount: 0 });
    }
  }
  return [...markersByCell.values()];
}

/** Returns the usual distance between neighbours, were the markers spread over their extent. */
function estimateSpacing(markers) {
  const getExtent = (values) => Math.max(MIN_EXTENT, Math.max(...values) - Math.min(...values));
  const area = getExtent(markers.map(({ x }) => x)) * getExtent(markers.map(({ y }) => y));
  return Math.sqrt(area / markers.length);
}

function overlapsLabel(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < LABEL_FONT_SIZE
  );
}

/** A label's `x` is its centre and `y` its baseline. "12 +2" stands for three monuments. */
function createLabels(markers, markerRadius, size) {
  const labels = [];
  for (const { x, y, monument, hiddenCount } of markers) {
    const text = hiddenCount > 0 ? `${monument.number} +${hiddenCount}` : String(monument.number);
    const width = text.length * LABEL_CHARACTER_WIDTH;
    const label = { x, y: y + markerRadius + LABEL_FONT_SIZE + 1, text, width };
    // A clipped number would read as another number.
    const isWhole = x >= width / 2 && x <= size.width - width / 2 && label.y <= size.height;
    if (isWhole && !labels.some((other) => overlapsLabel(label, other))) labels.push(label);
  }
  return labels;
}

function listGridOffsets(originOffset, spacing, length) {
  const offsets = [];
  const firstOffset = ((originOffset % spacing) + spacing) % spacing;
  for (let offset = firstOffset; offset < length; offset += spacing) offsets.push(offset);
  return offsets;
}

/** The lines are one scale bar apart. */
function createGrid(viewport, size) {
  const origin = toScreenPoint({ eastM: 0, northM: 0 }, viewport, size);
  const spacing = getScaleBar(viewport.scale).width;
  return {
    xOffsets: listGridOffsets(origin.x, spacing, size.width),
    yOffsets: listGridOffsets(origin.y, spacing, size.height),
  };
}

/** Returns what to draw, in pixels. Its size is bounded whatever the number of `points`. */
export function layoutPlan(points, viewport, size) {
  const visiblePoints = listVisiblePoints(points, viewport, size);
  const isThinned = visiblePoints.length > MAX_MARKER_COUNT;
  const cellSize = isThinned ? getBoundingCellSize(size) : MIN_CELL_SIZE;
  const markers = createMarkers(visiblePoints, cellSize, viewport, size);
  const spacing = estimateSpacing(markers);
  const markerRadius = Math.min(
    MAX_MARKER_RADIUS,
    Math.max(MIN_MARKER_RADIUS, RADIUS_PER_SPACING * spacing),
  );
  const hasLabels = markers.length <= MAX_LABEL_COUNT && spacing >= MIN_LABELED_SPACING;
  return {
    markers,
    markerRadius,
    isThinned,
    labels: hasLabels ? createLabels(markers, markerRadius, size) : [],
    grid: createGrid(viewport, size),
  };
}

/** Returns the points that a tap at `screenPoint` can mean, the nearest first. */
export function findTappedPoints(points, screenPoint, viewport, size) {
  const tap = toGroundPoint(screenPoint, viewport, size);
  const getDistance = ({ eastM, northM }) =>
    Math.hypot(eastM - tap.eastM, northM - tap.northM) * viewport.scale;
  const nearbyPoints = points
    .filter((point) => getDistance(point) <= TAP_RADIUS)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearbyPoints.filter(
    (point) => getDistance(point) <= getDistance(nearbyPoints[0]) + TAP_AMBIGUITY,
  );
}
