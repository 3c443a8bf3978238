import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordItem} from '../../models/logbook-item';
import type {ItemProblem} from '../../models/logbook-status';
import {AppText} from '../generic/AppText';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Panel} from '../generic/Panel';
import {RecordThumbnail} from '../generic/RecordThumbnail';
import {Row} from '../generic/Row';
import {ValueGrid} from '../generic/ValueGrid';
import type {EntryActionProps} from './use-entry-actions';
import {useEntryValues} from './use-entry-values';

function OtherVersion({item}: {item: RecordItem}): ReactElement | null {
  const {t} = useTranslation();
  const {getDifferences} = useEntryValues();
  const differences = item.serverRecord
    ? getDifferences(item, item.serverRecord)
    : [];
  return differences.length > 0 ? (
    <Panel>
      <AppText variant="name">{t('logbook.detail.otherVersion')}</AppText>
      <ValueGrid values={differences} />
    </Panel>
  ) : null;
}

interface FlaggedPhotosProps {
  item: RecordItem;
  onRemove: (photoId: string) => void;
}

function FlaggedPhotos({item, onRemove}: FlaggedPhotosProps): ReactNode {
  const {t} = useTranslation();
  return item.photos.map(
    (photo, index) =>
      photo.uploadFailed && (
        <Row key={photo.id} gap="md" isWrapping>
          <RecordThumbnail
            projectId={item.projectId}
            speciesId={null}
            photo={photo}
          />
          <Button
            variant="dangerText"
            icon={Trash}
            label={t('logbook.actions.removePhoto', {number: index + 1})}
            onPress={() => onRemove(photo.id)}
          />
        </Row>
      ),
  );
}

export function ProblemNotice({
  problem,
  item,
  actions,
}: EntryActionProps & {problem: ItemProblem}): ReactElement {
  const {t} = useTranslation();
  const isRecord = item.kind === 'record';
  return (
    <Column gap="md">
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t(`logbook.problems.${problem}.title`)}
        message={t(`logbook.problems.${problem}.message`)}
      />
      {isRecord && problem === 'version_conflict' && (
        <OtherVersion item={item} />
      )}
      {isRecord && <FlaggedPhotos item={item} onRemove={actions.removePhoto} />}
      {item.isOnServer &&
        (problem === 'record_rejected' || problem === 'refused') && (
          <Button
            variant="outline"
            label={t('logbook.actions.discardChanges')}
            onPress={actions.discardMyChanges}
          />
        )}
    </Column>
  );
}
