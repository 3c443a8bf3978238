import type {ReactElement} from 'react';
import {StyleSheet, View, type ImageStyle} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import {radii, useTheme} from '../../stylesheets';
import {Icon} from '../generic/Icon';
import {projectIcons} from '../generic/project-icons';
import {usePlatformComponents} from '../platform-components';
import {
  findAdultImage,
  findEggCaseImage,
  isSideView,
  type SpeciesImage,
} from './species-images';

interface SpeciesThumbnailProps {
  /** Null shows the project's icon. */
  speciesId: string | null;
  /** The egg case project shows the egg case instead of the adult. */
  projectId?: ProjectId;
  size?: number;
}

/** Recognised by the tail or second dorsal fin, which `frontHalf` would crop. */
const UNCROPPED_SPECIES_IDS = new Set([
  'common-thresher',
  'bigeye-thresher',
  'pelagic-thresher',
  'grey-reef-shark',
  'lemon-shark',
  'zebra-shark',
]);

function getAdultStyle(speciesId: string, image: SpeciesImage): ImageStyle {
  if (!isSideView(image)) {
    return styles.topView;
  }
  return UNCROPPED_SPECIES_IDS.has(speciesId)
    ? styles.fullLength
    : styles.frontHalf;
}

export function SpeciesThumbnail({
  speciesId,
  projectId = 'sighting',
  size = 64,
}: SpeciesThumbnailProps): ReactElement {
  const {colors, tints} = useTheme();
  const {Image} = usePlatformComponents();
  const frameStyle = [
    styles.frame,
    {borderRadius: Math.min(radii.input, size / 5), height: size, width: size},
  ];
  const eggCaseImage =
    speciesId && projectId === 'eggcase' && findEggCaseImage(speciesId);
  const adultImage = speciesId && findAdultImage(speciesId);

  if (eggCaseImage) {
    return (
      <View
        style={[frameStyle, {backgroundColor: colors.eggCaseImageBackground}]}>
        <Image
          source={eggCaseImage.small}
          contentFit="contain"
          style={styles.eggCase}
        />
      </View>
    );
  }
  if (adultImage) {
    return (
      <View
        style={[frameStyle, {backgroundColor: colors.speciesImageBackground}]}>
        <Image
          source={adultImage.small}
          contentFit="contain"
          style={getAdultStyle(speciesId, adultImage)}
        />
      </View>
    );
  }
  return (
    <View style={[frameStyle, {backgroundColor: tints[projectId]}]}>
      <Icon
        source={projectIcons[projectId]}
        size={size / 2}
        color={projectId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  eggCase: {height: '90%', transform: [{rotate: '24deg'}], width: '90%'},
  topView: {height: '105%', transform: [{rotate: '40deg'}], width: '105%'},
  fullLength: {height: '100%', transform: [{rotate: '-24deg'}], width: '104%'},
  frontHalf: {height: '100%', left: '5%', position: 'absolute', width: '180%'},
});
