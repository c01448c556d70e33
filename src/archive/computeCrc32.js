const REVERSED_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1)
    crc = crc & 1 ? REVERSED_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** Returns the unsigned CRC-32 that ZIP uses. `previousCrc` is that of the preceding chunks. */
export function computeCrc32(bytes, previousCrc = 0) {
  // An interpreter reads locals faster than module constants and properties.
  const table = CRC_TABLE;
  const { length } = bytes;
  let crc = ~previousCrc;
  for (let index = 0; index < length; index += 1) {
    crc = table[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
