import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import {createThemedStyles, spacing} from '../../stylesheets';
import {CardPicture} from '../cards/CardPicture';
import {WaveEdge} from '../cards/WaveEdge';
import {usePlatformComponents} from '../platform-components';
import {findEggCaseImage} from '../species-guide/species-images';

const ASPECT_RATIO = 2.3;
const ANIMALS = {
  sighting: {speciesId: 'blue-shark', habitat: 'ocean'},
  basking: {speciesId: 'basking-shark', habitat: 'coastal'},
  angling: {speciesId: 'tope', habitat: 'sand'},
  entanglement: {speciesId: 'nursehound', habitat: 'kelp'},
} as const;
const EGG_CASES = [
  {speciesId: 'smallspotted-catshark', rotate: '-16deg'},
  {speciesId: 'thornback-ray', rotate: '8deg'},
  {speciesId: 'port-jackson-shark', rotate: '22deg'},
];

export function ProjectPicture({
  projectId,
}: {
  projectId: ProjectId;
}): ReactElement {
  const styles = useStyles();
  const {Image} = usePlatformComponents();
  if (projectId !== 'eggcase') {
    return (
      <CardPicture
        card={ANIMALS[projectId]}
        resolution="full"
        aspectRatio={ASPECT_RATIO}>
        <WaveEdge color="background" />
      </CardPicture>
    );
  }
  return (
    <View style={styles.frame}>
      {EGG_CASES.map(({speciesId, rotate}) => {
        const image = findEggCaseImage(speciesId);
        return (
          image && (
            <Image
              key={speciesId}
              source={image.full}
              contentFit="contain"
              style={[styles.eggCase, {transform: [{rotate}]}]}
            />
          )
        );
      })}
      <WaveEdge color="background" />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    aspectRatio: ASPECT_RATIO,
    backgroundColor: colors.eggCaseImageBackground,
    flexDirection: 'row',
    paddingBottom: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    width: '100%',
  },
  eggCase: {flex: 1},
}));
