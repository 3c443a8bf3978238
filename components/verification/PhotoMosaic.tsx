import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FindRecord} from '../../models/api-types';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {Column} from '../generic/Column';
import {PhotoViewer} from '../generic/PhotoViewer';
import {PictureLabel} from '../generic/PictureLabel';
import {RecordPhoto} from '../generic/RecordPhoto';
import {Touchable} from '../generic/Touchable';
import {PositionTile} from './PositionTile';

const MOSAIC_HEIGHT = 184;
const MAX_PHOTO_TILE_COUNT = 2;

/** The first two photos and the position. Each tile opens a view with zoom. */
export function PhotoMosaic({record}: {record: FindRecord}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = record.photoIds.map(id => ({id}));
  const hiddenCount = photos.length - MAX_PHOTO_TILE_COUNT;

  const [firstTile, secondTile] = photos
    .slice(0, MAX_PHOTO_TILE_COUNT)
    .map((photo, index) => (
      <Touchable
        key={photo.id}
        aria-label={t('common.photos.open', {
          number: index + 1,
          total: photos.length,
        })}
        onPress={() => setViewerIndex(index)}
        style={[styles.photo, index === 0 && styles.firstPhoto]}>
        <RecordPhoto photo={photo} />
        {index > 0 && hiddenCount > 0 && (
          <View style={styles.hiddenCount}>
            <PictureLabel label={`+${hiddenCount}`} />
          </View>
        )}
      </Touchable>
    ));

  return (
    <View style={styles.mosaic}>
      {firstTile}
      <Column gap="xs" isFlexible>
        {secondTile}
        <PositionTile record={record} />
      </Column>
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
  mosaic: {
    borderRadius: radii.input,
    flexDirection: 'row',
    height: MOSAIC_HEIGHT,
    overflow: 'hidden',
  },
  photo: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  firstPhoto: {flex: 2, marginRight: spacing.xs},
  hiddenCount: {bottom: 0, position: 'absolute', right: 0},
}));
