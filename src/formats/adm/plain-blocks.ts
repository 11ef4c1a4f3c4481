import type { AdmListener } from './adm-listener';

export const BLOCK_END_TAG = '</audioBlockFormat>';

const BLOCK_START =
  /\s*<audioBlockFormat audioBlockFormatID="[^"]*" rtime="([^"]*)" duration="([^"]*)"\s*>\s*/y;
/** An element with text and at most one attribute. */
const LEAF = /<(\w+)(?: (\w+)="([^"]*)")?>([^<]*)<\/\1>\s*/y;
const NO_ATTRIBUTES = {};

/**
 * Nearly all of a master's XML is blocks in one plain form. Regular expressions run as native code, so they
 * read that form much faster than a parser that runs in the interpreter.
 *
 * Passes the block at `index` to `listener` and returns the index after it. Returns -1 if the block has any
 * other form or is incomplete; the XML parser then reads it from its start.
 */
export function readPlainBlock(xml: string, index: number, listener: AdmListener): number {
  BLOCK_START.lastIndex = index;
  const start = BLOCK_START.exec(xml);
  if (!start) return -1;
  listener.openElement('audioBlockFormat', { rtime: start[1], duration: start[2] });

  let endIndex = (LEAF.lastIndex = BLOCK_START.lastIndex);
  for (let leaf = LEAF.exec(xml); leaf; leaf = LEAF.exec(xml)) {
    listener.openElement(leaf[1], leaf[2] ? { [leaf[2]]: leaf[3] } : NO_ATTRIBUTES);
    listener.closeElement(leaf[1], leaf[4]);
    endIndex = LEAF.lastIndex;
  }
  if (!xml.startsWith(BLOCK_END_TAG, endIndex)) return -1;
  listener.closeElement('audioBlockFormat', '');
  return endIndex + BLOCK_END_TAG.length;
}
