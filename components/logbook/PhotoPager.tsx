import ImageIcon from 'lucide-react-native/icons/image';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View, useWindowDimensions} from 'react-native';

import type {PhotoReference} from '../../services/photo-service';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {PhotoButton} from '../generic/PhotoButton';
import {Row} from '../generic/Row';

const PAGE_ASPECT_RATIO = 3 / 2;

/** Swipes through `photos` at the window's width. A press opens the full-size viewer. */
export function PhotoPager({photos}: {photos: PhotoReference[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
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
        {photos.map(photo => (
          <PhotoButton
            key={photo.id}
            photo={photo}
            photos={photos}
            style={{height: width / PAGE_ASPECT_RATIO, width}}
          />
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
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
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
