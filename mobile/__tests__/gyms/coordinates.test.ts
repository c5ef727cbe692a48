import { parseCoordinate, splitCoordinatePair } from '../../src/utils/coordinates';

test.each([
  ['52.52', 52.52],
  [' 52,52 ', 52.52],
  ['+52', 52],
  ['-22,9068', -22.9068],
  ['−22.9068', -22.9068],
  ['22.9068° s', -22.9068],
  [`52°31'12.0"N`, 52.52],
  ['52° 31′ 12″ N', 52.52],
])('parses the latitude %s', (text, expectedDegrees) => {
  expect(parseCoordinate(text, 'lat', 'en')).toBeCloseTo(expectedDegrees, 6);
});

test.each(['', 'north', '52.5.2', '52.52 E', '-52.52 S', `52°75'N`, '1e1'])(
  'rejects the latitude "%s"',
  (text) => {
    expect(parseCoordinate(text, 'lat', 'en')).toBeNaN();
  },
);

test.each([
  ['de', 13.4],
  ['pt-BR', -13.4],
  ['en', NaN],
] as const)('reads the hemisphere O in %s as %d', (language, expectedDegrees) => {
  expect(parseCoordinate('13,4° O', 'lng', language)).toBe(expectedDegrees);
});

test.each([
  ['52.52, 13.405', '52.52', '13.405'],
  ['52.52,13.405', '52.52', '13.405'],
  ['52.52 13.405', '52.52', '13.405'],
  ['(-22.9, -43.2)', '-22.9', '-43.2'],
  ['52,52, 13,405', '52,52', '13,405'],
  ['52,52; 13,405', '52,52', '13,405'],
  ['52.52° N, 13.405° E', '52.52° N', '13.405° E'],
  [`52°31'12.0"N 13°24'18.0"E`, `52°31'12.0"N`, `13°24'18.0"E`],
  ['https://maps.example/place/@52.52,13.405,17z', '52.52', '13.405'],
])('splits the pair %s', (text, lat, lng) => {
  expect(splitCoordinatePair(text, 'en')).toEqual({ lat, lng });
});

test.each(['52,52', '52.52,', '52° 31', 'Berlin, Germany'])('does not split "%s"', (text) => {
  expect(splitCoordinatePair(text, 'en')).toBeNull();
});
