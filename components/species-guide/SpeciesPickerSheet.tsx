import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import type {Position} from '../../models/geometry';
import {findRegion} from '../../models/regions';
import {createThemedStyles, spacing} from '../../stylesheets';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {IconButton} from '../generic/IconButton';
import {RadioList} from '../generic/RadioList';
import {Row} from '../generic/Row';
import {SelectionMark} from '../generic/SelectionMark';
import {Sheet} from '../generic/Sheet';
import type {SheetProps} from '../generic/Sheet';
import {SpeciesDetails} from './SpeciesDetails';
import {SpeciesList} from './SpeciesList';
import {SpeciesRow} from './SpeciesRow';
import {useSpeciesName} from './use-species-name';

export interface SpeciesPickerProps {
  value: string | null;
  onChange: (speciesId: string | null) => void;
  /** Omit to list all species. */
  projectId?: ProjectId;
  /** Species of this position's region come first; without it, those of the home region. */
  position?: Position | null;
  /** The label of the null option. Defaults to "Unknown or not listed". */
  nullLabel?: string;
}

interface DetailProps {
  detailSpeciesId: string | null;
  onDetailChange: (speciesId: string | null) => void;
}

function SpeciesPicker({
  value,
  onChange,
  projectId,
  position,
  nullLabel,
  detailSpeciesId,
  onDetailChange,
}: SpeciesPickerProps & DetailProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const getSpeciesName = useSpeciesName();
  const nullOption = {
    value: null,
    label: nullLabel ?? t('speciesGuide.unknown'),
  };

  function renderSpecies(speciesId: string): ReactElement {
    return (
      <Row gap="xs">
        <Column isFlexible>
          <SpeciesRow
            speciesId={speciesId}
            projectId={projectId}
            accessory={speciesId === value && <SelectionMark isSelected />}
            onPress={onChange}
          />
        </Column>
        <IconButton
          icon={Info}
          label={t('speciesGuide.about', {name: getSpeciesName(speciesId)})}
          onPress={() => {
            Keyboard.dismiss();
            onDetailChange(speciesId);
          }}
        />
      </Row>
    );
  }

  // The details cover the list, which keeps its query and scroll position.
  return (
    <>
      <Column isFlexible aria-hidden={detailSpeciesId !== null}>
        <SpeciesList
          projectId={projectId}
          regionId={
            position ? findRegion(position.lat, position.lng) : undefined
          }
          header={
            <RadioList<string | null>
              label={t('records.fields.species')}
              options={[nullOption]}
              value={value}
              onChange={onChange}
            />
          }
          renderSpecies={renderSpecies}
        />
      </Column>
      {detailSpeciesId !== null && (
        <View style={[StyleSheet.absoluteFill, styles.details]}>
          <ScrollView
            key={detailSpeciesId}
            contentContainerStyle={styles.padded}>
            <SpeciesDetails
              speciesId={detailSpeciesId}
              onOpenSpecies={onDetailChange}
            />
          </ScrollView>
          <View style={styles.padded}>
            <ButtonRow
              secondary={{
                label: t('common.back'),
                onPress: () => onDetailChange(null),
              }}
              primary={{
                label: t('speciesGuide.choose'),
                onPress: () => onChange(detailSpeciesId),
              }}
            />
          </View>
        </View>
      )}
    </>
  );
}

type SpeciesPickerSheetProps = SpeciesPickerProps &
  Pick<SheetProps, 'isVisible' | 'onClose' | 'onHidden'>;

/** A searchable species list that closes on selection. */
export function SpeciesPickerSheet({
  isVisible,
  onClose,
  onHidden,
  onChange,
  ...pickerProps
}: SpeciesPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const [detailSpeciesId, setDetailSpeciesId] = useState<string | null>(null);
  const closeDetails = (): void => setDetailSpeciesId(null);
  return (
    <Sheet
      title={t('records.fields.species')}
      isVisible={isVisible}
      onClose={onClose}
      onBack={detailSpeciesId === null ? onClose : closeDetails}
      onHidden={() => {
        closeDetails();
        onHidden?.();
      }}
      isFullHeight>
      <SpeciesPicker
        {...pickerProps}
        detailSpeciesId={detailSpeciesId}
        onDetailChange={setDetailSpeciesId}
        onChange={speciesId => {
          onChange(speciesId);
          onClose();
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  details: {backgroundColor: colors.background},
  padded: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
}));
