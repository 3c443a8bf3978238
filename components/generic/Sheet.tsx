import X from 'lucide-react-native/icons/x';
import {useEffect, useRef} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {useReducedMotion} from './use-reduced-motion';

const ANIMATION_DURATION_MS = 240;

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Android's back button. Defaults to `onClose`. */
  onBack?: () => void;
  /** Called once the sheet has been dismissed. iOS cannot present another modal before then. */
  onHidden?: () => void;
  /** Fills the screen and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function ScrollingContent({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  // A sheet's text input comes last, and iOS does not scroll a multiline one into view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

export function Sheet({
  title,
  isVisible,
  onClose,
  onBack = onClose,
  onHidden = () => {},
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  // onModalHide fires before iOS has dismissed the native modal. Android has no onDismiss.
  const dismissalProps =
    Platform.OS === 'ios' ? {onDismiss: onHidden} : {onModalHide: onHidden};
  return (
    <Modal
      {...dismissalProps}
      isVisible={isVisible}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={onBack}
      // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
      onModalWillShow={Keyboard.dismiss}
      // The default backdrop is an unlabelled button, and TalkBack's first stop.
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      }
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: insets.top + spacing.sm}]}>
        <View
          aria-modal
          // View does not translate aria-modal for iOS.
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            {paddingBottom: insets.bottom},
          ]}>
          <Row isJustified style={styles.header}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <IconButton
              icon={X}
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {isFullHeight ? (
            <View style={styles.fullHeight}>{children}</View>
          ) : (
            <ScrollingContent>{children}</ScrollingContent>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  modal: {margin: 0},
  backdrop: {backgroundColor: colors.backdrop, flex: 1},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    backgroundColor: colors.background,
    borderColor: colors.divider,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    borderTopWidth: 1,
    flexShrink: 1,
  },
  fullHeight: {flex: 1},
  header: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  content: {gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm},
}));
