/** Reads one number, joining spelled-out parts such as "five and twenty". Returns null for none. */
export function readNumber(tokens, index) {
  const token = tokens[index];
  if (token?.type !== 'number') return null;

  const next = tokens[index + 1];
  const canJoin =
    next?.type === 'number' && next.isSpelledOut && token.isSpelledOut && !next.followsDayWord;
  if (canJoin) {
    const isTeen = token.value < 10 && next.value === 10 && next.prefix === '';
    const isSum = next.prefix.startsWith('ו') && token.value < 10 !== next.value < 10;
    if (isTeen || isSum) return { value: token.value + next.value, length: 2 };
  }
  if (isSplitDay(tokens, index)) return { value: token.value + next.value, length: 2 };
  return { value: token.value, length: 1 };
}

/** Each letter of a day may stand apart: כ׳ ג׳ אייר is the 23rd. */
function isSplitDay(tokens, index) {
  const [first, second, third] = tokens.slice(index, index + 3);
  if (third?.type !== 'month' || second.followsDayWord) return false;
  return /^ב?(?:[יכ] [א-ט]|ט [וז])$/.test(`${first.word.key} ${second.word.key}`);
}

/** Reads a day of the month. ל״ה is read as 35, not as "on the 5th", so it is rejected. */
export function readDayNumber(tokens, index) {
  const number = readNumber(tokens, index);
  return number && number.value >= 1 && number.value <= 31 ? number : null;
}
