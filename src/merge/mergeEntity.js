import { MERGEABLE_FIELDS, toComparableLines } from './mergeableFields.js';

/** Returns the index of the first line of `text` that `otherText` lacks, or -1. */
function findFirstNewLine(text, otherText) {
  const knownLines = new Set(['', ...toComparableLines(otherText)]);
  return toComparableLines(text).findIndex((line) => !knownLines.has(line));
}

/**
 * Returns `localText` followed by `incomingText` from its first new line on. A known line after
 * that one stays, as it can complete it: "South side:" followed by "cracked".
 */
function combineTexts(localText, incomingText) {
  const startIndex = findFirstNewLine(incomingText, localText);
  if (startIndex === -1) return localText;
  if (findFirstNewLine(localText, incomingText) === -1) return incomingText;
  const addedText = incomingText.split('\n').slice(startIndex).join('\n');
  return `${localText.trimEnd()}\n${addedText.trim()}`;
}

function applyChoice(entity, incoming, { name, columns }, choice) {
  if (choice === 'incoming') {
    return {
      ...entity,
      ...Object.fromEntries(columns.map((column) => [column, incoming[column]])),
    };
  }
  const value = choice === 'both' ? combineTexts(entity[name], incoming[name]) : entity[name];
  return value === entity[name] ? entity : { ...entity, [name]: value };
}

/**
 * Merges two versions of an entity by field; a filled field beats an empty one. Where both are
 * filled and unequal, `resolveDifference({ key, entityType, field, local, incoming })` returns
 * 'local', 'incoming' or, for a combinable field, 'both'. Returns `local` itself when it gains
 * nothing.
 */
export function mergeEntity(entityType, local, incoming, resolveDifference) {
  let merged = local;
  for (const field of MERGEABLE_FIELDS[entityType]) {
    if (field.columns.every((column) => local[column] === incoming[column])) continue;
    const localValue = field.getValue(local);
    const incomingValue = field.getValue(incoming);
    if (incomingValue === null || incomingValue === localValue) continue;

    const key = `${entityType}:${local.id}:${field.name}`;
    const choice =
      localValue === null
        ? 'incoming'
        : resolveDifference({ key, entityType, field, local, incoming });
    merged = applyChoice(merged, incoming, field, choice);
  }
  return merged;
}
