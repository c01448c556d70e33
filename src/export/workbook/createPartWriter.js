import { Zip, ZipDeflate } from 'fflate';
import { forEachPage } from '../forEachPage.js';

// Level 0 wraps the bytes without compressing them: compression triples the time of an export in
// an interpreter. The archive module's stored entries do not suit a workbook: readers built on
// Java's ZipInputStream refuse a stored entry whose size follows its data.
const DEFLATE_OPTIONS = { level: 0 };

// ZIP's earliest date, which Excel writes too.
const PART_TIME = new Date(1980, 0, 1, 12);

/** Streams the XML parts of a workbook into a file `writer`. */
export function createPartWriter(writer) {
  const encoder = new TextEncoder();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writer.write(bytes);
  });

  function openPart(name) {
    const entry = new ZipDeflate(name, DEFLATE_OPTIONS);
    entry.mtime = PART_TIME;
    zip.add(entry);
    return (xml, isLast = false) => entry.push(encoder.encode(xml), isLast);
  }

  return {
    addPart: (name, xml) => openPart(name)(xml, true),

    /** Writes `head`, `formatItem(item, index)` for each of `items`, then `tail`. */
    async addListPart(name, { head, items, formatItem, tail }, taskOptions) {
      const writeXml = openPart(name);
      writeXml(head);
      await forEachPage(items, taskOptions, (page, startIndex) =>
        writeXml(page.map((item, index) => formatItem(item, startIndex + index)).join('')),
      );
      writeXml(tail, true);
    },

    finish: () => zip.end(),
  };
}
