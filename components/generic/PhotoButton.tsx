import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import type {PhotoReference} from '../../services/photo-service';
import {createThemedStyles, spacing} from '../../stylesheets';
import {PhotoViewer} from './PhotoViewer';
import {RecordPhoto} from './RecordPhoto';
import {Touchable} from './Touchable';

interface PhotoButtonProps {
  /** An element of `photos`. */
  photo: PhotoReference;
  photos: readonly PhotoReference[];
  style: StyleProp<ViewStyle>;
  /** Laid over the photo. */
  children?: ReactNode;
}

/** Shows `photo`, and opens the viewer for all of `photos` on it. */
export function PhotoButton({
  photo,
  photos,
  style,
  children,
}: PhotoButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = photos.indexOf(photo);
  return (
    <>
      <Touchable
        aria-label={t('common.photos.open', {
          number: index + 1,
          total: photos.length,
        })}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.button, style]}>
        <RecordPhoto photo={photo} />
        {children}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    gap: spacing.xs,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
