use actix_web::post;
use actix_web::web::{Data, Json, Path};
use serde::{Deserialize, Serialize};
use utoipa::{IntoResponses, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::decisions::{Decision, VersionPrecondition, apply_decision};
use crate::auth::Verifier;
use crate::catalog::LIMITS;
use crate::error::{ApiError, ApiResult};
use crate::http::JsonBody;
use crate::records::FindRecord;
use crate::state::AppState;
use crate::validation::{FieldError, FieldErrorCode, Validator};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(verify_record)
        .service(verify_records)
        .service(reject_record)
        .service(change_species)
        .service(undo_decision);
}

#[derive(Deserialize, ToSchema)]
struct Rejection {
    version: i32,
    /// Free text. The English text of a common reason in the catalog is shown translated.
    reason: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SpeciesChange {
    version: i32,
    /// Null for unidentified.
    // `deserialize_with` makes the field required, so that omitting it cannot erase a species.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    species_id: Option<String>,
}

#[derive(Deserialize, ToSchema)]
struct RecordVersion {
    id: Uuid,
    version: i32,
}

#[derive(Deserialize, ToSchema)]
struct BatchVerification {
    /// At most 200.
    records: Vec<RecordVersion>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BatchResult {
    verified_ids: Vec<Uuid>,
    /// Records that were edited, decided or deleted meanwhile, or are the caller's own.
    skipped_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct DecisionResult {
    record: FindRecord,
}

#[derive(IntoResponses)]
#[expect(dead_code, reason = "only the OpenAPI document uses this type")]
enum DecisionErrors {
    /// The caller is not a verifier, or owns the record
    #[response(status = 403)]
    Forbidden,
    /// `version_conflict`, with `currentRecord`: the version is stale, or the state forbids this
    #[response(status = 409)]
    Conflict,
}

/// Verify a submitted record
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    request_body = VersionPrecondition,
    responses((status = 200, description = "The verified record", body = DecisionResult), DecisionErrors)
)]
#[post("/verification/{id}/verify")]
async fn verify_record(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<Json<DecisionResult>> {
    let record = apply_decision(&state, &verifier, *id, body.parse()?, Decision::Verify).await?;
    Ok(Json(DecisionResult { record }))
}

/// Reject a submitted record
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    request_body = Rejection,
    responses((status = 200, description = "The rejected record", body = DecisionResult), DecisionErrors)
)]
#[post("/verification/{id}/reject")]
async fn reject_record(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<Json<DecisionResult>> {
    let Rejection { version, reason } = body.parse()?;
    let reason = reason.trim().to_owned();
    let mut validator = Validator::default();
    validator.check_length("reason", &reason, 1..=LIMITS.reason_max_length);
    validator.finish()?;
    let (precondition, decision) = (VersionPrecondition { version }, Decision::Reject { reason });
    let record = apply_decision(&state, &verifier, *id, precondition, decision).await?;
    Ok(Json(DecisionResult { record }))
}

/// Change the species of a submitted or verified record
///
/// The state and the recorder's own identification stay.
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    request_body = SpeciesChange,
    responses((status = 200, description = "The changed record", body = DecisionResult), DecisionErrors)
)]
#[post("/verification/{id}/species")]
async fn change_species(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<Json<DecisionResult>> {
    let SpeciesChange {
        version,
        species_id,
    } = body.parse()?;
    let precondition = VersionPrecondition { version };
    let decision = Decision::ChangeSpecies { species_id };
    let record = apply_decision(&state, &verifier, *id, precondition, decision).await?;
    Ok(Json(DecisionResult { record }))
}

/// Undo the last decision on a record
///
/// Cancels its mail unless that has been sent. An edit by the recorder makes a decision final.
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    request_body = VersionPrecondition,
    responses((status = 200, description = "The restored record", body = DecisionResult), DecisionErrors)
)]
#[post("/verification/{id}/undo")]
async fn undo_decision(
    state: Data<AppState>,
    verifier: Verifier,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<Json<DecisionResult>> {
    let record = apply_decision(&state, &verifier, *id, body.parse()?, Decision::Undo).await?;
    Ok(Json(DecisionResult { record }))
}

/// Verify several submitted records
///
/// Each record is a separate decision, so a stale one does not prevent the others.
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    request_body = BatchVerification,
    responses(
        (status = 200, description = "The outcome for each record", body = BatchResult),
        (status = 403, description = "The caller is not a verifier"),
    )
)]
#[post("/verification/verify")]
async fn verify_records(
    state: Data<AppState>,
    verifier: Verifier,
    body: JsonBody,
) -> ApiResult<Json<BatchResult>> {
    let BatchVerification { records } = body.parse()?;
    if records.len() as i64 > LIMITS.max_page_size {
        let requirement = format!("must have at most {} items", LIMITS.max_page_size);
        return Err(FieldError::new("records", FieldErrorCode::TooMany, requirement).into());
    }
    let mut result = BatchResult::default();
    for RecordVersion { id, version } in records {
        let precondition = VersionPrecondition { version };
        match apply_decision(&state, &verifier, id, precondition, Decision::Verify).await {
            Ok(_) => result.verified_ids.push(id),
            Err(
                ApiError::RecordVersionConflict(_) | ApiError::NotFound | ApiError::Forbidden(_),
            ) => {
                result.skipped_ids.push(id);
            }
            Err(error) => return Err(error),
        }
    }
    Ok(Json(result))
}
