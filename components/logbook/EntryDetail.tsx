import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {LogbookItem} from '../../models/logbook-item';
import {useAppSelector} from '../../store/hooks';
import {selectIsSending} from '../../store/logbook-selectors';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {DateTile} from '../generic/DateTile';
import {Divider} from '../generic/Divider';
import {Field} from '../generic/Field';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {StateBadge} from '../generic/StateBadge';
import {useIsCompact} from '../generic/use-is-compact';
import {ValueGrid} from '../generic/ValueGrid';
import type {LabelledValue} from '../generic/ValueGrid';
import {EntryFooter} from './EntryFooter';
import {EntryLocation} from './EntryLocation';
import {EntryNotice} from './EntryNotice';
import {useEntryActions} from './use-entry-actions';

interface EntryHeadingProps {
  item: LogbookItem;
  title: string;
  scientificName?: string;
}

function EntryHeading({
  item,
  title,
  scientificName,
}: EntryHeadingProps): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const isSending = useAppSelector(state => selectIsSending(state, item.id));
  // Verifiers review records only.
  const hasStatusText = item.kind === 'record' || item.badge !== 'submitted';
  return (
    <Row gap="md" style={[styles.heading, isCompact && styles.stackedHeading]}>
      <Column isFlexible={!isCompact} style={styles.headingText}>
        <AppText role="heading" variant="title" color="primary">
          {title}
        </AppText>
        {scientificName !== undefined && (
          <AppText font="italic" color="muted">
            {scientificName}
          </AppText>
        )}
        <Row isWrapping style={styles.status}>
          <StateBadge state={item.badge} />
          {hasStatusText && (
            <AppText variant="small" color="muted">
              {t(`logbook.status.${isSending ? 'sending' : item.badge}`)}
            </AppText>
          )}
        </Row>
      </Column>
      <DateTile date={item.observedAt} />
    </Row>
  );
}

interface EntryDetailProps extends EntryHeadingProps {
  picture?: ReactNode;
  values: LabelledValue[];
  /** Sections shown after the map. */
  children: ReactNode;
}

/** The screen that a record and a survey share. */
export function EntryDetail({
  picture,
  values,
  children,
  ...headingProps
}: EntryDetailProps): ReactElement {
  const {item} = headingProps;
  const {t} = useTranslation();
  const actions = useEntryActions(item);
  return (
    <Screen
      layout="edgeToEdge"
      footer={<EntryFooter item={item} actions={actions} />}>
      {picture}
      <Column gap="xxl" style={styles.content}>
        <Column gap="md">
          <EntryHeading {...headingProps} />
          <EntryNotice item={item} actions={actions} />
          <Divider />
          <ValueGrid values={values} />
          {item.notes !== '' && (
            <Field label={t('records.fields.notes')}>
              <AppText selectable>{item.notes}</AppText>
            </Field>
          )}
          <EntryLocation item={item} />
        </Column>
        {children}
        {/* The conflict's two choices take the footer. */}
        {item.conflict === 'version_conflict' && (
          <Button
            variant="dangerText"
            label={t('common.delete')}
            onPress={actions.deleteEntry}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter},
  heading: {alignItems: 'flex-start'},
  stackedHeading: {flexDirection: 'column', rowGap: spacing.md},
  headingText: {maxWidth: '100%'},
  status: {marginTop: spacing.sm},
});
