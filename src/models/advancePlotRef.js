const TRAILING_NUMBER = /^(.*\D)?(\d+)([\s.)\]]*)$/;

/**
 * Returns the plot of the next monument: "B / 3 / 09" becomes "B / 3 / 10". A text without digits
 * names a section and stays. Any other, such as "12a", has no certain successor and gives ''.
 */
export function advancePlotRef(plotRef) {
  const match = TRAILING_NUMBER.exec(plotRef.trim());
  if (!match) return /\p{Nd}/u.test(plotRef) ? '' : plotRef.trim();

  const [, prefix = '', digits, suffix] = match;
  return prefix + String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0') + suffix;
}
