import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RegionId} from '../../models/catalog';
import type {IdKeyNode} from '../../models/identification-key';
import {ButtonRow} from '../generic/ButtonRow';
import {Chip} from '../generic/Chip';
import {Column} from '../generic/Column';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useRegionName} from '../species-guide/use-region-name';
import {CharacterOptions} from './CharacterOptions';
import {HelpLinks} from './HelpLinks';
import {KeyProgress} from './KeyProgress';
import {LengthOptions} from './LengthOptions';
import {PartialKeyNotice} from './PartialKeyNotice';
import {Question} from './Question';
import type {KeySteps} from './use-key-steps';

interface QuestionStepProps {
  regionId: RegionId;
  node: IdKeyNode;
  keySteps: KeySteps;
  onChangeRegion: () => void;
}

export function QuestionStep({
  regionId,
  node,
  keySteps,
  onChangeRegion,
}: QuestionStepProps): ReactElement {
  const {t} = useTranslation();
  const regionName = useRegionName()(regionId);
  const {question, options} = node;
  const {steps, selectedAnswer} = keySteps;
  const isFirstStep = steps.length === 0;
  const optionListProps = {
    options,
    selectedAnswer,
    onSelect: keySteps.selectAnswer,
  };
  const footer = (
    <ButtonRow
      secondary={{
        label: t('common.back'),
        onPress: isFirstStep ? onChangeRegion : keySteps.undoStep,
      }}
      primary={{
        label: t('identify.next'),
        variant: selectedAnswer === null ? 'tonal' : 'accent',
        isDisabled: selectedAnswer === null,
        onPress: () => keySteps.commitAnswer(question),
      }}
    />
  );
  return (
    <Screen footer={footer}>
      <Column gap="sm">
        <ScreenTitle title={t('identify.title')}>
          <Chip
            icon={MapPin}
            label={regionName}
            labelColor="primary"
            accessibilityLabel={t('identify.region.change', {name: regionName})}
            hasMenu
            onPress={onChangeRegion}
          />
        </ScreenTitle>
        <KeyProgress node={node} stepIndex={steps.length} />
      </Column>
      <Question
        title={t(`identify.questions.${question}.title`)}
        hint={t(`identify.questions.${question}.hint`)}>
        {question === 'length' ? (
          <LengthOptions
            {...optionListProps}
            shape={steps[0]?.answer.shape}
            isDry={keySteps.isDry}
            onDryChange={keySteps.setIsDry}
          />
        ) : (
          <CharacterOptions {...optionListProps} character={question} />
        )}
      </Question>
      {isFirstStep && <PartialKeyNotice regionId={regionId} />}
      {isFirstStep && <HelpLinks regionId={regionId} />}
    </Screen>
  );
}
