import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {SelectionMark} from '../generic/SelectionMark';
import {SpeciesThumbnail} from '../species-guide/SpeciesThumbnail';
import {useSpeciesName} from '../species-guide/use-species-name';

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
  return (
    <Row gap="md" style={styles.row}>
      <SpeciesThumbnail speciesId={speciesId} projectId="eggcase" size={68} />
      <Column isFlexible>
        <AppText variant="caption" color="primary">
          {rankLabel}
        </AppText>
        <AppText variant="name">{getSpeciesName(speciesId)}</AppText>
        <AppText variant="small" color="muted">
          {t(`eggCases.${speciesId}.distinction`, {defaultValue: ''})}
        </AppText>
      </Column>
      <SelectionMark isSelected={false} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {padding: spacing.sm, paddingRight: spacing.md},
});
