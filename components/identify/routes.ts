import type {Position} from '../../models/geometry';

export type IdentifyRoutes = {
  /** Returns to the form with `popTo('RecordForm', {identification}, {merge: true})`. */
  IdentifyForForm: {position: Position | null};
  NotEggCase: undefined;
  LiveEmbryo: undefined;
};
