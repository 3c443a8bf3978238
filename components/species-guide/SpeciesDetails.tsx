import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getSpecies} from '../../models/catalog';
import {findEggCase} from '../../models/identification-characters';
import {AppText} from '../generic/AppText';
import {Banner} from '../generic/Banner';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {Section} from '../generic/Section';
import {ValueGrid} from '../generic/ValueGrid';
import {EggCaseSummary} from './EggCaseSummary';
import {Illustration} from './Illustration';
import {SimilarEggCases} from './SimilarEggCases';
import {findAdultImage, findEggCaseImage} from './species-images';
import {SpeciesTitle} from './SpeciesTitle';
import {useSizeText} from './use-size-text';

const ILLUSTRATION_HEIGHT = 200;

interface SpeciesDetailsProps {
  speciesId: string;
  onOpenSpecies: (speciesId: string) => void;
}

export function SpeciesDetails({
  speciesId,
  onOpenSpecies,
}: SpeciesDetailsProps): ReactElement {
  const {t} = useTranslation();
  const {describeMaxSize} = useSizeText();
  const species = getSpecies(speciesId);
  const eggCase = findEggCase(speciesId);
  return (
    <Column gap="lg">
      <Illustration
        source={findAdultImage(speciesId)?.full}
        background="speciesImageBackground"
        height={ILLUSTRATION_HEIGHT}
      />
      <SpeciesTitle species={species} />
      <ValueGrid
        values={[
          describeMaxSize(species),
          {
            label: t('speciesGuide.status'),
            value: t(`speciesGuide.iucnCategories.${species.iucnCategory}`),
          },
          {label: t('speciesGuide.family'), value: species.family},
          {
            label: t('speciesGuide.otherNames'),
            value: t(`species.${speciesId}.otherNames`, {defaultValue: ''}),
          },
        ].filter(({value}) => value !== '')}
      />
      <Divider />
      <Section title={t('speciesGuide.recognition')}>
        <AppText>
          {t(`species.${speciesId}.features`, {defaultValue: ''})}
        </AppText>
      </Section>
      {species.isSensitive && (
        <Banner
          icon={ShieldCheck}
          tone="primary"
          message={t('speciesGuide.sensitive')}
        />
      )}
      {eggCase && (
        <>
          <Section title={t('speciesGuide.eggCase.title')}>
            <Illustration
              source={findEggCaseImage(speciesId)?.full}
              height={ILLUSTRATION_HEIGHT}
            />
            <EggCaseSummary eggCase={eggCase} />
          </Section>
          <SimilarEggCases
            speciesIds={eggCase.similarSpeciesIds}
            onOpenSpecies={onOpenSpecies}
          />
        </>
      )}
    </Column>
  );
}
