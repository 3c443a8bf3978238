import {keyImages} from '../../assets/images/key.generated';
import type {Character} from '../../models/identification-characters';

/** The file name is `<character>-<value>`, in kebab case. */
export function findOptionImage(
  character: Character,
  value: string,
): BundledImage | undefined {
  const imagesByName: Partial<Record<string, {full: BundledImage}>> = keyImages;
  return imagesByName[`${character}-${value.replaceAll('_', '-')}`]?.full;
}
