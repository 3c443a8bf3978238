import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RegionId} from '../../models/catalog';
import {REGION_IDS} from '../../models/regions';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {RadioList} from '../generic/RadioList';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useRegionName} from '../species-guide/use-region-name';
import {HelpLinks} from './HelpLinks';
import {Question} from './Question';
import type {RegionState} from './use-key-region';

interface RegionStepProps {
  status: RegionState['status'];
  onSelect: (regionId: RegionId) => void;
  onLocate: () => void;
  onPlacePin: () => void;
}

export function RegionStep({
  status,
  onSelect,
  onLocate,
  onPlacePin,
}: RegionStepProps): ReactElement {
  const {t} = useTranslation();
  const getRegionName = useRegionName();
  const isLocating = status === 'locating';
  return (
    <Screen>
      <ScreenTitle title={t('identify.title')} />
      <Question
        title={t('identify.region.title')}
        hint={t('identify.region.hint')}>
        {(status === 'permission_denied' || status === 'unavailable') && (
          <Banner icon={LocateOff} message={t(`identify.region.${status}`)} />
        )}
        <RadioList
          label={t('identify.region.title')}
          options={REGION_IDS.map(id => ({
            value: id,
            label: getRegionName(id),
          }))}
          value={null}
          onChange={onSelect}
        />
        <Column gap="sm">
          <Button
            variant="tonal"
            icon={LocateFixed}
            label={t(
              isLocating
                ? 'identify.region.locating'
                : 'identify.region.useLocation',
            )}
            isBusy={isLocating}
            onPress={onLocate}
          />
          <Button
            variant="tonal"
            icon={MapPin}
            label={t('identify.region.placePin')}
            onPress={onPlacePin}
          />
        </Column>
      </Question>
      <HelpLinks />
    </Screen>
  );
}
