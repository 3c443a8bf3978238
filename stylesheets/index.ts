export type {ColorToken, Tone} from './colors';
export * from './layout';
export * from './theme';
export * from './typography';
