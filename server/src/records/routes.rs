use actix_web::http::StatusCode;
use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, post, put};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::input::RecordInput;
use super::{FindRecord, RecordState, load_record, writes};
use crate::auth::AuthenticatedUser;
use crate::cards::{self, UserCard};
use crate::error::{ApiError, ApiResult};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::sync::{EditPrecondition, EditStatus, EntryKind, begin_user_transaction, get_id_status};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_record)
        .service(update_record)
        .service(delete_record);
}

#[derive(Deserialize, ToSchema)]
struct RecordUpdate {
    #[serde(flatten)]
    input: RecordInput,
    #[serde(flatten)]
    precondition: EditPrecondition,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecordResult {
    record: FindRecord,
    /// The cards that creating this record unlocked. Empty after an edit.
    unlocked_cards: Vec<UserCard>,
}

/// Submit a record
///
/// Idempotent on `id`: a repeated request returns the stored record and the same cards.
#[utoipa::path(
    tag = "records",
    security(("bearer" = [])),
    request_body = RecordInput,
    responses(
        (status = 200, description = "The record already existed", body = RecordResult),
        (status = 201, description = "The record was created", body = RecordResult),
        (status = 409, description = "`id_conflict`"),
        (status = 410, description = "`record_deleted`"),
    )
)]
#[post("/records")]
async fn create_record(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: JsonBody,
) -> ApiResult<HttpResponse> {
    let input: RecordInput = body.parse()?;
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let id_status = get_id_status(&mut transaction, user.id, EntryKind::Record, input.id).await?;
    let (status, record) = if id_status.needs_creation()? {
        let record =
            writes::insert_record(&mut transaction, user.id, &input.validate(None)?).await?;
        cards::unlock_cards(&mut transaction, user.id, record.id).await?;
        (StatusCode::CREATED, record)
    } else {
        (
            StatusCode::OK,
            load_record(&mut transaction, input.id).await?,
        )
    };
    let mut unlocked_cards = cards::load_user_cards(&mut transaction, user.id).await?;
    unlocked_cards.retain(|card| card.triggering_record_id == record.id);
    transaction.commit().await?;
    Ok(HttpResponse::build(status).json(RecordResult {
        record,
        unlocked_cards,
    }))
}

/// Edit a record
///
/// A verified record returns to `submitted`. Photos left out of `photoIds` are deleted.
#[utoipa::path(
    tag = "records",
    security(("bearer" = [])),
    request_body = RecordUpdate,
    responses(
        (status = 200, description = "The current record", body = RecordResult),
        (status = 409, description = "`version_conflict` or `record_rejected`, with `currentRecord`"),
        (status = 410, description = "`record_deleted`"),
    )
)]
#[put("/records/{id}")]
async fn update_record(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<Json<RecordResult>> {
    // Parsed in two parts, because `flatten` loses the path of a field error.
    let update = RecordUpdate {
        input: body.parse()?,
        precondition: body.parse()?,
    };
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    get_id_status(&mut transaction, user.id, EntryKind::Record, *id)
        .await?
        .require_owned()?;
    let stored = load_record(&mut transaction, *id).await?;
    let record = match update
        .precondition
        .get_status(stored.version, stored.last_mutation_id)
    {
        EditStatus::AlreadyApplied => stored,
        _ if stored.state == RecordState::Rejected => {
            return Err(ApiError::RecordRejected(stored.into()));
        }
        EditStatus::Stale => return Err(ApiError::RecordVersionConflict(stored.into())),
        EditStatus::Applicable => {
            let record = update.input.validate(Some(&stored))?;
            let mutation_id = update.precondition.mutation_id;
            writes::update_record(&mut transaction, user.id, &stored, &record, mutation_id).await?
        }
    };
    transaction.commit().await?;
    Ok(Json(RecordResult {
        record,
        unlocked_cards: Vec::new(),
    }))
}

/// Delete a record and its photos
///
/// Idempotent. It leaves a tombstone, also for an id that does not exist yet.
#[utoipa::path(
    tag = "records",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The record is deleted"),
        (status = 404, description = "The id belongs to another user or to a survey"),
    )
)]
#[delete("/records/{id}")]
async fn delete_record(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let id_status = get_id_status(&mut transaction, user.id, EntryKind::Record, *id).await?;
    if id_status.needs_deletion()? {
        writes::delete_record(&mut transaction, user.id, *id).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
