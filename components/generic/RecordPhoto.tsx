import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {PhotoReference} from '../../services/photo-service';
import {useAppSelector, usePhotoSources} from '../../store/hooks';
import {selectIsConnected} from '../../store/selectors';
import {usePlatformComponents} from '../platform-components';
import {AppText} from './AppText';
import {Icon} from './Icon';

// The thumbnail, which a list has cached, shows until the full size arrives, and offline.
function PhotoLayers({photo}: {photo: PhotoReference}): ReactElement {
  const {t} = useTranslation();
  const {Image} = usePlatformComponents();
  const [thumbnailSource] = usePhotoSources([photo], 'thumbnail');
  const [fullSource] = usePhotoSources([photo], 'full');
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Icon source={hasFailed ? ImageOff : ImageIcon} size={28} color="muted" />
      {hasFailed && (
        <AppText variant="small" color="muted" isCentered>
          {t('common.photos.unavailable')}
        </AppText>
      )}
      {thumbnailSource && (
        <Image
          source={thumbnailSource}
          contentFit="cover"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {fullSource && (
        <Image
          source={fullSource}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** Fills its parent, which should centre the placeholder. */
export function RecordPhoto({photo}: {photo: PhotoReference}): ReactElement {
  const isConnected = useAppSelector(selectIsConnected);
  // Remounting on reconnection retries a download that failed.
  return <PhotoLayers key={String(isConnected)} photo={photo} />;
}
