import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import {getSpecies} from '../../models/catalog';
import type {Card} from '../../models/catalog';
import {
  MAX_COMPACT_FONT_SCALE,
  OVERLAY_SHADOW,
  ThemeContext,
  lightTheme,
  radii,
  spacing,
} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {PictureLabel} from '../generic/PictureLabel';
import {useEntranceAnimation} from '../generic/use-entrance-animation';
import {useReducedMotion} from '../generic/use-reduced-motion';
import {useSpeciesName} from '../species-guide/use-species-name';
import {formatCardNumber} from './card-number';
import {CardPicture} from './CardPicture';

const FLIP_DURATION_MS = 600;
const TEXT_PROPS = {
  isCentered: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
};

interface RevealedCardProps {
  card: Card;
  width: number;
}

/** Flips into view when it mounts. The card is white in both themes. */
export function RevealedCard({card, width}: RevealedCardProps): ReactElement {
  const getSpeciesName = useSpeciesName();
  const progress = useEntranceAnimation(FLIP_DURATION_MS);
  const inputRange = [0, 1];
  const animatedStyle = useReducedMotion()
    ? {opacity: progress, transform: [{rotate: '-3deg'}]}
    : {
        transform: [
          {perspective: 1000},
          {
            rotateY: progress.interpolate({
              inputRange,
              outputRange: ['90deg', '0deg'],
            }),
          },
          {
            rotate: progress.interpolate({
              inputRange,
              outputRange: ['0deg', '-3deg'],
            }),
          },
          {scale: progress.interpolate({inputRange, outputRange: [0.8, 1]})},
        ],
      };
  return (
    <ThemeContext value={lightTheme}>
      <View style={{width}}>
        <View style={[StyleSheet.absoluteFill, styles.rearCard]} />
        {/* Without its own layer, iOS draws half of a rotating view behind its siblings. */}
        <View collapsable={false}>
          <Animated.View style={[styles.card, animatedStyle]}>
            <View style={styles.picture}>
              <CardPicture card={card} resolution="full" aspectRatio={0.95}>
                <PictureLabel label={formatCardNumber(card)} />
              </CardPicture>
            </View>
            <View style={styles.names}>
              <AppText {...TEXT_PROPS} variant="section" font="extraBold">
                {getSpeciesName(card.speciesId)}
              </AppText>
              <AppText
                {...TEXT_PROPS}
                variant="small"
                font="italic"
                color="muted">
                {getSpecies(card.speciesId).scientificName}
              </AppText>
            </View>
          </Animated.View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  rearCard: {
    backgroundColor: lightTheme.colors.background,
    borderRadius: radii.panel,
    opacity: 0.14,
    transform: [{rotate: '5deg'}],
  },
  card: {
    backgroundColor: lightTheme.colors.background,
    borderRadius: radii.panel,
    boxShadow: OVERLAY_SHADOW,
    padding: spacing.sm,
  },
  picture: {borderRadius: radii.input, overflow: 'hidden'},
  names: {paddingBottom: spacing.xs, paddingTop: spacing.md},
});
