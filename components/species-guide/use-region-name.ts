import {useTranslation} from 'react-i18next';

import type {RegionId} from '../../models/catalog';

export function useRegionName(): (regionId: RegionId) => string {
  const {t} = useTranslation();
  return regionId => t(`common.regions.${regionId}`, {defaultValue: regionId});
}
