import { AppError } from '@/errors/app-error';

import { createChannelSource, type AudioSource } from '../audio-program';
import type { AdmDocument } from './adm-document';
import { resolveSpeaker } from './adm-speakers';
import { placeTrajectory } from './place-trajectory';
import type { SelectedTrack } from './select-tracks';

/** By the `typeLabel`, which is also the first four digits of a channel format's id. */
const TYPE_NAMES: Partial<Record<string, string>> = {
  '0001': 'DirectSpeakers',
  '0002': 'Matrix',
  '0003': 'Objects',
  '0004': 'HOA',
  '0005': 'Binaural',
};

/** Returns null for a type that the renderer does not have, and adds that type to the ignored parameters. */
export function createSource(
  document: AdmDocument,
  track: SelectedTrack,
  durationMs: number,
): AudioSource | null {
  const { id, trackIndex, channelFormatId } = track;
  const channelFormat = document.elements.get(channelFormatId);
  const typeLabel = channelFormat?.attributes.typeLabel ?? channelFormatId.slice(3, 7);
  const typeName = channelFormat?.attributes.typeDefinition ?? TYPE_NAMES[typeLabel];

  if (typeName === 'HOA' || typeName === 'Matrix') {
    document.ignoredParameters.add(typeName);
    return null;
  }
  if (typeName === 'Objects' && channelFormat?.trajectory) {
    const keyframes = placeTrajectory(channelFormat.trajectory, track, durationMs);
    return { id, name: track.name, kind: 'object', trackIndex, keyframes };
  }
  // The two common binaural channels have the numbers of the left and the right speaker.
  const isSpeaker = typeName === 'DirectSpeakers' || typeName === 'Binaural';
  const speaker = isSpeaker ? resolveSpeaker(channelFormatId, channelFormat) : null;
  if (!speaker) throw new AppError('corruptFile', `ADM channel format ${channelFormatId} has no position`);

  const source = createChannelSource(speaker.label, trackIndex);
  const blocks = channelFormat?.trajectory ?? { keyframes: source.keyframes, endMs: Infinity };
  const keyframes = blocks.keyframes.map((keyframe) => ({ ...keyframe, ...speaker.position }));
  return { ...source, id, keyframes: placeTrajectory({ ...blocks, keyframes }, track, durationMs) };
}
