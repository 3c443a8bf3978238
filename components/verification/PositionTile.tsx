import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {FindRecord} from '../../models/api-types';
import {formatCoordinates} from '../../models/formatters';
import {createViewport} from '../../models/viewport';
import {spacing, useTheme} from '../../stylesheets';
import {AppMap} from '../generic/AppMap';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {MapOverlay} from '../generic/MapOverlay';
import {createPinAppearance} from '../generic/MapPin';
import {MapPreview} from '../generic/MapPreview';
import {Sheet} from '../generic/Sheet';
import {Touchable} from '../generic/Touchable';

const MAP_SPAN_KM = 2;

function PositionMap({record}: {record: FindRecord}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {accuracyM, lat, lng, projectId} = record;
  const position = {lat, lng};
  const [viewport] = useState(() => createViewport(position, MAP_SPAN_KM));

  return (
    <View style={styles.map}>
      <AppMap
        viewport={viewport}
        markers={[
          {
            id: record.id,
            position,
            accessibilityLabel: t('map.pin'),
            ...createPinAppearance(projectId),
          },
        ]}
        circle={
          accuracyM === null
            ? undefined
            : {center: position, radiusM: accuracyM, color: colors[projectId]}
        }
        isInteractive
        accessibilityLabel={t('map.label')}
      />
      <MapOverlay>
        <AppText variant="label" selectable>
          {formatCoordinates(position)}
        </AppText>
      </MapOverlay>
    </View>
  );
}

/** A small map that opens an interactive one with the accuracy circle. */
export function PositionTile({record}: {record: FindRecord}): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Column isFlexible>
      <Touchable
        aria-label={t('verification.record.openMap')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.tile}>
        <MapPreview
          position={record}
          projectId={record.projectId}
          style={styles.preview}
        />
      </Touchable>
      <Sheet
        title={t('verification.record.exactPosition')}
        isVisible={isSheetVisible}
        isFullHeight
        onClose={() => setIsSheetVisible(false)}>
        <PositionMap record={record} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, overflow: 'hidden'},
  // The pin stands above the map's centre, so the map extends below the tile to centre it.
  preview: {
    borderRadius: 0,
    flex: 1,
    marginBottom: -spacing.xxxl,
    minHeight: 0,
    pointerEvents: 'none',
  },
  map: {alignItems: 'flex-start', flex: 1, padding: spacing.md},
});
