import Anchor from 'lucide-react-native/icons/anchor';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {keyImages} from '../../assets/images/key.generated';
import {AppText} from '../generic/AppText';
import {IconText} from '../generic/IconText';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {Illustration} from '../species-guide/Illustration';

export function LiveEmbryoScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenTitle title={t('identify.liveEmbryo.title')} />
      <Illustration source={keyImages['live-embryo'].full} height={200} />
      <AppText color="muted">{t('identify.liveEmbryo.introduction')}</AppText>
      <IconText icon={Droplets} text={t('identify.liveEmbryo.keepWet')} />
      <IconText icon={Anchor} text={t('identify.liveEmbryo.leaveAttached')} />
      <IconText icon={Camera} text={t('identify.liveEmbryo.record')} />
      <IconText icon={Waves} text={t('identify.liveEmbryo.returnToSea')} />
    </Screen>
  );
}
