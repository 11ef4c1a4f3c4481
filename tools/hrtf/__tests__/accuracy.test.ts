import { measureAccuracy } from '../accuracy';
import { createImpulse } from './create-impulse';

const measured = [{ left: createImpulse(0), right: createImpulse(0) }];

it('ignores a gain and a delay that are common to both ears', () => {
  expect(measureAccuracy([{ left: createImpulse(9, 3), right: createImpulse(9, 3) }], measured)).toEqual({
    magnitudeErrorDb: expect.closeTo(0),
    ildErrorDb: expect.closeTo(0),
    itdErrorMicroseconds: 0,
  });
});

it('counts 20 dB in one ear as 20 dB of ILD and 10 dB of magnitude in each ear', () => {
  expect(measureAccuracy([{ left: createImpulse(0, 10), right: createImpulse(0) }], measured)).toMatchObject({
    magnitudeErrorDb: expect.closeTo(10),
    ildErrorDb: expect.closeTo(20),
  });
});

it('counts 6 frames in one ear as 125 microseconds of ITD', () => {
  const rendered = [{ left: createImpulse(6), right: createImpulse(0) }];
  expect(measureAccuracy(rendered, measured).itdErrorMicroseconds).toBe(125);
});
