export const legal = {
  contact: {
    title: 'Kontakt',
    operator: 'Strandline wird von {{name}} betrieben.',
    unavailable: 'Geh online, um die Kontaktadresse zu sehen.',
  },
  terms: {
    title: 'Nutzungs\u00ADbedingungen',
    sections: [
      {
        heading: 'Mitmachen',
        text: 'Melde nur, was du wirklich gefunden oder gesehen hast, und füge nur selbst aufgenommene Fotos hinzu. Achte auf dich und die Tiere und halte dich an die örtlichen Gesetze. Eine Meldung in Strandline ist kein Notruf. Wenn du unter 16 bist, frag zuerst deine Eltern oder Erziehungsberechtigten.',
      },
      {
        heading: 'Was öffentlich wird',
        text: 'Meldungen von Eikapseln, Sichtungen und Riesenhaien zeigen die Art, das Datum, einen auf etwa 1 km gerundeten Fundort und deine Fotos. Dein Alias erscheint nur, wenn du das einschaltest. Angelfänge, verfangene Tiere und sensible Arten erscheinen nur als Anzahl für ein Quadrat von etwa 10 km Seitenlänge.',
      },
      {
        heading: 'Offene Daten',
        text: 'Bestätigte öffentliche Meldungen werden für die Forschung unter der Lizenz Creative Commons Namensnennung 4.0 (CC BY 4.0) veröffentlicht. Diese Daten nennen zusätzlich die Anzahl, wie sicher du warst, ob eine Kapsel geschlüpft, leer oder unter Wasser war, Größe, Verhalten, Gruppengröße, Schwimmrichtung sowie Dauer und Personenzahl einer Suche. Eine Suche ohne Fund wird mit Datum und einem auf etwa 1 km gerundeten Ort veröffentlicht. Kopien, die andere schon heruntergeladen haben, lassen sich nicht zurückholen.',
      },
      {
        heading: 'Freundlich bleiben',
        text: 'Beleidigende, rechtswidrige oder irreführende Inhalte werden nicht geduldet, ebenso wenig Fotos, auf denen andere Personen erkennbar sind. Du kannst jede Meldung beanstanden oder ausblenden oder ihren Alias blockieren. Das Projektteam kann eine Meldung korrigieren, ablehnen, aus der öffentlichen Ansicht entfernen oder das zugehörige Konto sperren.',
      },
    ],
  },
  privacy: {
    title: 'Datenschutz',
    sections: [
      {
        heading: 'Was wir speichern',
        text: 'Deine Anmeldekennung, Alias, Heimatregion, Sprache, die freiwillige Kontakt-E-Mail und deine Sammelkarten, die Meldungen, Suchen und Fotos, die du sendest, und was du beanstandest, ausblendest oder blockierst. Es gibt weder Werbung noch Tracker.',
      },
      {
        heading: 'Dein Standort',
        text: 'Die App nutzt deinen Standort nur, solange sie geöffnet ist. Genaue Positionen, Uhrzeiten und Notizen sind nur für dich und das Projektteam sichtbar. Versteckte Daten in Fotos, etwa GPS-Angaben, werden entfernt. Das Kartenmaterial stammt von Google. Google sieht, welches Gebiet du betrachtest.',
      },
      {
        heading: 'Deine E-Mail-Adresse',
        text: 'Wenn du eine angibst, kann das Projektteam dir Fragen zu einem Fund stellen, und wir schreiben dir, wenn eine Meldung abgelehnt oder ihre Art geändert wird. Sie ist nie öffentlich.',
      },
      {
        heading: 'Deine Daten löschen',
        text: 'Du kannst jede Meldung in deinem Logbuch löschen und dein Konto im Profil. Mit dem Konto werden Profil, Sammelkarten und Fotos gelöscht. Du entscheidest, ob auch deine Meldungen gelöscht werden oder ohne Namen und Notizen für die Forschung erhalten bleiben. Schreib uns, wenn du eine Kopie deiner Daten möchtest.',
      },
    ],
  },
};
