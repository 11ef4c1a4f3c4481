import { convertRoomPosition } from '../room-position';

// The first rows are the mapping of ITU-R BS.2127. The others follow from its formulae by hand.
it.each([
  [[0, 1, 0], 0, 0, 1],
  [[-1, 1, 0], 30, 0, 1],
  [[-1, 0, 0], 70, 0, 1],
  [[-1, -1, 0], 110, 0, 1],
  [[1, -1, 0], -110, 0, 1],
  [[0, -1, 0], 180, 0, 1],
  [[-1, 1, 1], 30, 30, 1],
  [[0, 0, 1], 0, 90, 1],
  [[0, 0, 0], 0, 0, 0],
  [[0.25, 0.5, 0], -15, 0, 0.5],
  [[0, 0.5, 1], 0, 54.58, 1],
  [[0, 1, -1], 0, -30, 1],
  [[-1, 0.5, 0], 50.83, 0, 1],
])('maps %j to azimuth %d, elevation %d and distance %d', ([x, y, z], azimuth, elevation, distance) => {
  expect(convertRoomPosition(x, y, z)).toEqual({
    azimuthDegrees: expect.closeTo(azimuth, 1),
    elevationDegrees: expect.closeTo(elevation, 1),
    distanceMeters: distance,
  });
});
