import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ItemProblem} from '../../models/logbook-status';
import {AppText} from '../generic/AppText';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {Panel} from '../generic/Panel';
import {RecordThumbnail} from '../generic/RecordThumbnail';
import {Row} from '../generic/Row';
import {ValueGrid} from '../generic/ValueGrid';
import type {EntryActionProps} from './use-entry-actions';
import {useEntryValues} from './use-entry-values';

function VersionChoice({item, actions}: EntryActionProps): ReactElement {
  const {t} = useTranslation();
  const {getDifferences} = useEntryValues();
  const differences =
    item.kind === 'record' && item.serverRecord
      ? getDifferences(item, item.serverRecord)
      : [];
  return (
    <>
      {differences.length > 0 && (
        <Panel>
          <AppText variant="name">{t('logbook.detail.otherVersion')}</AppText>
          <ValueGrid values={differences} />
        </Panel>
      )}
      <ButtonRow
        secondary={{
          label: t('logbook.actions.keepTheirs'),
          onPress: actions.discardMyChanges,
        }}
        primary={{
          label: t('logbook.actions.sendMine'),
          onPress: actions.sendMyChanges,
        }}
      />
    </>
  );
}

function FlaggedPhotos({item, actions}: EntryActionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {item.kind === 'record' &&
        item.photos.map(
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
                  onPress={() => actions.removePhoto(photo.id)}
                />
              </Row>
            ),
        )}
    </>
  );
}

export function ProblemNotice({
  problem,
  ...actionProps
}: EntryActionProps & {problem: ItemProblem}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="md">
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t(`logbook.problems.${problem}.title`)}
        message={t(`logbook.problems.${problem}.message`)}
      />
      {problem === 'version_conflict' && <VersionChoice {...actionProps} />}
      {problem === 'upload_failed' && <FlaggedPhotos {...actionProps} />}
      {problem === 'record_rejected' && (
        <Button
          variant="outline"
          label={t('logbook.actions.discardChanges')}
          onPress={actionProps.actions.discardMyChanges}
        />
      )}
    </Column>
  );
}
