import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {FormPhoto, PhotoSource} from '../../../models/photo';
import {usePhotoSources} from '../../../store/hooks';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Icon} from '../../generic/Icon';
import {Touchable} from '../../generic/Touchable';
import {usePlatformComponents} from '../../platform-components';

const SOURCE_ICONS = {camera: Camera, library: ImageIcon};

interface PhotoTileProps {
  photo: FormPhoto;
  /** Counted from 1. */
  number: number;
  total: number;
  onOpen: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  number,
  total,
  onOpen,
  onRemove,
}: PhotoTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Image} = usePlatformComponents();
  const [source] = usePhotoSources([photo], 'thumbnail');
  return (
    <>
      <Touchable
        aria-label={t('common.photos.open', {number, total})}
        onPress={onOpen}
        style={styles.tile}>
        <Icon source={ImageIcon} color="muted" />
        {source && (
          <Image
            source={source}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      <Touchable
        aria-label={t('recordForm.photos.remove', {number})}
        onPress={onRemove}
        style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon source={X} size={14} color="onNavigation" />
        </View>
      </Touchable>
    </>
  );
}

interface AddPhotoTileProps {
  source: PhotoSource;
  isBusy: boolean;
  onPress: () => void;
}

export function AddPhotoTile({
  source,
  isBusy,
  onPress,
}: AddPhotoTileProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-busy={isBusy} onPress={onPress} style={styles.tile}>
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon source={SOURCE_ICONS[source]} size={22} />
      )}
      <AppText variant="caption" color="primary" isCentered>
        {t(`recordForm.photos.${source}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: 76,
    overflow: 'hidden',
    paddingVertical: spacing.sm,
  },
  removeButton: {
    alignItems: 'flex-end',
    padding: spacing.md,
    position: 'absolute',
    right: -spacing.xs,
    top: -spacing.xs,
  },
  removeIcon: {
    backgroundColor: colors.scrim,
    borderRadius: radii.round,
    padding: spacing.xs,
  },
}));
