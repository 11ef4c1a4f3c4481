import { createView, decodeAscii } from '../bytes';
import { normalizeId } from './adm-values';

export interface ChnaEntry {
  /** Zero-based. */
  trackIndex: number;
  trackUid: string;
  /** The id of an `audioTrackFormat` or, since BS.2076-2, of an `audioChannelFormat` followed by `_00`. */
  formatId: string;
}

const HEADER_BYTE_COUNT = 4;
const ENTRY_BYTE_COUNT = 40;

/** Skips the unused entries that writers reserve, and entries for tracks that the file does not have. */
export function parseChna(bytes: Uint8Array, trackCount: number): ChnaEntry[] {
  const view = createView(bytes);
  const entries: ChnaEntry[] = [];
  for (
    let offset = HEADER_BYTE_COUNT;
    offset + ENTRY_BYTE_COUNT <= bytes.length;
    offset += ENTRY_BYTE_COUNT
  ) {
    const trackIndex = view.getUint16(offset, true) - 1;
    if (trackIndex < 0 || trackIndex >= trackCount) continue;
    entries.push({
      trackIndex,
      trackUid: normalizeId(decodeAscii(bytes, offset + 2, 12)),
      formatId: normalizeId(decodeAscii(bytes, offset + 14, 14)),
    });
  }
  return entries;
}
