import type {ComponentClass, ReactElement} from 'react';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';

import {radii, useTheme} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';
import type {GradientProps} from '../platform-components';
import {useReducedMotion} from './use-reduced-motion';

interface SkeletonProps {
  width: number;
  height: number;
}

export function Skeleton({width, height}: SkeletonProps): ReactElement {
  const {colors} = useTheme();
  const {Gradient} = usePlatformComponents();
  const isMotionReduced = useReducedMotion();
  return (
    <ShimmerPlaceholder
      // The library renders any component type, but declares only classes.
      LinearGradient={Gradient as ComponentClass<GradientProps>}
      width={width}
      height={height}
      isInteraction={false}
      stopAutoRun={isMotionReduced}
      shimmerColors={[colors.surface, colors.divider, colors.surface]}
      shimmerStyle={{borderRadius: radii.input}}
    />
  );
}
