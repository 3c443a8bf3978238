const brandColors = {
  navigationBackground: '#0B6AA0',
  onNavigation: '#FFFFFF',
  onNavigationOutline: '#FFFFFF99',
  primaryDark: '#06395A',
  accent: '#FFB347',
  onAccent: '#10242F',
  /** Behind white text or icons that lie over a photo. */
  scrim: '#10242FD9',
  backdrop: '#000000',
};

export const lightColors = {
  ...brandColors,
  background: '#FFFFFF',
  surface: '#EEF5F9',
  divider: '#DAE5EC',
  outline: '#758B99',
  text: '#10242F',
  muted: '#506572',
  primary: '#0B6AA0',
  onPrimary: '#FFFFFF',
  warning: '#845200',
  success: '#176B3F',
  danger: '#B3261E',
  eggcase: '#546C14',
  sighting: '#2757B8',
  basking: '#096D66',
  angling: '#6C47B2',
  entanglement: '#AC3262',
  silhouette: '#ABBBC6',
  speciesImageBackground: '#D9EDF6',
  eggCaseImageBackground: '#F6EDDA',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#0A1218',
  surface: '#15232D',
  divider: '#263945',
  outline: '#6B8494',
  text: '#EDF4F8',
  muted: '#9FB3C0',
  primary: '#6FC3F2',
  onPrimary: '#0A1218',
  warning: '#F2C572',
  success: '#72D6A0',
  danger: '#FF9C92',
  eggcase: '#B9D46E',
  sighting: '#96B8FF',
  basking: '#62D3C6',
  angling: '#C3A9FA',
  entanglement: '#F99BBD',
  silhouette: '#3D5463',
  speciesImageBackground: '#A3C5D6',
  eggCaseImageBackground: '#CDC0A3',
};

/** Opaque backgrounds for text in the colour of the same name. */
export const lightTints = {
  muted: '#EAEDEE',
  primary: '#E2EDF4',
  warning: '#FFF1D6',
  success: '#E3EDE8',
  danger: '#F6E5E4',
  eggcase: '#EBF2D6',
  sighting: '#E5EBF6',
  basking: '#E1EDED',
  angling: '#EDE9F6',
  entanglement: '#F5E6EC',
};

export type Tints = typeof lightTints;
export type Tone = keyof Tints;

export const darkTints: Tints = {
  muted: '#1C252C',
  primary: '#162732',
  warning: '#33280F',
  success: '#162A28',
  danger: '#381C1D',
  eggcase: '#1F2922',
  sighting: '#1B2634',
  basking: '#15292D',
  angling: '#202433',
  entanglement: '#27222C',
};
