import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RecordPhoto} from '../generic/RecordPhoto';

/** Fills the image cache. A view without a size would not load its image. */
export function PhotoPreloader({photoIds}: {photoIds: string[]}): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      {photoIds.map(id => (
        <RecordPhoto key={id} photo={{id}} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    position: 'absolute',
    width: 1,
  },
});
