use actix_web::get;
use actix_web::web::{Data, Json, Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::queue_cursor::QueueCursor;
use super::review_record::{ReviewRecord, load_review_records};
use crate::auth::Verifier;
use crate::catalog::{self, ProjectId};
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::paging::{Page, PageQuery};
use crate::query_parameters::deserialize_unless_blank;
use crate::state::AppState;
use crate::validation::{FieldError, FieldErrorCode};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_queue).service(count_queue);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct QueueFilter {
    #[serde(default, deserialize_with = "deserialize_unless_blank")]
    #[param(nullable = false)]
    project: Option<ProjectId>,
    /// A species id of the catalog, or `unidentified`.
    #[serde(default, deserialize_with = "deserialize_unless_blank")]
    #[param(nullable = false)]
    species: Option<String>,
}

impl QueueFilter {
    fn validate(&self) -> Result<(), FieldError> {
        match self.species.as_deref() {
            Some(id) if id != "unidentified" && catalog::find_species(id).is_none() => {
                let requirement = "must be a species id of the catalog, or unidentified";
                Err(FieldError::new(
                    "species",
                    FieldErrorCode::UnknownChoice,
                    requirement,
                ))
            }
            _ => Ok(()),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QueuePage {
    records: Vec<ReviewRecord>,
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QueueGroup {
    project_id: ProjectId,
    #[schema(required)]
    species_id: Option<String>,
    record_count: i64,
}

#[derive(Serialize, ToSchema)]
struct QueueCounts {
    groups: Vec<QueueGroup>,
}

/// List the records that await the caller
///
/// Reported records come first, verified ones too, and then submitted records. Each part is oldest
/// first. The caller's own records are left out.
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    params(QueueFilter, PageQuery),
    responses(
        (status = 200, description = "One page of the queue", body = QueuePage),
        (status = 403, description = "The caller is not a verifier"),
    )
)]
#[get("/verification/queue")]
async fn list_queue(
    state: Data<AppState>,
    verifier: Verifier,
    filter: Query<QueueFilter>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<QueuePage>> {
    filter.validate()?;
    let page = Page::<QueueCursor>::try_from(page_query.into_inner())?;
    let mut transaction = begin_snapshot(&state.pool).await?;
    let mut rows = sqlx::query_file_as!(
        QueueCursor,
        "src/verification/list_queue.sql",
        verifier.0.id,
        filter.project as _,
        filter.species,
        page.cursor.map(|cursor| cursor.is_reported),
        page.cursor.map(|cursor| cursor.submitted_at),
        page.cursor.map(|cursor| cursor.id),
        page.get_row_limit()
    )
    .fetch_all(&mut *transaction)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| *row);
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let records = load_review_records(&mut transaction, &ids).await?;
    transaction.commit().await?;
    Ok(Json(QueuePage {
        records,
        next_cursor,
    }))
}

/// Count the caller's queue by project and species
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    responses(
        (status = 200, description = "The groups that have records", body = QueueCounts),
        (status = 403, description = "The caller is not a verifier"),
    )
)]
#[get("/verification/counts")]
async fn count_queue(state: Data<AppState>, verifier: Verifier) -> ApiResult<Json<QueueCounts>> {
    let groups = sqlx::query_file_as!(
        QueueGroup,
        "src/verification/count_queue.sql",
        verifier.0.id
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(QueueCounts { groups }))
}
