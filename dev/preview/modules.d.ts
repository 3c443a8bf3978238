// `vite/client` is not referenced, because it redeclares the app's `*.svg` and `*.webp` modules.
/// <reference types="vite/types/importMeta.d.ts" />

declare module '*.css';

declare module '*?url' {
  const url: string;
  export default url;
}
