import { findNearestPositions } from '../database/findNearestPositions.js';
import { getDistanceM } from '../plan/geodesy.js';

const MAX_NEIGHBOUR_DISTANCE_M = 500;
// The median of several neighbours is used, so that two records made at one desk do not excuse a third.
const NEIGHBOUR_COUNT = 5;

/** Returns how far `monument` lies from its catalog's other monuments, or null when it is among them. */
export async function getOutlierDistanceM(connection, monument) {
  const neighbours = await findNearestPositions(connection, monument, NEIGHBOUR_COUNT);
  if (neighbours.length === 0) return null;
  const distanceM = getDistanceM(monument, neighbours[Math.floor((neighbours.length - 1) / 2)]);
  return distanceM > MAX_NEIGHBOUR_DISTANCE_M + (monument.accuracyM ?? 0) ? distanceM : null;
}
