use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::lock_public_record;
use crate::auth::{AuthenticatedUser, Verifier};
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::state::AppState;
use crate::sync::{Change, begin_user_transaction, publish_change};
use crate::verification::{VersionPrecondition, lock_reviewable_record};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(report_abuse).service(dismiss_abuse_reports);
}

/// Reaches verifiers only. The author must not learn when their record was reported.
const QUEUE_CHANGE: Change = Change {
    user_id: None,
    is_public: false,
};

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "abuse_reason", rename_all = "snake_case")]
pub enum AbuseReason {
    Offensive,
    PersonalInformation,
    Spam,
    Other,
}

#[derive(Deserialize, ToSchema)]
struct AbuseReport {
    reason: AbuseReason,
}

/// Report a community report to the verifiers
///
/// A user has one abuse report per record: a repeated request replaces its reason.
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    request_body = AbuseReport,
    responses((status = 204, description = "The abuse report is stored"))
)]
#[post("/community/reports/{id}/abuse-reports")]
async fn report_abuse(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<HttpResponse> {
    let AbuseReport { reason } = body.parse()?;
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    lock_public_record(&mut transaction, *id).await?;
    sqlx::query!(
        "INSERT INTO abuse_reports (record_id, reporter_id, reason) VALUES ($1, $2, $3)
         ON CONFLICT (record_id, reporter_id) DO UPDATE SET reason = excluded.reason",
        *id,
        user.id,
        reason as _
    )
    .execute(&mut *transaction)
    .await?;
    publish_change(&mut transaction, QUEUE_CHANGE).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Dismiss the abuse reports of a record
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    request_body = VersionPrecondition,
    responses(
        (status = 204, description = "The record has no abuse reports"),
        (status = 403, description = "The caller is not a verifier, or owns the record"),
        (status = 409, description = "`version_conflict`, with `currentRecord`"),
    )
)]
#[post("/moderation/records/{id}/dismiss")]
async fn dismiss_abuse_reports(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<HttpResponse> {
    let precondition: VersionPrecondition = body.parse()?;
    let mut transaction = state.pool.begin().await?;
    precondition.check_record(&lock_reviewable_record(&mut transaction, &verifier, *id).await?)?;
    sqlx::query!("DELETE FROM abuse_reports WHERE record_id = $1", *id)
        .execute(&mut *transaction)
        .await?;
    publish_change(&mut transaction, QUEUE_CHANGE).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
