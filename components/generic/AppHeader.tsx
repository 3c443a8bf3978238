import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import LogoMark from '../../assets/icons/logo-mark.svg';
import {HEADER_HEIGHT, createThemedStyles, spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {Avatar} from './Avatar';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface AppHeaderProps {
  isTab: boolean;
  onBack?: () => void;
  accessory?: ReactNode;
}

export function AppHeader({
  isTab,
  onBack,
  accessory,
}: AppHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton =
    onBack !== undefined || (!isTab && navigation.canGoBack());
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <Row style={styles.bar}>
        <View style={styles.leading}>
          {hasBackButton && (
            <IconButton
              icon={ChevronLeft}
              color="onNavigation"
              label={t('common.back')}
              onPress={onBack ?? navigation.goBack}
            />
          )}
        </View>
        <Icon source={LogoMark} size={32} color="onNavigation" />
        <AppText
          variant="headline"
          font="extraBold"
          color="onNavigation"
          allowFontScaling={false}>
          {t('common.appName')}
        </AppText>
        <View style={styles.trailing}>
          {accessory}
          {isTab && (
            <Touchable
              aria-label={t('common.profile')}
              onPress={() => navigation.navigate('Profile')}
              style={styles.profileButton}>
              <Avatar variant="header" />
            </Touchable>
          )}
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {backgroundColor: colors.navigationBackground},
  bar: {height: HEADER_HEIGHT, paddingHorizontal: spacing.sm},
  leading: {alignItems: 'flex-start', flex: 1},
  trailing: {alignItems: 'flex-end', flex: 1},
  profileButton: {alignItems: 'center', justifyContent: 'center'},
}));
