// An id is unique on a device, so a second copy of an entity needs another one. A copy id is a
// version 8 UUID: a 76-bit hash of the first id (the origin key), then a copy number. Every copy of
// an entity, and every copy of a copy, has the same origin key on every device.
const COPY_ID = /^[0-9a-f]{8}-[0-9a-f]{4}-8c09-8[0-9a-f]{3}-[0-9a-f]{12}$/;
const ORIGIN_KEY_LENGTH = 28;

// Odd constants from MurmurHash3 and xxHash. Changing them makes stored copies unrecognizable.
const HASH_MULTIPLIERS = [0x85ebca6b, 0xc2b2ae35, 0x9e3779b1];

const toHex = (value) => (value >>> 0).toString(16).padStart(8, '0');

function hashText(text, multiplier) {
  let hash = multiplier;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return toHex(hash);
}

export function getOriginKey(id) {
  if (COPY_ID.test(id)) return id.slice(0, ORIGIN_KEY_LENGTH);
  const [first, second, third] = HASH_MULTIPLIERS.map((multiplier) => hashText(id, multiplier));
  return `${first}-${second.slice(0, 4)}-8c09-8${second.slice(4, 7)}-${third.slice(0, 4)}`;
}

/** Returns `id`, or its first unused copy id when `usedIds` has it, and adds it to `usedIds`. */
export function claimId(id, usedIds) {
  let claimedId = id;
  for (let copyNumber = 1; usedIds.has(claimedId); copyNumber += 1) {
    claimedId = getOriginKey(id) + toHex(copyNumber);
  }
  usedIds.add(claimedId);
  return claimedId;
}

/** Removes and returns the entry of `valuesByOrigin` for `id`, so that none is matched twice. */
export function takeMatch(valuesByOrigin, id) {
  const originKey = getOriginKey(id);
  const value = valuesByOrigin.get(originKey) ?? null;
  valuesByOrigin.delete(originKey);
  return value;
}
