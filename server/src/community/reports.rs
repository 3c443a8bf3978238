use actix_web::get;
use actix_web::web::{Data, Json, Query};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::cursor::ReportCursor;
use super::filter::{AreaQuery, RecordFilter};
use super::grid::{Position, find_nearest_cell, get_cell_position};
use crate::auth::OptionalUser;
use crate::catalog::ProjectId;
use crate::error::ApiResult;
use crate::paging::{Page, PageQuery};
use crate::records::RecordState;
use crate::state::AppState;
use crate::validation::{FieldError, FieldErrorCode, Validator};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PinQuery {
    /// With `pinLng`, selects the reports of one pin within the radius.
    #[param(nullable = false)]
    pin_lat: Option<f64>,
    #[param(nullable = false)]
    pin_lng: Option<f64>,
}

/// Everything that is public about a record.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CommunityReport {
    id: Uuid,
    project_id: ProjectId,
    #[schema(required)]
    species_id: Option<String>,
    /// The observer's local date.
    observed_date: NaiveDate,
    /// Rounded to 0.01°.
    lat: f64,
    /// Rounded to 0.01°.
    lng: f64,
    /// Null unless the author chose to show it.
    #[schema(required)]
    alias: Option<String>,
    /// The record's first photo.
    #[schema(required)]
    photo_id: Option<Uuid>,
    state: RecordState,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CommunityReportPage {
    reports: Vec<CommunityReport>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
    /// The number of reports on all pages.
    total_count: i64,
}

/// List the public reports within a radius, by descending local date and order of arrival
///
/// With a token, the reports that the caller hid or blocked are left out. If the last report of
/// the previous page is no longer listed, other reports of its date can be repeated.
#[utoipa::path(
    tag = "community",
    security((), ("bearer" = [])),
    params(AreaQuery, PinQuery, PageQuery),
    responses((status = 200, description = "One page of reports", body = CommunityReportPage))
)]
#[get("/community/reports")]
pub async fn list_community_reports(
    state: Data<AppState>,
    viewer: OptionalUser,
    area_query: Query<AreaQuery>,
    pin_query: Query<PinQuery>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<CommunityReportPage>> {
    let mut filter = RecordFilter::new(area_query.into_inner(), &viewer)?;
    if let Some(position) = validate_pin_position(&pin_query)? {
        filter.restrict_to_cell(find_nearest_cell(position));
    }
    let page = Page::<ReportCursor>::try_from(page_query.into_inner())?;

    let (mut reports, total_count) = tokio::try_join!(
        load_reports(&state.pool, &filter, &page),
        count_reports(&state.pool, &filter)
    )?;
    let next_cursor = page.truncate_rows(&mut reports, |report| ReportCursor {
        observed_date: report.observed_date,
        report_id: report.id,
    });
    Ok(Json(CommunityReportPage {
        reports,
        next_cursor,
        total_count,
    }))
}

fn validate_pin_position(query: &PinQuery) -> ApiResult<Option<Position>> {
    let (missing_field, present_field) = match (query.pin_lat, query.pin_lng) {
        (None, None) => return Ok(None),
        (Some(lat), Some(lng)) => {
            let mut validator = Validator::default();
            validator.check_range("pinLat", lat, -90.0..=90.0);
            validator.check_range("pinLng", lng, -180.0..=180.0);
            return validator.finish().map(|()| Some(Position { lat, lng }));
        }
        (None, Some(_)) => ("pinLat", "pinLng"),
        (Some(_), None) => ("pinLng", "pinLat"),
    };
    let requirement = format!("is required with {present_field}");
    Err(FieldError::new(missing_field, FieldErrorCode::Required, requirement).into())
}

async fn load_reports(
    pool: &PgPool,
    filter: &RecordFilter,
    page: &Page<ReportCursor>,
) -> sqlx::Result<Vec<CommunityReport>> {
    let (first_cell_ids, last_cell_ids) = filter.get_range_bounds();
    sqlx::query_file!(
        "src/community/list_reports.sql",
        &first_cell_ids,
        &last_cell_ids,
        filter.project_id as _,
        filter.species_id,
        filter.viewer_id,
        page.cursor.map(|cursor| cursor.observed_date),
        page.cursor.map(|cursor| cursor.report_id),
        page.get_row_limit()
    )
    .map(|row| {
        let Position { lat, lng } = get_cell_position(row.cell_id);
        CommunityReport {
            id: row.id,
            project_id: row.project_id,
            species_id: row.species_id,
            observed_date: row.observed_date,
            lat,
            lng,
            alias: row.alias,
            photo_id: row.photo_id,
            state: row.state,
        }
    })
    .fetch_all(pool)
    .await
}

async fn count_reports(pool: &PgPool, filter: &RecordFilter) -> sqlx::Result<i64> {
    let (first_cell_ids, last_cell_ids) = filter.get_range_bounds();
    sqlx::query_file_scalar!(
        "src/community/count_reports.sql",
        &first_cell_ids,
        &last_cell_ids,
        filter.project_id as _,
        filter.species_id,
        filter.viewer_id
    )
    .fetch_one(pool)
    .await
}
