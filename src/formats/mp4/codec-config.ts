export type AacProfile = 'aac-lc' | 'he-aac' | 'he-aac-v2';

/** What a decoder needs to know about the packets of a track. */
export interface CodecConfig {
  codec: AacProfile | 'alac';
  /** Of the decoded audio, as far as the file states it. */
  sampleRate: number;
  channelCount: number;
  framesPerPacket: number;
  /** Null for AAC. */
  bitDepth: number | null;
  /** The AAC channel configuration. 0 for ALAC, and where a program config element lists the channels. */
  channelConfiguration: number;
  /** The AudioSpecificConfig or the ALACSpecificConfig. */
  specificConfig: Uint8Array;
  /** The form that Core Audio takes: the whole ES descriptor for AAC, and `specificConfig` for ALAC. */
  magicCookie: Uint8Array;
}

export function getCodecName(codec: CodecConfig['codec']): string {
  return { 'aac-lc': 'AAC', 'he-aac': 'HE-AAC', 'he-aac-v2': 'HE-AAC v2', alac: 'ALAC' }[codec];
}
