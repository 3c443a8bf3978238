import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {createThemedStyles, radii} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';

const APPEARANCES = {
  header: {color: 'navigationBackground', iconSize: 20, textVariant: 'name'},
  profile: {color: 'primary', iconSize: 30, textVariant: 'title'},
} as const;

/** The current user's initial, or a figure when nobody is signed in. */
export function Avatar({
  variant,
}: {
  variant: keyof typeof APPEARANCES;
}): ReactElement {
  const styles = useStyles();
  const [initial] = Array.from(useAppSelector(selectUser)?.alias ?? '');
  const {color, iconSize, textVariant} = APPEARANCES[variant];
  return (
    <View aria-hidden style={[styles.circle, styles[variant]]}>
      {initial ? (
        <AppText variant={textVariant} color={color} allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon source={UserRound} size={iconSize} color={color} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tints}) => ({
  circle: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
  },
  header: {backgroundColor: colors.onNavigation, height: 34, width: 34},
  profile: {backgroundColor: tints.primary, height: 60, width: 60},
}));
