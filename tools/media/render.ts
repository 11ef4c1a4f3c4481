import fs from 'node:fs';
import os from 'node:os';
import { parseArgs } from 'node:util';

import { encodeWavHeader, encodeWavSamples } from '@/formats/wav/write-wav';
import { convertAnglesToQuaternion, type HeadAngles } from '@/head-tracking/quaternion';
import { computeGainPlan, DEFAULT_TARGET_LUFS } from '@/loudness/gain-plan';
import type { AudioInput } from '@/services/audio-input';
import type { FileWriter } from '@/services/file-system';

import { createNodeFileSystem, toFileUri } from '../node-file-system';
import { createOfflineEngine, type OfflineEngine } from '../wasm/offline-engine';
import { OUTPUT_SAMPLE_RATE } from '../wasm/wasm-player';
import { openMedia } from './open-media';
import { printFileLines } from './print-lines';
import { UsageError } from './usage-error';

const WRITE_FRAME_COUNT = OUTPUT_SAMPLE_RATE;

interface RenderRequest {
  inputPath: string;
  outputPath: string;
  angles: HeadAngles;
}

function parseDegrees(name: string, text = '0'): number {
  const degrees = Number(text);
  if (text.trim() === '' || !Number.isFinite(degrees))
    throw new UsageError(`--${name} "${text}" is not a number of degrees`);
  return degrees;
}

function parseRequest(args: string[]): RenderRequest {
  // `parseArgs` takes a negative value for an option unless it is attached with an equals sign.
  const attachedArgs = args
    .join('\0')
    .replace(/(--(?:yaw|pitch|roll))\0/g, '$1=')
    .split('\0');
  const { values, positionals } = parseArgs({
    args: attachedArgs,
    options: { yaw: { type: 'string' }, pitch: { type: 'string' }, roll: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 2) throw new UsageError('expected FILE and OUTPUT.wav arguments');
  const [inputPath, outputPath] = positionals;
  if (
    [inputPath, outputPath].every(fs.existsSync) &&
    fs.realpathSync(inputPath) === fs.realpathSync(outputPath)
  ) {
    throw new UsageError(`output ${outputPath} is the input file`);
  }
  if (fs.statSync(outputPath, { throwIfNoEntry: false })?.isDirectory())
    throw new UsageError(`output ${outputPath} is a directory`);
  const angles = {
    yawDegrees: parseDegrees('yaw', values.yaw),
    pitchDegrees: parseDegrees('pitch', values.pitch),
    rollDegrees: parseDegrees('roll', values.roll),
  };
  return { inputPath, outputPath, angles };
}

function writeOutput(engine: OfflineEngine, { program }: AudioInput, writer: FileWriter): void {
  engine.spatialRenderer.subscribe((event) => {
    if (event.type === 'error') throw event.error;
  });
  const frameCount = Math.ceil((program.frameCount * OUTPUT_SAMPLE_RATE) / program.sampleRate);
  writer.write(
    encodeWavHeader({ sampleRate: OUTPUT_SAMPLE_RATE, channelCount: 2, frameCount, sampleFormat: 'f32' }),
  );
  for (let position = 0; position < frameCount; position += WRITE_FRAME_COUNT) {
    const { left, right } = engine.render(Math.min(WRITE_FRAME_COUNT, frameCount - position));
    writer.write(encodeWavSamples([left, right], 'f32'));
  }
}

/** Plays the work as the app does with its loudness target off. Returns the headroom trim in dB. */
async function renderFile({ inputPath, outputPath, angles }: RenderRequest): Promise<number> {
  const fileSystem = createNodeFileSystem(os.tmpdir());
  const { input, media, close } = await openMedia(inputPath);
  const partialUri = toFileUri(`${outputPath}.${process.pid}.partial`);
  try {
    const engine = createOfflineEngine(fileSystem.readInto);
    const isUnprocessed = media.kind === 'plain';
    const gain = computeGainPlan({
      measurement: await engine.loudnessAnalyzer.analyze(input),
      isUnprocessed,
      albumTracks: [],
      settings: { targetOn: false, targetLufs: DEFAULT_TARGET_LUFS },
      outputMode: 'binaural',
    });
    engine.spatialRenderer.setHeadOrientation(convertAnglesToQuaternion(angles));
    engine.spatialRenderer.load({ id: 1, input, gain, isUnprocessed }, 0);
    engine.spatialRenderer.play();

    const writer = fileSystem.openWriter(partialUri);
    try {
      writeOutput(engine, input, writer);
    } finally {
      writer.close();
    }
    await fileSystem.moveFile(partialUri, toFileUri(outputPath));
    return gain.headroomTrimDb;
  } finally {
    fileSystem.remove(partialUri);
    close();
  }
}

export async function runRender(args: string[]): Promise<number> {
  const request = parseRequest(args);
  return printFileLines([request.inputPath], async () => ({
    output: request.outputPath,
    headroomTrimDb: await renderFile(request),
  }));
}
