/** What the bundler returns for an imported image: an asset id or a URL. */
type BundledImage = number | string;

declare module '*.webp' {
  const image: BundledImage;
  export default image;
}

declare module '*.svg' {
  import type {FC} from 'react';
  import type {SvgProps} from 'react-native-svg';

  const SvgComponent: FC<SvgProps>;
  export default SvgComponent;
}
