import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FindRecord} from '../../models/api-types';
import {createObservedAt} from '../../models/observed-at';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {IconText} from '../generic/IconText';
import {Row} from '../generic/Row';
import {Section} from '../generic/Section';
import {useRelativeDateFormatter} from '../generic/use-formatters';
import {useHistoryText} from '../generic/use-history-text';
import {useIsCompact} from '../generic/use-is-compact';

const EVENT_APPEARANCES = {
  submitted: {icon: Send, tone: 'primary'},
  verified: {icon: CircleCheck, tone: 'success'},
  rejected: {icon: CircleX, tone: 'danger'},
  species_changed: {icon: ArrowLeftRight, tone: 'primary'},
  undone: {icon: Undo2, tone: 'muted'},
} as const;

interface HistoryRowProps {
  action: keyof typeof EVENT_APPEARANCES;
  text: string;
  createdAt: string;
}

function HistoryRow({action, text, createdAt}: HistoryRowProps): ReactElement {
  const formatRelativeDate = useRelativeDateFormatter();
  const isCompact = useIsCompact();
  const Container = isCompact ? Column : Row;
  return (
    <Container accessible>
      <Column isFlexible={!isCompact}>
        <IconText {...EVENT_APPEARANCES[action]} text={text} />
      </Column>
      <AppText variant="small" color="muted">
        {formatRelativeDate(createObservedAt(Date.parse(createdAt)))}
      </AppText>
    </Container>
  );
}

export function RecordHistory({record}: {record: FindRecord}): ReactElement {
  const {t} = useTranslation();
  const describeEntry = useHistoryText();

  return (
    <Section title={t('logbook.history.title')}>
      <HistoryRow
        action="submitted"
        text={t('logbook.history.submitted')}
        createdAt={record.createdAt}
      />
      {record.history.map((entry, index) => (
        <HistoryRow
          key={index}
          action={entry.action}
          text={describeEntry(entry)}
          createdAt={entry.createdAt}
        />
      ))}
    </Section>
  );
}
