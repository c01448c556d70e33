import * as fc from 'fast-check';
import { parseDimension } from '../../../src/models/parseDimension.js';

test.each([
  ['', null],
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12.5 cm', 12.5],
  ['12,5см.', 12.5],
  ['12.5 ס״מ', 12.5],
  ['\u200E12.5\u00A0CM', 12.5],
  ['125 mm', 12.5],
  ['1,1 м', 110],
  ['1.250 m', 125],
  ['1 m 20', 120],
  ['10 in', 25.4],
  ['12.', 12],
  [',5', 0.5],
  ['12,500', 12.5],
  ['1 000', 1000],
  ['5\'6"', 167.64],
  ['5 ft 6 in', 167.64],
  ['12 1/2"', 31.75],
  ['12½', 12.5],
  ['1 m 5 cm', 105],
  ['12 dm', 120],
])('reads %j as %j cm', (text, value) => {
  expect(parseDimension(text)).toEqual({ value });
});

test.each([
  ['0', 'Must be more than 0 cm'],
  ['\u22125', 'Must be more than 0 cm'],
  ['1000.1', 'Must be 1000 cm or less'],
  ['11 m', 'Must be 1000 cm or less'],
  ['1,000', '“1,000” could mean 1 or 1000'],
  ['1.250 mm', '“1.250” could mean 1.25 or 1250'],
  ['1,2,3', 'Enter one number, such as 12.5'],
  ['120x60', 'Enter one number, such as 12.5'],
  ['1e2', 'Enter one number, such as 12.5'],
  ['12 kg', 'Unknown unit “kg”. Use cm, mm or m.'],
  ['1'.repeat(41), 'Too long for a measurement'],
  ['1.200', '“1.200” could mean 1.2 or 1200'],
  ['1 m 5', 'Enter one number, such as 12.5'],
  ['120 60/15', 'Enter one number, such as 12.5'],
])('names the cause for %j', (text, error) => {
  expect(parseDimension(text)).toEqual({ error });
});

test('reads the same size in every unit and with either decimal separator', () => {
  const sizesMm = fc.integer({ min: 1, max: 10_000 });
  const units = fc.constantFrom(['mm', 1], ['см', 10], ['', 10], ['m', 1000]);
  const separators = fc.constantFrom('.', ',');
  const property = fc.property(sizesMm, units, separators, (sizeMm, [unit, divisor], separator) => {
    const text = `${String(sizeMm / divisor).replace('.', separator)} ${unit}`;
    expect(parseDimension(text)).toEqual({ value: sizeMm / 10 });
  });
  fc.assert(property, { seed: 125, numRuns: 300 });
});
