import {useTranslation} from 'react-i18next';

import type {UnlockRule} from '../../models/catalog';
import {findEggCase} from '../../models/identification-characters';

export function useRuleText(rule: UnlockRule): string {
  const {t} = useTranslation();
  switch (rule.type) {
    case 'species_recorded':
      return t(
        findEggCase(rule.speciesId)
          ? 'cards.rules.species_recorded_egg_case'
          : 'cards.rules.species_recorded',
      );
    case 'project_count':
      return t(`cards.rules.${rule.projectId}`, {count: rule.threshold});
    default:
      return t(`cards.rules.${rule.type}`, {count: rule.threshold});
  }
}
