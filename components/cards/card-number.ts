import type {Card} from '../../models/catalog';

export function formatCardNumber({number}: Card): string {
  return String(number).padStart(2, '0');
}
