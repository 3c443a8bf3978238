//! Removals and suspensions. Neither carries a version, so an author cannot evade one by editing.

use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, post};
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::Verifier;
use crate::error::{ApiError, ApiResult};
use crate::records::{FindRecord, finish_record_update};
use crate::state::AppState;
use crate::sync::{Change, publish_change};
use crate::verification::lock_reviewable_record;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(remove_from_public)
        .service(suspend_author)
        .service(delete_restriction);
}

/// Remove a record from public view
///
/// It stays in its owner's logbook and can still be verified or rejected. Idempotent.
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The record is not public"),
        (status = 403, description = "The caller is not a verifier, or owns the record"),
    )
)]
#[post("/moderation/records/{id}/remove")]
async fn remove_from_public(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let record = lock_reviewable_record(&mut transaction, &verifier, *id).await?;
    set_record_removed(&mut transaction, &record, true).await?;
    sqlx::query!(
        "INSERT INTO restrictions (record_id, verifier_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        record.id,
        verifier.0.id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Suspend the author of a record
///
/// They can still record, but none of their records is public. Idempotent.
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The author is suspended"),
        (status = 403, description = "The caller is not a verifier, or owns the record"),
        (status = 404, description = "The record or its author's account does not exist"),
    )
)]
#[post("/moderation/records/{id}/suspend-author")]
async fn suspend_author(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let record = lock_reviewable_record(&mut transaction, &verifier, *id).await?;
    let author_id = record.user_id.ok_or(ApiError::NotFound)?;
    set_user_suspended(&mut transaction, author_id, true).await?;
    sqlx::query!(
        "INSERT INTO restrictions (user_id, verifier_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        author_id,
        verifier.0.id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Reverse a removal or a suspension
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The restriction is reversed"),
        (status = 403, description = "The caller is not a verifier, or is the restricted user"),
    )
)]
#[delete("/moderation/restrictions/{id}")]
async fn delete_restriction(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<i64>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    // The row is deleted last, because every transaction locks the user first.
    let restriction = sqlx::query!(
        "SELECT record_id, user_id FROM restrictions WHERE id = $1",
        *id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    if restriction.user_id == Some(verifier.0.id) {
        return Err(ApiError::Forbidden(
            "a verifier cannot reverse their own suspension",
        ));
    }
    if let Some(user_id) = restriction.user_id {
        set_user_suspended(&mut transaction, user_id, false).await?;
    }
    if let Some(record_id) = restriction.record_id {
        let record = lock_reviewable_record(&mut transaction, &verifier, record_id).await?;
        set_record_removed(&mut transaction, &record, false).await?;
    }
    sqlx::query!("DELETE FROM restrictions WHERE id = $1 RETURNING id", *id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn set_record_removed(
    connection: &mut PgConnection,
    record: &FindRecord,
    is_removed: bool,
) -> ApiResult<()> {
    if record.is_removed_from_public != is_removed {
        sqlx::query!(
            "UPDATE records SET is_removed_from_public = $2 WHERE id = $1",
            record.id,
            is_removed
        )
        .execute(&mut *connection)
        .await?;
        finish_record_update(connection, record).await?;
    }
    Ok(())
}

/// The first statement locks the user, so the second also reaches a concurrently created record.
async fn set_user_suspended(
    connection: &mut PgConnection,
    user_id: Uuid,
    is_suspended: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET is_suspended = $2 WHERE id = $1",
        user_id,
        is_suspended
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE records SET is_author_suspended = $2 WHERE user_id = $1 AND is_author_suspended <> $2",
        user_id,
        is_suspended
    )
    .execute(&mut *connection)
    .await?;
    let change = Change {
        user_id: Some(user_id),
        is_public: true,
    };
    publish_change(connection, change).await
}
