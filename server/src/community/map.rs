use actix_web::get;
use actix_web::web::{Data, Json, Query};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::filter::{AreaQuery, RecordFilter};
use super::grid::{Position, get_cell_position};
use crate::auth::OptionalUser;
use crate::catalog::ProjectId;
use crate::error::ApiResult;
use crate::state::AppState;

/// The number of one project's records at one public position.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CommunityCell {
    lat: f64,
    lng: f64,
    project_id: ProjectId,
    report_count: i64,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CommunityMap {
    /// Listed reports, at positions rounded to 0.01°.
    pins: Vec<CommunityCell>,
    /// Count-only records, at positions rounded to 0.1°.
    grid_cells: Vec<CommunityCell>,
}

/// Count the visible records at each public position within a radius
///
/// With a token, the reports that the caller hid or blocked are left out.
#[utoipa::path(
    tag = "community",
    security((), ("bearer" = [])),
    params(AreaQuery),
    responses((status = 200, description = "The occupied positions", body = CommunityMap))
)]
#[get("/community")]
pub async fn get_community_map(
    state: Data<AppState>,
    viewer: OptionalUser,
    query: Query<AreaQuery>,
) -> ApiResult<Json<CommunityMap>> {
    let filter = RecordFilter::new(query.into_inner(), &viewer)?;
    Ok(Json(load_map(&state.pool, &filter).await?))
}

async fn load_map(pool: &PgPool, filter: &RecordFilter) -> sqlx::Result<CommunityMap> {
    let (first_cell_ids, last_cell_ids) = filter.get_range_bounds();
    let mut rows = sqlx::query_file!(
        "src/community/count_records_by_cell.sql",
        &first_cell_ids,
        &last_cell_ids,
        filter.project_id as _,
        filter.species_id,
        filter.viewer_id
    )
    .fetch_all(pool)
    .await?;
    rows.sort_unstable_by_key(|row| (row.cell_id, row.project_id));

    let mut map = CommunityMap::default();
    for row in rows {
        let Position { lat, lng } = get_cell_position(row.cell_id);
        let cells = if row.is_count_only {
            &mut map.grid_cells
        } else {
            &mut map.pins
        };
        cells.push(CommunityCell {
            lat,
            lng,
            project_id: row.project_id,
            report_count: row.report_count,
        });
    }
    Ok(map)
}
