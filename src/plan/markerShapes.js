// Each function returns SVG path data for a shape of radius `r` that starts from its centre.
const drawCircle = (r) => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const drawSquare = (r) => `m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}z`;
const drawTriangle = (r) => `m0 ${-r}l${r} ${2 * r}h${-2 * r}z`;
const drawDiamond = (r) => `m0 ${-r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;

// `radiusFactor` gives the shapes a similar visual weight.
const SHAPES = {
  good: { draw: drawCircle, radiusFactor: 1, isHollow: false },
  damaged: { draw: drawTriangle, radiusFactor: 1.1, isHollow: false },
  fragmentary: { draw: drawDiamond, radiusFactor: 1.25, isHollow: false },
  illegible: { draw: drawSquare, radiusFactor: 0.9, isHollow: false },
  lost: { draw: drawSquare, radiusFactor: 0.8, isHollow: true },
};

const NOT_ASSESSED_SHAPE = { draw: drawCircle, radiusFactor: 0.85, isHollow: true };

/** Returns `{ pathData, isHollow }` of one path with the shape of `condition` at each centre. */
export function createMarkerPath(condition, centers, radius) {
  const { draw, radiusFactor, isHollow } = SHAPES[condition] ?? NOT_ASSESSED_SHAPE;
  const shapeData = draw(Math.round(radius * radiusFactor * 2) / 2);
  const pathData = centers.map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}${shapeData}`);
  return { pathData: pathData.join(''), isHollow };
}
