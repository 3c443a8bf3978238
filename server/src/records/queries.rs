use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::{Details, FindRecord, HistoryEntry, RecordState, SpeciesConfidence};
use crate::catalog::ProjectId;
use crate::error::{ApiError, ApiResult};
use crate::observation::apply_utc_offset;

pub async fn load_record(connection: &mut PgConnection, id: Uuid) -> ApiResult<FindRecord> {
    load_records(connection, &[id])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)
}

/// Returns the existing records in the order of `ids`, whoever owns them.
pub async fn load_records(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<FindRecord>> {
    sqlx::query_file!("src/records/load_records.sql", ids)
        .map(|row| FindRecord {
            id: row.id,
            project_id: row.project_id,
            survey_id: row.survey_id,
            species_id: row.species_id,
            original_species_id: row.original_species_id,
            unlisted_species_name: row.unlisted_species_name,
            species_confidence: row.species_confidence,
            observed_at: apply_utc_offset(row.observed_at, row.utc_offset_minutes),
            lat: row.lat,
            lng: row.lng,
            accuracy_m: row.accuracy_m,
            count: row.count,
            notes: row.notes,
            details: row.details.0,
            photo_ids: row.photo_ids,
            state: row.state,
            reject_reason: row.reject_reason,
            version: row.version,
            is_count_only: row.is_count_only,
            is_removed_from_public: row.is_removed_from_public,
            history: row.history.0,
            created_at: row.created_at,
            updated_at: row.updated_at,
            submitted_at: row.submitted_at,
            user_id: row.user_id,
            last_mutation_id: row.last_mutation_id,
            is_visible: row.is_visible,
        })
        .fetch_all(connection)
        .await
}
