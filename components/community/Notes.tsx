import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {findRegion} from '../../models/regions';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import type {IconSource} from '../generic/Icon';
import {Row} from '../generic/Row';
import {useFallbackPosition} from '../generic/use-fallback-position';
import {useRegionName} from '../species-guide/use-region-name';
import {useDistanceFormatter} from './use-distance-text';

const PIN_CELL_SIZE_KM = 1;
const GRID_CELL_SIZE_KM = 10;

function Note({icon, text}: {icon: IconSource; text: string}): ReactElement {
  return (
    <Row style={styles.note}>
      <Icon source={icon} size={16} color="muted" />
      <AppText variant="caption" font="regular" color="muted">
        {text}
      </AppText>
    </Row>
  );
}

export function RoundingNote(): ReactElement {
  const {t} = useTranslation();
  const distance = useDistanceFormatter()(PIN_CELL_SIZE_KM);
  return (
    <Note
      icon={ShieldCheck}
      text={t('community.roundedLocations', {distance})}
    />
  );
}

export function CountOnlyNote(): ReactElement {
  const {t} = useTranslation();
  const distance = useDistanceFormatter()(GRID_CELL_SIZE_KM);
  return (
    <Note
      icon={ShieldCheck}
      text={t('community.counts.explanation', {distance})}
    />
  );
}

export function OutdatedNote(): ReactElement {
  const {t} = useTranslation();
  return <Note icon={CloudOff} text={t('community.outdated')} />;
}

/** Says which area stands in for the user's position. */
export function FallbackNote(): ReactElement {
  const {t} = useTranslation();
  const getRegionName = useRegionName();
  const {lastMapCenter} = useAppSelector(selectSettings);
  const {lat, lng} = useFallbackPosition();
  const regionId = lastMapCenter === null ? findRegion(lat, lng) : null;
  const text = regionId
    ? t('community.fallback.defaultCoast', {region: getRegionName(regionId)})
    : t('community.fallback.lastMapCenter');
  return <Note icon={MapPinOff} text={text} />;
}

const styles = StyleSheet.create({
  note: {flexShrink: 1},
});
