import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {FindRecord} from '../../models/api-types';
import {radii, spacing} from '../../stylesheets';
import {Column} from '../generic/Column';
import {PhotoButton} from '../generic/PhotoButton';
import {PictureLabel} from '../generic/PictureLabel';
import {PositionTile} from './PositionTile';

const MOSAIC_HEIGHT = 184;
const MAX_PHOTO_TILE_COUNT = 2;

/** The first two photos and the position. Each tile opens a view with zoom. */
export function PhotoMosaic({record}: {record: FindRecord}): ReactElement {
  const photos = record.photoIds.map(id => ({id}));
  const hiddenCount = photos.length - MAX_PHOTO_TILE_COUNT;

  const [firstTile, secondTile] = photos
    .slice(0, MAX_PHOTO_TILE_COUNT)
    .map((photo, index) => (
      <PhotoButton
        key={photo.id}
        photo={photo}
        photos={photos}
        style={[styles.photo, index === 0 && styles.firstPhoto]}>
        {index > 0 && hiddenCount > 0 && (
          <View style={styles.hiddenCount}>
            <PictureLabel label={`+${hiddenCount}`} />
          </View>
        )}
      </PhotoButton>
    ));

  return (
    <View style={styles.mosaic}>
      {firstTile}
      <Column gap="xs" isFlexible>
        {secondTile}
        <PositionTile record={record} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    borderRadius: radii.input,
    flexDirection: 'row',
    height: MOSAIC_HEIGHT,
    overflow: 'hidden',
  },
  // Yoga adds a minimum size to the flex share, which would skew the proportions.
  photo: {flex: 1, minHeight: 0, minWidth: 0},
  firstPhoto: {flex: 2, marginRight: spacing.xs},
  hiddenCount: {bottom: 0, position: 'absolute', right: 0},
});
