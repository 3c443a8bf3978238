import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PhotoReference} from '../../services/photo-service';
import {usePhotoSources} from '../../store/hooks';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Row';

interface PhotoViewerProps {
  photos: readonly PhotoReference[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-size photos with swipe and zoom, open for as long as it is mounted. */
export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {Gallery} = usePlatformComponents();
  const sources = usePhotoSources(photos, 'full');
  const [index, setIndex] = useState(initialIndex);
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        collapsable={false}
        style={styles.container}>
        {sources.length > 0 && (
          <Gallery
            sources={sources}
            initialIndex={initialIndex}
            onIndexChange={setIndex}
          />
        )}
        <Row style={[styles.controls, {top: insets.top + spacing.sm}]}>
          <AppText variant="label" color="onNavigation">
            {t('common.photos.position', {
              number: index + 1,
              total: photos.length,
            })}
          </AppText>
          <IconButton
            icon={X}
            color="onNavigation"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {backgroundColor: colors.backdrop, flex: 1},
  controls: {
    backgroundColor: colors.scrim,
    borderRadius: radii.round,
    paddingLeft: spacing.lg,
    position: 'absolute',
    right: spacing.gutter,
  },
}));
