import { expect, it } from 'vitest';
import { loadBoundaryIndex } from './boundaryIndex';
import { createBoundaryResolver } from './resolver';

const resolver = createBoundaryResolver(await loadBoundaryIndex());

it.each([
  ['Omaha', 41.2565, -95.9345, 'NE'],
  ['Council Bluffs, across the river', 41.2619, -95.8608, 'IA'],
  ['Salt Lake City, at the latitude of Illinois', 40.7608, -111.891, 'UT'],
  ['the Capitol', 38.8899, -77.0091, 'DC'],
  ['Detroit', 42.3487, -83.0567, 'MI'],
  ['Windsor', 42.2942, -83.0164, 'ON'],
  ['the middle of the Mackinac Bridge', 45.8153, -84.7278, 'MI'],
  ['the Seven Mile Bridge', 24.6981, -81.1786, 'FL'],
  ['Anchorage', 61.2181, -149.9003, 'AK'],
  ['Whitehorse', 60.7212, -135.0568, 'YT'],
  ['Montreal', 45.5019, -73.5674, 'QC'],
  ["St. John's", 47.5615, -52.7126, 'NL'],
  ['Monterrey', 25.6866, -100.3161, 'MX'],
  ['the middle of the Gulf', 25, -90, null],
])('resolves %s', (_name, lat, lng, expected) => {
  expect(resolver.resolvePoint({ lat, lng })).toBe(expected);
});
