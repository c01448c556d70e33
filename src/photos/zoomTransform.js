// A transform is `{ scale, x, y }`: the photo is scaled about the centre of its viewport and then
// moved by `x` and `y`. Points are relative to that centre, and sizes are `{ width, height }`.

export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 10;

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Multiplies the scale by `factor`, within its limits, leaving `point` where it is. */
export function zoomAtPoint({ scale, x, y }, factor, point) {
  const nextScale = clamp(scale * factor, 1, MAX_SCALE);
  const ratio = nextScale / scale;
  return {
    scale: nextScale,
    x: point.x - (point.x - x) * ratio,
    y: point.y - (point.y - y) * ratio,
  };
}

/** Centres the photo on an axis where it fits, and keeps the viewport covered where it does not. */
export function constrainTransform({ scale, x, y }, photoSize, viewportSize) {
  const fitScale = Math.min(
    viewportSize.width / photoSize.width,
    viewportSize.height / photoSize.height,
  );

  function constrainOffset(offset, side) {
    const overflow = photoSize[side] * fitScale * scale - viewportSize[side];
    return overflow > 0 ? clamp(offset, -overflow / 2, overflow / 2) : 0;
  }

  return { scale, x: constrainOffset(x, 'width'), y: constrainOffset(y, 'height') };
}
