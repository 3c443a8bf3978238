use actix_web::get;
use actix_web::web::{Data, Json, Query};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::catalog::LIMITS;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::records::{FindRecord, load_records};
use crate::state::AppState;
use crate::surveys::{Survey, load_surveys};
use crate::validation::{FieldError, FieldErrorCode, validate_page_size};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_changes);
}

#[derive(Deserialize, IntoParams)]
struct FeedQuery {
    /// The `nextCursor` of an earlier page. Without it, the feed starts at the beginning.
    #[param(nullable = false)]
    cursor: Option<String>,
    /// The maximum number of changes, from 1 to 200. Defaults to 200.
    #[param(nullable = false)]
    limit: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChangePage {
    records: Vec<FindRecord>,
    surveys: Vec<Survey>,
    /// The ids of deleted records and surveys.
    deleted_ids: Vec<Uuid>,
    /// Present on the last page too, where it asks for future changes.
    next_cursor: String,
    has_more: bool,
}

/// List changes to the caller's records and surveys, oldest first
#[utoipa::path(
    tag = "records",
    security(("bearer" = [])),
    params(
        ("mine" = Option<i32>, Query, description = "`1`. The feed is always the caller's own."),
        FeedQuery,
    ),
    responses((status = 200, description = "The changes since `cursor`", body = ChangePage))
)]
#[get("/records")]
async fn list_changes(
    state: Data<AppState>,
    user: AuthenticatedUser,
    query: Query<FeedQuery>,
) -> ApiResult<Json<ChangePage>> {
    let page_size = validate_page_size(query.limit, LIMITS.max_page_size)?;
    let revision = parse_cursor(query.cursor.as_deref())?;
    Ok(Json(
        load_change_page(&state.pool, user.id, revision, page_size).await?,
    ))
}

fn parse_cursor(cursor: Option<&str>) -> Result<i64, FieldError> {
    match cursor {
        None | Some("") => Ok(0),
        Some(cursor) => cursor.parse().map_err(|_| {
            FieldError::new(
                "cursor",
                FieldErrorCode::Invalid,
                "must be a nextCursor value",
            )
        }),
    }
}

async fn load_change_page(
    pool: &PgPool,
    user_id: Uuid,
    after_revision: i64,
    page_size: i64,
) -> sqlx::Result<ChangePage> {
    let mut transaction = begin_snapshot(pool).await?;
    let mut changes = sqlx::query_file!(
        "src/sync/list_changes.sql",
        user_id,
        after_revision,
        page_size + 1
    )
    .fetch_all(&mut *transaction)
    .await?;
    let has_more = changes.len() as i64 > page_size;
    changes.truncate(page_size as usize);

    let select_ids = |is_deleted: bool| -> Vec<Uuid> {
        let selected = changes
            .iter()
            .filter(|change| change.is_deleted == is_deleted);
        selected.map(|change| change.id).collect()
    };
    let live_ids = select_ids(false);
    let mut records = load_records(&mut transaction, &live_ids).await?;
    let mut surveys = load_surveys(&mut transaction, &live_ids).await?;
    transaction.commit().await?;
    // No constraint spans both tables, so two users can create a record and a survey with one id.
    records.retain(|record| record.user_id == Some(user_id));
    surveys.retain(|survey| survey.user_id == Some(user_id));
    let last_revision = changes
        .last()
        .map_or(after_revision, |change| change.revision);
    Ok(ChangePage {
        records,
        surveys,
        deleted_ids: select_ids(true),
        next_cursor: last_revision.to_string(),
        has_more,
    })
}
