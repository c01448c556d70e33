import { escapeXml } from '../escapeXml.js';
import { isExpansion } from './toSegments.js';

const isExpanded = (segment) => segment.wrappers.some(isExpansion);

function countSharedWrappers(first, second) {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

// A space or an empty element is a group of its own. A space within an expansion ends no word.
function groupWords(segments) {
  const groups = [[]];
  for (const segment of segments) {
    const isSplittable = segment.xml === undefined && !isExpanded(segment);
    const pieces = isSplittable
      ? segment.text.split(/(\s+)/).map((text) => ({ ...segment, text }))
      : [segment];
    for (const piece of pieces.filter(({ text }) => text !== '')) {
      const isSeparator = piece.xml !== undefined || (isSplittable && /\s/.test(piece.text));
      if (isSeparator) groups.push([piece], []);
      else groups.at(-1).push(piece);
    }
  }
  return groups;
}

// "c(on)s" becomes <expan><abbr>c</abbr><ex>on</ex><abbr>s</abbr></expan>. <ex> holds text alone,
// so it becomes the innermost element.
function wrapAbbreviation(word) {
  if (!word.some(isExpanded)) return word;
  const outerLists = word.map(({ wrappers }) => wrappers.filter((item) => !isExpansion(item)));
  const sharedCount = Math.min(
    ...outerLists.map((wrappers) => countSharedWrappers(wrappers, outerLists[0])),
  );
  const wordWrappers = [...outerLists[0].slice(0, sharedCount), { name: 'expan' }];
  const abbreviationWrapper = { name: 'abbr' };
  return word.map((segment, index) => {
    const ownWrappers = outerLists[index].slice(sharedCount);
    const wrappers = isExpanded(segment)
      ? [...wordWrappers, ...ownWrappers, segment.wrappers.find(isExpansion)]
      : [...wordWrappers, abbreviationWrapper, ...ownWrappers];
    return { ...segment, wrappers };
  });
}

function formatTags(openWrappers, nextWrappers) {
  const sharedCount = countSharedWrappers(openWrappers, nextWrappers);
  const endTags = openWrappers.slice(sharedCount).map(({ name }) => `</${name}>`);
  const startTags = nextWrappers
    .slice(sharedCount)
    .map(({ name, attributes = '' }) => `<${name}${attributes}>`);
  return endTags.reverse().join('') + startTags.join('');
}

/** Returns the XML of one line. Brackets that span lines become an element in each, as in EpiDoc. */
export function formatLine(segments) {
  const wrappedSegments = segments.some(isExpanded)
    ? groupWords(segments).flatMap(wrapAbbreviation)
    : segments;
  let lineXml = '';
  let openWrappers = [];
  for (const { text, xml, wrappers } of wrappedSegments) {
    lineXml += formatTags(openWrappers, wrappers) + (xml ?? escapeXml(text));
    openWrappers = wrappers;
  }
  return lineXml + formatTags(openWrappers, []);
}
