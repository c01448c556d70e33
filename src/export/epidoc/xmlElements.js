// Each function returns XML as a list of lines, which is empty when there is nothing to say.
import { escapeXml } from '../escapeXml.js';

function formatAttributes(attributes) {
  let attributesXml = '';
  for (const name in attributes) {
    const value = attributes[name];
    if (value !== '' && value !== null) attributesXml += ` ${name}="${escapeXml(String(value))}"`;
  }
  return attributesXml;
}

export function createEmptyElement(name, attributes) {
  return [`<${name}${formatAttributes(attributes)}/>`];
}

export function createTextElement(name, text, attributes) {
  if (text === '' || text === null) return [];
  return [`<${name}${formatAttributes(attributes)}>${escapeXml(String(text))}</${name}>`];
}

/** `children` are lists of lines. */
export function createElement(name, children, attributes) {
  const lines = children.flat();
  if (lines.length === 0) return [];
  return [
    `<${name}${formatAttributes(attributes)}>`,
    ...lines.map((line) => `  ${line}`),
    `</${name}>`,
  ];
}

/** Returns a <p> for each line of `text`. */
export function createParagraphs(text) {
  return text.split('\n').flatMap((line) => createTextElement('p', line.trim()));
}
