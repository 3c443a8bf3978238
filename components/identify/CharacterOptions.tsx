import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import type {Character} from '../../models/identification-characters';
import {spacing} from '../../stylesheets';
import {useIsCompact} from '../generic/use-is-compact';
import {Illustration} from '../species-guide/Illustration';
import {findOptionImage} from './key-images';
import {OptionCard} from './OptionCard';
import type {OptionListProps} from './option-list-props';
import {UnknownOption} from './UnknownOption';

const LARGE_PICTURE_HEIGHT = 204;
const PICTURE_HEIGHT = 106;

export function CharacterOptions({
  character,
  options,
  selectedAnswer,
  onSelect,
}: OptionListProps & {character: Character}): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const pictureHeight =
    options.length === 2 || isCompact ? LARGE_PICTURE_HEIGHT : PICTURE_HEIGHT;
  const cellStyle = isCompact ? styles.fullWidthCell : styles.cell;
  const hasEmptyCell = !isCompact && options.length % 2 === 1;
  return (
    <View
      role="radiogroup"
      aria-label={t(`identify.questions.${character}.title`)}
      style={styles.grid}>
      {options.map(({id, answer}) => (
        <OptionCard
          key={id}
          label={t(`identify.options.${character}.${id}.label`, {
            defaultValue: id,
          })}
          description={t(`identify.options.${character}.${id}.description`, {
            defaultValue: '',
          })}
          picture={
            <Illustration
              source={findOptionImage(character, id)}
              height={pictureHeight}
              style={styles.picture}
            />
          }
          isSelected={shallowEqual(answer, selectedAnswer)}
          onPress={() => onSelect(answer)}
          style={cellStyle}
        />
      ))}
      <UnknownOption
        selectedAnswer={selectedAnswer}
        onSelect={onSelect}
        pictureHeight={hasEmptyCell ? pictureHeight : undefined}
        style={cellStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexBasis: '40%', flexGrow: 1},
  fullWidthCell: {width: '100%'},
  picture: {borderRadius: 0},
});
