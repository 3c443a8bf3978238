//! The wording of mail. The translations are model-written.

use crate::users::Language;

pub struct MailTexts {
    pub greeting: &'static str,
    pub date_label: &'static str,
    pub date_separator: char,
    pub species_label: &'static str,
    pub unidentified: &'static str,
    pub footer: &'static str,
    pub rejection: DecisionTexts,
    pub species_change: DecisionTexts,
}

pub struct DecisionTexts {
    pub subject: &'static str,
    pub introduction: &'static str,
    pub outcome_label: &'static str,
    pub conclusion: &'static str,
}

pub fn get_texts(language: Language) -> &'static MailTexts {
    match language {
        Language::En => &ENGLISH,
        Language::Fr => &FRENCH,
        Language::Es => &SPANISH,
        Language::Pt => &PORTUGUESE,
        Language::Nl => &DUTCH,
        Language::De => &GERMAN,
    }
}

const ENGLISH: MailTexts = MailTexts {
    greeting: "Hello",
    date_label: "Date:",
    date_separator: '/',
    species_label: "Recorded as:",
    unidentified: "Unidentified",
    footer: "Questions? Just reply. To stop these messages, remove your contact e-mail from your profile in Strandline.",
    rejection: DecisionTexts {
        subject: "We couldn’t accept your Strandline record",
        introduction: "Thank you for recording a find. We have checked your record and couldn’t accept it.",
        outcome_label: "Reason:",
        conclusion: "Your cards stay unlocked. If you can correct the record, copy it as a new draft in your logbook and send it again.",
    },
    species_change: DecisionTexts {
        subject: "We changed the species of your Strandline record",
        introduction: "Thank you for recording a find. We have checked your record and changed its species.",
        outcome_label: "Changed to:",
        conclusion: "There is nothing you need to do. Your own identification is kept with the record.",
    },
};

const FRENCH: MailTexts = MailTexts {
    greeting: "Bonjour",
    date_label: "Date\u{a0}:",
    date_separator: '/',
    species_label: "Espèce indiquée\u{a0}:",
    unidentified: "Espèce non identifiée",
    footer: "Une question\u{a0}? Répondez à ce message. Pour ne plus recevoir ces messages, supprimez l’e-mail de contact de votre profil Strandline.",
    rejection: DecisionTexts {
        subject: "Nous n’avons pas pu accepter votre observation Strandline",
        introduction: "Merci pour votre observation. Nous l’avons examinée et n’avons pas pu l’accepter.",
        outcome_label: "Motif\u{a0}:",
        conclusion: "Vos cartes restent débloquées. Si vous pouvez corriger l’observation, copiez-la comme nouveau brouillon dans votre carnet et renvoyez-la.",
    },
    species_change: DecisionTexts {
        subject: "Nous avons modifié l’espèce de votre observation Strandline",
        introduction: "Merci pour votre observation. Nous l’avons examinée et en avons modifié l’espèce.",
        outcome_label: "Nouvelle espèce\u{a0}:",
        conclusion: "Vous n’avez rien à faire. Votre propre identification est conservée avec l’observation.",
    },
};

const SPANISH: MailTexts = MailTexts {
    greeting: "Hola",
    date_label: "Fecha:",
    date_separator: '/',
    species_label: "Especie indicada:",
    unidentified: "Sin identificar",
    footer: "¿Tienes dudas? Responde a este mensaje. Para dejar de recibir estos mensajes, borra el correo de contacto de tu perfil de Strandline.",
    rejection: DecisionTexts {
        subject: "No hemos podido aceptar tu registro de Strandline",
        introduction: "Gracias por registrar un hallazgo. Hemos revisado tu registro y no hemos podido aceptarlo.",
        outcome_label: "Motivo:",
        conclusion: "Tus cartas siguen desbloqueadas. Si puedes corregir el registro, cópialo como borrador nuevo en tu cuaderno y vuelve a enviarlo.",
    },
    species_change: DecisionTexts {
        subject: "Hemos cambiado la especie de tu registro de Strandline",
        introduction: "Gracias por registrar un hallazgo. Hemos revisado tu registro y hemos cambiado la especie.",
        outcome_label: "Nueva especie:",
        conclusion: "No tienes que hacer nada. Tu identificación se conserva con el registro.",
    },
};

