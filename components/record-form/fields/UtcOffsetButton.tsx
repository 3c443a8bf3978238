import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getDeviceUtcOffset} from '../../../models/observed-at';
import {UTC_OFFSETS, formatUtcOffsetName} from '../../../models/utc-offsets';
import {spacing} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Chip} from '../../generic/Chip';
import {Icon} from '../../generic/Icon';
import {Row} from '../../generic/Row';
import {Sheet} from '../../generic/Sheet';
import {Touchable} from '../../generic/Touchable';

interface UtcOffsetButtonProps {
  /** In minutes. */
  value: number;
  onChange: (utcOffsetMinutes: number) => void;
}

/** Sits opposite a field's label. */
export function UtcOffsetButton({
  value,
  onChange,
}: UtcOffsetButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('recordForm.time.zone');
  return (
    <>
      <Touchable
        aria-label={`${title}: ${formatUtcOffsetName(value)}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}>
        <Row gap="xs">
          <AppText variant="small" color="muted">
            {formatUtcOffsetName(value)}
          </AppText>
          <Icon source={ChevronDown} size={14} color="muted" />
        </Row>
      </Touchable>
      <Sheet
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <AppText color="muted">
          {t('recordForm.time.zoneHint', {
            offset: formatUtcOffsetName(getDeviceUtcOffset(Date.now())),
          })}
        </AppText>
        <Row
          role="radiogroup"
          aria-label={title}
          isWrapping
          style={styles.options}>
          {UTC_OFFSETS.map(offset => (
            <View key={offset} style={styles.option}>
              <Chip
                label={formatUtcOffsetName(offset).replace('UTC', '')}
                accessibilityLabel={formatUtcOffsetName(offset)}
                isSelected={offset === value}
                onPress={() => {
                  onChange(offset);
                  setIsSheetVisible(false);
                }}
              />
            </View>
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The target grows upwards into the gap between fields, and adds no height to the label.
  button: {
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    paddingTop: spacing.xxl,
    position: 'absolute',
    right: 0,
    top: -spacing.xxl,
  },
  options: {rowGap: 0},
  option: {flexGrow: 1, minWidth: '23%'},
});
