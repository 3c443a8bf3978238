import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Card} from '../../models/catalog';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {PictureLabel} from '../generic/PictureLabel';
import {Row} from '../generic/Row';
import {Touchable} from '../generic/Touchable';
import {useIsCompact} from '../generic/use-is-compact';
import {useIsNarrow} from '../generic/use-is-narrow';
import {useSpeciesName} from '../species-guide/use-species-name';
import {formatCardNumber} from './card-number';
import {CardPicture} from './CardPicture';

export const TILE_MARGIN = spacing.md / 2;

const NEW_CARD_DURATION_MS = 24 * 60 * 60 * 1000;

interface CardTileProps {
  card: Card;
  /** Undefined for a locked card. */
  unlockedAt: string | undefined;
  onPress: () => void;
}

export function CardTile({
  card,
  unlockedAt,
  onPress,
}: CardTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = useSpeciesName()(card.speciesId);
  // A compact collection has one column, so its tiles are wide.
  const isCompact = useIsCompact();
  const isSmallTile = useIsNarrow() && !isCompact;
  const isLocked = unlockedAt === undefined;
  const isNew =
    !isLocked && Date.now() - Date.parse(unlockedAt) < NEW_CARD_DURATION_MS;
  return (
    <Touchable
      aria-label={t(isLocked ? 'cards.lockedCard' : 'cards.unlockedCard', {
        number: card.number,
        name,
      })}
      onPress={onPress}
      style={styles.tile}>
      <CardPicture
        card={card}
        resolution="small"
        aspectRatio={1.45}
        isLocked={isLocked}>
        <Row isJustified>
          <PictureLabel label={formatCardNumber(card)} />
          {isNew && <PictureLabel label={t('cards.new')} isHighlighted />}
          {isLocked && (
            <View style={styles.lock}>
              <Icon source={Lock} size={16} color="muted" />
            </View>
          )}
        </Row>
      </CardPicture>
      <Row style={styles.caption}>
        <AppText
          variant={isSmallTile ? 'caption' : 'label'}
          font={isLocked ? 'semiBold' : 'bold'}
          color={isLocked ? 'muted' : 'text'}>
          {name}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    borderColor: colors.divider,
    borderRadius: radii.card,
    borderWidth: 1,
    flexGrow: 1,
    margin: TILE_MARGIN,
    overflow: 'hidden',
  },
  lock: {marginRight: spacing.md},
  caption: {flexGrow: 1, paddingHorizontal: 10, paddingVertical: spacing.sm},
}));