const PORTUGUESE: MailTexts = MailTexts {
    greeting: "Olá",
    date_label: "Data:",
    date_separator: '/',
    species_label: "Espécie indicada:",
    unidentified: "Não identificada",
    footer: "Tens dúvidas? Responde a esta mensagem. Para deixares de receber estas mensagens, remove o e-mail de contacto do teu perfil no Strandline.",
    rejection: DecisionTexts {
        subject: "Não pudemos aceitar o teu registo no Strandline",
        introduction: "Obrigado por registares um achado. Analisámos o teu registo e não o pudemos aceitar.",
        outcome_label: "Motivo:",
        conclusion: "As tuas cartas continuam desbloqueadas. Se puderes corrigir o registo, copia-o como novo rascunho no teu diário e volta a enviá-lo.",
    },
    species_change: DecisionTexts {
        subject: "Alterámos a espécie do teu registo no Strandline",
        introduction: "Obrigado por registares um achado. Analisámos o teu registo e alterámos a espécie.",
        outcome_label: "Nova espécie:",
        conclusion: "Não precisas de fazer nada. A tua identificação fica guardada com o registo.",
    },
};

const DUTCH: MailTexts = MailTexts {
    greeting: "Hallo",
    date_label: "Datum:",
    date_separator: '-',
    species_label: "Gemeld als:",
    unidentified: "Onbekende soort",
    footer: "Vragen? Beantwoord dit bericht. Wil je deze berichten niet meer krijgen, verwijder dan het e-mailadres uit je profiel in Strandline.",
    rejection: DecisionTexts {
        subject: "We konden je melding in Strandline niet goedkeuren",
        introduction: "Bedankt voor je melding. We hebben die bekeken en konden haar niet goedkeuren.",
        outcome_label: "Reden:",
        conclusion: "Je houdt je kaarten. Kun je de melding verbeteren? Kopieer die dan in je logboek als nieuw concept en verstuur dat.",
    },
    species_change: DecisionTexts {
        subject: "We hebben de soort van je melding in Strandline gewijzigd",
        introduction: "Bedankt voor je melding. We hebben die bekeken en de soort gewijzigd.",
        outcome_label: "Gewijzigd in:",
        conclusion: "Je hoeft niets te doen. Je eigen determinatie blijft bij de melding bewaard.",
    },
};

const GERMAN: MailTexts = MailTexts {
    greeting: "Hallo",
    date_label: "Datum:",
    date_separator: '.',
    species_label: "Gemeldet als:",
    unidentified: "Unbestimmt",
    footer: "Fragen? Antworte einfach auf diese Nachricht. Wenn du solche Nachrichten nicht mehr möchtest, entferne die Kontakt-E-Mail aus deinem Profil in Strandline.",
    rejection: DecisionTexts {
        subject: "Wir konnten deine Strandline-Meldung nicht annehmen",
        introduction: "danke für deine Meldung. Wir haben sie geprüft und konnten sie nicht annehmen.",
        outcome_label: "Grund:",
        conclusion: "Deine Karten bleiben freigeschaltet. Wenn du die Meldung korrigieren kannst, kopiere sie im Logbuch als neuen Entwurf und sende sie noch einmal.",
    },
    species_change: DecisionTexts {
        subject: "Wir haben die Art in deiner Strandline-Meldung geändert",
        introduction: "danke für deine Meldung. Wir haben sie geprüft und die Art geändert.",
        outcome_label: "Geändert zu:",
        conclusion: "Du musst nichts tun. Deine eigene Bestimmung bleibt mit der Meldung gespeichert.",
    },
};
