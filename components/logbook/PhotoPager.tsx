import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';

import type {PhotoReference} from '../../services/photo-service';
import {useAppSelector, usePhotoSources} from '../../store/hooks';
import {selectIsConnected} from '../../store/selectors';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {PhotoViewer} from '../generic/PhotoViewer';
import {Row} from '../generic/Row';
import {Touchable} from '../generic/Touchable';
import {usePlatformComponents} from '../platform-components';

const PAGE_ASPECT_RATIO = 16 / 9;

// The thumbnail, which the list has cached, shows until the full size arrives, and offline.
function Photo({photo}: {photo: PhotoReference}): ReactElement {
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

/** Swipes through `photos` at the window's width. A press opens the full-size viewer. */
export function PhotoPager({photos}: {photos: PhotoReference[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const isConnected = useAppSelector(selectIsConnected);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const total = photos.length;
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('common.photos.open', {number: index + 1, total})}
            onPress={() => setViewerIndex(index)}
            style={[styles.page, {height: width / PAGE_ASPECT_RATIO, width}]}>
            {/* Remounting on reconnection retries a download that failed. */}
            <Photo key={String(isConnected)} photo={photo} />
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && (
        <Row gap="xs" style={styles.counter}>
          <Icon source={ImageIcon} size={14} color="onNavigation" />
          <AppText variant="caption" color="onNavigation">
            {t('common.photos.position', {
              number: Math.min(pageIndex + 1, total),
              total,
            })}
          </AppText>
        </Row>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    gap: spacing.xs,
    justifyContent: 'center',
  },
  counter: {
    backgroundColor: colors.scrim,
    borderRadius: radii.round,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.gutter,
  },
}));
