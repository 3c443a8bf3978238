use anyhow::anyhow;
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::lifecycle::enqueue_file_deletion;
use super::storage::PhotoSize;
use super::upload_form::PhotoUpload;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::sync::begin_user_transaction;

const MAX_UNCLAIMED_PHOTOS: i64 = 500;
const UNCLAIMED_LIMIT_RETRY_SECONDS: u64 = 60;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    id: Uuid,
    record_id: Uuid,
    /// Of the stored, upright image, in pixels.
    width: i32,
    height: i32,
}

pub enum UploadOutcome {
    Created(Photo),
    AlreadyStored(Photo),
}

/// Writes the files before the row, so that an acknowledged photo is always readable. No database
/// connection is held while the image is processed or written.
pub async fn store_photo(
    state: &AppState,
    user_id: Uuid,
    upload: PhotoUpload,
) -> ApiResult<UploadOutcome> {
    let (id, record_id) = (*upload.photo_id, *upload.record_id);
    let stored_photo =
        check_upload(&mut *state.pool.acquire().await?, user_id, id, record_id).await?;
    if let Some(stored_photo) = stored_photo {
        return Ok(UploadOutcome::AlreadyStored(stored_photo));
    }
    let processed = state
        .photo_processor
        .process_photo(upload.file.data)
        .await?;

    // With a key derived from the photo's id, a delayed deletion job could remove a later upload.
    let storage_key =
        sqlx::query_scalar!("INSERT INTO pending_uploads DEFAULT VALUES RETURNING storage_key")
            .fetch_one(&state.pool)
            .await?;
    let storage = &state.photo_storage;
    tokio::try_join!(
        storage.write_file(storage_key, PhotoSize::Full, processed.full_jpeg),
        storage.write_file(storage_key, PhotoSize::Thumbnail, processed.thumbnail_jpeg),
    )?;
    let photo = Photo {
        id,
        record_id,
        width: processed.width.into(),
        height: processed.height.into(),
    };
    commit_upload(&state.pool, user_id, photo, storage_key).await
}

/// On an error the `pending_uploads` row stays, and the periodic purge deletes the files.
async fn commit_upload(
    pool: &PgPool,
    user_id: Uuid,
    photo: Photo,
    storage_key: Uuid,
) -> ApiResult<UploadOutcome> {
    let mut transaction = begin_user_transaction(pool, user_id).await?;
    // Repeated under the lock, because a retry of this upload may have finished first.
    let outcome = match check_upload(&mut transaction, user_id, photo.id, photo.record_id).await? {
        Some(stored_photo) => {
            enqueue_file_deletion(&mut transaction, &[storage_key]).await?;
            UploadOutcome::AlreadyStored(stored_photo)
        }
        None => {
            insert_photo(&mut transaction, user_id, &photo, storage_key).await?;
            UploadOutcome::Created(photo)
        }
    };
    delete_pending_upload(&mut transaction, storage_key).await?;
    transaction.commit().await?;
    Ok(outcome)
}

/// After a clock step or a suspended process, the purge may already have taken the row and files.
async fn delete_pending_upload(connection: &mut PgConnection, storage_key: Uuid) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM pending_uploads WHERE storage_key = $1",
        storage_key
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        let cause = anyhow!("the upload was purged before its commit");
        return Err(ApiError::ServiceUnavailable(cause));
    }
    Ok(())
}

/// Returns the stored photo if this upload repeats an earlier one, and `None` if it may proceed.
async fn check_upload(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    record_id: Uuid,
) -> ApiResult<Option<Photo>> {
    let row = sqlx::query!(
        "SELECT user_id, record_id, width, height FROM photos WHERE id = $1",
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else {
        check_unclaimed_limit(connection, user_id).await?;
        return Ok(None);
    };
    if row.user_id != user_id
        || row
            .record_id
            .is_some_and(|claimant_id| claimant_id != record_id)
    {
        return Err(ApiError::IdConflict);
    }
    Ok(Some(Photo {
        id,
        record_id,
        width: row.width,
        height: row.height,
    }))
}

/// Answers 429, because the upload succeeds once records have claimed the earlier photos.
async fn check_unclaimed_limit(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let unclaimed_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM photos WHERE user_id = $1 AND record_id IS NULL"#,
        user_id
    )
    .fetch_one(connection)
    .await?;
    if unclaimed_count >= MAX_UNCLAIMED_PHOTOS {
        return Err(ApiError::RateLimited {
            limit: format!("{MAX_UNCLAIMED_PHOTOS} photos without a record"),
            retry_after_seconds: UNCLAIMED_LIMIT_RETRY_SECONDS,
        });
    }
    Ok(())
}

async fn insert_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    photo: &Photo,
    storage_key: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO photos (id, user_id, upload_record_id, storage_key, width, height)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING RETURNING id",
        photo.id,
        user_id,
        photo.record_id,
        storage_key,
        photo.width,
        photo.height
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::IdConflict)?;
    Ok(())
}
