import {createContext, use} from 'react';
import type {ComponentType, ReactElement, ReactNode} from 'react';
import type {ImageStyle, StyleProp, ViewStyle} from 'react-native';

import type {Position, Viewport} from '../models/geometry';

export interface MapMarker {
  id: string;
  position: Position;
  /** A view of exactly `width` by `height` points. */
  content: ReactElement;
  width: number;
  height: number;
  /** Changes whenever `content` renders differently; the native map caches a bitmap of it. */
  appearanceKey: string;
  anchor: 'bottom' | 'center';
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapProps {
  /** The map moves here whenever it receives a new object, and pans freely in between. */
  viewport: Viewport;
  markers: MapMarker[];
  circle?: {center: Position; radiusM: number; color: string};
  isInteractive: boolean;
  isDark: boolean;
  accessibilityLabel: string;
  onPress?: (position: Position) => void;
  /** Called when movement ends. `isGesture` is false for a move caused by `viewport`. */
  onViewportChange?: (viewport: Viewport, isGesture: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export interface UriImageSource {
  uri: string;
  headers?: Record<string, string>;
}

export type ImageSource = BundledImage | UriImageSource;

export interface ImageProps {
  source: ImageSource;
  contentFit: 'contain' | 'cover' | 'fill';
  contentPosition?: 'bottom' | 'center' | 'left';
  /** Paints every opaque pixel in one colour. */
  tintColor?: string;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
  onError?: () => void;
  style?: StyleProp<ImageStyle>;
}

/** Fills its parent; supports swiping and zooming. */
export interface GalleryProps {
  sources: UriImageSource[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

export interface GradientProps {
  colors: string[];
  locations?: number[];
  start?: {x: number; y: number};
  end?: {x: number; y: number};
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A modal date and time selection, open for as long as it is mounted. */
export interface DatePickerProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  /** The picker displays wall-clock time at this offset, whatever the device's zone. */
  utcOffsetMinutes: number;
  languageTag: string;
  isDark: boolean;
  labels: {title: string; confirm: string; cancel: string};
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The views that need native code. */
export interface PlatformComponents {
  /** Null in a build without a Google Maps key. */
  Map: ComponentType<MapProps> | null;
  Image: ComponentType<ImageProps>;
  Gallery: ComponentType<GalleryProps>;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const PlatformComponentsContext =
  createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const platformComponents = use(PlatformComponentsContext);
  if (platformComponents === null) {
    throw new Error('PlatformComponentsContext has no provider');
  }
  return platformComponents;
}
