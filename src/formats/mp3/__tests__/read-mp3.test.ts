import { buildId3Tag, joinBytes } from '../../../../test/formats/build-containers';
import { decodeBytes, probeBytes, readFixture } from '../../../../test/formats/probe-bytes';

const FIRST = readFixture('sine-first.mp3');
/** ffprobe counts 22 frames of 576 samples. */
const HEADERLESS = readFixture('headerless-vbr.mp3');
const HEADERLESS_FRAME_COUNT = 22 * 576;

it('trims the encoder delay and padding', async () => {
  expect((await probeBytes(FIRST)).program.frameCount).toBe(10_000);
});

it('continues a sine that is split over two files', async () => {
  const samples = [
    ...(await decodeBytes(FIRST))[0],
    ...(await decodeBytes(readFixture('sine-second.mp3')))[0],
  ];
  const errors = samples.map((sample, index) =>
    Math.abs(sample - 0.5 * Math.sin((2 * Math.PI * 440 * index) / 48000)),
  );
  // ffmpeg decodes these files to within 0.035. An offset of two frames would add 0.06.
  expect(Math.max(...errors.slice(9000, 11_000))).toBeLessThan(0.05);
});

it.each([
  ['nothing else', HEADERLESS],
  ['padding before it', joinBytes(new Uint8Array(3000), HEADERLESS)],
  ['two ID3 tags', joinBytes(buildId3Tag({ TIT2: '\0a' }), buildId3Tag({ TIT2: '\0b' }), HEADERLESS)],
  ['an ID3v1 tag', joinBytes(HEADERLESS, 'TAG', new Uint8Array(125))],
  ['an incomplete last frame', joinBytes(HEADERLESS, HEADERLESS.subarray(0, 20))],
])('counts the frames of a VBR stream with %s', async (_, bytes) => {
  expect((await probeBytes(bytes)).program.frameCount).toBe(HEADERLESS_FRAME_COUNT);
});

it('plays both parts of two joined files', async () => {
  const [samples] = await decodeBytes(
    joinBytes(HEADERLESS, buildId3Tag({ TIT2: '\0second part' }), HEADERLESS),
  );
  expect(samples).toHaveLength(2 * HEADERLESS_FRAME_COUNT);
});

it('takes the delay and padding from an iTunSMPB comment', async () => {
  const tag = buildId3Tag({ COMM: '\0engiTunSMPB\0 00000000 00000210 00000400 0000000000002B70' });
  expect((await probeBytes(joinBytes(tag, HEADERLESS))).program).toMatchObject({
    frameCount: HEADERLESS_FRAME_COUNT - 0x210 - 0x400,
    encoding: { skipFrameCount: 0x210 + 529 },
  });
});
