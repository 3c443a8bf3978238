import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {habitatImages} from '../../assets/images/habitats.generated';
import type {Card} from '../../models/catalog';
import {createThemedStyles, useTheme} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';
import {findAdultImage} from '../species-guide/species-images';
import {WaveEdge} from './WaveEdge';

interface CardPictureProps {
  card: Pick<Card, 'speciesId' | 'habitat'>;
  resolution: 'small' | 'full';
  aspectRatio: number;
  isLocked?: boolean;
  /** Laid over the picture. */
  children: ReactNode;
}

export function CardPicture({
  card,
  resolution,
  aspectRatio,
  isLocked = false,
  children,
}: CardPictureProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {Image} = usePlatformComponents();
  const adultImage = findAdultImage(card.speciesId);
  return (
    <View style={[styles.frame, {aspectRatio}]}>
      {isLocked ? (
        <WaveEdge color="divider" />
      ) : (
        <Image
          source={habitatImages[card.habitat][resolution]}
          contentFit="cover"
          contentPosition="bottom"
          style={StyleSheet.absoluteFill}
        />
      )}
      {adultImage && (
        <Image
          source={adultImage[resolution]}
          contentFit="contain"
          tintColor={isLocked ? colors.silhouette : undefined}
          style={styles.adult}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {backgroundColor: colors.surface, overflow: 'hidden', width: '100%'},
  adult: {
    height: '80%',
    left: '5%',
    position: 'absolute',
    top: '11%',
    width: '90%',
  },
}));
