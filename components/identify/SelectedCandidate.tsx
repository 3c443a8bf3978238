import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getSpecies} from '../../models/catalog';
import type {EggCase} from '../../models/identification-characters';
import {
  MAX_COMPACT_FONT_SCALE,
  createThemedStyles,
  spacing,
} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {PictureLabel} from '../generic/PictureLabel';
import {Row} from '../generic/Row';
import {SelectionMark} from '../generic/SelectionMark';
import {EggCaseSummary} from '../species-guide/EggCaseSummary';
import {Illustration} from '../species-guide/Illustration';
import {
  findAdultImage,
  findEggCaseImage,
} from '../species-guide/species-images';
import {useSpeciesName} from '../species-guide/use-species-name';

const PICTURE_HEIGHT = 140;
const CAPTION_PROPS = {
  variant: 'caption',
  color: 'onAccent',
  isCentered: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

interface SelectedCandidateProps {
  eggCase: EggCase;
  rankLabel: string;
}

export function SelectedCandidate({
  eggCase,
  rankLabel,
}: SelectedCandidateProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const getSpeciesName = useSpeciesName();
  const {speciesId} = eggCase;
  return (
    <>
      <View style={styles.pictures}>
        <Row isJustified style={styles.header}>
          <PictureLabel label={rankLabel} />
          <SelectionMark isSelected />
        </Row>
        <View style={styles.figures}>
          <View style={styles.eggCase}>
            <Illustration
              source={findEggCaseImage(speciesId)?.full}
              height={PICTURE_HEIGHT}
              style={styles.illustration}
            />
            <AppText {...CAPTION_PROPS}>
              {t('speciesGuide.eggCase.title')}
            </AppText>
          </View>
          <View style={styles.adult}>
            <Illustration
              source={findAdultImage(speciesId)?.full}
              height={PICTURE_HEIGHT}
              style={styles.illustration}
            />
            <AppText {...CAPTION_PROPS}>{t('speciesGuide.adult')}</AppText>
          </View>
        </View>
      </View>
      <Column gap="sm" style={styles.text}>
        <Row isWrapping style={styles.names}>
          <AppText variant="headline">{getSpeciesName(speciesId)}</AppText>
          <AppText font="italic" color="muted">
            {getSpecies(speciesId).scientificName}
          </AppText>
        </Row>
        <EggCaseSummary eggCase={eggCase} />
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pictures: {
    backgroundColor: colors.eggCaseImageBackground,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: {paddingRight: spacing.sm},
  figures: {flexDirection: 'row'},
  eggCase: {flex: 3},
  adult: {flex: 4},
  illustration: {paddingTop: 0},
  text: {padding: spacing.lg, paddingTop: spacing.md},
  names: {alignItems: 'baseline', rowGap: 0},
}));
