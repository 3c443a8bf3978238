import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {sceneImages} from '../../assets/images/scenes.generated';
import {spacing} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';
import {AppText} from './AppText';
import {Column} from './Column';

const MAX_SCENE_SIZE = 264;

interface EmptyStateProps {
  scene: 'empty-logbook' | 'empty-sea' | 'offline' | 'all-done';
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  scene,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const {Image} = usePlatformComponents();
  const {height} = useWindowDimensions();
  const sceneSize = Math.min(MAX_SCENE_SIZE, height * 0.28);
  return (
    <Column gap="sm" style={styles.container}>
      <Image
        source={sceneImages[scene].full}
        contentFit="contain"
        style={[styles.scene, {height: sceneSize, width: sceneSize}]}
      />
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {message}
      </AppText>
      <Column gap="xs" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.gutter},
  scene: {alignSelf: 'center', marginBottom: spacing.md},
  actions: {
    alignSelf: 'center',
    marginTop: spacing.md,
    maxWidth: '100%',
    minWidth: 232,
  },
});
