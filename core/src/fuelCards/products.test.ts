// prettier-ignore
import { expect, it } from 'vitest';
import { classifyProduct } from './products';

it.each([
  ['ULSD', 'truck'],
  ['#2 Diesel', 'truck'],
  ['Premium Diesel 2', 'truck'],
  ['Biodiesel B20', 'truck'],
  ['DSL EXH FLD', 'def'],
  ['Diesel Exhaust Fluid', 'def'],
  ['Refer Diesel', 'reefer'],
  ['Red Diesel', 'reefer'],
  ['CAT Scale', 'other'],
  ['Tax Exempt Diesel', null],
  ['Tractor Wash', null],
  ['Diesel w/ Additive', null],
  ['Cash advance', null],
  ['', null],
])('classifies %j as %s', (name, expected) => {
  expect(classifyProduct(name)).toBe(expected);
});
