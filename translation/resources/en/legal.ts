export const legal = {
  contact: {
    title: 'Contact',
    operator: 'Strandline is run by {{name}}.',
    unavailable: 'Connect to the internet to see the contact address.',
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Taking part',
        text: 'Record only what you really found or saw, and add only photos that you took. Look after yourself and the wildlife, and follow local law. A report in Strandline does not call for help. If you are under 16, ask a parent or guardian first.',
      },
      {
        heading: 'What becomes public',
        text: 'Egg case, sighting and basking shark reports show the species, the date, a location rounded to about 1 km and your photos. Your alias appears only if you turn it on. Angling, entanglements and sensitive species appear only as a count for a square about 10 km across.',
      },
      {
        heading: 'Open data',
        text: 'Verified public reports are published for research under the Creative Commons Attribution 4.0 licence (CC BY 4.0). The published data adds the count, how sure you were, whether a case was hatched, empty or underwater, size, behaviour, group size, direction of travel, and a survey’s duration and number of searchers. A search that found nothing is published with its date and a location rounded to about 1 km. Copies that others have already downloaded can’t be recalled.',
      },
      {
        heading: 'Keeping it friendly',
        text: 'Offensive, unlawful or misleading content is not tolerated, and nor are photos that identify other people. You can report or hide any report, or block its alias. Staff can correct or reject a record, remove it from public view, or suspend its author.',
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      {
        heading: 'What we store',
        text: 'Your sign-in identifier, alias, home region, language, optional contact e-mail and cards, the records, surveys and photos that you submit, and what you report, hide or block. There are no adverts or trackers.',
      },
      {
        heading: 'Your location',
        text: 'The app uses your location only while it is open. Exact positions, times and notes are seen by you and project staff alone. Hidden data in photos, such as GPS tags, is removed. Maps are provided by Google, which sees the area that you view.',
      },
      {
        heading: 'Your e-mail address',
        text: 'If you give one, staff may use it to ask about a find, and we write to you when a record is rejected or its species is changed. It is never public.',
      },
      {
        heading: 'Deleting your data',
        text: 'You can delete any record in your logbook, and your account in Profile. Deleting your account removes your profile, cards and photos. You choose whether your records are deleted too, or kept for science without your name and notes. Contact us for a copy of your data.',
      },
    ],
  },
};
