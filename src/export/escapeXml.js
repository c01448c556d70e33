const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

// XML 1.0 forbids most of these controls and noncharacters, and one of them makes
// LibreOffice drop every following row. Tab and line feed are kept.
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\uFDD0-\uFDEF\uFFFE\uFFFF]/g;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Returns `text` as the content of an element or of an attribute in double quotes. */
export function escapeXml(text) {
  return text.replace(FORBIDDEN_CHARACTERS, '').replace(/[&<>"]/g, (match) => ENTITIES[match]);
}
