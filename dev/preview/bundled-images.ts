const imageUrls = import.meta.glob<string>('../../assets/images/**/*.webp', {
  eager: true,
  import: 'default',
});

const objectUrls = new Map<string, string>();

/** Copies every bundled image into memory, at a priority below that of API requests. */
export async function preloadImages(): Promise<void> {
  await Promise.all(
    Object.values(imageUrls).map(async url => {
      const response = await fetch(url, {priority: 'low'});
      objectUrls.set(url, URL.createObjectURL(await response.blob()));
    }),
  );
}

export function resolveBundledImage(image: BundledImage): string {
  const url = String(image);
  return navigator.onLine ? url : (objectUrls.get(url) ?? url);
}
