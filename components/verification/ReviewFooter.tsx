import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isReported} from '../../models/verification';
import type {ReviewConflict} from '../../models/verification';
import {spacing} from '../../stylesheets';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import type {ButtonProps} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {SpeciesPickerSheet} from '../species-guide/SpeciesPickerSheet';
import {RejectSheet} from './RejectSheet';
import {RestrictionButtons} from './RestrictionButtons';
import type {RecordReview} from './use-record-review';
import type {ReviewAction} from './use-review-actions';
import type {ReviewQueue} from './use-review-queue';

interface ReviewFooterProps {
  review: RecordReview;
  queue: ReviewQueue;
}

function ConflictNotice({
  conflict,
  review,
  queue,
}: ReviewFooterProps & {conflict: ReviewConflict}): ReactElement {
  const {t} = useTranslation();
  const message = t(`verification.conflict.${conflict.type}`);
  const changedRecord = conflict.type === 'changed' ? conflict.record : null;
  return (
    <>
      <Banner isAnnounced icon={TriangleAlert} message={message} />
      <Button
        label={t(
          changedRecord
            ? 'verification.conflict.showChanges'
            : 'verification.conflict.next',
        )}
        isDisabled={review.isLocked}
        onPress={() => queue.updateRecord(review.record, changedRecord)}
      />
    </>
  );
}

/** Abuse reports are settled first. The record's verification follows if it is still due. */
function ActionButtons({
  review,
  queue,
  children,
}: ReviewFooterProps & {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {record, isLocked} = review;
  const type = isReported(record) ? 'dismiss' : 'verify';
  return (
    <>
      <ButtonRow
        secondary={{
          label: t('verification.actions.skip'),
          isDisabled: isLocked || queue.upcomingRecords.length === 0,
          onPress: () => queue.skipRecord(record.id),
        }}
        primary={{
          label: t(`verification.actions.${type}`),
          icon: type === 'verify' ? Check : Eye,
          variant: type === 'verify' ? 'accent' : 'tonal',
          isBusy: review.pendingAction === type,
          isDisabled: isLocked,
          onPress: () => review.performAction({type}),
        }}
      />
      {type === 'verify' ? (
        children
      ) : (
        <RestrictionButtons review={review} variant="danger" />
      )}
    </>
  );
}

/** The sheets stay mounted during a conflict, so that a typed reason survives it. */
export function ReviewFooter({review, queue}: ReviewFooterProps): ReactElement {
  const {t} = useTranslation();
  const {record, conflict, performAction} = review;
  const [openSheet, setOpenSheet] = useState<'changeSpecies' | 'reject'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const createButtonProps = (
    type: NonNullable<typeof openSheet>,
  ): ButtonProps => ({
    label: t(`verification.actions.${type}`),
    isBusy: review.pendingAction === type,
    isDisabled: review.isLocked,
    onPress: () => setOpenSheet(type),
    style: styles.button,
  });

  // A closing sheet still receives the second tap of a double tap.
  function submitSheet(action: ReviewAction): void {
    if (openSheet === action.type) {
      closeSheet();
      performAction(action);
    }
  }

  return (
    <View>
      <Column gap="sm">
        {conflict ? (
          <ConflictNotice conflict={conflict} review={review} queue={queue} />
        ) : (
          <ActionButtons review={review} queue={queue}>
            <Row isWrapping style={styles.buttons}>
              <Button
                {...createButtonProps('changeSpecies')}
                variant="tonal"
                icon={Repeat2}
              />
              <Button
                {...createButtonProps('reject')}
                variant="danger"
                icon={X}
              />
            </Row>
          </ActionButtons>
        )}
      </Column>
      <SpeciesPickerSheet
        isVisible={openSheet === 'changeSpecies'}
        projectId={record.projectId}
        position={record}
        value={record.speciesId}
        nullLabel={t('records.unidentified')}
        onChange={speciesId =>
          speciesId !== record.speciesId &&
          submitSheet({type: 'changeSpecies', speciesId})
        }
        onClose={closeSheet}
      />
      <RejectSheet
        isVisible={openSheet === 'reject'}
        onReject={reason => submitSheet({type: 'reject', reason})}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {rowGap: spacing.sm},
  button: {flexGrow: 1, paddingHorizontal: spacing.md},
});
