use actix_web::http::StatusCode;
use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, post, put};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Survey, SurveyInput};
use super::queries::{self, load_survey, save_survey};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::sync::{EditPrecondition, EditStatus, EntryKind, begin_user_transaction, get_id_status};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_survey)
        .service(update_survey)
        .service(delete_survey);
}

#[derive(Deserialize, ToSchema)]
struct SurveyUpdate {
    #[serde(flatten)]
    input: SurveyInput,
    #[serde(flatten)]
    precondition: EditPrecondition,
}

#[derive(Serialize, ToSchema)]
struct SurveyResult {
    survey: Survey,
}

/// Submit a survey
///
/// Idempotent on `id`: a repeated request returns the stored survey.
#[utoipa::path(
    tag = "surveys",
    security(("bearer" = [])),
    request_body = SurveyInput,
    responses(
        (status = 200, description = "The survey already existed", body = SurveyResult),
        (status = 201, description = "The survey was created", body = SurveyResult),
        (status = 409, description = "`id_conflict`"),
        (status = 410, description = "`record_deleted`"),
    )
)]
#[post("/surveys")]
async fn create_survey(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: JsonBody,
) -> ApiResult<HttpResponse> {
    let input: SurveyInput = body.parse()?;
    let id = input.id;
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let id_status = get_id_status(&mut transaction, user.id, EntryKind::Survey, id).await?;
    let status = if id_status.needs_creation()? {
        save_survey(&mut transaction, user.id, &input.validate(None)?, None).await?;
        StatusCode::CREATED
    } else {
        StatusCode::OK
    };
    let survey = load_survey(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::build(status).json(SurveyResult { survey }))
}

/// Edit a survey
#[utoipa::path(
    tag = "surveys",
    security(("bearer" = [])),
    request_body = SurveyUpdate,
    responses(
        (status = 200, description = "The current survey", body = SurveyResult),
        (status = 409, description = "`version_conflict`, with `currentSurvey`"),
        (status = 410, description = "`record_deleted`"),
    )
)]
#[put("/surveys/{id}")]
async fn update_survey(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
    body: JsonBody,
) -> ApiResult<Json<SurveyResult>> {
    // Parsed in two parts, because `flatten` loses the path of a field error.
    let update = SurveyUpdate {
        input: body.parse()?,
        precondition: body.parse()?,
    };
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    get_id_status(&mut transaction, user.id, EntryKind::Survey, *id)
        .await?
        .require_owned()?;
    let stored = load_survey(&mut transaction, *id).await?;
    let survey = match update
        .precondition
        .get_status(stored.version, stored.last_mutation_id)
    {
        EditStatus::AlreadyApplied => stored,
        EditStatus::Stale => return Err(ApiError::SurveyVersionConflict(stored.into())),
        EditStatus::Applicable => {
            let survey = update.input.validate(Some(&stored))?;
            let mutation_id = update.precondition.mutation_id;
            save_survey(&mut transaction, user.id, &survey, Some(mutation_id)).await?;
            load_survey(&mut transaction, *id).await?
        }
    };
    transaction.commit().await?;
    Ok(Json(SurveyResult { survey }))
}

/// Delete a survey
///
/// Its records stay. Idempotent. It leaves a tombstone, also for an id that does not exist yet.
#[utoipa::path(
    tag = "surveys",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The survey is deleted"),
        (status = 404, description = "The id belongs to another user or to a record"),
    )
)]
#[delete("/surveys/{id}")]
async fn delete_survey(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let id_status = get_id_status(&mut transaction, user.id, EntryKind::Survey, *id).await?;
    if id_status.needs_deletion()? {
        queries::delete_survey(&mut transaction, user.id, *id).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
