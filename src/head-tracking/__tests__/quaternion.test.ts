import {
  computeAxes,
  convertAnglesToQuaternion,
  convertQuaternionToAngles,
  convertRotationVector,
  convertSensorAttitude,
  scaleRotation,
} from '../quaternion';

const THIRTY_DEGREES = Math.PI / 6;

describe('the sign conventions', () => {
  it.each([
    { angles: { yawDegrees: 90 }, axis: 'front', expected: [0, 1, 0] },
    { angles: { pitchDegrees: 90 }, axis: 'front', expected: [0, 0, 1] },
    { angles: { rollDegrees: 90 }, axis: 'left', expected: [0, 0, 1] },
  ])('point the $axis axis at $expected for $angles', ({ angles, axis, expected }) => {
    expect(computeAxes(convertAnglesToQuaternion(angles))[axis]).toEqual(
      expected.map((value) => expect.closeTo(value)),
    );
  });

  it.each([
    { axis: 'right ear', vector: [THIRTY_DEGREES, 0, 0], angle: 'pitchDegrees' },
    { axis: 'nose', vector: [0, THIRTY_DEGREES, 0], angle: 'rollDegrees' },
    { axis: 'top of the head', vector: [0, 0, THIRTY_DEGREES], angle: 'yawDegrees' },
  ])("turn a sensor's rotation about the $axis into positive $angle", ({ vector, angle }) => {
    expect(
      convertQuaternionToAngles(convertSensorAttitude(convertRotationVector(...vector)))[angle],
    ).toBeCloseTo(30);
  });
});

it('scales a rotation the shorter way round', () => {
  const halfway = scaleRotation(convertAnglesToQuaternion({ yawDegrees: 270 }), 0.5);

  expect(convertQuaternionToAngles(halfway).yawDegrees).toBeCloseTo(-45);
});
