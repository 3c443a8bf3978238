import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CARDS, getCard, getSpecies} from '../../models/catalog';
import {useAppSelector} from '../../store/hooks';
import {selectUnlockedCards} from '../../store/logbook-selectors';
import {spacing} from '../../stylesheets';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {LinkRow} from '../generic/LinkRow';
import {PictureLabel} from '../generic/PictureLabel';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../navigation/routes';
import {useStartRecord} from '../onboarding/use-start-record';
import {SpeciesTitle} from '../species-guide/SpeciesTitle';
import {formatCardNumber} from './card-number';
import {CardFacts} from './CardFacts';
import {CardPicture} from './CardPicture';
import {LockedPanel} from './LockedPanel';
import {UnlockedPanel} from './UnlockedPanel';
import {WaveEdge} from './WaveEdge';

export function CardDetailScreen({
  navigation,
  route,
}: ScreenProps<'CardDetail'>): ReactElement {
  const {t} = useTranslation();
  const startRecord = useStartRecord();
  const card = getCard(route.params.cardId);
  const {speciesId, unlockRule} = card;
  const species = getSpecies(speciesId);
  const userCard = useAppSelector(selectUnlockedCards).find(
    ({cardId}) => cardId === card.id,
  );
  const form =
    unlockRule.type === 'project_count'
      ? {projectId: unlockRule.projectId}
      : undefined;
  return (
    <Screen
      layout="edgeToEdge"
      footer={
        !userCard && (
          <Button
            icon={Plus}
            label={t('home.recordFind')}
            onPress={() => startRecord(form)}
          />
        )
      }>
      <CardPicture
        card={card}
        resolution="full"
        aspectRatio={1.42}
        isLocked={!userCard}>
        <View style={styles.number}>
          <PictureLabel
            label={t('cards.number', {
              number: formatCardNumber(card),
              total: CARDS.length,
            })}
          />
        </View>
        {userCard && <WaveEdge color="background" />}
      </CardPicture>
      <Column gap="lg" style={styles.content}>
        <SpeciesTitle species={species} />
        {userCard ? (
          <>
            <CardFacts species={species} />
            <UnlockedPanel card={card} userCard={userCard} />
          </>
        ) : (
          <LockedPanel card={card} />
        )}
        <LinkRow
          icon={BookOpen}
          label={t('speciesGuide.recognition')}
          onPress={() => navigation.navigate('SpeciesDetail', {speciesId})}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: {padding: spacing.sm},
  content: {padding: spacing.gutter, paddingTop: spacing.md},
});
