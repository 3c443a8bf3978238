//! An owner's writes. Each needs a transaction from `begin_user_transaction`.

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::FindRecord;
use super::changes::{finish_record_update, finish_record_write, requires_count_only};
use super::input::ValidRecord;
use crate::error::{ApiError, ApiResult};
use crate::observation::get_utc_offset_minutes;
use crate::photos;
use crate::sync::{Change, allocate_revision, insert_tombstone, publish_change};

pub async fn insert_record(
    connection: &mut PgConnection,
    user_id: Uuid,
    record: &ValidRecord,
) -> ApiResult<FindRecord> {
    let revision = allocate_revision(connection, user_id).await?;
    let result = sqlx::query_file!(
        "src/records/insert_record.sql",
        record.id,
        user_id,
        revision,
        record.project_id as _,
        record.survey_id,
        record.species_id,
        record.unlisted_species_name,
        record.species_confidence as _,
        record.observed_at.to_utc(),
        get_utc_offset_minutes(record.observed_at),
        record.lat,
        record.lng,
        record.accuracy_m,
        record.count,
        record.notes,
        Json(&record.details) as _,
        requires_count_only(
            record.project_id,
            record.species_id.as_deref(),
            &record.details
        )
    )
    .execute(&mut *connection)
    .await?;
    // The owner's lock does not exclude a concurrent insert of this id by another user.
    if result.rows_affected() == 0 {
        return Err(ApiError::IdConflict);
    }
    photos::set_record_photos(connection, user_id, record.id, &record.photo_ids).await?;
    finish_record_write(connection, record.id, false).await
}

pub async fn update_record(
    connection: &mut PgConnection,
    user_id: Uuid,
    stored: &FindRecord,
    record: &ValidRecord,
    mutation_id: Uuid,
) -> ApiResult<FindRecord> {
    sqlx::query_file!(
        "src/records/update_record.sql",
        stored.id,
        mutation_id,
        record.survey_id,
        record.species_id,
        record.unlisted_species_name,
        record.species_confidence as _,
        record.observed_at.to_utc(),
        get_utc_offset_minutes(record.observed_at),
        record.lat,
        record.lng,
        record.accuracy_m,
        record.count,
        record.notes,
        Json(&record.details) as _
    )
    .execute(&mut *connection)
    .await?;
    photos::set_record_photos(connection, user_id, stored.id, &record.photo_ids).await?;
    finish_record_update(connection, stored).await
}

pub async fn delete_record(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    photos::delete_record_photos(connection, user_id, id).await?;
    let was_visible = sqlx::query_scalar!(
        "DELETE FROM records WHERE id = $1 AND user_id = $2 RETURNING is_visible",
        id,
        user_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    insert_tombstone(connection, user_id, id).await?;
    let change = Change {
        user_id: Some(user_id),
        is_public: was_visible == Some(true),
    };
    Ok(publish_change(connection, change).await?)
}
