import { hasEpitaphText } from '../../models/monumentRecord.js';

/** Leaves out the blocks that were added and never filled in. */
export function getFilledBlocks(epitaphBlocks) {
  return epitaphBlocks.filter(
    (block) => hasEpitaphText([block]) || block.translation !== '' || block.positionNote !== '',
  );
}

/** Returns "[front]⏎1 text⏎2 text⏎[back]⏎1 text". */
export function formatEpitaph(blocks) {
  return blocks
    .map((block) => {
      const numberedLines = block.lines.map((line, index) => `\n${index + 1} ${line}`);
      return `[${block.placement}]${numberedLines.join('')}`;
    })
    .join('\n');
}

/** Repeats every block's header, so that the second "[front]" here is the epitaph's second too. */
export function formatPerBlock(blocks, getText) {
  if (!blocks.some(getText)) return '';
  return blocks.map((block) => `[${block.placement}] ${getText(block)}`.trimEnd()).join('\n');
}

/** Line n belongs to photo n in every column, so an empty value leaves an empty line. */
export function formatPerPhoto(photos, getText) {
  return photos.map(getText).join('\n').trimEnd();
}

/**
 * Each value of several persons ends in its person's number, because a name that wraps shifts the
 * lines of its cell. As a suffix, the number leaves the column sortable.
 */
export function formatPerPerson(persons, getText) {
  if (persons.length === 1) return getText(persons[0]);
  return persons
    .map(getText)
    .flatMap((text, index) => (text === '' ? [] : `${text} (${index + 1})`))
    .join('\n');
}

/** Notes can have line breaks of their own, so their person's number comes first. */
export function formatPersonNotes(persons) {
  if (persons.length === 1) return persons[0].notes;
  return persons
    .map((person, index) => person.notes && `(${index + 1}) ${person.notes}`)
    .filter(Boolean)
    .join('\n');
}

export function formatComputedMark(date, isComputed) {
  if (date === '') return '';
  return isComputed ? 'yes' : 'no';
}
