import {
  parseQuantity,
  stepQuantity,
  subtractQuantity,
  sumQuantities,
  validateQuantity,
} from '@/domain/stock/quantity';

describe('parseQuantity', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 17 ', 17],
    ['0.001', 0.001],
    ['2.5000', 2.5],
    ['999999999999.999', 999_999_999_999.999],
  ])('reads %j as %d', (text, quantity) => {
    expect(parseQuantity(text)).toEqual({ quantity, error: null });
  });

  it.each([
    ['', 'empty'],
    ['0', 'zero'],
    ['-1', 'negative'],
    ['1e9999', 'not_a_number'],
    ['1,000.5', 'not_a_number'],
    ['0.0001', 'too_precise'],
    ['1000000000000', 'too_large'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseQuantity(text)).toEqual({ quantity: null, error });
  });

  it('accepts zero for a count', () => {
    expect(parseQuantity('0', { isZeroAllowed: true }).quantity).toBe(0);
  });
});

describe('validateQuantity', () => {
  it.each([0, -1, 0.0001, 1e12, Infinity, NaN])('refuses %d', (quantity) => {
    expect(() => validateQuantity('qty', quantity)).toThrow('invalid_quantity');
  });
});

describe('arithmetic', () => {
  it('sums decimals exactly', () => {
    expect(sumQuantities([0.1, 0.2])).toBe(0.3);
  });

  it('subtracts 0.1 three times from 0.3 to exactly 0', () => {
    expect([0.1, 0.1, 0.1].reduce(subtractQuantity, 0.3)).toBe(0);
  });
});

describe('stepQuantity', () => {
  it.each([
    ['1,1', -1, 0.1],
    ['0.5', -1, 0],
    ['', 1, 1],
  ])('steps %j by %d to %d', (text, step, expected) => {
    expect(stepQuantity(text, step)).toBe(expected);
  });
});
