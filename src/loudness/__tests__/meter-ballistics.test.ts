import { advanceMeter, convertToMeterFraction, RESTING_METER } from '../meter-ballistics';

const FULL_SCALE_METER = advanceMeter(RESTING_METER, 1, 16);

it('rises to a peak at once', () => {
  expect(advanceMeter(RESTING_METER, 0.1, 16)).toMatchObject({ levelDb: -20, holdDb: -20 });
});

it('falls 20 dB in 1.7 s while the hold stays', () => {
  expect(advanceMeter(FULL_SCALE_METER, 0, 1700)).toMatchObject({ levelDb: expect.closeTo(-20), holdDb: 0 });
});

it('releases the hold after 2 s', () => {
  expect(advanceMeter(FULL_SCALE_METER, 0.1, 2000).holdDb).toBe(-20);
});

it('rests at the floor in silence', () => {
  expect(advanceMeter(RESTING_METER, 0, 16)).toEqual(RESTING_METER);
});

it('spans -60 to 0 dBFS', () => {
  expect([-60, -15, 0, 3].map(convertToMeterFraction)).toEqual([0, 0.75, 1, 1]);
});
