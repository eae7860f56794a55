import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { thinTrack } from './thinTrack';

it('keeps a point at least every 10 minutes of a slow crawl', () => {
  const points = range(61).map((minute) => ({ at: minute * 60_000, miles: 0.01 }));
  expect(thinTrack(points).map((point) => point.at / 60_000)).toEqual([0, 10, 20, 30, 40, 50, 60]);
});

it('keeps both ends of each leg', () => {
  const points = [0, 0.1, 0.1, 0, 0.1, 0.1].map((miles, at) => ({ at, miles }));
  expect(thinTrack(points).map((point) => point.at)).toEqual([0, 2, 3, 5]);
});
