use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use strandline_server::community::{CellId, Position, compute_cell_ranges, get_cell_position};

const COLUMN_COUNT: i32 = 36_000;
const ROW_COUNT: i32 = 18_001;
/// A cell within a millimetre of the circle may fall on either side.
const TOLERANCE_KM: f64 = 1e-6;

fn compute_distance_km(center: Position, cell_id: CellId) -> f64 {
    let position = get_cell_position(cell_id);
    let lat_term = ((position.lat - center.lat).to_radians() / 2.0).sin();
    let lng_term = ((position.lng - center.lng).to_radians() / 2.0).sin();
    let cosines = position.lat.to_radians().cos() * center.lat.to_radians().cos();
    2.0 * 6_371.008_8
        * (lat_term.powi(2) + cosines * lng_term.powi(2))
            .min(1.0)
            .sqrt()
            .asin()
}

/// Favours the poles and the antimeridian.
fn generate_center() -> impl Strategy<Value = Position> {
    let lat = prop_oneof![3 => -90.0..=90.0, 1 => 89.0..=90.0, 1 => -90.0..=-89.0, 1 => Just(90.0), 1 => Just(-90.0)];
    let lng = prop_oneof![3 => -180.0..=180.0, 1 => 179.5..=180.0, 1 => -180.0..=-179.5, 1 => Just(180.0)];
    (lat, lng).prop_map(|(lat, lng)| Position { lat, lng })
}

fn shift_column(cell_id: CellId, offset: i32) -> CellId {
    cell_id - cell_id % COLUMN_COUNT + (cell_id + offset).rem_euclid(COLUMN_COUNT)
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 500,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    /// Along a row, distance is monotonic between the nearest and the farthest column. Those two
    /// and both sides of every range end therefore decide the whole row.
    #[test]
    fn ranges_hold_exactly_the_cells_within_the_haversine_distance(
        center in generate_center(),
        radius_km in 1.0..=50.0,
    ) {
        let ranges = compute_cell_ranges(center, radius_km);
        let center_row = (center.lat * 100.0) as i32 + 9_000;
        let nearest_column = (center.lng * 100.0).round() as i32 + 18_000;
        let extreme_cells = ((center_row - 60).max(0)..(center_row + 60).min(ROW_COUNT))
            .map(|row| shift_column(row * COLUMN_COUNT, nearest_column))
            .flat_map(|cell_id| [cell_id, shift_column(cell_id, COLUMN_COUNT / 2)]);
        let boundary_cells = ranges
            .iter()
            .flat_map(|range| [*range.start(), *range.end()])
            .flat_map(|cell_id| [-1, 0, 1].map(|offset| shift_column(cell_id, offset)));

        for cell_id in extreme_cells.chain(boundary_cells) {
            let distance_km = compute_distance_km(center, cell_id);
            let is_included = ranges.iter().any(|range| range.contains(&cell_id));
            if (distance_km - radius_km).abs() > TOLERANCE_KM {
                prop_assert_eq!(is_included, distance_km < radius_km, "cell {}", cell_id);
            }
        }
    }

    #[test]
    fn ranges_are_ascending_and_disjoint(center in generate_center(), radius_km in 1.0..=50.0) {
        let ranges = compute_cell_ranges(center, radius_km);

        prop_assert!(ranges.iter().all(|range| range.start() <= range.end()));
        prop_assert!(ranges.windows(2).all(|pair| pair[0].end() < pair[1].start()));
    }
}
