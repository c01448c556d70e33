import { formatInteger } from '../models/formatQuantities.js';

/** Returns "640 m", "2.4 km" or "1,250 km". */
export function formatDistance(distanceM) {
  const roundedM = Math.round(distanceM);
  if (roundedM < 1000) return `${roundedM} m`;
  const distanceKm = Math.round(distanceM / 100) / 10;
  return `${distanceKm < 10 ? distanceKm : formatInteger(Math.round(distanceKm))} km`;
}
