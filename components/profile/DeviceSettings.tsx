import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Language} from '../../models/api-types';
import {LANGUAGES} from '../../models/settings';
import type {UnitSystem} from '../../models/settings';
import {getDisplayUnit} from '../../models/units';
import type {MetricUnit} from '../../models/units';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {Divider} from '../generic/Divider';
import {LinkRow} from '../generic/LinkRow';
import {OptionSheet} from '../generic/OptionSheet';
import type {RadioListProps} from '../generic/RadioList';

const UNIT_SYSTEMS: UnitSystem[] = ['metric', 'imperial'];
const EXAMPLE_UNITS: MetricUnit[] = ['cm', 'kg', 'km'];

// Not translated: a user must recognise their language whichever one is active.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  nl: 'Nederlands',
  de: 'Deutsch',
};

function OptionRow<Value>(listProps: RadioListProps<Value>): ReactElement {
  const {label, options, value} = listProps;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <LinkRow
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...listProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function DeviceSettings(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {units, languageOverride} = useAppSelector(selectSettings);
  return (
    <>
      <OptionRow
        label={t('profile.units.title')}
        options={UNIT_SYSTEMS.map(value => ({
          value,
          label: t(`profile.units.${value}`),
          description: EXAMPLE_UNITS.map(unit =>
            getDisplayUnit(unit, value),
          ).join(', '),
        }))}
        value={units}
        onChange={value => settings.updateSettings({units: value})}
      />
      <Divider />
      <OptionRow<Language | null>
        label={t('profile.language.title')}
        options={[
          {value: null, label: t('profile.language.device')},
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={languageOverride}
        onChange={value => settings.updateSettings({languageOverride: value})}
      />
    </>
  );
}
