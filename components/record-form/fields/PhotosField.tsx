import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LIMITS} from '../../../models/catalog';
import type {PhotoSource} from '../../../models/photo';
import type {PhotoImportResult} from '../../../services/photo-service';
import {spacing} from '../../../stylesheets';
import {Banner} from '../../generic/Banner';
import {Field} from '../../generic/Field';
import {PhotoViewer} from '../../generic/PhotoViewer';
import {useConfirmation} from '../../generic/use-confirmation';
import {useIsCompact} from '../../generic/use-is-compact';
import {useFormController} from '../form-context';
import {useFormField} from '../use-form-field';
import {AddPhotoTile, PhotoTile} from './PhotoTiles';
import {SettingsButton} from './SettingsButton';
import {usePhotoImport} from './use-photo-import';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

function ImportFailureBanner({
  result,
}: {
  result: PhotoImportResult;
}): ReactElement | null {
  const {t} = useTranslation();
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status === 'imported') {
    return result.failedCount === 0 ? null : (
      <Banner
        isAnnounced
        icon={CircleAlert}
        message={t('recordForm.photos.failed', {count: result.failedCount})}
      />
    );
  }
  return (
    <Banner
      isAnnounced
      icon={CircleAlert}
      message={t(`recordForm.photos.${result.status}`)}>
      {result.status === 'permission_denied' && <SettingsButton />}
    </Banner>
  );
}

export function PhotosField(): ReactElement {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const {getValues} = useFormController().methods;
  const max = LIMITS.maxPhotoCount;
  const {
    value: photos,
    error,
    changeValue,
    containerProps,
  } = useFormField('photos', {valueType: 'photo', max});
  const {activeSource, lastResult, addPhotos} = usePhotoImport(changeValue);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const cellStyle = [styles.cell, useIsCompact() && styles.wideCell];

  async function removePhoto(photoId: string): Promise<void> {
    if (
      await requestConfirmation(
        t('recordForm.photos.removal', {returnObjects: true}),
      )
    ) {
      changeValue(getValues('photos').filter(({id}) => id !== photoId));
    }
  }

  return (
    <View {...containerProps} style={styles.container}>
      <Field
        label={t('records.fields.photos')}
        caption={t('recordForm.usage', {used: photos.length, max})}
        error={error}>
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={cellStyle}>
              <PhotoTile
                photo={photo}
                number={index + 1}
                total={photos.length}
                onOpen={() => setViewedIndex(index)}
                onRemove={() => removePhoto(photo.id)}
              />
            </View>
          ))}
          {photos.length < max &&
            PHOTO_SOURCES.map(source => (
              <View
                key={source}
                style={[cellStyle, photos.length === 0 && styles.wideCell]}>
                <AddPhotoTile
                  source={source}
                  isBusy={source === activeSource}
                  onPress={() => addPhotos(source)}
                />
              </View>
            ))}
        </View>
      </Field>
      {lastResult && <ImportFailureBanner result={lastResult} />}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs, width: '25%'},
  wideCell: {width: '50%'},
});
