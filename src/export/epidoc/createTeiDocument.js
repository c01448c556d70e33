import { getMainPhoto, hasEpitaphText } from '../../models/monumentRecord.js';
import { XML_DECLARATION } from '../escapeXml.js';
import { getPhotoEntryName } from '../exportNames.js';
import { getFilledBlocks } from '../table/formatCells.js';
import { createHeader } from './createHeader.js';
import { formatLine } from './formatLine.js';
import { toSegments } from './toSegments.js';
import {
  createElement,
  createEmptyElement,
  createParagraphs,
  createTextElement,
} from './xmlElements.js';

// The app records the script of a text and not its language, so the language is "undetermined".
const LANGUAGE_TAGS = { hebrew: 'und-Hebr', latin: 'und-Latn', cyrillic: 'und-Cyrl' };

const getPartAttributes = (block, index) => ({
  type: 'textpart',
  subtype: block.placement,
  n: index + 1,
});

function createTextPart(block, index) {
  const lineElements = block.convertedLines.map(
    ({ segments }, lineIndex) => `<lb n="${lineIndex + 1}"/>${formatLine(segments)}`,
  );
  return createElement(
    'div',
    [
      createTextElement('note', block.positionNote, { type: 'position' }),
      hasEpitaphText([block]) ? createElement('ab', [lineElements]) : createEmptyElement('ab'),
    ],
    { ...getPartAttributes(block, index), 'xml:lang': LANGUAGE_TAGS[block.script] },
  );
}

function createBody(monument, blocks) {
  const textParts = blocks.length > 0 ? blocks.map(createTextPart) : [createEmptyElement('ab')];
  const translations = blocks.map((block, index) =>
    createElement('div', [createParagraphs(block.translation)], getPartAttributes(block, index)),
  );
  return createElement('body', [
    createElement('div', textParts, { type: 'edition', 'xml:space': 'preserve' }),
    createElement('div', translations, { type: 'translation' }),
    createElement('div', [createParagraphs(monument.remarks)], { type: 'commentary' }),
  ]);
}

function createGraphic(photo, isMain) {
  const attributes = { url: getPhotoEntryName(photo), n: isMain ? 'main' : null };
  if (photo.takenAt === '') return createEmptyElement('graphic', attributes);
  const date = createTextElement('date', photo.takenAt, { type: 'taken' });
  return createElement('graphic', [createElement('desc', [date])], attributes);
}

function createFacsimile(photos) {
  const mainPhoto = getMainPhoto(photos);
  const graphics = photos.map((photo) => createGraphic(photo, photo === mainPhoto));
  return createElement('facsimile', graphics);
}

function listUnmatchedBrackets(blocks) {
  return blocks.flatMap(({ placement, convertedLines }) =>
    convertedLines.flatMap(({ unmatchedBrackets }, lineIndex) =>
      unmatchedBrackets.map((bracket) => ({ placement, lineNumber: lineIndex + 1, bracket })),
    ),
  );
}

/**
 * Returns `{ xml, unmatchedBrackets }`: the EpiDoc document of `record`, and each bracket that
 * stayed as text, as `{ placement, lineNumber, bracket }`.
 */
export function createTeiDocument(catalog, record) {
  const blocks = getFilledBlocks(record.epitaphBlocks).map((block) => ({
    ...block,
    convertedLines: toSegments(block.lines),
  }));
  const lines = createElement(
    'TEI',
    [
      createHeader(catalog, record),
      createFacsimile(record.photos),
      createElement('text', [createBody(record.monument, blocks)]),
    ],
    { xmlns: 'http://www.tei-c.org/ns/1.0' },
  );
  return {
    xml: `${XML_DECLARATION}${lines.join('\n')}\n`,
    unmatchedBrackets: listUnmatchedBrackets(blocks),
  };
}
