import { AppError } from '@/errors/app-error';

import {
  getReferenceIds,
  listElements,
  resolveReferences,
  type AdmDocument,
  type AdmElement,
} from './adm-document';
import { decodeName, parseTimeMs } from './adm-values';
import type { ChnaEntry } from './parse-chna';

/** A track that the programme plays, with the values of the objects that contain it. */
export interface SelectedTrack {
  id: string;
  trackIndex: number;
  channelFormatId: string;
  name: string;
  startMs: number;
  endMs: number;
  gain: number;
}

/** The id of a track that is silent by definition. */
const SILENT_TRACK_UID = 'ATU_00000000';

/** The common definitions are not in the file. Their track and channel formats share their digits. */
function resolveChannelFormatId(document: AdmDocument, entry: ChnaEntry): string {
  const trackUid = document.elements.get(entry.trackUid);
  const trackFormat = document.elements.get(entry.formatId);
  const streamFormat =
    resolveReferences(document, trackFormat, 'audioStreamFormatIDRef')[0] ??
    document.elements.get(`AS_${entry.formatId.slice(3, 11)}`);
  return (
    getReferenceIds(trackUid, 'audioChannelFormatIDRef')[0] ??
    (entry.formatId.startsWith('AT_') ? getReferenceIds(streamFormat, 'audioChannelFormatIDRef')[0] : null) ??
    `AC_${entry.formatId.slice(3, 11)}`
  );
}

function selectEntry(document: AdmDocument, entry: ChnaEntry): SelectedTrack {
  const channelFormatId = resolveChannelFormatId(document, entry);
  const name = document.elements.get(channelFormatId)?.attributes.audioChannelFormatName ?? entry.trackUid;
  const { trackIndex, trackUid } = entry;
  return {
    id: trackUid,
    trackIndex,
    channelFormatId,
    name: decodeName(name),
    startMs: 0,
    endMs: Infinity,
    gain: 1,
  };
}

/** Returns each object of the programme once, with the product of its own gain and that of its parents. */
function collectObjects(document: AdmDocument, programme: AdmElement | undefined): Map<AdmElement, number> {
  const allObjects = listElements(document, 'audioObject');
  const listReferenced = (name: string): Set<string> =>
    new Set(allObjects.flatMap((object) => getReferenceIds(object, name)));
  const childIds = listReferenced('audioObjectIDRef');
  const alternativeIds = listReferenced('audioComplementaryObjectIDRef');
  const programmeObjects = resolveReferences(document, programme, 'audioContentIDRef').flatMap((content) =>
    resolveReferences(document, content, 'audioObjectIDRef'),
  );
  const roots =
    programmeObjects.length > 0 ? programmeObjects : allObjects.filter(({ id }) => !childIds.has(id));

  const gains = new Map<AdmElement, number>();
  const addObject = (object: AdmElement, parentGain: number): void => {
    if (!gains.has(object) && !alternativeIds.has(object.id)) gains.set(object, parentGain * object.gain);
  };
  roots.forEach((object) => addObject(object, 1));
  // Iteration also visits the entries that it adds, so this reaches every level.
  gains.forEach((gain, object) =>
    resolveReferences(document, object, 'audioObjectIDRef').forEach((child) => addObject(child, gain)),
  );
  return gains;
}

/** An object's start counts from the programme's start, but some writers store the session's timecode. */
function getObjectStartMs(object: AdmElement, programme: AdmElement | undefined, durationMs: number): number {
  const startMs = parseTimeMs(object.attributes.start ?? '0');
  const programmeStartMs = parseTimeMs(programme?.attributes.start ?? '0');
  return startMs >= durationMs && startMs >= programmeStartMs ? startMs - programmeStartMs : startMs;
}

/** Selects the programme with the lowest id, as ITU-R BS.2127 does, or every track if there are no objects. */
export function selectTracks(
  document: AdmDocument,
  entries: readonly ChnaEntry[],
  durationMs: number,
): SelectedTrack[] {
  const programmes = listElements(document, 'audioProgramme').sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  if (programmes.length > 1) document.ignoredParameters.add('audioProgramme');
  const objects = collectObjects(document, programmes[0]);
  if (objects.size === 0) return entries.map((entry) => selectEntry(document, entry));

  const entriesByUid = new Map(entries.map((entry) => [entry.trackUid, entry]));
  return [...objects].flatMap(([object, gain]) => {
    const { audioObjectName, duration } = object.attributes;
    const startMs = getObjectStartMs(object, programmes[0], durationMs);
    const endMs = duration === undefined ? Infinity : startMs + parseTimeMs(duration);
    const trackUids = [...new Set(getReferenceIds(object, 'audioTrackUIDRef'))].filter(
      (uid) => uid !== SILENT_TRACK_UID,
    );
    const objectName = decodeName(audioObjectName ?? '');
    return trackUids.map((trackUid, index) => {
      const entry = entriesByUid.get(trackUid);
      if (!entry) throw new AppError('corruptFile', `chna has no track for ${trackUid} of ${object.id}`);
      const track = selectEntry(document, entry);
      const name =
        objectName && trackUids.length > 1 ? `${objectName} ${index + 1}` : objectName || track.name;
      return { ...track, id: `${object.id}-${trackUid}`, name, startMs, endMs, gain };
    });
  });
}
