import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useImperativeHandle, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {ProjectId} from '../../../models/catalog';
import {formatCoordinates} from '../../../models/formatters';
import type {Position} from '../../../models/geometry';
import {confirmLocation, createUserLocation} from '../../../models/location';
import type {FormLocation} from '../../../models/location';
import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Button} from '../../generic/Button';
import {Column} from '../../generic/Column';
import {Field} from '../../generic/Field';
import {IconButton} from '../../generic/IconButton';
import {LeadingIcon} from '../../generic/LeadingIcon';
import {MapOverlay} from '../../generic/MapOverlay';
import {MapPreview} from '../../generic/MapPreview';
import {Panel} from '../../generic/Panel';
import {PinMapSheet} from '../../generic/PinMapSheet';
import {Row} from '../../generic/Row';
import {Touchable} from '../../generic/Touchable';
import {useFormatters} from '../../generic/use-formatters';
import {useInputStyles} from '../../generic/use-input-styles';
import {useFormField} from '../use-form-field';
import {SettingsButton} from './SettingsButton';
import {useGpsLocation} from './use-gps-location';
import type {GpsStatus} from './use-gps-location';

function useLocationCaption(location: FormLocation | null): string | undefined {
  const {t} = useTranslation();
  const {formatMeasurement} = useFormatters();
  if (location === null) {
    return undefined;
  }
  const coordinates = formatCoordinates(location);
  return location.accuracyM === null
    ? coordinates
    : t('recordForm.location.accuracy', {
        coordinates,
        distance: formatMeasurement(location.accuracyM, 'm', 0),
      });
}

function GpsStatusText({status}: {status: GpsStatus}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (status === 'idle') {
    return null;
  }
  return (
    <Row gap="md" role="status">
      {status === 'searching' ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <LeadingIcon source={LocateOff} color="warning" />
      )}
      <Column isFlexible>
        <AppText variant="small">{t(`recordForm.location.${status}`)}</AppText>
        {status === 'permission_denied' && <SettingsButton />}
      </Column>
    </Row>
  );
}

interface LocationPreviewProps {
  position: Position;
  projectId: ProjectId;
  onOpenMap: () => void;
  onRequestFix: () => void;
}

function LocationPreview({
  position,
  projectId,
  onOpenMap,
  onRequestFix,
}: LocationPreviewProps): ReactElement {
  const {t} = useTranslation();
  return (
    <MapPreview position={position} projectId={projectId}>
      <Touchable
        onPress={onOpenMap}
        style={[StyleSheet.absoluteFill, styles.mapButton]}>
        <MapOverlay style={styles.mapHint}>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('recordForm.location.adjust')}
          </AppText>
        </MapOverlay>
      </Touchable>
      <IconButton
        isFloating
        icon={LocateFixed}
        label={t('recordForm.location.useGps')}
        onPress={onRequestFix}
        style={styles.gpsButton}
      />
    </MapPreview>
  );
}

export function LocationField({
  projectId,
}: {
  projectId: ProjectId;
}): ReactElement {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const field = useFormField('location', {valueType: 'location'});
  const caption = useLocationCaption(field.value);
  const [isMapVisible, setIsMapVisible] = useState(false);
  // A snapshot, because GPS can refine the field while the map is open.
  const [mapLocation, setMapLocation] = useState(field.value);
  const gps = useGpsLocation(field, openMap);

  function openMap(): void {
    setMapLocation(field.value);
    setIsMapVisible(true);
  }

  function placePin(position: Position): void {
    gps.stopWatching();
    field.changeValue(
      position === mapLocation
        ? confirmLocation(mapLocation)
        : createUserLocation(position),
    );
  }

  useImperativeHandle(field.focusRef, () => ({focus: openMap}));
  return (
    <View {...field.containerProps}>
      <Field
        label={t('records.fields.location')}
        caption={caption}
        error={field.error}>
        {field.value ? (
          <>
            <LocationPreview
              position={field.value}
              projectId={projectId}
              onOpenMap={openMap}
              onRequestFix={gps.requestFix}
            />
            <GpsStatusText status={gps.status} />
          </>
        ) : (
          <Panel
            style={[styles.panel, Boolean(field.error) && inputStyles.invalid]}>
            <GpsStatusText status={gps.status} />
            <Row>
              <Button
                variant="outline"
                icon={MapPin}
                label={t('recordForm.location.place')}
                onPress={openMap}
                style={styles.placeButton}
              />
              {gps.status !== 'searching' && (
                <IconButton
                  icon={LocateFixed}
                  label={t('recordForm.location.useGps')}
                  onPress={gps.requestFix}
                />
              )}
            </Row>
          </Panel>
        )}
      </Field>
      <PinMapSheet
        projectId={projectId}
        initialPosition={mapLocation}
        isVisible={isMapVisible}
        onConfirm={placePin}
        onClose={() => setIsMapVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: radii.input, justifyContent: 'center', minHeight: 132},
  placeButton: {flex: 1},
  mapButton: {
    alignItems: 'flex-start',
    padding: spacing.sm,
  },
  // Stays clear of the pin in the centre.
  mapHint: {maxWidth: '43%'},
  gpsButton: {bottom: spacing.sm, position: 'absolute', right: spacing.sm},
});
