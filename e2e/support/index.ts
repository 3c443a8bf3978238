export {expect} from '@playwright/test';

export {POSITIONS} from '../../dev/positions';
export {generatePhoto} from '../../dev/sample-data/photos';
export {auditScreen} from './audit';
export {test} from './fixtures';
export type {Phone} from './phone';
export {generateIsolatedPosition, moveNorth} from './positions';
export {captureScreen} from './screenshots';
