import {createContext, use, useCallback, useEffect, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  HEADER_HEIGHT,
  createThemedStyles,
  radii,
  spacing,
} from '../../stylesheets';
import {AppText} from './AppText';
import {useAnnouncement} from './use-announcement';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('ToastContext has no provider');
});

/** For brief confirmations. An error that needs action belongs in a banner or beside its field. */
export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string}>();
  const showToast = useCallback<ShowToast>(message => setToast({message}), []);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          role="status"
          style={[
            styles.toast,
            {top: insets.top + HEADER_HEIGHT + spacing.md},
          ]}>
          <AppText variant="label" color="onNavigation" isCentered>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  toast: {
    backgroundColor: colors.primaryDark,
    borderRadius: radii.card,
    justifyContent: 'center',
    left: spacing.gutter,
    minHeight: 52,
    padding: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.gutter,
  },
}));
