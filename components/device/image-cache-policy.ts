import type {ImageSource} from '../platform-components';

/** Only downloads are cached on disk: a copy of a local photo would outlive its record. */
export function getCachePolicy(source: ImageSource): 'memory' | 'memory-disk' {
  const isRemote = typeof source === 'object' && /^https?:/.test(source.uri);
  return isRemote ? 'memory-disk' : 'memory';
}
