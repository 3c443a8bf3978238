use std::collections::BTreeMap;

use chrono::{DateTime, FixedOffset, Utc};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::openapi::schema::{SchemaType, Type};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema};
use utoipa::{PartialSchema, ToSchema};
use uuid::Uuid;

use crate::catalog::ProjectId;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "species_confidence", rename_all = "snake_case")]
pub enum SpeciesConfidence {
    Sure,
    Probable,
    Unsure,
}

/// Draft and queued records exist only on the device.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "record_state", rename_all = "snake_case")]
pub enum RecordState {
    Submitted,
    Verified,
    Rejected,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "history_action", rename_all = "snake_case")]
pub enum HistoryAction {
    Verified,
    Rejected,
    SpeciesChanged,
    Undone,
}

/// The values of a project's `detailFields`.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Details(pub BTreeMap<String, Value>);

impl PartialSchema for Details {
    fn schema() -> RefOr<Schema> {
        let value_types = SchemaType::from_iter([Type::String, Type::Number, Type::Boolean]);
        ObjectBuilder::new()
            .description(Some(
                "The values of the project's `detailFields` in the catalog.",
            ))
            .additional_properties(Some(ObjectBuilder::new().schema_type(value_types)))
            .into()
    }
}

impl ToSchema for Details {}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryEntry {
    pub action: HistoryAction,
    #[schema(required)]
    pub species_id: Option<String>,
    #[schema(required)]
    pub previous_species_id: Option<String>,
    #[schema(required)]
    pub reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

/// A record at full precision, for its owner and verifiers.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FindRecord {
    pub id: Uuid,
    pub project_id: ProjectId,
    #[schema(required)]
    pub survey_id: Option<Uuid>,
    #[schema(required)]
    pub species_id: Option<String>,
    /// The recorder's own identification, which a verifier never changes.
    #[schema(required)]
    pub original_species_id: Option<String>,
    #[schema(required)]
    pub unlisted_species_name: Option<String>,
    pub species_confidence: SpeciesConfidence,
    /// With the observer's UTC offset.
    pub observed_at: DateTime<FixedOffset>,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    pub count: i32,
    pub notes: String,
    pub details: Details,
    pub photo_ids: Vec<Uuid>,
    pub state: RecordState,
    #[schema(required)]
    pub reject_reason: Option<String>,
    pub version: i32,
    /// Whether the public sees the record only as part of a count per grid cell.
    pub is_count_only: bool,
    /// Whether a verifier removed the record from public view.
    pub is_removed_from_public: bool,
    /// Verifiers' decisions, oldest first.
    pub history: Vec<HistoryEntry>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    /// The creation, or the last edit that withdrew a verification.
    pub submitted_at: DateTime<Utc>,
    #[serde(skip)]
    pub user_id: Option<Uuid>,
    #[serde(skip)]
    pub last_mutation_id: Option<Uuid>,
    #[serde(skip)]
    pub is_visible: bool,
}
