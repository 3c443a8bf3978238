export const common = {
  appName: 'Strandline',
  all: 'Alles',
  anonymous: 'Anoniem',
  back: 'Terug',
  cancel: 'Annuleren',
  clearSearch: 'Zoekterm wissen',
  close: 'Sluiten',
  delete: 'Verwijderen',
  done: 'Klaar',
  loading: 'Laden',
  no: 'Nee',
  ok: 'OK',
  profile: 'Profiel',
  retry: 'Opnieuw',
  save: 'Opslaan',
  today: 'Vandaag',
  yes: 'Ja',
  yesterday: 'Gisteren',
  regions: {
    nw_europe: 'Noordwest-Europa',
    sw_europe: 'Zuidwest-Europa',
    australia: 'Australië',
    elsewhere: 'Elders',
  },
  tabs: {
    home: 'Start',
    identify: 'Herkennen',
    community: 'Community',
    logbook: 'Logboek',
    cards: 'Kaarten',
  },
  offline: {
    title: 'Je bent offline',
    message:
      'Hiervoor heb je verbinding nodig. Vondsten herkennen en vastleggen kan wel.',
  },
  loadFailed: {
    title: 'Laden is niet gelukt',
    message:
      'We konden Strandline niet bereiken. Controleer je bereik en probeer het opnieuw.',
  },
  saveFailed: {
    title: 'Niet opgeslagen',
    message:
      'Je telefoon kon de wijziging niet opslaan. Maak ruimte vrij en probeer het opnieuw.',
  },
  crash: {
    title: 'Er ging iets mis',
    message:
      'Je concepten en niet-verstuurde vondsten staan nog op deze telefoon.',
  },
  photos: {
    position: '{{number}} van {{total}}',
    open: 'Foto {{number}} van {{total}} openen',
    unavailable: 'Foto nu niet beschikbaar',
  },
};
