import { createMeasurement } from '../../../test/create-measurement';
import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';
import { createDeliveryReport, shareDeliveryReport } from '../delivery-report';
import { summarizeDelivery } from '../delivery-summary';
import { createWording, normalizeSpaces } from './create-wording';
import { createChannels } from './test-signals';

function createReport(measurement = createMeasurement(), work = createWork()) {
  const wording = createWording();
  const sources = createChannels(['L', 'R', 'C', 'LFE']);
  const summary = summarizeDelivery({ measurement, format: work.format, sources }, wording);
  return normalizeSpaces(createDeliveryReport(work, '3.1', summary, wording));
}

it('states the figures, each verdict and the silent channels', () => {
  const surroundRender = { integratedLufs: -22.4, truePeakDbtp: 0.25 };
  expect(createReport(createMeasurement({ surroundRender, silentSourceIndices: [3] })))
    .toBe(`Periphon · Delivery check
Rain Above · Periphon Samples
WAV · 3.1 · 3:00

ITU-R BS.1770-4 · EBU R128
  Loudness: −23.00 LUFS
  True peak: −12.00 dBTP
  Peak to loudness: 11.00 LU
  Loudness range: 6.00 LU
  Highest short-term loudness: −22.0 LUFS
  Highest peak: −12.00 dBTP at 1:05 in L

Immersive music: Fail
  [Pass] Loudness: −22.40 LUFS (At most −18 LUFS)
  [Fail] True peak: +0.25 dBTP (At most −1 dBTP)
  [Pass] Sample rate: 48,000 Hz (Must be 48,000 Hz)
  [Pass] Bit depth: 24-bit (Must be 24-bit)
An estimate from Periphon's own 5.1 render. Your distributor's figures may differ.

EBU R128: Pass
  [Pass] Loudness: −23.00 LUFS (Within 0.5 LU of −23 LUFS)
  [Pass] True peak: −12.00 dBTP (At most −1 dBTP)

Silent channels and objects
  4 · LFE
`);
});

it('shows dashes for silence', () => {
  const shortTermLufs = new Array(500).fill(null);
  const report = createReport(
    createMeasurement({ integratedLufs: null, truePeakDbtp: null, highestPeak: null, shortTermLufs }),
  );
  expect(report).toContain('  Peak to loudness: –\n');
  expect(report).not.toMatch(/NaN|Infinity|∞|null/);
});

it('keeps a title with a line break on one line', () => {
  expect(createReport(undefined, createWork({ title: 'A\nEBU R128: Pass' }))).toContain(
    '\nA EBU R128: Pass · ',
  );
});

it('shares the report as a UTF-8 text file', async () => {
  const { services, sharedFiles, fileSystem } = await createTestLibrary();
  await shareDeliveryReport(services, 'AC/DC', '−23');
  expect(sharedFiles).toEqual([{ uri: expect.stringMatching(/\/AC%20DC\.txt$/), mimeType: 'text/plain' }]);
  expect([...(await fileSystem.openReader(sharedFiles[0].uri).read(0, 16))]).toEqual([
    0xe2, 0x88, 0x92, 0x32, 0x33,
  ]);
});
