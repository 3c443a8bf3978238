import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {keyImages} from '../../assets/images/key.generated';
import {getDryLengthMm} from '../../models/identification-lengths';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {SegmentedControl} from '../generic/SegmentedControl';
import {Illustration} from '../species-guide/Illustration';
import {useSizeText} from '../species-guide/use-size-text';
import {IllustratedRow} from './IllustratedRow';
import {findOptionImage} from './key-images';
import {OptionCard} from './OptionCard';
import type {OptionListProps} from './option-list-props';
import {UnknownOption} from './UnknownOption';

const THUMBNAIL_SIZE = 36;
const MAX_THUMBNAIL_PADDING = 8;

interface LengthOptionsProps extends OptionListProps {
  /** The answer to the shape question, which selects the pictures. */
  shape: string | undefined;
  isDry: boolean;
  onDryChange: (isDry: boolean) => void;
}

export function LengthOptions({
  options,
  selectedAnswer,
  onSelect,
  shape,
  isDry,
  onDryChange,
}: LengthOptionsProps): ReactElement {
  const {t} = useTranslation();
  const {formatLengthRange} = useSizeText();
  const bandImage = shape
    ? findOptionImage('shape', shape)
    : keyImages['length-band'].full;
  const adjustBound = (boundMm: number | null = null): number | null =>
    isDry && boundMm !== null ? getDryLengthMm(boundMm) : boundMm;
  return (
    <>
      <IllustratedRow
        source={
          keyImages[
            shape === 'purse' ? 'length-measure-purse' : 'length-measure'
          ].full
        }
        height={132}>
        <AppText variant="label" color="primary">
          {t('identify.length.condition')}
        </AppText>
        <SegmentedControl
          label={t('identify.length.condition')}
          options={[
            {value: false, label: t('identify.length.soaked')},
            {value: true, label: t('identify.length.dry')},
          ]}
          value={isDry}
          onChange={onDryChange}
        />
        <AppText variant="small" color="muted">
          {t(isDry ? 'identify.length.dryHint' : 'identify.length.soakedHint')}
        </AppText>
      </IllustratedRow>
      <Column
        gap="sm"
        role="radiogroup"
        aria-label={t('identify.questions.length.title')}>
        {options.map(({id, answer, lengthBand}, index) => (
          <OptionCard
            key={id}
            label={formatLengthRange(
              adjustBound(lengthBand?.minMm),
              adjustBound(lengthBand?.maxMm),
            )}
            thumbnail={
              <Illustration
                source={bandImage}
                height={THUMBNAIL_SIZE}
                width={THUMBNAIL_SIZE}
                style={{
                  padding:
                    MAX_THUMBNAIL_PADDING * (1 - index / (options.length - 1)),
                }}
              />
            }
            isSelected={shallowEqual(answer, selectedAnswer)}
            onPress={() => onSelect(answer)}
          />
        ))}
        <UnknownOption selectedAnswer={selectedAnswer} onSelect={onSelect} />
      </Column>
    </>
  );
}
