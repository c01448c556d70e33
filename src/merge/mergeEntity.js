import { MERGEABLE_FIELDS, toComparableText } from './mergeableFields.js';

/** Returns `localText` followed by `incomingText`, without repeating one that the other holds. */
function combineTexts(localText, incomingText) {
  const [localLines, incomingLines] = [localText, incomingText].map(
    (text) => `\n${toComparableText(text)}\n`,
  );
  if (localLines.includes(incomingLines)) return localText;
  if (incomingLines.includes(localLines)) return incomingText;
  return `${localText.trimEnd()}\n${incomingText.trim()}`;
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
