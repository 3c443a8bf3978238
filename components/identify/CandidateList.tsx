import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Candidate} from '../../models/identification';
import {Column} from '../generic/Column';
import {CandidateRow} from './CandidateRow';
import {OptionFrame} from './OptionFrame';
import {SelectedCandidate} from './SelectedCandidate';

interface CandidateListProps {
  candidates: Candidate[];
  isUncertain: boolean;
  selectedSpeciesId: string;
  onSelect: (candidate: Candidate) => void;
}

export function CandidateList({
  candidates,
  isUncertain,
  selectedSpeciesId,
  onSelect,
}: CandidateListProps): ReactElement {
  const {t} = useTranslation();
  const firstLabelKey = isUncertain
    ? 'identify.result.bestGuess'
    : 'identify.result.bestMatch';
  return (
    <Column gap="md" role="radiogroup" aria-label={t('records.fields.species')}>
      {candidates.map((candidate, index) => {
        const {speciesId, eggCase} = candidate;
        const isSelected = speciesId === selectedSpeciesId;
        const rankLabel = t(
          index === 0 ? firstLabelKey : 'identify.result.alsoPossible',
        );
        return (
          <OptionFrame
            key={speciesId}
            isSelected={isSelected}
            onPress={() => onSelect(candidate)}>
            {isSelected ? (
              <SelectedCandidate eggCase={eggCase} rankLabel={rankLabel} />
            ) : (
              <CandidateRow speciesId={speciesId} rankLabel={rankLabel} />
            )}
          </OptionFrame>
        );
      })}
    </Column>
  );
}
