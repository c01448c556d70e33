/**
 * Quotes the words that give the date: both events when they share the year, and a burial with its
 * verb, so that the quotation is not taken for a death.
 */
export function quoteEvent(lines, words, { eventType, mention, partner }) {
  const quotedMentions = partner && !mention.year ? [mention, partner] : [mention];
  const firstWordIndex = Math.min(
    ...quotedMentions.map((quoted) => quoted.firstDetailWordIndex ?? quoted.firstWordIndex),
    eventType === 'burial' ? mention.firstWordIndex : Infinity,
  );
  const lastWordIndex = Math.max(...quotedMentions.map((quoted) => quoted.lastWordIndex));
  return quoteWords(lines, words[firstWordIndex], words[lastWordIndex]);
}

export function quoteWords(lines, firstWord, lastWord) {
  const quotedLines = lines.slice(firstWord.lineIndex, lastWord.lineIndex + 1);
  quotedLines[quotedLines.length - 1] = quotedLines.at(-1).slice(0, lastWord.end);
  quotedLines[0] = quotedLines[0].slice(firstWord.start);
  return {
    text: quotedLines.join(' ').replace(/\s+/g, ' '),
    firstLineIndex: firstWord.lineIndex,
    lastLineIndex: lastWord.lineIndex,
  };
}
