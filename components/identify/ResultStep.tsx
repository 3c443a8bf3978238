import {useNavigation} from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RegionId} from '../../models/catalog';
import {getRegionEggCases} from '../../models/identification-characters';
import {getKeyConfidence, getKeyResult} from '../../models/identification-key';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useAnnouncement} from '../generic/use-announcement';
import type {Identification} from '../record-form/routes';
import {SimilarEggCases} from '../species-guide/SimilarEggCases';
import {CandidateList} from './CandidateList';
import {HelpLinks} from './HelpLinks';
import {PartialKeyNotice} from './PartialKeyNotice';
import {createUnidentified} from './unidentified';
import type {KeySteps} from './use-key-steps';

interface ResultStepProps {
  regionId: RegionId;
  keySteps: KeySteps;
  onRecord: (identification: Identification) => void;
}

export function ResultStep({
  regionId,
  keySteps: {steps, undoStep, resetSteps},
  onRecord,
}: ResultStepProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {candidates, matchCount, isUncertain} = getKeyResult(regionId, steps);
  const [{speciesId, eggCase}, setCandidate] = useState(candidates[0]);
  const title = isUncertain
    ? t('identify.result.uncertainTitle', {total: candidates.length})
    : t('identify.result.title', {count: candidates.length});
  useAnnouncement(title);

  const similarSpeciesIds = getRegionEggCases(regionId)
    .map(regionEggCase => regionEggCase.speciesId)
    .filter(id => eggCase.similarSpeciesIds.includes(id))
    .filter(id => candidates.every(candidate => candidate.speciesId !== id));
  const speciesConfidence = getKeyConfidence(regionId, steps, speciesId);
  const recordUnidentified = (): void => onRecord(createUnidentified());
  const footer = (
    <ButtonRow
      secondary={{
        label: t('identify.result.unsure'),
        onPress: recordUnidentified,
      }}
      primary={{
        label: t('identify.result.record'),
        onPress: () => onRecord({speciesId, speciesConfidence}),
      }}
    />
  );
  return (
    <Screen onBack={undoStep} footer={footer}>
      <Column gap="sm">
        <ScreenTitle title={title}>
          <Button
            variant="text"
            icon={RotateCcw}
            label={t('identify.result.startAgain')}
            onPress={resetSteps}
          />
        </ScreenTitle>

        <CandidateList
          candidates={candidates}
          isUncertain={isUncertain}
          selectedSpeciesId={speciesId}
          onSelect={setCandidate}
        />
      </Column>
      {isUncertain && (
        <Banner
          icon={CircleQuestionMark}
          message={t('identify.result.uncertain', {total: matchCount})}
        />
      )}
      <PartialKeyNotice regionId={regionId} />
      <Button
        variant="tonal"
        label={t('identify.result.noneOfThese')}
        onPress={recordUnidentified}
      />
      <SimilarEggCases
        speciesIds={similarSpeciesIds}
        onOpenSpecies={id =>
          navigation.navigate('SpeciesDetail', {speciesId: id})
        }
      />
      <HelpLinks regionId={regionId} />
    </Screen>
  );
}
