use chrono::{Datelike, NaiveDate};

use super::texts::get_texts;
use crate::catalog;
use crate::users::Language;

/// The message about a rejection, or about a species change if `reject_reason` is `None`.
pub struct DecisionMail {
    pub contact_email: String,
    pub language: Language,
    pub alias: String,
    pub observed_date: NaiveDate,
    pub species_id: Option<String>,
    pub previous_species_id: Option<String>,
    pub reject_reason: Option<String>,
}

impl DecisionMail {
    /// The subject contains no text from a user.
    pub fn get_subject(&self) -> &'static str {
        let texts = get_texts(self.language);
        match self.reject_reason {
            Some(_) => texts.rejection.subject,
            None => texts.species_change.subject,
        }
    }

    pub fn format_body(&self, operator_name: &str) -> String {
        let texts = get_texts(self.language);
        let (decision_texts, outcome) = match &self.reject_reason {
            Some(reason) => (
                &texts.rejection,
                catalog::translate_reject_reason(reason, self.language).to_owned(),
            ),
            None => (
                &texts.species_change,
                self.format_species(self.species_id.as_deref()),
            ),
        };
        let recorded_species = self.format_species(self.previous_species_id.as_deref());
        let facts = [
            format!("{} {}", texts.date_label, self.format_date()),
            format!("{} {recorded_species}", texts.species_label),
            format!("{} {outcome}", decision_texts.outcome_label),
        ];
        let paragraphs = [
            &format!("{} {},", texts.greeting, self.alias),
            decision_texts.introduction,
            &facts.join("\n"),
            decision_texts.conclusion,
            operator_name,
            texts.footer,
        ];
        paragraphs.join("\n\n")
    }

    /// Every supported language writes the day first.
    fn format_date(&self) -> String {
        let date = self.observed_date;
        let separator = get_texts(self.language).date_separator;
        format!(
            "{:02}{separator}{:02}{separator}{}",
            date.day(),
            date.month(),
            date.year()
        )
    }

    fn format_species(&self, species_id: Option<&str>) -> String {
        let Some(species) = species_id.and_then(catalog::find_species) else {
            return get_texts(self.language).unidentified.to_owned();
        };
        match catalog::find_common_name(species, self.language) {
            Some(common_name) if common_name != species.scientific_name => {
                format!("{common_name} ({})", species.scientific_name)
            }
            _ => species.scientific_name.clone(),
        }
    }
}
