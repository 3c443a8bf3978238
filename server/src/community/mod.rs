//! The public map and list of reports.
//!
//! Nothing here reads a record's coordinates or time. Positions come from `records.cell_id`, so no
//! sequence of requests can locate a record more precisely than its cell.

mod cursor;
mod filter;
mod grid;
mod map;
mod reports;

pub use grid::{CellId, Position, compute_cell_ranges, get_cell_position};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(map::get_community_map)
        .service(reports::list_community_reports);
}
