export type PhotoSource = 'camera' | 'library';

export interface FormPhoto {
  id: string;
  source: PhotoSource | 'server';
  /** Relative to the documents directory. Null if only the server has the photo. */
  relativePath: string | null;
}

export function createServerPhoto(id: string): FormPhoto {
  return {id, source: 'server', relativePath: null};
}
