import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import type {PhotoReference} from '../../services/photo-service';
import {spacing} from '../../stylesheets';
import {Illustration} from '../species-guide/Illustration';
import {
  findAdultImage,
  findEggCaseImage,
} from '../species-guide/species-images';
import {PhotoPager} from './PhotoPager';

const ILLUSTRATION_HEIGHT = 164;

interface RecordPictureProps {
  item: {
    projectId: ProjectId;
    speciesId: string | null;
    photos: PhotoReference[];
  };
}

/** The record's photos, else its species' artwork. */
export function RecordPicture({item}: RecordPictureProps): ReactElement | null {
  const {photos, projectId, speciesId} = item;
  if (photos.length > 0) {
    return <PhotoPager photos={photos} />;
  }
  if (speciesId === null) {
    return null;
  }
  const eggCaseImage =
    projectId === 'eggcase' ? findEggCaseImage(speciesId) : undefined;
  const image = eggCaseImage ?? findAdultImage(speciesId);
  return image ? (
    <Illustration
      source={image.full}
      height={ILLUSTRATION_HEIGHT}
      background={
        eggCaseImage ? 'eggCaseImageBackground' : 'speciesImageBackground'
      }
      style={styles.illustration}
    />
  ) : null;
}

const styles = StyleSheet.create({
  illustration: {borderRadius: 0, padding: spacing.md},
});
