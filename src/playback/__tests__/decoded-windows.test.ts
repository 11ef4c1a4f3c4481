import { AppError } from '@/errors/app-error';
import { createMemoryReader } from '@/formats/byte-reader';
import { readAudioTrack } from '@/formats/mp4/audio-track';
import type { DecoderChannelOrder } from '@/formats/mp4/decoder-channels';
import { locatePackets } from '@/formats/mp4/packet-index';
import type { AudioDecoder, DecodeRequest } from '@/services/audio-decoder';
import { writeFile } from '@/services/file-system';

import { createMemoryFileSystem } from '../../../dev/fakes/memory-file-system';
import { createWork } from '../../../test/create-work';
import { probeBytes, readFixture } from '../../../test/formats/probe-bytes';
import { openDecodedWindows } from '../decoded-windows';

/** Opens a fixture on a decoder whose every sample is its own position, counted from the first packet. */
async function openFixture(
  name: string,
  { channelOrder = 'wav' as DecoderChannelOrder, failingFrame = Infinity } = {},
) {
  const bytes = readFixture(name);
  const reader = createMemoryReader(bytes);
  const allPackets = await locatePackets(reader, (await readAudioTrack(reader)).packets, 0, Infinity);
  const fileSystem = createMemoryFileSystem(new Map([['file:///documents/audio.m4a', bytes]]));
  const requests: DecodeRequest[] = [];
  const audioDecoder: AudioDecoder = {
    getChannelOrder: () => channelOrder,
    async decodeWindow(request) {
      const { config, packets, skipFrameCount, frameCount } = request;
      requests.push(request);
      const startFrame =
        allPackets.findIndex(({ offset }) => offset === packets[0].offset) * config.framesPerPacket +
        skipFrameCount;
      if (startFrame + frameCount > failingFrame) throw new AppError('corruptFile', 'bad packet');
      const samples = Float32Array.from({ length: frameCount }, (_, index) => startFrame + index);
      writeFile(fileSystem, request.outputUri, new Uint8Array(samples.buffer));
      return {
        ...config,
        frameCount: Math.min(frameCount, packets.length * config.framesPerPacket - skipFrameCount),
      };
    },
  };
  const { program } = await probeBytes(bytes);
  if (program.encoding.type !== 'platform') throw new Error(`${name} is not an M4A file`);
  const work = createWork({ localPath: 'audio.m4a' });
  const opened = await openDecodedWindows({ fileSystem, audioDecoder }, work, {
    ...program,
    encoding: program.encoding,
  });
  const chunks = opened.input.bytes;
  if (chunks.type !== 'chunks') throw new Error('the input has no chunks');
  return {
    ...opened,
    requests,
    listWindows: () => fileSystem.listDirectory(chunks.directoryUri).sort(),
    readWindow: (index: number) =>
      new Float32Array(fileSystem.files.get(`${chunks.directoryUri}/${index}`)!.slice().buffer),
    async requestWindow(index: number) {
      chunks.onChunkRequested(index);
      await new Promise(setImmediate);
    },
  };
}

it('delivers every frame after the encoder delay once and in order', async () => {
  const { requestWindow, readWindow } = await openFixture('long-aac.m4a');
  const samples: number[] = [];
  for (let index = 0; index < 7; index++) {
    await requestWindow(index);
    readWindow(index).forEach((sample) => samples.push(sample));
  }
  expect(samples).toHaveLength(624_000);
  expect(samples.findIndex((sample, index) => sample !== 1024 + index)).toBe(-1);
});

it('decodes the packet before a window too, which overlaps it', async () => {
  const { requestWindow, requests } = await openFixture('long-aac.m4a');
  await requestWindow(3);
  expect(requests[0].skipFrameCount).toBeGreaterThanOrEqual(1024);
});

it('reads three windows ahead', async () => {
  const { requestWindow, listWindows } = await openFixture('long-aac.m4a');
  await requestWindow(0);
  expect(listWindows()).toEqual(['0', '1', '2', '3']);
});

it('evicts the windows that a seek leaves behind', async () => {
  const { requestWindow, listWindows } = await openFixture('long-aac.m4a');
  await requestWindow(0);
  await requestWindow(5);
  expect(listWindows()).toEqual(['5', '6']);
});

it('removes a window that was being decoded when it closed', async () => {
  const { requestWindow, listWindows, close } = await openFixture('long-aac.m4a');
  const request = requestWindow(0);
  close();
  await request;
  expect(listWindows()).toEqual([]);
});

it('reports a bad packet only when playback reaches it', async () => {
  const { requestWindow, status } = await openFixture('long-aac.m4a', { failingFrame: 250_000 });
  await requestWindow(1);
  expect(status.getState().error).toBeNull();
  await requestWindow(2);
  expect(status.getState().error?.code).toBe('corruptFile');
});

it.each([
  ['surround-aac.m4a', 'fdk', 'L R C LFE Ls Rs'],
  ['surround-aac.m4a', 'bitstream', 'C L R Ls Rs LFE'],
  ['surround-alac.m4a', 'bitstream', 'C L R Ls Rs LFE'],
] as const)('places the channels of %s from a decoder with %s order', async (name, channelOrder, labels) => {
  const { sources } = (await openFixture(name, { channelOrder })).input.program;
  expect(
    [...sources].sort((first, second) => first.trackIndex - second.trackIndex).map((source) => source.name),
  ).toEqual(labels.split(' '));
});
