// A viewport is `{ eastM, northM, scale }`: the point at the centre of the view, and pixels per
// metre. A size is `{ width, height }`, and a screen point is `{ x, y }` from the top left.

const MIN_SCALE = 0.00001;
const MAX_SCALE = 400;
// GPS cannot tell positions apart at a closer zoom than this.
const MIN_FITTED_SPAN_M = 10;

// The vertical margin clears the scale bar and the buttons.
const FIT_MARGIN = { horizontal: 24, vertical: 64 };
const MIN_FITTED_FRACTION = 0.5;

const MAX_SCALE_BAR_WIDTH = 110;

function clampScale(scale) {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

function getFittedScale(length, margin, spanM) {
  const usableLength = Math.max(length - 2 * margin, length * MIN_FITTED_FRACTION);
  return usableLength / Math.max(spanM, MIN_FITTED_SPAN_M);
}

export function fitViewport({ westM, eastM, southM, northM }, { width, height }) {
  const scale = Math.min(
    getFittedScale(width, FIT_MARGIN.horizontal, eastM - westM),
    getFittedScale(height, FIT_MARGIN.vertical, northM - southM),
  );
  return { eastM: (westM + eastM) / 2, northM: (southM + northM) / 2, scale: clampScale(scale) };
}

export function toScreenPoint({ eastM, northM }, viewport, size) {
  return {
    x: size.width / 2 + (eastM - viewport.eastM) * viewport.scale,
    y: size.height / 2 - (northM - viewport.northM) * viewport.scale,
  };
}

export function toGroundPoint({ x, y }, viewport, size) {
  return {
    eastM: viewport.eastM + (x - size.width / 2) / viewport.scale,
    northM: viewport.northM - (y - size.height / 2) / viewport.scale,
  };
}

export function isInView({ x, y }, size, margin) {
  return x >= -margin && x <= size.width + margin && y >= -margin && y <= size.height + margin;
}

/** Moves the content by `deltaX` and `deltaY` pixels. */
export function panViewport({ eastM, northM, scale }, deltaX, deltaY) {
  return { eastM: eastM - deltaX / scale, northM: northM + deltaY / scale, scale };
}

/** Multiplies the scale by `factor`, keeping the ground point `anchor` where it is on screen. */
export function zoomViewport(viewport, factor, anchor = viewport) {
  const scale = clampScale(viewport.scale * factor);
  const ratio = viewport.scale / scale;
  return {
    eastM: anchor.eastM + (viewport.eastM - anchor.eastM) * ratio,
    northM: anchor.northM + (viewport.northM - anchor.northM) * ratio,
    scale,
  };
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten metres that fits. */
export function getScaleBar(scale) {
  const maxLengthM = MAX_SCALE_BAR_WIDTH / scale;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = ([5, 2].find((step) => step * magnitude <= maxLengthM) ?? 1) * magnitude;
  return { lengthM, width: lengthM * scale };
}
