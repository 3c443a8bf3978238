import type {Identification} from '../record-form/routes';

/** Returns a new object each time, because the form applies a result when its identity changes. */
export function createUnidentified(): Identification {
  return {speciesId: null, speciesConfidence: 'unsure'};
}
