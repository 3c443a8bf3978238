//! The 0.01° grid of public positions, numbered as by the SQL function `compute_cell_id`.

use std::ops::RangeInclusive;

const CELLS_PER_DEGREE: f64 = 100.0;
const COLUMN_COUNT: i32 = 36_000;
const EQUATOR_ROW: i32 = 9_000;
const PRIME_MERIDIAN_COLUMN: i32 = 18_000;
const EARTH_RADIUS_KM: f64 = 6_371.008_8;

pub type CellId = i32;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
}

pub fn get_cell_position(cell_id: CellId) -> Position {
    Position {
        lat: get_row_latitude(cell_id / COLUMN_COUNT),
        lng: f64::from(cell_id % COLUMN_COUNT - PRIME_MERIDIAN_COLUMN) / CELLS_PER_DEGREE,
    }
}

/// The inverse of `get_cell_position`.
pub fn find_nearest_cell(position: Position) -> CellId {
    let row = (position.lat * CELLS_PER_DEGREE).round() as i32 + EQUATOR_ROW;
    let column = (position.lng * CELLS_PER_DEGREE).round() as i32 + PRIME_MERIDIAN_COLUMN;
    row * COLUMN_COUNT + column % COLUMN_COUNT
}

/// Returns disjoint, ascending ranges of the cells within `radius_km` of `center`: one for each
/// row, or two where a row crosses the antimeridian.
pub fn compute_cell_ranges(center: Position, radius_km: f64) -> Vec<RangeInclusive<CellId>> {
    let radius_degrees = (radius_km / EARTH_RADIUS_KM).to_degrees();
    let rows = find_indexes_within(center.lat, radius_degrees, EQUATOR_ROW);
    let mut ranges = Vec::new();
    for row in rows.filter(|row| (0..=2 * EQUATOR_ROW).contains(row)) {
        let half_width = compute_half_width(center.lat, get_row_latitude(row), radius_degrees);
        let columns = find_indexes_within(center.lng, half_width, PRIME_MERIDIAN_COLUMN);
        let row_start = row * COLUMN_COUNT;
        for columns in wrap_columns(columns) {
            ranges.push(row_start + columns.start()..=row_start + columns.end());
        }
    }
    ranges
}

fn get_row_latitude(row: i32) -> f64 {
    f64::from(row - EQUATOR_ROW) / CELLS_PER_DEGREE
}

/// The rows or columns at most `max_offset` degrees from `degrees`. They may lie outside the grid.
fn find_indexes_within(degrees: f64, max_offset: f64, origin_index: i32) -> RangeInclusive<i32> {
    let first_index = ((degrees - max_offset) * CELLS_PER_DEGREE).ceil() as i32;
    let last_index = ((degrees + max_offset) * CELLS_PER_DEGREE).floor() as i32;
    origin_index + first_index..=origin_index + last_index
}

/// Solves the haversine formula for the difference in longitude. All angles are in degrees.
fn compute_half_width(center_lat: f64, row_lat: f64, radius_degrees: f64) -> f64 {
    let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let lng_haversine = (haversine(radius_degrees) - haversine(row_lat - center_lat))
        / (center_lat.to_radians().cos() * row_lat.to_radians().cos());
    // A value above 1 means that the circle contains a pole and this whole row.
    2.0 * lng_haversine.clamp(0.0, 1.0).sqrt().asin().to_degrees()
}

fn wrap_columns(columns: RangeInclusive<i32>) -> Vec<RangeInclusive<i32>> {
    let first_column = columns.start().rem_euclid(COLUMN_COUNT);
    let last_column = columns.end().rem_euclid(COLUMN_COUNT);
    if columns.is_empty() {
        vec![]
    } else if columns.end() - columns.start() + 1 >= COLUMN_COUNT {
        vec![0..=COLUMN_COUNT - 1]
    } else if first_column <= last_column {
        vec![first_column..=last_column]
    } else {
        vec![0..=last_column, first_column..=COLUMN_COUNT - 1]
    }
}
