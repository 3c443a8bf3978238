import Binoculars from 'lucide-react-native/icons/binoculars';
import FishingHook from 'lucide-react-native/icons/fishing-hook';

import EggCase from '../../assets/icons/egg-case.svg';
import Fin from '../../assets/icons/fin.svg';
import Net from '../../assets/icons/net.svg';
import type {ProjectId} from '../../models/catalog';
import type {IconSource} from './Icon';

export const projectIcons: Record<ProjectId, IconSource> = {
  eggcase: EggCase,
  sighting: Binoculars,
  basking: Fin,
  angling: FishingHook,
  entanglement: Net,
};
