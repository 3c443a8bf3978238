import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {IdKeyNode} from '../../models/identification-key';
import {createThemedStyles, radii} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';

interface KeyProgressProps {
  node: IdKeyNode;
  stepIndex: number;
}

export function KeyProgress({node, stepIndex}: KeyProgressProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const total = stepIndex + node.remainingQuestionCount;
  return (
    <Column gap="sm">
      <Row gap="xs">
        {Array.from({length: total}, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.activeSegment]}
          />
        ))}
      </Row>
      <Row isJustified isWrapping>
        <AppText variant="label" color="primary">
          {t('identify.progress', {number: stepIndex + 1, total})}
        </AppText>
        <AppText variant="small" color="muted">
          {t(
            stepIndex === 0 ? 'identify.speciesCount' : 'identify.matchCount',
            {count: node.matchCount},
          )}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  segment: {
    backgroundColor: colors.divider,
    borderRadius: radii.round,
    flex: 1,
    height: 6,
  },
  activeSegment: {backgroundColor: colors.primary},
}));
