use actix_web::get;
use actix_web::web::{Data, Json, Query};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::Verifier;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::paging::{Page, PageQuery};
use crate::records::{FindRecord, load_records};
use crate::state::AppState;
use crate::verification::{Recorder, load_recorders};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_restrictions);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Restriction {
    id: i64,
    /// The removed record. Null for a suspension.
    #[schema(required)]
    record: Option<FindRecord>,
    /// The suspended user, or the removed record's author. Null after account deletion.
    #[schema(required)]
    recorder: Option<Recorder>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RestrictionPage {
    restrictions: Vec<Restriction>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// List the removals and suspensions in force, newest first
///
/// Those that concern the caller are left out.
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    params(PageQuery),
    responses(
        (status = 200, description = "One page of restrictions", body = RestrictionPage),
        (status = 403, description = "The caller is not a verifier"),
    )
)]
#[get("/moderation/restrictions")]
async fn list_restrictions(
    state: Data<AppState>,
    verifier: Verifier,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<RestrictionPage>> {
    let page = Page::<i64>::try_from(page_query.into_inner())?;
    let mut transaction = begin_snapshot(&state.pool).await?;
    let mut rows = sqlx::query_file!(
        "src/moderation/list_restrictions.sql",
        verifier.0.id,
        page.cursor.unwrap_or(i64::MAX),
        page.get_row_limit()
    )
    .fetch_all(&mut *transaction)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| row.id);
    let record_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.record_id).collect();
    let user_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.user_id).collect();
    let records = load_records(&mut transaction, &record_ids).await?;
    let recorders = load_recorders(&mut transaction, &user_ids).await?;
    transaction.commit().await?;

    let restrictions = rows.into_iter().map(|row| Restriction {
        id: row.id,
        record: records
            .iter()
            .find(|record| Some(record.id) == row.record_id)
            .cloned(),
        recorder: row.user_id.and_then(|id| recorders.get(&id).cloned()),
        created_at: row.created_at,
    });
    Ok(Json(RestrictionPage {
        restrictions: restrictions.collect(),
        next_cursor,
    }))
}
