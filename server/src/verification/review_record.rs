use std::collections::HashMap;

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::Verifier;
use crate::error::{ApiError, ApiResult};
use crate::moderation::AbuseReason;
use crate::records::{FindRecord, load_records};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_review_record);
}

/// A record's author, as only verifiers see them.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Recorder {
    #[serde(skip)]
    id: Uuid,
    #[schema(required)]
    alias: Option<String>,
    #[schema(required)]
    contact_email: Option<String>,
    is_suspended: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewRecord {
    #[serde(flatten)]
    record: FindRecord,
    /// Null after account deletion.
    #[schema(required)]
    recorder: Option<Recorder>,
    /// One entry per abuse report that needs attention, oldest first.
    abuse_reasons: Vec<AbuseReason>,
}

pub async fn load_recorders(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Recorder>> {
    let recorders = sqlx::query_as!(
        Recorder,
        "SELECT id, alias, contact_email, is_suspended FROM users WHERE id = ANY($1)",
        user_ids
    )
    .fetch_all(connection)
    .await?;
    Ok(recorders
        .into_iter()
        .map(|recorder| (recorder.id, recorder))
        .collect())
}

/// Returns the existing records in the order of `ids`.
pub async fn load_review_records(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ReviewRecord>> {
    let records = load_records(connection, ids).await?;
    let user_ids: Vec<Uuid> = records.iter().filter_map(|record| record.user_id).collect();
    let recorders = load_recorders(connection, &user_ids).await?;
    let abuse_reports = sqlx::query!(
        r#"SELECT record_id, reason AS "reason: AbuseReason"
           FROM abuse_reports JOIN records ON records.id = record_id
           WHERE record_id = ANY($1) AND is_publicly_listed
           ORDER BY abuse_reports.id"#,
        ids
    )
    .fetch_all(connection)
    .await?;
    let review_records = records.into_iter().map(|record| ReviewRecord {
        recorder: record.user_id.and_then(|id| recorders.get(&id).cloned()),
        abuse_reasons: abuse_reports
            .iter()
            .filter(|report| report.record_id == record.id)
            .map(|report| report.reason)
            .collect(),
        record,
    });
    Ok(review_records.collect())
}

/// Get a record in any state, with its recorder and abuse reports
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    responses(
        (status = 200, description = "The record", body = ReviewRecord),
        (status = 403, description = "The caller is not a verifier"),
    )
)]
#[get("/verification/records/{id}")]
async fn get_review_record(
    state: Data<AppState>,
    _verifier: Verifier,
    id: Path<Uuid>,
) -> ApiResult<Json<ReviewRecord>> {
    let mut connection = state.pool.acquire().await?;
    let record = load_review_records(&mut connection, &[*id]).await?.pop();
    record.map(Json).ok_or(ApiError::NotFound)
}
