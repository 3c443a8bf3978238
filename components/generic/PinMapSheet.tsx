import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import {parseCoordinates} from '../../models/coordinates';
import {formatCoordinates} from '../../models/formatters';
import type {Position} from '../../models/geometry';
import {createViewport} from '../../models/viewport';
import {useAppSelector} from '../../store/hooks';
import {selectLanguage} from '../../store/selectors';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';
import {AppMap} from './AppMap';
import {AppText} from './AppText';
import {Button} from './Button';
import {MapOverlay} from './MapOverlay';
import {createPinAppearance} from './MapPin';
import {Sheet} from './Sheet';
import type {SheetProps} from './Sheet';
import {TextField} from './TextField';
import {useFallbackPosition} from './use-fallback-position';
import {useIsCompact} from './use-is-compact';

const PIN_SPAN_KM = 5;
const FALLBACK_SPAN_KM = 150;

interface PinEditorProps {
  projectId: ProjectId;
  /** Null starts without a pin: the map's centre is never taken as a location. */
  initialPosition: Position | null;
  /** Receives `initialPosition` itself if the user did not move the pin. */
  onConfirm: (position: Position) => void;
}

function PinEditor({
  projectId,
  initialPosition,
  onConfirm,
}: PinEditorProps): ReactElement {
  const {t} = useTranslation();
  const language = useAppSelector(selectLanguage);
  const isCompact = useIsCompact();
  const hasMap = usePlatformComponents().Map !== null;
  const fallbackPosition = useFallbackPosition();
  const [position, setPosition] = useState(initialPosition);
  const [text, setText] = useState(position ? formatCoordinates(position) : '');
  const [error, setError] = useState<string>();
  const [viewport, setViewport] = useState(
    position
      ? createViewport(position, PIN_SPAN_KM)
      : createViewport(fallbackPosition, FALLBACK_SPAN_KM),
  );

  function movePin(newPosition: Position): void {
    setPosition(newPosition);
    setText(formatCoordinates(newPosition));
    setError(undefined);
  }

  function changeText(newText: string): void {
    const typedPosition = parseCoordinates(newText, language).position;
    setText(newText);
    setPosition(typedPosition);
    setError(undefined);
    if (typedPosition) {
      setViewport(createViewport(typedPosition, PIN_SPAN_KM));
    }
  }

  function confirmPosition(): void {
    if (position) {
      onConfirm(position);
    } else {
      const {errorCode} = parseCoordinates(text, language);
      setError(
        t(`map.errors.${errorCode}`, {defaultValue: t('map.errors.invalid')}),
      );
    }
  }

  const markers = position
    ? [
        {
          id: 'pin',
          position,
          accessibilityLabel: t('map.pin'),
          onDragEnd: movePin,
          ...createPinAppearance(projectId, true),
        },
      ]
    : [];
  return (
    <>
      <View style={styles.map}>
        <AppMap
          viewport={viewport}
          markers={markers}
          isInteractive
          accessibilityLabel={t('map.pinMapLabel')}
          onPress={movePin}
        />
        {hasMap && (
          <MapOverlay style={styles.hint}>
            <AppText
              variant="caption"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {t(position ? 'map.moveHint' : 'map.placeHint')}
            </AppText>
          </MapOverlay>
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.controls}
        contentContainerStyle={styles.controlsContent}>
        <TextField
          label={t('map.coordinates')}
          // At large text sizes, the hint would leave no room for the map.
          hint={
            isCompact
              ? undefined
              : t('map.coordinatesHint', {example: t('map.coordinatesExample')})
          }
          error={error}
          value={text}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          selectTextOnFocus
          onChangeText={changeText}
        />
        <Button label={t('map.confirm')} onPress={confirmPosition} />
      </ScrollView>
    </>
  );
}

type PinMapSheetProps = PinEditorProps &
  Pick<SheetProps, 'isVisible' | 'onClose' | 'onHidden'>;

/** The full-screen map on which the user places a pin or types coordinates. */
export function PinMapSheet({
  projectId,
  initialPosition,
  onConfirm,
  ...sheetProps
}: PinMapSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('map.pinMapTitle')} isFullHeight>
      <PinEditor
        projectId={projectId}
        initialPosition={initialPosition}
        onConfirm={position => {
          onConfirm(position);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {
    alignItems: 'center',
    flex: 1,
    minHeight: 64,
    overflow: 'hidden',
    padding: spacing.sm,
  },
  hint: {pointerEvents: 'none'},
  controls: {flexGrow: 0},
  controlsContent: {gap: spacing.md, padding: spacing.gutter},
});
