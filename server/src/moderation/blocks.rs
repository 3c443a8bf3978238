use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::sync::begin_user_transaction;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_block)
        .service(list_blocks)
        .service(delete_block);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BlockInput {
    report_id: Uuid,
}

#[derive(Serialize, ToSchema)]
struct Block {
    /// Identifies the block, not the blocked user.
    id: Uuid,
    /// The alias at the time of the block.
    alias: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BlockList {
    blocks: Vec<Block>,
    /// The caller's hidden reports that are still publicly listed.
    hidden_report_count: i64,
}

/// Block the alias of a community report
///
/// An anonymous report cannot be blocked, because that would link it to its author's other reports.
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    request_body = BlockInput,
    responses(
        (status = 204, description = "The alias is blocked"),
        (status = 403, description = "The report is the caller's own"),
        (status = 404, description = "No community report with an alias has this id"),
    )
)]
#[post("/me/blocks")]
async fn create_block(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: JsonBody,
) -> ApiResult<HttpResponse> {
    let BlockInput { report_id } = body.parse()?;
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let author = sqlx::query!(
        r#"SELECT users.id, alias AS "alias!"
           FROM records JOIN users ON users.id = records.user_id
           WHERE records.id = $1 AND is_publicly_listed AND show_alias AND alias IS NOT NULL
           FOR KEY SHARE OF users"#,
        report_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    if author.id == user.id {
        return Err(ApiError::Forbidden("a user cannot block their own alias"));
    }
    sqlx::query!(
        "INSERT INTO user_blocks (user_id, blocked_user_id, alias) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        user.id,
        author.id,
        author.alias
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// List the caller's blocks, newest first, and count their hidden reports
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    responses((status = 200, description = "The blocks", body = BlockList))
)]
#[get("/me/blocks")]
async fn list_blocks(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<Json<BlockList>> {
    let blocks = sqlx::query_as!(
        Block,
        "SELECT id, alias FROM user_blocks WHERE user_id = $1 ORDER BY created_at DESC",
        user.id
    )
    .fetch_all(&state.pool)
    .await?;
    let hidden_report_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM hidden_reports JOIN records ON records.id = record_id
           WHERE hidden_reports.user_id = $1 AND is_publicly_listed"#,
        user.id
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(BlockList {
        blocks,
        hidden_report_count,
    }))
}

/// Unblock an alias
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    responses((status = 204, description = "The caller has no block with this id"))
)]
#[delete("/me/blocks/{id}")]
async fn delete_block(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    sqlx::query!(
        "DELETE FROM user_blocks WHERE id = $1 AND user_id = $2",
        *id,
        user.id
    )
    .execute(&state.pool)
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
