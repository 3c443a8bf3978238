import {REGIONS, findRegion, findRegionById} from '../../models/regions';

const REFERENCE_POINTS: [string, number, number, string | null][] = [
  ['Perranporth, Cornwall', 50.349, -5.157, 'nw_europe'],
  ['Borth, Wales', 52.489, -4.052, 'nw_europe'],
  ["St Ninian's Isle tombolo, Shetland", 59.971, -1.335, 'nw_europe'],
  ['Luskentyre, Harris', 57.891, -6.955, 'nw_europe'],
  ["St Ouen's Bay, Jersey", 49.215, -2.228, 'nw_europe'],
  ['Peel, Isle of Man', 54.225, -4.693, 'nw_europe'],
  ['Rossnowlagh, Donegal', 54.555, -8.212, 'nw_europe'],
  ['Ostend, Belgium', 51.232, 2.91, 'nw_europe'],
  ['Hvide Sande, Denmark', 56.0, 8.115, 'nw_europe'],
  ['Tjornuvik, Faroe Islands', 62.29, -7.147, 'nw_europe'],
  ['Saint-Malo, Brittany', 48.655, -2.012, 'nw_europe'],
  ['Celtic Deep', 51.25, -6.3, 'nw_europe'],
  ['La Concha, San Sebastian', 43.317, -1.988, 'sw_europe'],
  ['Samil, Vigo', 42.209, -8.777, 'sw_europe'],
  ['Praia de Faro, Algarve', 37.005, -7.993, 'sw_europe'],
  ['La Malagueta, Malaga', 36.719, -4.408, 'sw_europe'],
  ['Barceloneta, Barcelona', 41.378, 2.193, 'sw_europe'],
  ['Es Trenc, Mallorca', 39.345, 2.985, 'sw_europe'],
  ['Ses Salines, Ibiza', 38.841, 1.391, 'sw_europe'],
  ['Poetto, Sardinia', 39.205, 9.165, 'sw_europe'],
  ['Balearic Sea', 40.4, 2.0, 'sw_europe'],
  ['Hyams Beach, Jervis Bay', -35.103, 150.694, 'australia'],
  ['Brighton Beach, Melbourne', -37.918, 144.986, 'australia'],
  ['Cottesloe, Perth', -31.995, 115.751, 'australia'],
  ['Cable Beach, Broome', -17.932, 122.208, 'australia'],
  ['Four Mile Beach, Port Douglas', -16.495, 145.468, 'australia'],
  ['Cockle Creek, Tasmania', -43.582, 146.892, 'australia'],
  ['The Basin, Rottnest Island', -31.989, 115.535, 'australia'],
  ['Heron Island', -23.442, 151.914, 'australia'],
  ['Piha, New Zealand', -36.954, 174.468, null],
  ['Agadir, Morocco', 30.412, -9.604, null],
  ['Ela Beach, Papua New Guinea', -9.483, 147.153, null],
  ['Dili, Timor-Leste', -8.548, 125.57, null],
  ['Cocoa Beach, Florida', 28.32, -80.606, null],
  ['La Jolla Shores, California', 32.857, -117.257, null],
  ['Varna, Black Sea', 43.201, 27.924, null],
  ['Mid-Atlantic', 45.0, -35.0, null],
  ['Lord Howe Island', -31.55, 159.08, 'australia'],
  ['Thursday Island', -10.58, 142.22, 'australia'],
  ['Arcachon', 44.66, -1.17, 'sw_europe'],
  ['Tarifa', 36.01, -5.61, 'sw_europe'],
  ['Tangier', 35.79, -5.81, null],
  ['Bizerte, Tunisia', 37.33, 9.85, null],
  ['Rote, Indonesia', -10.9, 122.85, null],
];

describe('findRegion', () => {
  it.each(REFERENCE_POINTS)(
    'maps %s (%d, %d) to %s',
    (_name, lat, lng, expectedRegionId) => {
      expect(findRegion(lat, lng)).toBe(expectedRegionId);
    },
  );

  it.each(REGIONS)(
    'maps the default position of $id to that region',
    ({id, defaultPosition}) => {
      expect(findRegion(defaultPosition.lat, defaultPosition.lng)).toBe(id);
    },
  );

  it('leaves no gap on the boundary between the European regions', () => {
    expect(findRegion(46, -1.4)).toBe('nw_europe');
  });
});

describe('findRegionById', () => {
  it('returns undefined for a home region of "elsewhere"', () => {
    expect(findRegionById('elsewhere')).toBeUndefined();
  });
});
