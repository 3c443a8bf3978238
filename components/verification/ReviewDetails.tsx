import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';

import {formatCoordinates} from '../../models/formatters';
import type {ReviewRecord} from '../../models/verification';
import {ignoreError} from '../../services/async-tasks';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {Touchable} from '../generic/Touchable';
import {useFormatters} from '../generic/use-formatters';
import {useHistoryText} from '../generic/use-history-text';
import {ValueGrid} from '../generic/ValueGrid';
import {useEntryValues} from '../logbook/use-entry-values';

export function ReviewDetails({record}: {record: ReviewRecord}): ReactElement {
  const {t} = useTranslation();
  const {formatMeasurement} = useFormatters();
  const {getRecordValues} = useEntryValues();
  const describeEntry = useHistoryText();
  const contactEmail = record.recorder?.contactEmail;

  return (
    <>
      <ValueGrid values={getRecordValues(record)} />
      {record.notes !== '' && (
        <Detail label={t('records.fields.notes')}>
          <AppText selectable>{record.notes}</AppText>
        </Detail>
      )}
      <Detail label={t('records.fields.location')}>
        <Row isWrapping>
          <AppText variant="value" selectable>
            {formatCoordinates(record)}
          </AppText>
          {record.accuracyM !== null && (
            <AppText variant="small" color="muted">
              {t('logbook.detail.accuracy', {
                distance: formatMeasurement(record.accuracyM, 'm', 0),
              })}
            </AppText>
          )}
        </Row>
      </Detail>
      {record.history.length > 0 && (
        <Detail label={t('logbook.history.title')}>
          {record.history.map((entry, index) => (
            <AppText key={index}>{describeEntry(entry)}</AppText>
          ))}
        </Detail>
      )}
      {contactEmail ? <ContactLink address={contactEmail} /> : null}
    </>
  );
}

function Detail({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
      {children}
    </Column>
  );
}

function ContactLink({address}: {address: string}): ReactElement {
  const {t} = useTranslation();
  // A valid address may contain `?` and `&`, which would otherwise add fields to the message.
  const url = `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url).catch(ignoreError)}>
      <Detail label={t('verification.record.contact')}>
        <AppText variant="value" style={styles.link}>
          {address}
        </AppText>
      </Detail>
    </Touchable>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
