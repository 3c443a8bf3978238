import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatCoordinates} from '../../models/formatters';
import type {LogbookItem} from '../../models/logbook-item';
import {hasPosition} from '../../models/logbook-status';
import {radii} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Field} from '../generic/Field';
import {MapPreview} from '../generic/MapPreview';
import {Row} from '../generic/Row';
import {useFormatters} from '../generic/use-formatters';

export function EntryLocation({item}: {item: LogbookItem}): ReactElement {
  const {t} = useTranslation();
  const {formatMeasurement} = useFormatters();
  return (
    <Field label={t('records.fields.location')}>
      {hasPosition(item) ? (
        <Column gap="sm">
          <Row isJustified isWrapping>
            <AppText variant="value" selectable>
              {formatCoordinates(item)}
            </AppText>
            {item.accuracyM !== null && (
              <AppText variant="small" color="muted">
                {t('logbook.detail.accuracy', {
                  distance: formatMeasurement(item.accuracyM, 'm', 0),
                })}
              </AppText>
            )}
          </Row>
          <MapPreview
            position={item}
            projectId={item.kind === 'record' ? item.projectId : 'eggcase'}
            style={styles.map}
          />
        </Column>
      ) : (
        <AppText variant="value">{t('logbook.notEntered')}</AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: {borderRadius: radii.panel},
});
