use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::lock_public_record;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::sync::begin_user_transaction;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(hide_report).service(unhide_reports);
}

/// Hide a community report from the caller
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    responses((status = 204, description = "The report is hidden"))
)]
#[put("/me/hidden-reports/{id}")]
async fn hide_report(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    lock_public_record(&mut transaction, *id).await?;
    sqlx::query!(
        "INSERT INTO hidden_reports (user_id, record_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        user.id,
        *id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Show all of the caller's hidden reports again
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    responses((status = 204, description = "No report is hidden"))
)]
#[delete("/me/hidden-reports")]
async fn unhide_reports(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    sqlx::query!("DELETE FROM hidden_reports WHERE user_id = $1", user.id)
        .execute(&state.pool)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
