const fontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Registers each font under its file name, as iOS and Android do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrls).map(async ([filePath, url]) => {
      const family = filePath.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
