import { Zip } from 'fflate';
import { computeCrc32 } from '../../archive/computeCrc32.js';
import { forEachPage } from '../forEachPage.js';

// The parts are deflate streams of uncompressed blocks (RFC 1951, section 3.2.4). Compression
// triples the time of an export in an interpreter, and fflate's level 0 still copies byte by byte.
// The archive module's stored entries do not suit a workbook: readers built on Java's
// ZipInputStream refuse a stored entry whose size follows its data.
const DEFLATE_METHOD = 8;
const MAX_BLOCK_SIZE = 0xffff;

// ZIP's earliest date, which Excel writes too.
const PART_TIME = new Date(1980, 0, 1, 12);

function createBlockHeader(size, isFinal) {
  const header = new DataView(new ArrayBuffer(5));
  header.setUint8(0, Number(isFinal));
  header.setUint16(1, size, true);
  header.setUint16(3, ~size, true);
  return new Uint8Array(header.buffer);
}

/** Streams the XML parts of a workbook into a file `writer`. */
export function createPartWriter(writer) {
  const encoder = new TextEncoder();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writer.write(bytes);
  });

  function openPart(filename) {
    const entry = { filename, compression: DEFLATE_METHOD, mtime: PART_TIME, size: 0, crc: 0 };
    zip.add(entry);
    return function writeXml(xml, isLast = false) {
      const bytes = encoder.encode(xml);
      entry.size += bytes.length;
      entry.crc = computeCrc32(bytes, entry.crc);
      for (let offset = 0; offset < bytes.length; offset += MAX_BLOCK_SIZE) {
        const block = bytes.subarray(offset, offset + MAX_BLOCK_SIZE);
        entry.ondata(null, createBlockHeader(block.length, false), false);
        entry.ondata(null, block, false);
      }
      if (isLast) entry.ondata(null, createBlockHeader(0, true), true);
    };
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
