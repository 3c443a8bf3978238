use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// Begins a transaction that excludes every other write to the caller's data.
pub async fn begin_user_transaction(
    pool: &PgPool,
    user_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    if !lock_user(&mut transaction, user_id).await? {
        return Err(ApiError::Unauthorized);
    }
    Ok(transaction)
}

/// Returns whether the user exists. To avoid deadlocks, lock a user before any of their records.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

/// Each changed row needs its own revision, because a page of the feed can end at any row.
pub async fn allocate_revision(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "UPDATE users SET revision = revision + 1 WHERE id = $1 RETURNING revision",
        user_id
    )
    .fetch_one(connection)
    .await
}
