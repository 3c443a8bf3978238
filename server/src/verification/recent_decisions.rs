use actix_web::get;
use actix_web::web::{Data, Json, Query};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::Verifier;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::paging::{Page, PageQuery};
use crate::records::{FindRecord, HistoryAction, HistoryEntry, load_records};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_decisions);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecentDecision {
    id: i64,
    entry: HistoryEntry,
    /// Whether an undo of `record` at its version would reverse this decision.
    can_undo: bool,
    /// The record as it is now.
    record: FindRecord,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DecisionPage {
    decisions: Vec<RecentDecision>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// List the caller's decisions that are not undone, newest first
#[utoipa::path(
    tag = "verification",
    security(("bearer" = [])),
    params(PageQuery),
    responses(
        (status = 200, description = "One page of decisions", body = DecisionPage),
        (status = 403, description = "The caller is not a verifier"),
    )
)]
#[get("/verification/decisions")]
async fn list_decisions(
    state: Data<AppState>,
    verifier: Verifier,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<DecisionPage>> {
    let page = Page::<i64>::try_from(page_query.into_inner())?;
    let mut transaction = begin_snapshot(&state.pool).await?;
    let mut rows = sqlx::query_file!(
        "src/verification/list_decisions.sql",
        verifier.0.id,
        page.cursor.unwrap_or(i64::MAX),
        page.get_row_limit()
    )
    .fetch_all(&mut *transaction)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| row.id);
    let record_ids: Vec<Uuid> = rows.iter().map(|row| row.record_id).collect();
    let records = load_records(&mut transaction, &record_ids).await?;
    transaction.commit().await?;

    let decisions = rows.into_iter().filter_map(|row| {
        Some(RecentDecision {
            id: row.id,
            can_undo: row.can_undo,
            record: records
                .iter()
                .find(|record| record.id == row.record_id)?
                .clone(),
            entry: HistoryEntry {
                action: row.action,
                species_id: row.species_id,
                previous_species_id: row.previous_species_id,
                reason: row.reason,
                created_at: row.created_at,
            },
        })
    });
    Ok(Json(DecisionPage {
        decisions: decisions.collect(),
        next_cursor,
    }))
}
