import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';

import {
  MIN_TARGET_SIZE,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../stylesheets';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {useInputStyles} from './use-input-styles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  return (
    <Row style={styles.field}>
      <Icon source={Search} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[inputStyles.text, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    backgroundColor: colors.surface,
    borderRadius: radii.round,
    paddingLeft: spacing.lg,
  },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
  },
}));
