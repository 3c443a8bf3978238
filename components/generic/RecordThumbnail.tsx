import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import type {PhotoReference} from '../../services/photo-service';
import {usePhotoSources} from '../../store/hooks';
import {radii} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';
import {SpeciesThumbnail} from '../species-guide/SpeciesThumbnail';

interface RecordThumbnailProps {
  projectId: ProjectId;
  speciesId: string | null;
  photo: PhotoReference | undefined;
  size?: number;
}

/** The photo covers the species artwork, which therefore shows whenever the photo cannot load. */
export function RecordThumbnail({
  photo,
  size = 64,
  ...speciesProps
}: RecordThumbnailProps): ReactElement {
  const {Image} = usePlatformComponents();
  const [source] = usePhotoSources(photo ? [photo] : [], 'thumbnail');
  return (
    <View style={[styles.frame, {height: size, width: size}]}>
      <SpeciesThumbnail {...speciesProps} size={size} />
      {source && (
        <Image
          source={source}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.input, overflow: 'hidden'},
});
