import {normalizeSearchText} from '../../models/search-text';

describe('normalizeSearchText', () => {
  it.each([
    ['Raie BOUCLÉE', 'raie bouclee'],
    ['boucle\u0301e', 'bouclee'],
    ['Weißer Hai', 'weisser hai'],
    ['Œil', 'oeil'],
    ['  small\u2011eyed \u00a0 ray ', 'small eyed ray'],
    ['Whitley’s', 'whitley s'],
    ["Whitley's", 'whitley s'],
    ['サメ', 'サメ'],
  ])('converts %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});
