import { MAX_MONUMENT_NUMBER } from '../models/limits.js';

/** Returns a function that yields the numbers after the highest reserved one, then the gaps. */
function createNumberAllocator(reservedNumbers) {
  let number = 0;
  for (const reservedNumber of reservedNumbers) number = Math.max(number, reservedNumber);
  return function allocateNumber() {
    do {
      number = number >= MAX_MONUMENT_NUMBER ? 1 : number + 1;
    } while (reservedNumbers.has(number));
    return number;
  };
}

/**
 * Maps each of `requestedNumbers` that a local monument keeps to a number that neither side uses.
 * `releasedNumbers` are the `localNumbers` that their monuments give up in this import.
 */
export function resolveNumberClashes(
  { localNumbers, incomingNumbers },
  requestedNumbers,
  releasedNumbers = new Set(),
) {
  const allocateNumber = createNumberAllocator(new Set([...localNumbers, ...incomingNumbers]));
  const clashingNumbers = requestedNumbers
    .filter((number) => localNumbers.has(number) && !releasedNumbers.has(number))
    .sort((first, second) => first - second);
  return new Map(clashingNumbers.map((number) => [number, allocateNumber()]));
}
