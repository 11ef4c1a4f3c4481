import { joinBytes } from '../../../../test/formats/build-containers';
import { parseAacConfig } from '../aac-config';

function parseHex(specificConfig: string) {
  const config = Buffer.from(specificConfig, 'hex');
  const decoderConfig = joinBytes([0x40], new Uint8Array(12), [5, config.length], config);
  return parseAacConfig(
    joinBytes([3, decoderConfig.length + 5, 0, 0, 0, 4, decoderConfig.length], decoderConfig),
  );
}

it.each([
  ['1210', 'aac-lc', 44100, 2, 1024],
  ['11b0', 'aac-lc', 48000, 6, 1024],
  ['119056e500', 'aac-lc', 48000, 2, 1024],
  ['2b920800', 'he-aac', 44100, 2, 2048],
  ['138856e5a54880', 'he-aac-v2', 44100, 2, 2048],
])('reads %s as %s at %d Hz with %d channels', (hex, codec, sampleRate, channelCount, framesPerPacket) => {
  expect(parseHex(hex)).toMatchObject({ codec, sampleRate, channelCount, framesPerPacket });
});

it('refuses xHE-AAC by name', () => {
  expect(() => parseHex('f9464000')).toThrow('xHE-AAC');
});
