//! The occurrence extension: one row for each published record.

use chrono::NaiveDate;
use uuid::Uuid;

use super::location::{GEODETIC_DATUM, Location};
use super::table::{DWC, Table};
use crate::catalog::{ProjectId, Species};
use crate::export::format_optional;
use crate::export::formula_escaping::escape_formulas;
use crate::records::{Details, SpeciesConfidence};

/// The lowest WoRMS taxon that contains sharks, rays and chimaeras. Elasmobranchii lacks the last.
const UNIDENTIFIED_TAXON: Taxon = Taxon {
    scientific_name: "Chondrichthyes",
    rank: "parvphylum",
    aphia_id: 1_517_375,
};

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Taxon {
    pub scientific_name: &'static str,
    pub rank: &'static str,
    aphia_id: u32,
}

pub struct Occurrence {
    pub id: Uuid,
    pub event_id: Uuid,
    /// The record's own date and location, which can differ within one survey.
    pub date: NaiveDate,
    pub location: Location,
    pub project_id: ProjectId,
    pub species: Option<&'static Species>,
    /// Never published.
    pub original_species: Option<&'static Species>,
    pub is_species_changed: bool,
    pub species_confidence: SpeciesConfidence,
    pub count: i32,
    pub details: Details,
    /// Present only with the recorder's consent.
    pub alias: Option<String>,
}

#[rustfmt::skip]
pub const OCCURRENCE_TABLE: Table<Occurrence> = Table {
    file_name: "occurrence.txt",
    row_type: "http://rs.tdwg.org/dwc/terms/Occurrence",
    columns: &[
        (DWC, "eventID", |row| row.event_id.urn().to_string()),
        (DWC, "occurrenceID", |row| row.id.urn().to_string()),
        (DWC, "basisOfRecord", |_| "HumanObservation".into()),
        (DWC, "occurrenceStatus", |_| "present".into()),
        (DWC, "eventDate", |row| row.date.to_string()),
        (DWC, "decimalLatitude", |row| row.location.lat.to_string()),
        (DWC, "decimalLongitude", |row| row.location.lng.to_string()),
        (DWC, "geodeticDatum", |_| GEODETIC_DATUM.into()),
        (DWC, "coordinateUncertaintyInMeters", |row| row.location.uncertainty_m.to_string()),
        (DWC, "scientificName", |row| row.get_taxon().scientific_name.into()),
        (DWC, "scientificNameID", |row| {
            format!("urn:lsid:marinespecies.org:taxname:{}", row.get_taxon().aphia_id)
        }),
        (DWC, "taxonRank", |row| row.get_taxon().rank.into()),
        (DWC, "kingdom", |_| "Animalia".into()),
        (DWC, "phylum", |_| "Chordata".into()),
        (DWC, "family", |row| format_optional(row.species.map(|species| &species.family))),
        (DWC, "genus", |row| format_optional(row.get_genus())),
        (DWC, "vernacularName", |row| {
            format_optional(row.species.map(|species| &species.common_name))
        }),
        (DWC, "identificationVerificationStatus", |_| "verified".into()),
        (DWC, "identificationRemarks", |row| row.get_identification_remarks().into()),
        (DWC, "organismQuantity", |row| row.count.to_string()),
        (DWC, "organismQuantityType", |row| {
            if row.is_egg_case() { "egg cases" } else { "individuals" }.into()
        }),
        // An egg case is not an individual, and OBIS reads a count of 0 as an absence.
        (DWC, "individualCount", |row| format_optional((!row.is_egg_case()).then_some(row.count))),
        (DWC, "lifeStage", |row| format_optional(row.has_embryo().then_some("embryo"))),
        (DWC, "vitality", |row| format_optional(row.has_embryo().then_some("uncertain"))),
        (DWC, "behavior", |row| format_optional(row.get_choice("behaviour"))),
        (DWC, "dynamicProperties", |row| row.get_dynamic_properties().into()),
        (DWC, "occurrenceRemarks", |row| row.get_remarks().into()),
        (DWC, "recordedBy", |row| format_optional(row.alias.as_deref().map(format_alias))),
    ],
};

impl Occurrence {
    pub fn get_taxon(&self) -> Taxon {
        self.species.map_or(UNIDENTIFIED_TAXON, |species| Taxon {
            scientific_name: &species.scientific_name,
            rank: "species",
            aphia_id: species.aphia_id,
        })
    }

    fn get_genus(&self) -> Option<&str> {
        self.species?.scientific_name.split(' ').next()
    }

    fn get_choice(&self, detail_name: &str) -> Option<&str> {
        self.details.0.get(detail_name)?.as_str()
    }

    fn is_egg_case(&self) -> bool {
        self.project_id == ProjectId::Eggcase
    }

    fn has_embryo(&self) -> bool {
        self.get_choice("contents") == Some("embryo")
    }

    /// The recorder's confidence describes only the recorder's own identification.
    fn get_identification_remarks(&self) -> &'static str {
        match self.species_confidence {
            _ if self.is_species_changed => "Identification changed by a verifier.",
            _ if self.species.is_none() => "",
            SpeciesConfidence::Sure => "Recorder's confidence: sure.",
            SpeciesConfidence::Probable => "Recorder's confidence: probable.",
            // The form also sends this value when the question is unanswered.
            SpeciesConfidence::Unsure => "Recorder's confidence: unsure or not stated.",
        }
    }

    fn get_dynamic_properties(&self) -> &'static str {
        match self.get_choice("contents") {
            _ if !self.is_egg_case() => "",
            Some("empty") => r#"{"evidenceOfPresence":"empty egg case"}"#,
            Some("embryo") => r#"{"evidenceOfPresence":"egg case with embryo"}"#,
            _ => r#"{"evidenceOfPresence":"egg case"}"#,
        }
    }

    fn get_remarks(&self) -> &'static str {
        if self.is_egg_case() {
            "The location is where the egg case was found, which may not be where it was laid."
        } else {
            ""
        }
    }
}

/// A tab or line break would end the value, and Darwin Core separates several recorders with `|`.
fn format_alias(alias: &str) -> String {
    let is_reserved =
        |character: char| character.is_control() || character.is_whitespace() || character == '|';
    escape_formulas(&alias.replace(is_reserved, " "), &[',', ';'])
}
