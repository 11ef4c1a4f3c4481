import { Parser } from 'saxen';

import { AppError } from '@/errors/app-error';

import type { ByteRange } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { decodeAscii } from '../bytes';
import type { ProbeOptions } from '../probed-media';
import type { AdmDocument } from './adm-document';
import { createAdmListener } from './adm-listener';
import { BLOCK_END_TAG, readPlainBlock } from './plain-blocks';

/** A few milliseconds of parsing without a JIT compiler. The reader yields between reads. */
const READ_BYTE_COUNT = 16 * 1024;
/** The parser buffers an unfinished tag or text and scans it again with each write. */
const MAX_BYTE_COUNT_WITHOUT_ELEMENT = 1024 * 1024;

function removePrefix(name: string): string {
  return name.includes(':') ? name.slice(name.indexOf(':') + 1) : name;
}

/**
 * Streams the XML in constant memory. The bytes are passed on one character each, since all markup is ASCII;
 * `decodeName` decodes the few names that are shown.
 */
export async function parseAxml(
  reader: ByteReader,
  range: ByteRange,
  options: ProbeOptions,
): Promise<AdmDocument> {
  const listener = createAdmListener();
  let text = '';
  let depth = 0;
  let isRootClosed = false;
  let isBetweenBlocks = false;
  let offset = 0;
  let lastElementOffset = 0;

  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) => {
    text = '';
    depth++;
    listener.openElement(removePrefix(name), getAttributes());
  });
  parser.on('text', (value) => (text = value));
  parser.on('closeTag', (name) => {
    listener.closeElement(removePrefix(name), text);
    lastElementOffset = offset;
    isRootClosed = --depth === 0;
    isBetweenBlocks = name === 'audioBlockFormat';
  });
  parser.on('error', (error) => {
    // Writers reserve space after the root element and fill it with anything.
    if (!isRootClosed) throw new AppError('corruptFile', `axml near offset ${offset}: ${error.message}`);
  });

  /** Gives the parser the text up to the end of the next block, and returns the index after it. */
  function writeToParser(xml: string, index: number): number {
    const tagIndex = xml.indexOf(BLOCK_END_TAG, index);
    const part = xml.slice(index, tagIndex < 0 ? xml.length : tagIndex + BLOCK_END_TAG.length);
    isBetweenBlocks = false;
    parser.write(part);
    // Otherwise the parser may be within a tag or a comment.
    isBetweenBlocks &&= tagIndex >= 0 && !part.includes('<!');
    return index + part.length;
  }

  for (; offset < range.length && !isRootClosed; offset += READ_BYTE_COUNT) {
    if (offset - lastElementOffset > MAX_BYTE_COUNT_WITHOUT_ELEMENT) break;
    const bytes = await reader.read(range.offset + offset, Math.min(READ_BYTE_COUNT, range.length - offset));
    const xml = decodeAscii(bytes, 0, bytes.length);
    for (let index = 0; index < xml.length && !isRootClosed;) {
      const blockEndIndex = isBetweenBlocks ? readPlainBlock(xml, index, listener) : -1;
      if (blockEndIndex >= 0) lastElementOffset = offset;
      index = blockEndIndex >= 0 ? blockEndIndex : writeToParser(xml, index);
    }
    options.onProgress?.(offset / range.length);
  }
  if (!isRootClosed)
    throw new AppError('corruptFile', `axml has no complete root element at offset ${offset}`);
  return listener.document;
}
