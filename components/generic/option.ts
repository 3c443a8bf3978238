import type {ColorToken} from '../../stylesheets';
import type {IconSource} from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: {source: IconSource; color?: ColorToken};
}
