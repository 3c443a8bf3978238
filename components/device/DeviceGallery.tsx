import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Gallery} from 'react-native-zoom-toolkit';
import type {Size} from 'react-native-zoom-toolkit';

import type {GalleryProps} from '../platform-components';
import {GalleryPhoto} from './GalleryPhoto';

export function DeviceGallery({
  sources,
  initialIndex,
  onIndexChange,
}: GalleryProps): ReactElement {
  const [containerSize, setContainerSize] = useState<Size<number> | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    setContainerSize({width, height});
  }

  // An Android modal is a separate window, which the app's gesture root does not cover.
  return (
    <GestureHandlerRootView onLayout={handleLayout} style={styles.container}>
      {containerSize && (
        <Gallery
          data={sources}
          keyExtractor={source => source.uri}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
          renderItem={source => (
            <GalleryPhoto source={source} containerSize={containerSize} />
          )}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
