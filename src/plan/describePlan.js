import { formatCount, formatInteger } from '../models/formatQuantities.js';
import { getCompassDirection, getDistanceM } from './geodesy.js';

/** Returns "19 m", "1.4 km" or "1,200 km". */
export function formatDistance(distanceM) {
  if (Math.round(distanceM) < 1000) return `${Math.round(distanceM)} m`;
  if (distanceM < 10_000) return `${Math.round(distanceM / 100) / 10} km`;
  return `${formatInteger(Math.round(distanceM / 1000))} km`;
}

export function formatScaleLength(lengthM) {
  return lengthM < 1 ? `${Math.round(lengthM * 100)} cm` : formatDistance(lengthM);
}

/** Within the accuracy of `fix` the direction is unknown, so none is given. */
export function describeRelativePosition(position, fix) {
  const distanceM = getDistanceM(fix, position);
  const uncertaintyM = Math.max(1, fix.accuracyM ?? 0);
  if (distanceM <= uncertaintyM) return `Within ${formatDistance(uncertaintyM)} of you`;
  return `${formatDistance(distanceM)} ${getCompassDirection(fix, position)} of you`;
}

/** Returns what a screen reader says in place of the drawing. */
export function describePlan({ points, bounds }) {
  const width = formatDistance(bounds.eastM - bounds.westM);
  const height = formatDistance(bounds.northM - bounds.southM);
  return (
    `Plan of ${formatCount(points.length, 'monument')}, ${width} from west to east and ` +
    `${height} from south to north. The List view has the same monuments.`
  );
}
