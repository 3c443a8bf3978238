import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {User} from '../../models/api-types';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Avatar} from '../generic/Avatar';
import {Column} from '../generic/Column';
import {Icon} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {Row} from '../generic/Row';
import {useIsCompact} from '../generic/use-is-compact';
import {useRegionName} from '../species-guide/use-region-name';

const MAX_TITLE_LENGTH = 14;

function AliasAndRegion({user}: {user: User}): ReactElement {
  const getRegionName = useRegionName();
  const alias = user.alias ?? '';
  return (
    <Column>
      <AppText
        role="heading"
        variant={alias.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
        font="extraBold"
        color="primary">
        {alias}
      </AppText>
      {user.homeRegionId !== null && (
        <Row gap="xs">
          <Icon source={MapPin} size={14} color="muted" />
          <AppText variant="small" color="muted">
            {getRegionName(user.homeRegionId)}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

export function ProfileHeader({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar variant="profile" />
        <Column isFlexible>
          {!isCompact && <AliasAndRegion user={user} />}
        </Column>
        <IconButton
          icon={PencilLine}
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.editButton}
        />
      </Row>
      {isCompact && <AliasAndRegion user={user} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  editButton: {marginHorizontal: -spacing.md},
});
