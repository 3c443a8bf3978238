import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {SafeAreaView} from 'react-native-safe-area-context';

import {spacing, useTheme} from '../../stylesheets';
import {Button} from '../generic/Button';
import {usePlatformComponents} from '../platform-components';
import {CardReveal} from './CardReveal';
import {useCardReveal} from './use-card-reveal';

/** Reveals, over the tabs, the cards that queued records have earned. */
export function PendingCardReveals(): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {Gradient} = usePlatformComponents();
  const reveal = useCardReveal();
  if (reveal === null) {
    return null;
  }
  return (
    <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
      <Modal
        isVisible
        // A card can arrive while a sheet is open, and iOS cannot present a second native modal.
        coverScreen={false}
        hasBackdrop={false}
        animationIn="fadeIn"
        useNativeDriver
        onModalShow={Keyboard.dismiss}
        onBackButtonPress={reveal.dismissCard}
        style={styles.modal}>
        <Gradient
          colors={[colors.navigationBackground, colors.primaryDark]}
          style={styles.fill}>
          <SafeAreaView style={styles.fill}>
            <ScrollView contentContainerStyle={styles.content}>
              <CardReveal reveal={reveal} />
            </ScrollView>
            <Button
              label={t(
                reveal.hasNextCard ? 'cards.reveal.next' : 'common.done',
              )}
              onPress={reveal.dismissCard}
              style={styles.button}
            />
          </SafeAreaView>
        </Gradient>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  fill: {flex: 1},
  content: {flexGrow: 1, overflow: 'hidden', padding: spacing.xxl},
  button: {
    marginBottom: spacing.xxl,
    marginHorizontal: spacing.xxl,
    marginTop: spacing.sm,
  },
});
