import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {SelectionMark} from '../generic/SelectionMark';
import {useIsNarrow} from '../generic/use-is-narrow';
import {SpeciesThumbnail} from '../species-guide/SpeciesThumbnail';
import {useSpeciesName} from '../species-guide/use-species-name';

const THUMBNAIL_SIZE = 52;

interface CandidateRowProps {
  speciesId: string;
  rankLabel: string;
}

export function CandidateRow({
  speciesId,
  rankLabel,
}: CandidateRowProps): ReactElement {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const isNarrow = useIsNarrow();
  return (
    <Column gap="xs" style={styles.container}>
      <Row>
        <SpeciesThumbnail
          speciesId={speciesId}
          projectId="eggcase"
          size={THUMBNAIL_SIZE}
        />
        {!isNarrow && (
          <SpeciesThumbnail speciesId={speciesId} size={THUMBNAIL_SIZE} />
        )}
        <Column isFlexible>
          <AppText variant="caption" color="primary">
            {rankLabel}
          </AppText>
          <AppText variant="name">{getSpeciesName(speciesId)}</AppText>
        </Column>
        <SelectionMark isSelected={false} />
      </Row>
      <AppText variant="small" color="muted">
        {t(`eggCases.${speciesId}.distinction`, {defaultValue: ''})}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
});
