import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Species} from '../../models/catalog';
import {Divider} from '../generic/Divider';
import {IconText} from '../generic/IconText';
import {ValueGrid} from '../generic/ValueGrid';
import {useSizeText} from '../species-guide/use-size-text';

export function CardFacts({species}: {species: Species}): ReactElement {
  const {t} = useTranslation();
  const {describeMaxSize} = useSizeText();
  const getText = (key: 'diet' | 'firstFact' | 'secondFact'): string =>
    t(`cardFacts.${species.id}.${key}`, {defaultValue: ''});
  return (
    <>
      <ValueGrid
        values={[
          describeMaxSize(species),
          {label: t('cards.diet'), value: getText('diet')},
          {
            label: t('speciesGuide.status'),
            value: t(`speciesGuide.iucnCategories.${species.iucnCategory}`),
          },
        ]}
      />
      <Divider />
      <IconText icon={Lightbulb} text={getText('firstFact')} />
      <IconText icon={Waves} text={getText('secondFact')} />
    </>
  );
}
