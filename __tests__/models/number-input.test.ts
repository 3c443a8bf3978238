import {parseDecimal, parseInteger} from '../../models/number-input';

describe('parseDecimal', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 12, 5\u00a0', 12.5],
    [',5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1 200', 1200],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['\u2212 3', -3],
    ['１２．５', 12.5],
    ['\u0661\u0662\u066b\u0665', 12.5],
    ['', null],
  ])('reads %j as %s', (text, value) => {
    expect(parseDecimal(text)).toEqual({value});
  });

  test.each(['1,2,3', '1 2', '1e3', '0x10', 'Infinity', '12 kg', '-', '3-4'])(
    'refuses %j',
    text => {
      expect(parseDecimal(text)).toEqual({value: null, errorCode: 'invalid'});
    },
  );

  test.each(['1,200', '12.500'])('reports %j as ambiguous', text => {
    expect(parseDecimal(text)).toEqual({
      value: null,
      errorCode: 'ambiguous_number',
    });
  });
});

describe('parseInteger', () => {
  test.each([
    '1200',
    '1,200',
    '1.200',
    '1 200',
    '1\u202f200',
    '1’200',
    ' 01200 ',
    '1200.0',
  ])('reads %j as 1200', text => {
    expect(parseInteger(text)).toEqual({value: 1200});
  });

  test.each(['1.5', '1,20', '12 00', 'ten'])('refuses %j', text => {
    expect(parseInteger(text)).toEqual({value: null, errorCode: 'invalid'});
  });
});
