import { encodeWav, encodeWavSamples } from '../write-wav';

it('writes the canonical 44-byte header', () => {
  const bytes = encodeWav({
    sampleRate: 44100,
    sampleFormat: 's16',
    channels: [Float32Array.of(0.5), Float32Array.of(-1)],
  });
  expect(Buffer.from(bytes).toString('hex')).toBe(
    '524946462800000057415645' +
      '666d7420100000000100020044ac000010b1020004001000' +
      '646174610400000000400080',
  );
});

it('clips integer samples at full scale', () => {
  expect([...encodeWavSamples([Float32Array.of(2, -2)], 's24')]).toEqual([0xff, 0xff, 0x7f, 0, 0, 0x80]);
});
