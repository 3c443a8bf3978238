import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {SafeAreaView} from 'react-native-safe-area-context';

import {spacing, useTheme} from '../../stylesheets';
import {Button} from '../generic/Button';
import {usePlatformComponents} from '../platform-components';
import {CardReveal} from './CardReveal';
import {useCardReveal} from './use-card-reveal';
import type {CardRevealState} from './use-card-reveal';

function RevealOverlay({reveal}: {reveal: CardRevealState}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {Gradient} = usePlatformComponents();
  return (
    <View role="dialog" style={StyleSheet.absoluteFill}>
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

/** Reveals, over `children`, the cards that queued records have earned. */
export function PendingCardReveals({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const reveal = useCardReveal();
  return (
    <>
      {/* If it were collapsable, each change of aria-hidden would reparent the native views. */}
      <View
        aria-hidden={reveal !== null}
        collapsable={false}
        style={styles.fill}>
        {children}
      </View>
      {reveal && <RevealOverlay reveal={reveal} />}
    </>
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
