import Footprints from 'lucide-react-native/icons/footprints';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {
  LogbookItem,
  RecordItem,
  SurveyItem,
} from '../../models/logbook-item';
import {getProblem, getRejectReason} from '../../models/logbook-status';
import {createThemedStyles, radii} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {ListRow} from '../generic/ListRow';
import {ProjectLabel} from '../generic/ProjectLabel';
import {RecordThumbnail} from '../generic/RecordThumbnail';
import {Row} from '../generic/Row';
import {StateBadge} from '../generic/StateBadge';
import {
  useFormatters,
  useRelativeDateFormatter,
} from '../generic/use-formatters';
import {useReasonText} from '../generic/use-reason-text';
import {useRecordName} from '../generic/use-record-name';
import {useOpenItem} from './use-open-item';

const THUMBNAIL_SIZE = 64;

interface RowProps<Item> {
  item: Item;
  caption: string;
  onPress: () => void;
}

function ProblemText({item}: {item: LogbookItem}): ReactElement | null {
  const {t} = useTranslation();
  const getReasonText = useReasonText();
  const problem = getProblem(item);
  const reason = getRejectReason(item);
  const text = problem
    ? t(`logbook.problems.${problem}.title`)
    : reason && t('logbook.reason', {reason: getReasonText(reason)});
  return text ? (
    <AppText variant="small" color="danger">
      {text}
    </AppText>
  ) : null;
}

function RecordRow({item, ...rowProps}: RowProps<RecordItem>): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const getRecordName = useRecordName();
  return (
    <ListRow
      {...rowProps}
      picture={
        <RecordThumbnail
          size={THUMBNAIL_SIZE}
          projectId={item.projectId}
          speciesId={item.speciesId}
          photo={item.photos[0]}
        />
      }
      title={getRecordName(item)}
      value={
        item.count === null
          ? undefined
          : t('records.multiplier', {value: formatNumber(item.count)})
      }>
      <Row isWrapping>
        <StateBadge state={item.badge} />
        <ProjectLabel projectId={item.projectId} />
      </Row>
      <ProblemText item={item} />
    </ListRow>
  );
}

function SurveyRow({item, ...rowProps}: RowProps<SurveyItem>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      picture={
        <View style={styles.surveyTile}>
          <Icon source={Footprints} size={30} color="eggcase" />
        </View>
      }
      title={t('logbook.survey.title')}
      value={
        item.durationMinutes === null
          ? undefined
          : t('logbook.survey.minutes', {minutes: item.durationMinutes})
      }>
      <Row isWrapping>
        <StateBadge state={item.badge} />
        <ProjectLabel
          projectId="eggcase"
          label={
            item.foundNothing ? t('logbook.survey.foundNothing') : undefined
          }
        />
      </Row>
      <ProblemText item={item} />
    </ListRow>
  );
}

interface LogbookRowProps {
  item: LogbookItem;
  /** Omits the year, under a heading that states it. */
  isYearKnown?: boolean;
}

function ItemRow({item, isYearKnown}: LogbookRowProps): ReactElement {
  const openItem = useOpenItem();
  const formatRelativeDate = useRelativeDateFormatter();
  const rowProps = {
    caption: formatRelativeDate(item.observedAt, isYearKnown),
    onPress: () => openItem(item),
  };
  return item.kind === 'record' ? (
    <RecordRow {...rowProps} item={item} />
  ) : (
    <SurveyRow {...rowProps} item={item} />
  );
}

export const LogbookRow = memo(ItemRow);

const useStyles = createThemedStyles(({tints}) => ({
  surveyTile: {
    alignItems: 'center',
    backgroundColor: tints.eggcase,
    borderRadius: radii.input,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
  },
}));
