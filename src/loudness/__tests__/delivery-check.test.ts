import { createMeasurement } from '../../../test/create-measurement';
import { checkEbuR128, checkImmersiveMusic, type DeliveryResult } from '../delivery-check';

const FORMAT = { container: 'WAV', codec: 'PCM', sampleRate: 48_000, bitDepth: 24 };

const listFailures = ({ criteria }: DeliveryResult) =>
  criteria.filter(({ isPassed }) => !isPassed).map(({ quantity }) => quantity);

it.each([
  [-23.5, -1, []],
  [-22.5, -1, []],
  [-23.51, -1, ['loudness']],
  [-22.49, -1, ['loudness']],
  [-23, -0.99, ['truePeak']],
  [null, null, ['loudness', 'truePeak']],
])('EBU R128: %p LUFS and %p dBTP fail %p', (integratedLufs, truePeakDbtp, expected) => {
  expect(listFailures(checkEbuR128(createMeasurement({ integratedLufs, truePeakDbtp })))).toEqual(expected);
});

it.each([
  [-18, -1, {}, []],
  [-17.99, -1, {}, ['loudness']],
  [-18, -0.99, {}, ['truePeak']],
  [-18, -1, { sampleRate: 44_100 }, ['sampleRate']],
  [-18, -1, { bitDepth: 16 }, ['bitDepth']],
  [-18, -1, { bitDepth: null }, ['bitDepth']],
])(
  'immersive music: a 5.1 render at %p LUFS and %p dBTP with %p fails %p',
  (integratedLufs, truePeakDbtp, format, expected) => {
    const measurement = createMeasurement({ surroundRender: { integratedLufs, truePeakDbtp } });
    expect(listFailures(checkImmersiveMusic(measurement, { ...FORMAT, ...format }))).toEqual(expected);
  },
);
