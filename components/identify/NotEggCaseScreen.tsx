import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {keyImages} from '../../assets/images/key.generated';
import {AppText} from '../generic/AppText';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {IllustratedRow} from './IllustratedRow';

const ENTRIES = [
  {textKey: 'whelkEggs', imageName: 'whelk-eggs'},
  {textKey: 'seaweed', imageName: 'bladder-wrack'},
  {textKey: 'cuttlefishEggs', imageName: 'cuttlefish-eggs'},
  {textKey: 'squidEggs', imageName: 'squid-eggs'},
  {textKey: 'moonSnailEggs', imageName: 'moon-snail-collar'},
] as const;

export function NotEggCaseScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenTitle title={t('identify.notEggCase.title')} />
      <AppText color="muted">{t('identify.notEggCase.introduction')}</AppText>
      {ENTRIES.map(({textKey, imageName}) => (
        <IllustratedRow
          key={textKey}
          source={keyImages[imageName].full}
          height={112}>
          <AppText role="heading" variant="section">
            {t(`identify.notEggCase.${textKey}.name`)}
          </AppText>
          <AppText color="muted">
            {t(`identify.notEggCase.${textKey}.description`)}
          </AppText>
        </IllustratedRow>
      ))}
    </Screen>
  );
}
