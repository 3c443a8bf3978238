import {getLocales, usesMetricSystem} from 'react-native-localize';

import type {LocaleAdapter} from '../adapters';

export const locale: LocaleAdapter = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  usesMetricSystem,
};
