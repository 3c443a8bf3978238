//! Attaching and deleting photo rows. Files are deleted by a job enqueued in the same transaction.

use std::time::Duration;

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::jobs::{DeletePhotoFiles, enqueue_job};
use crate::validation::{FieldErrorCode, Validator};

const UNCLAIMED_PHOTO_RETENTION_DAYS: i32 = 7;
const MAX_KEYS_PER_JOB: usize = 100;

/// Makes `photo_ids` the record's photos, in that order, and deletes its other photos.
pub async fn set_record_photos(
    connection: &mut PgConnection,
    user_id: Uuid,
    record_id: Uuid,
    photo_ids: &[Uuid],
) -> ApiResult<()> {
    let claimed_ids = sqlx::query_scalar!(
        "UPDATE photos SET record_id = $2, position = array_position($3, id)
         WHERE id = ANY($3) AND user_id = $1 AND (record_id IS NULL OR record_id = $2)
         RETURNING id",
        user_id,
        record_id,
        photo_ids
    )
    .fetch_all(&mut *connection)
    .await?;
    require_all_claimed(photo_ids, &claimed_ids)?;
    let storage_keys = sqlx::query_scalar!(
        "DELETE FROM photos WHERE record_id = $1 AND id <> ALL($2) RETURNING storage_key",
        record_id,
        photo_ids
    )
    .fetch_all(&mut *connection)
    .await?;
    enqueue_file_deletion(connection, &storage_keys).await
}

fn require_all_claimed(photo_ids: &[Uuid], claimed_ids: &[Uuid]) -> ApiResult<()> {
    let mut validator = Validator::default();
    for (index, photo_id) in photo_ids.iter().enumerate() {
        if !claimed_ids.contains(photo_id) {
            let path = format!("photoIds.{index}");
            let requirement = "must be an uploaded photo that no other record has claimed";
            validator.add_error(&path, FieldErrorCode::PhotoMissing, requirement);
        }
    }
    validator.finish()
}

/// Also deletes the photos that were uploaded for the record and not yet claimed.
pub async fn delete_record_photos(
    connection: &mut PgConnection,
    user_id: Uuid,
    record_id: Uuid,
) -> ApiResult<()> {
    let storage_keys = sqlx::query_scalar!(
        "DELETE FROM photos
         WHERE (user_id = $1 AND record_id = $2)
             OR (user_id = $1 AND record_id IS NULL AND upload_record_id = $2)
         RETURNING storage_key",
        user_id,
        record_id
    )
    .fetch_all(&mut *connection)
    .await?;
    enqueue_file_deletion(connection, &storage_keys).await
}

pub async fn delete_user_photos(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let storage_keys = sqlx::query_scalar!(
        "DELETE FROM photos WHERE user_id = $1 RETURNING storage_key",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    enqueue_file_deletion(connection, &storage_keys).await
}

/// Succeeds when the photo does not exist, so that a retry is harmless.
pub async fn delete_unclaimed_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    let photo = sqlx::query!(
        "SELECT user_id, record_id, storage_key FROM photos WHERE id = $1",
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    match photo {
        None => Ok(()),
        Some(photo) if photo.user_id != user_id => Err(ApiError::NotFound),
        Some(photo) if photo.record_id.is_some() => Err(ApiError::Forbidden(
            "a record has claimed this photo; remove it from that record's photoIds",
        )),
        Some(photo) => {
            sqlx::query!("DELETE FROM photos WHERE id = $1", id)
                .execute(&mut *connection)
                .await?;
            enqueue_file_deletion(connection, &[photo.storage_key]).await
        }
    }
}

/// Deletes old photos that no record has claimed, and the files of interrupted uploads.
pub async fn delete_abandoned_photos(pool: &PgPool) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let storage_keys = sqlx::query_scalar!(
        r#"WITH unclaimed AS (
               DELETE FROM photos
               WHERE record_id IS NULL AND created_at < now() - make_interval(days => $1)
               RETURNING storage_key
           ), interrupted AS (
               DELETE FROM pending_uploads WHERE created_at < now() - interval '10 minutes'
               RETURNING storage_key
           )
           SELECT storage_key AS "storage_key!" FROM unclaimed
           UNION ALL SELECT storage_key FROM interrupted"#,
        UNCLAIMED_PHOTO_RETENTION_DAYS
    )
    .fetch_all(&mut *transaction)
    .await?;
    enqueue_file_deletion(&mut transaction, &storage_keys).await?;
    Ok(transaction.commit().await?)
}

pub async fn enqueue_file_deletion(
    connection: &mut PgConnection,
    storage_keys: &[Uuid],
) -> ApiResult<()> {
    for chunk in storage_keys.chunks(MAX_KEYS_PER_JOB) {
        let job = DeletePhotoFiles {
            storage_keys: chunk.to_vec(),
        };
        enqueue_job(connection, &job, Duration::ZERO).await?;
    }
    Ok(())
}
