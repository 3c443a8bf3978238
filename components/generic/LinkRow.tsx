import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconSource} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface LinkRowProps {
  label: string;
  value?: string;
  icon?: IconSource;
  onPress: () => void;
}

/** A settings row that opens a screen or sheet. */
export function LinkRow({
  label,
  value,
  icon,
  onPress,
}: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {icon && <Icon source={icon} />}
      <Row isJustified isWrapping style={styles.text}>
        <AppText>{label}</AppText>
        {value ? <AppText color="muted">{value}</AppText> : null}
      </Row>
      <Icon source={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});
