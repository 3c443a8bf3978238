import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LIMITS} from '../../../models/catalog';
import type {ProjectId} from '../../../models/catalog';
import type {Position} from '../../../models/geometry';
import {findRegion} from '../../../models/regions';
import {spacing} from '../../../stylesheets';
import {Chip} from '../../generic/Chip';
import {Row} from '../../generic/Row';
import {TextField} from '../../generic/TextField';
import {SpeciesField} from '../../species-guide/SpeciesField';
import {useFormController} from '../form-context';
import type {Identification} from '../routes';
import {useFormField} from '../use-form-field';
import {SegmentedField} from './SegmentedField';

const CONFIDENCE_LEVELS = ['sure', 'probable', 'unsure'] as const;

function UnlistedNameField(): ReactElement {
  const {t} = useTranslation();
  const field = useFormField('unlistedSpeciesName', {
    valueType: 'text',
    max: LIMITS.unlistedSpeciesNameMaxLength,
  });
  return (
    <View {...field.containerProps}>
      <TextField
        {...field.focusProps}
        label={t('recordForm.species.unlistedName')}
        hint={t('recordForm.species.unlistedHint')}
        autoCorrect={false}
        enterKeyHint="done"
        error={field.error}
        value={field.value}
        onChangeText={field.changeValue}
      />
    </View>
  );
}

interface SpeciesLinksProps {
  projectId: ProjectId;
  speciesId: string | null;
  position: Position | null;
}

function SpeciesLinks({
  projectId,
  speciesId,
  position,
}: SpeciesLinksProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function openGuide(): void {
    if (speciesId === null) {
      const regionId = position && findRegion(position.lat, position.lng);
      navigation.navigate('SpeciesGuide', {regionId: regionId ?? undefined});
    } else {
      navigation.navigate('SpeciesDetail', {speciesId});
    }
  }

  return (
    <Row isWrapping style={styles.links}>
      {projectId === 'eggcase' && (
        <Chip
          icon={ScanSearch}
          labelColor="primary"
          label={t('recordForm.species.identify')}
          onPress={() => navigation.navigate('IdentifyForForm', {position})}
        />
      )}
      <Chip
        icon={BookOpen}
        labelColor="primary"
        label={t('speciesGuide.title')}
        onPress={openGuide}
      />
    </Row>
  );
}

interface SpeciesFieldsProps {
  projectId: ProjectId;
  /** Applied whenever the egg case key returns with a new object. */
  identification?: Identification;
}

export function SpeciesFields({
  projectId,
  identification,
}: SpeciesFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {control, getValues, setValue} = useFormController().methods;
  const {
    value: speciesId,
    error,
    changeValue,
    containerProps,
  } = useFormField('speciesId', {valueType: 'choice'});
  const position = useWatch({control, name: 'location', exact: true});
  const [isNameOffered, setIsNameOffered] = useState(
    getValues('unlistedSpeciesName') !== '',
  );
  const appliedIdentification = useRef(identification);

  useEffect(() => {
    if (identification && identification !== appliedIdentification.current) {
      appliedIdentification.current = identification;
      setValue('speciesConfidence', identification.speciesConfidence);
      changeValue(identification.speciesId);
    }
  }, [changeValue, identification, setValue]);

  function chooseSpecies(newSpeciesId: string | null): void {
    if (newSpeciesId !== speciesId) {
      // The answer described the previous species.
      setValue('speciesConfidence', null);
    }
    changeValue(newSpeciesId);
    setIsNameOffered(true);
  }

  return (
    <>
      <View {...containerProps}>
        <SpeciesField
          projectId={projectId}
          position={position}
          error={error}
          value={speciesId}
          onChange={chooseSpecies}
        />
        <SpeciesLinks
          projectId={projectId}
          speciesId={speciesId}
          position={position}
        />
      </View>
      {speciesId === null && isNameOffered && <UnlistedNameField />}
      {(speciesId !== null || isNameOffered) && (
        <SegmentedField
          name="speciesConfidence"
          label={t('records.fields.confidence')}
          options={CONFIDENCE_LEVELS.map(value => ({
            value,
            label: t(`records.confidence.${value}`),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target extends beyond its visible shape.
  links: {marginBottom: -spacing.sm, marginTop: 2, rowGap: 0},
});
