import { AppError } from '@/errors/app-error';

const MAX_SAMPLE_RATE = 384_000;
const MIN_SAMPLE_RATE = 1_000;

/** `codec` is the name that the user sees. */
export function createUnsupportedCodecError(codec: string): AppError {
  return new AppError('unsupportedCodec', `codec ${codec} is not supported`, { codec });
}

export function createAmbisonicsError(evidence: string): AppError {
  return new AppError('ambisonics', `${evidence} identifies the channels as Ambisonics`);
}

export function assertPlayable(stream: { sampleRate: number; frameCount: number }): void {
  const { sampleRate, frameCount } = stream;
  if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    throw new AppError(
      'unsupportedSampleRate',
      `sampleRate ${sampleRate} is outside ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}`,
      { sampleRate, limit: MAX_SAMPLE_RATE / 1000 },
    );
  }
  if (!(frameCount > 0)) throw new AppError('noAudio', `frameCount is ${frameCount}`);
}
