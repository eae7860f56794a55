import { range, sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildDrive, buildFix, START_MS } from '../../../test/support/driving';
import { advanceOdometer, createOdometerState } from './odometer';

function runOdometer(fixes, nowMs = fixes.at(-1).at) {
  const result = advanceOdometer(createOdometerState(START_MS), fixes, nowMs);
  return { ...result, miles: sumBy(result.points, (point) => point.miles) };
}

it.each([
  [65, 5],
  [15, 1],
  [6, 1],
])('counts 5 miles at %i mph with a fix every %i s', (mph, intervalSeconds) => {
  expect(runOdometer(buildDrive(0, 5, { mph, intervalSeconds })).miles).toBeCloseTo(5, 1);
});

it('counts a reversed and repeated batch once', () => {
  const fixes = buildDrive(0, 2);
  expect(runOdometer([...fixes.toReversed(), ...fixes]).miles).toBeCloseTo(2, 2);
});

it.each([0, -1, null])('counts no drift while parked with speed %s', (speedMps) => {
  const fixes = range(200).map((index) => buildFix((index % 3) * 0.015, index * 5, { accuracyM: 15, speedMps }));
  expect(runOdometer(fixes).miles).toBe(0);
});

it.each([
  ['invalid_position', { lat: 0, lng: 0 }],
  ['invalid_position', { lat: NaN }],
  ['low_accuracy', { accuracyM: 51 }],
  ['low_accuracy', { accuracyM: -1 }],
  ['low_accuracy', { accuracyM: null }],
  ['ahead_of_clock', { at: START_MS + 7_200_000 }],
  ['before_start', { at: START_MS - 1 }],
  ['excessive_speed', { lat: 41 }],
])('drops a fix as %s for %j and keeps the distance', (expectedReason, fields) => {
  const { dropReasons, miles } = runOdometer([buildFix(0, 0), buildFix(0.5, 30, fields), buildFix(1, 60)]);
  expect(dropReasons).toEqual([expectedReason]);
  expect(miles).toBeCloseTo(1, 3);
});

it('moves the anchor without credit after three outliers in a row', () => {
  const { miles, hasGap } = runOdometer([buildFix(-5, 0), ...buildDrive(0, 1, { startSeconds: 5 })]);
  expect(miles).toBeCloseTo(10 / 12, 3);
  expect(hasGap).toBe(false);
});

it('loses nothing to a burst of three outliers', () => {
  const fixes = buildDrive(0, 5).map((fix, index) =>
    index >= 40 && index < 43 ? { ...fix, lng: fix.lng + 0.01 } : fix,
  );
  expect(runOdometer(fixes).miles).toBeCloseTo(5, 2);
});

it('counts no stray fix that a parked phone sends after a silence', () => {
  const fixes = range(40).map((index) => buildFix((index % 2) * 0.25, index * 900, { accuracyM: 30, speedMps: 0 }));
  expect(runOdometer(fixes).miles).toBe(0);
});

it.each([
  ['a late first fix', [buildFix(40, 2400)]],
  [
    'a cached position followed by the real one',
    [buildFix(0, 0), buildFix(0, 3000), ...buildDrive(50, 51, { startSeconds: 3005 })],
  ],
])('flags %s', (_name, fixes) => {
  expect(runOdometer(fixes).hasGap).toBe(true);
});

it('rejects an outlier that follows a long stop', () => {
  const parkedFixes = range(720).map((index) => buildFix(0, index * 5, { speedMps: 0 }));
  expect(runOdometer([...parkedFixes, buildFix(3, 3600), buildFix(0, 3605)]).miles).toBe(0);
});

it('counts a gap as short segments and flags it', () => {
  const { miles, points, hasGap } = runOdometer([buildFix(0, 0), buildFix(30, 1800)]);
  expect(miles).toBeCloseTo(30, 3);
  expect(Math.max(...points.map((point) => point.miles))).toBeLessThan(0.16);
  expect(hasGap).toBe(true);
});

it('does not flag a two-mile tunnel', () => {
  expect(runOdometer([buildFix(0, 0), buildFix(2, 120)]).hasGap).toBe(false);
});
