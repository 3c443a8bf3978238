import {useEffect, useId, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {
  ImageProps,
  ImageSource,
} from '../../../components/platform-components';
import {loadRemoteImage} from '../adapters/image-cache';
import {resolveBundledImage} from '../bundled-images';

/** Downloads a remote image itself, because `<img>` cannot send headers. */
function useImageUrl(source: ImageSource): string | undefined {
  const {uri, headers = {}} =
    typeof source === 'object' ? source : {uri: resolveBundledImage(source)};
  const isRemote = typeof source === 'object' && uri.startsWith('http');
  const serializedHeaders = JSON.stringify(headers);
  const [download, setDownload] = useState<{uri: string; objectUrl: string}>();

  useEffect(() => {
    if (!isRemote) {
      return;
    }
    let isCurrent = true;
    void loadRemoteImage({uri, headers: JSON.parse(serializedHeaders)})
      // An empty blob makes `<img>` report the failure like any other.
      .catch(() => new Blob())
      .then(image => {
        if (isCurrent) {
          setDownload({uri, objectUrl: URL.createObjectURL(image)});
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [isRemote, uri, serializedHeaders]);

  if (!isRemote) {
    return uri;
  }
  return download?.uri === uri ? download.objectUrl : undefined;
}

export function BrowserImage({
  source,
  contentFit,
  contentPosition,
  tintColor,
  accessibilityLabel = '',
  onError,
  style,
}: ImageProps): ReactElement {
  const url = useImageUrl(source);
  const [failedUrl, setFailedUrl] = useState<string>();
  const filterId = useId();
  const filter = tintColor && `url(#${filterId})`;

  return (
    <View style={[styles.container, style]}>
      {tintColor && (
        <svg className="fill-parent" aria-hidden>
          <filter id={filterId} colorInterpolationFilters="sRGB">
            <feFlood floodColor={tintColor} />
            <feComposite in2="SourceAlpha" operator="in" />
          </filter>
        </svg>
      )}
      {url === undefined && <span data-loading />}
      {url !== undefined && url !== failedUrl && (
        <img
          className="fill-parent"
          src={url}
          alt={accessibilityLabel}
          draggable={false}
          style={{
            objectFit: contentFit,
            objectPosition: contentPosition,
            filter,
          }}
          onError={() => {
            setFailedUrl(url);
            onError?.();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {overflow: 'hidden'}});
