import type {ReactElement, ReactNode} from 'react';
import {Animated, StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {useAnnouncement} from '../generic/use-announcement';
import {useEntranceAnimation} from '../generic/use-entrance-animation';
import {useReducedMotion} from '../generic/use-reduced-motion';

const SLIDE_DURATION_MS = 240;

interface QuestionProps {
  title: string;
  hint: string;
  children: ReactNode;
}

export function Question({title, hint, children}: QuestionProps): ReactElement {
  const progress = useEntranceAnimation(SLIDE_DURATION_MS);
  const slideDistance = useReducedMotion() ? 0 : spacing.gutter;
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [slideDistance, 0],
  });
  useAnnouncement(title);
  return (
    <Animated.View
      style={[styles.question, {opacity: progress, transform: [{translateX}]}]}>
      <Column gap="xs">
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="muted">{hint}</AppText>
      </Column>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({question: {gap: spacing.lg}});
