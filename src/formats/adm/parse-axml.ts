import { Parser } from 'saxen';

import { AppError } from '@/errors/app-error';

import type { ByteRange } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { decodeAscii } from '../bytes';
import type { ProbeOptions } from '../probed-media';
import type { AdmDocument } from './adm-document';
import { createAdmListener } from './adm-listener';

/** About 4 ms of parsing without a JIT compiler. The reader yields between reads. */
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
  let offset = 0;
  let lastElementOffset = 0;

  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) => {
    text = '';
    depth++;
    listener.openElement(removePrefix(name), getAttributes);
  });
  parser.on('text', (value) => (text = value));
  parser.on('closeTag', (name) => {
    listener.closeElement(removePrefix(name), text);
    lastElementOffset = offset;
    isRootClosed = --depth === 0;
  });
  parser.on('error', (error) => {
    // Writers reserve space after the root element and fill it with anything.
    if (!isRootClosed) throw new AppError('corruptFile', `axml near offset ${offset}: ${error.message}`);
  });

  for (; offset < range.length && !isRootClosed; offset += READ_BYTE_COUNT) {
    if (offset - lastElementOffset > MAX_BYTE_COUNT_WITHOUT_ELEMENT) break;
    const bytes = await reader.read(range.offset + offset, Math.min(READ_BYTE_COUNT, range.length - offset));
    parser.write(decodeAscii(bytes, 0, bytes.length));
    options.onProgress?.(offset / range.length);
  }
  if (!isRootClosed)
    throw new AppError('corruptFile', `axml has no complete root element at offset ${offset}`);
  return listener.document;
}
