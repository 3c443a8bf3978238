import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {shallowEqual} from 'react-redux';

import {createThemedStyles} from '../../stylesheets';
import {Icon} from '../generic/Icon';
import {OptionCard} from './OptionCard';
import type {OptionListProps} from './option-list-props';

interface UnknownOptionProps extends Omit<OptionListProps, 'options'> {
  /** Draws the option as a tile, to complete a row of illustrated options. */
  pictureHeight?: number;
  style?: StyleProp<ViewStyle>;
}

export function UnknownOption({
  selectedAnswer,
  onSelect,
  pictureHeight,
  style,
}: UnknownOptionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isTile = pictureHeight !== undefined;
  return (
    <OptionCard
      label={t('identify.cannotTell')}
      picture={
        isTile && (
          <View style={[styles.picture, {height: pictureHeight}]}>
            <Icon source={CircleQuestionMark} size={44} />
          </View>
        )
      }
      thumbnail={!isTile && <Icon source={CircleQuestionMark} />}
      isSelected={shallowEqual(selectedAnswer, {})}
      onPress={() => onSelect({})}
      style={style}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  picture: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    justifyContent: 'center',
  },
}));
