import { describe, expect, it } from 'vitest';
import { compareStamps, getNextUpdatedAt } from './stamp';

describe('compareStamps', () => {
  it('orders by updatedAt before writeId', () => {
    expect(compareStamps({ updatedAt: 2, writeId: 'a' }, { updatedAt: 1, writeId: 'b' })).toBeGreaterThan(0);
  });

  it('breaks a tie by writeId', () => {
    expect(compareStamps({ updatedAt: 1, writeId: 'a' }, { updatedAt: 1, writeId: 'b' })).toBeLessThan(0);
  });

  it('returns zero for the same write', () => {
    expect(compareStamps({ updatedAt: 1, writeId: 'a' }, { updatedAt: 1, writeId: 'a' })).toBe(0);
  });
});

describe('getNextUpdatedAt', () => {
  it('uses the clock when it is ahead of the previous stamp', () => {
    expect(getNextUpdatedAt(500, 100)).toBe(500);
  });

  it('exceeds the previous stamp when the clock is behind', () => {
    expect(getNextUpdatedAt(100, 500)).toBe(501);
  });
});
