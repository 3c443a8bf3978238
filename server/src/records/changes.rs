//! The steps that surround every write to a record, by its owner or by a verifier.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{Details, FindRecord, load_record};
use crate::catalog::{self, ProjectId};
use crate::error::{ApiError, ApiResult};
use crate::sync::{Change, allocate_revision, lock_user, publish_change};

/// Locks the record's owner and then the record until the transaction ends.
pub async fn lock_record(connection: &mut PgConnection, id: Uuid) -> ApiResult<FindRecord> {
    let owner_id = sqlx::query_scalar!("SELECT user_id FROM records WHERE id = $1", id)
        .fetch_optional(&mut *connection)
        .await?
        .ok_or(ApiError::NotFound)?;
    if let Some(owner_id) = owner_id {
        lock_user(connection, owner_id).await?;
    }
    sqlx::query!("SELECT id FROM records WHERE id = $1 FOR NO KEY UPDATE", id)
        .fetch_optional(&mut *connection)
        .await?;
    load_record(connection, id).await
}

/// Call this after changing a locked record's columns, photos or history; `previous` is the record
/// before the change. It increments the version, adds the record to its owner's change feed,
/// applies the count-only rule and notifies listeners. Returns the resulting record.
pub async fn finish_record_update(
    connection: &mut PgConnection,
    previous: &FindRecord,
) -> ApiResult<FindRecord> {
    increment_version(connection, previous.id, previous.user_id).await?;
    finish_record_write(connection, previous.id, previous.is_visible).await
}

pub(super) async fn finish_record_write(
    connection: &mut PgConnection,
    id: Uuid,
    was_visible: bool,
) -> ApiResult<FindRecord> {
    let mut record = load_record(connection, id).await?;
    apply_count_only_rule(connection, &mut record).await?;
    let change = Change {
        user_id: record.user_id,
        is_public: was_visible || record.is_visible,
    };
    publish_change(connection, change).await?;
    Ok(record)
}

/// Whether a record with these values may be public only as part of a count.
pub(super) fn requires_count_only(
    project_id: ProjectId,
    species_id: Option<&str>,
    details: &Details,
) -> bool {
    let is_sensitive = species_id
        .and_then(catalog::find_species)
        .is_some_and(|species| species.is_sensitive);
    let is_stranded_egg_case = project_id == ProjectId::Eggcase
        && details
            .0
            .get("setting")
            .is_some_and(|setting| setting == "stranded");
    catalog::get_project(project_id).is_count_only || (is_sensitive && !is_stranded_egg_case)
}

/// Records of one survey share a position, so one count-only record makes all of them count-only.
async fn apply_count_only_rule(
    connection: &mut PgConnection,
    record: &mut FindRecord,
) -> sqlx::Result<()> {
    let is_required = requires_count_only(
        record.project_id,
        record.species_id.as_deref(),
        &record.details,
    );
    let changed_ids = sqlx::query_scalar!(
        "WITH members AS (
             SELECT id, is_count_only FROM records
             WHERE id = $1 OR (survey_id = $2 AND user_id IS NOT DISTINCT FROM $3)
         )
         UPDATE records SET is_count_only = true
         WHERE id IN (SELECT id FROM members WHERE NOT is_count_only)
             AND ($4 OR EXISTS (SELECT FROM members WHERE is_count_only))
         RETURNING id",
        record.id,
        record.survey_id,
        record.user_id,
        is_required
    )
    .fetch_all(&mut *connection)
    .await?;
    for id in changed_ids {
        if id == record.id {
            record.is_count_only = true;
        } else {
            increment_version(connection, id, record.user_id).await?;
            publish_change(
                connection,
                Change {
                    user_id: record.user_id,
                    is_public: true,
                },
            )
            .await?;
        }
    }
    Ok(())
}

async fn increment_version(
    connection: &mut PgConnection,
    id: Uuid,
    owner_id: Option<Uuid>,
) -> sqlx::Result<()> {
    let revision = match owner_id {
        Some(owner_id) => allocate_revision(connection, owner_id).await?,
        None => 0,
    };
    sqlx::query!(
        "UPDATE records SET version = version + 1, revision = $2, updated_at = now() WHERE id = $1",
        id,
        revision
    )
    .execute(connection)
    .await?;
    Ok(())
}
