import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, useTheme} from '../../stylesheets';
import type {Tone} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconSource} from './Icon';
import {Row} from './Row';

interface IconTextProps {
  icon: IconSource;
  text: string;
  tone?: Tone;
}

/** A fact or piece of advice beside an icon in a tinted circle. */
export function IconText({
  icon,
  text,
  tone = 'primary',
}: IconTextProps): ReactElement {
  const {tints} = useTheme();
  return (
    <Row gap="md">
      <View style={[styles.circle, {backgroundColor: tints[tone]}]}>
        <Icon source={icon} color={tone} />
      </View>
      <AppText>{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.round,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
