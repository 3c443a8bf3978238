import {cardFacts} from './card-facts';
import {cards} from './cards';
import {common} from './common';
import {community} from './community';
import {eggCases} from './egg-cases';
import {home} from './home';
import {identify} from './identify';
import {legal} from './legal';
import {logbook} from './logbook';
import {map} from './map';
import {moderation} from './moderation';
import {onboarding} from './onboarding';
import {profile} from './profile';
import {projects} from './projects';
import {recordForm} from './record-form';
import {records} from './records';
import {species} from './species';
import {speciesGuide} from './species-guide';
import {speciesNames} from './species-names';
import {verification} from './verification';

export const nl = {
  cardFacts,
  cards,
  common,
  community,
  eggCases,
  home,
  identify,
  legal,
  logbook,
  map,
  moderation,
  onboarding,
  profile,
  projects,
  recordForm,
  records,
  species,
  speciesGuide,
  speciesNames,
  verification,
};
