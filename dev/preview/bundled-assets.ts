const fontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});
const imageUrls = import.meta.glob<string>('../../assets/images/**/*.webp', {
  eager: true,
  import: 'default',
});

// A browser evicts an image from its memory cache once nothing references it.
const preloadedImages: HTMLImageElement[] = [];

/** Registers each font under its file name, as iOS and Android do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrls).map(async ([filePath, url]) => {
      const family = filePath.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}

export function preloadImages(): void {
  for (const url of Object.values(imageUrls)) {
    preloadedImages.push(
      Object.assign(new Image(), {fetchPriority: 'low', src: url}),
    );
  }
}
