//! Each write needs a transaction from `begin_user_transaction`.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Survey, ValidSurvey};
use crate::error::{ApiError, ApiResult};
use crate::observation::{apply_utc_offset, get_utc_offset_minutes};
use crate::sync::{Change, allocate_revision, insert_tombstone, publish_change};

pub async fn load_survey(connection: &mut PgConnection, id: Uuid) -> ApiResult<Survey> {
    load_surveys(connection, &[id])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)
}

/// Returns the existing surveys in the order of `ids`, whoever owns them.
pub async fn load_surveys(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Survey>> {
    sqlx::query!(
        "SELECT id, user_id, version, last_mutation_id, observed_at, utc_offset_minutes, lat, lng,
             accuracy_m, duration_minutes, searcher_count, found_nothing, notes, created_at,
             updated_at
         FROM surveys WHERE id = ANY($1) ORDER BY array_position($1, id)",
        ids
    )
    .map(|row| Survey {
        id: row.id,
        observed_at: apply_utc_offset(row.observed_at, row.utc_offset_minutes),
        lat: row.lat,
        lng: row.lng,
        accuracy_m: row.accuracy_m,
        duration_minutes: row.duration_minutes,
        searcher_count: row.searcher_count,
        found_nothing: row.found_nothing,
        notes: row.notes,
        version: row.version,
        created_at: row.created_at,
        updated_at: row.updated_at,
        user_id: row.user_id,
        last_mutation_id: row.last_mutation_id,
    })
    .fetch_all(connection)
    .await
}

/// Creates the survey or replaces the user's own. `mutation_id` is `None` for a creation.
pub async fn save_survey(
    connection: &mut PgConnection,
    user_id: Uuid,
    survey: &ValidSurvey,
    mutation_id: Option<Uuid>,
) -> ApiResult<()> {
    let revision = allocate_revision(connection, user_id).await?;
    let result = sqlx::query_file!(
        "src/surveys/save_survey.sql",
        survey.id,
        user_id,
        revision,
        mutation_id,
        survey.observed_at.to_utc(),
        get_utc_offset_minutes(survey.observed_at),
        survey.lat,
        survey.lng,
        survey.accuracy_m,
        survey.duration_minutes,
        survey.searcher_count,
        survey.found_nothing,
        survey.notes
    )
    .execute(&mut *connection)
    .await?;
    // The owner's lock does not exclude a concurrent insert of this id by another user.
    if result.rows_affected() == 0 {
        return Err(ApiError::IdConflict);
    }
    Ok(publish_change(connection, Change::private(user_id)).await?)
}

pub async fn delete_survey(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM surveys WHERE id = $1 AND user_id = $2",
        id,
        user_id
    )
    .execute(&mut *connection)
    .await?;
    insert_tombstone(connection, user_id, id).await?;
    publish_change(connection, Change::private(user_id)).await
}
