import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RegionId} from '../../models/catalog';
import {findRegionById} from '../../models/regions';
import {Banner} from '../generic/Banner';

export function PartialKeyNotice({
  regionId,
}: {
  regionId: RegionId;
}): ReactElement | null {
  const {t} = useTranslation();
  return findRegionById(regionId)?.hasPartialKey ? (
    <Banner icon={Info} tone="primary" message={t('identify.partialKey')} />
  ) : null;
}
