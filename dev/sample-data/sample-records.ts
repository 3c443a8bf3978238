import type {FindRecord, RecordDetails} from '../../models/api-types';
import type {AccountOptions} from '../account';

/** An invented find. */
export interface SampleRecord {
  projectId: FindRecord['projectId'];
  speciesId: string;
  coordinates: [lat: number, lng: number];
  ageDays: number;
  count?: number;
  photoCount?: number;
  details?: RecordDetails;
  notes?: string;
  isVerified?: boolean;
  rejectReason?: string;
}

export interface SampleUser {
  profile: AccountOptions;
  utcOffset: string;
  records: SampleRecord[];
}

function defineEggCase(
  speciesId: string,
  coordinates: SampleRecord['coordinates'],
  ageDays: number,
  overrides?: Partial<SampleRecord>,
): SampleRecord {
  const details = {
    hatchState: 'hatched',
    contents: 'empty',
    setting: 'stranded',
  };
  return {
    projectId: 'eggcase',
    speciesId,
    coordinates,
    ageDays,
    details,
    ...overrides,
  };
}

const RECORDER_1_RECORDS: SampleRecord[] = [
  defineEggCase('smallspotted-catshark', [50.3478, -5.1562], 210, {
    count: 12,
    isVerified: true,
  }),
  {
    projectId: 'basking',
    speciesId: 'basking-shark',
    coordinates: [50.0812, -5.7213],
    ageDays: 150,
    count: 3,
    isVerified: true,
    details: {groupSize: 2, direction: 'north', distanceOffshoreM: 300},
    notes: 'Feeding along the tide line for half an hour.',
  },
  {
    projectId: 'angling',
    speciesId: 'tope',
    coordinates: [50.1312, -4.8634],
    ageDays: 118,
    isVerified: true,
    details: {method: 'boat', released: true, lengthCm: 142, weightKg: 14.5},
  },
  defineEggCase('nursehound', [50.1446, -5.0688], 95, {
    count: 2,
    isVerified: true,
  }),
  {
    projectId: 'entanglement',
    speciesId: 'spurdog',
    coordinates: [50.5412, -5.2431],
    ageDays: 64,
    details: {material: 'net', condition: 'alive', bodyPart: 'gills'},
    notes: 'The skipper cut it free and it swam off.',
  },
  defineEggCase('blonde-ray', [50.2632, -5.051], 40, {
    rejectReason:
      'The pin is in the middle of Truro. Please place it on the beach.',
  }),
  defineEggCase('spotted-ray', [50.4452, -5.0431], 33, {
    count: 4,
    isVerified: true,
  }),
  {
    projectId: 'sighting',
    speciesId: 'blue-shark',
    coordinates: [50.0213, -5.0112],
    ageDays: 6,
    count: 2,
    details: {lengthCm: 180, behaviour: 'swimming'},
  },
  defineEggCase('thornback-ray', [50.3521, -5.1549], 2, {
    count: 3,
    photoCount: 3,
    notes: 'In the weed on the high-tide line after the gale.',
  }),
];

export const SAMPLE_VERIFIER: AccountOptions = {
  login: 'verifier1',
  alias: 'Morwenna',
  role: 'verifier',
};

export const SAMPLE_USERS: SampleUser[] = [
  {
    profile: {login: 'recorder1', alias: 'rockpooler', showAlias: true},
    utcOffset: '+00:00',
    records: RECORDER_1_RECORDS,
  },
  {
    profile: {login: 'recorder2', alias: 'beachcomber'},
    utcOffset: '+00:00',
    records: [
      defineEggCase('undulate-ray', [50.2251, -5.3934], 21, {isVerified: true}),
      defineEggCase('small-eyed-ray', [50.3482, -5.1571], 9, {count: 2}),
      defineEggCase('spotted-ray', [50.3902, -5.1478], 3, {
        count: 4,
        photoCount: 2,
      }),
      {
        projectId: 'angling',
        speciesId: 'starry-smoothhound',
        coordinates: [50.1655, -4.8412],
        ageDays: 3,
        photoCount: 0,
        details: {method: 'kayak', released: true, lengthCm: 95},
      },
    ],
  },
  {
    profile: {login: 'sample-cornwall', alias: 'tidewatcher', showAlias: true},
    utcOffset: '+00:00',
    records: [
      defineEggCase('cuckoo-ray', [50.5751, -4.9212], 27, {isVerified: true}),
      {
        projectId: 'sighting',
        speciesId: 'porbeagle',
        coordinates: [50.6123, -5.0734],
        ageDays: 15,
        isVerified: true,
        details: {lengthCm: 200, behaviour: 'feeding'},
      },
      {
        projectId: 'basking',
        speciesId: 'basking-shark',
        coordinates: [50.3312, -5.2423],
        ageDays: 4,
        details: {
          groupSize: 1,
          direction: 'south_west',
          distanceOffshoreM: 800,
        },
      },
      defineEggCase('smallspotted-catshark', [50.3469, -5.1583], 1, {count: 7}),
    ],
  },
  {
    profile: {
      login: 'sample-algarve',
      alias: 'maré baixa',
      showAlias: true,
      homeRegionId: 'sw_europe',
    },
    utcOffset: '+00:00',
    records: [
      defineEggCase('undulate-ray', [37.1153, -8.5364], 18, {
        count: 2,
        isVerified: true,
      }),
      {
        projectId: 'sighting',
        speciesId: 'shortfin-mako',
        coordinates: [36.9612, -8.6123],
        ageDays: 12,
        isVerified: true,
        details: {lengthCm: 220, behaviour: 'breaching'},
      },
      defineEggCase('brown-ray', [37.1201, -8.6012], 5),
    ],
  },
  {
    profile: {
      login: 'sample-sydney',
      alias: 'saltwater sam',
      showAlias: true,
      homeRegionId: 'australia',
    },
    utcOffset: '+10:00',
    records: [
      defineEggCase('port-jackson-shark', [-33.8949, 151.2908], 16, {
        count: 2,
        isVerified: true,
      }),
      {
        projectId: 'sighting',
        speciesId: 'port-jackson-shark',
        coordinates: [-33.7995, 151.2968],
        ageDays: 8,
        count: 5,
        isVerified: true,
        details: {lengthCm: 110, behaviour: 'resting'},
      },
      defineEggCase('crested-hornshark', [-33.9495, 151.2579], 2),
    ],
  },
];
