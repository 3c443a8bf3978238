//! The JSON files in `catalog/`, which the app reads too. They are embedded at compile time.

use std::collections::HashMap;
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::users::Language;

macro_rules! embed_catalog_file {
    ($file_name:literal) => {
        LazyLock::new(|| {
            serde_json::from_str(include_str!(concat!("../../catalog/", $file_name)))
                .expect(concat!("catalog/", $file_name, " matches its type"))
        })
    };
}

pub static CARDS: LazyLock<Vec<Card>> = embed_catalog_file!("cards.json");
pub static LIMITS: LazyLock<Limits> = embed_catalog_file!("limits.json");
pub static PROJECTS: LazyLock<Vec<Project>> = embed_catalog_file!("projects.json");
pub static SPECIES: LazyLock<Vec<Species>> = embed_catalog_file!("species.json");
static REGIONS: LazyLock<RegionCollection> = embed_catalog_file!("regions.json");
static REJECT_REASONS: LazyLock<Vec<HashMap<Language, String>>> =
    embed_catalog_file!("reject-reasons.json");

type SpeciesNames = LazyLock<HashMap<String, String>>;
static DUTCH_NAMES: SpeciesNames = embed_catalog_file!("species-names/nl.json");
static FRENCH_NAMES: SpeciesNames = embed_catalog_file!("species-names/fr.json");
static GERMAN_NAMES: SpeciesNames = embed_catalog_file!("species-names/de.json");
static PORTUGUESE_NAMES: SpeciesNames = embed_catalog_file!("species-names/pt.json");
static SPANISH_NAMES: SpeciesNames = embed_catalog_file!("species-names/es.json");

pub fn get_project(id: ProjectId) -> &'static Project {
    PROJECTS
        .iter()
        .find(|project| project.id == id)
        .expect("catalog/projects.json defines every ProjectId")
}

pub fn find_species(id: &str) -> Option<&'static Species> {
    SPECIES.iter().find(|species| species.id == id)
}

pub fn find_common_name(species: &'static Species, language: Language) -> Option<&'static str> {
    let names = match language {
        Language::En => return Some(&species.common_name),
        Language::Fr => &FRENCH_NAMES,
        Language::Es => &SPANISH_NAMES,
        Language::Pt => &PORTUGUESE_NAMES,
        Language::Nl => &DUTCH_NAMES,
        Language::De => &GERMAN_NAMES,
    };
    names.get(&species.id).map(String::as_str)
}

/// A common reason is stored as its English text. Any other reason is returned unchanged.
pub fn translate_reject_reason(reason: &str, language: Language) -> &str {
    REJECT_REASONS
        .iter()
        .find(|texts| texts[&Language::En] == reason)
        .map_or(reason, |texts| &texts[&language])
}

pub fn is_region_id(id: &str) -> bool {
    REGIONS.features.iter().any(|region| region.id == id)
}

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "project_id", rename_all = "snake_case")]
pub enum ProjectId {
    Eggcase,
    Sighting,
    Basking,
    Angling,
    Entanglement,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Project {
    pub id: ProjectId,
    pub max_count: i32,
    pub is_count_only: bool,
    pub species_ids: Vec<String>,
    pub detail_fields: Vec<DetailField>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DetailField {
    pub name: String,
    #[serde(default)]
    pub is_required: bool,
    #[serde(flatten)]
    pub value_type: DetailType,
}

#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum DetailType {
    Choice {
        choices: Vec<String>,
    },
    Boolean,
    /// A number without a unit is an integer.
    Number {
        unit: Option<String>,
        min: f64,
        max: f64,
    },
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Species {
    pub id: String,
    pub scientific_name: String,
    pub common_name: String,
    pub group: String,
    pub family: String,
    pub aphia_id: u32,
    pub is_sensitive: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Card {
    pub id: String,
    pub unlock_rule: UnlockRule,
}

#[derive(Deserialize)]
pub struct UnlockRule {
    pub threshold: i64,
    #[serde(flatten)]
    pub rule_type: UnlockRuleType,
}

#[derive(Deserialize)]
#[serde(
    tag = "type",
    rename_all = "snake_case",
    rename_all_fields = "camelCase"
)]
pub enum UnlockRuleType {
    FirstAny,
    ProjectCount { project_id: ProjectId },
    SpeciesRecorded { species_id: String },
    TotalCount,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Limits {
    pub alias_min_length: usize,
    pub alias_max_length: usize,
    pub email_max_length: usize,
    pub notes_max_length: usize,
    pub unlisted_species_name_max_length: usize,
    pub reason_max_length: usize,
    pub max_observation_age_years: u32,
    pub clock_skew_minutes: i64,
    pub max_accuracy_m: f64,
    pub max_photo_count: usize,
    pub max_photo_bytes: usize,
    pub max_photo_side_px: u16,
    pub max_page_size: i64,
    pub max_survey_duration_minutes: i32,
    pub max_searcher_count: i32,
    pub radius_choices_km: Vec<u32>,
}

#[derive(Deserialize)]
struct RegionCollection {
    features: Vec<Region>,
}

#[derive(Deserialize)]
struct Region {
    id: String,
}
