use crate::community::{CellId, get_cell_position};

pub const GEODETIC_DATUM: &str = "EPSG:4326";
pub const PRECISION_DEGREES: f64 = 0.01;
/// The estimate for a placed pin or typed coordinates, which have no measured accuracy.
pub const MANUAL_ACCURACY_M: f64 = 500.0;
const METRES_PER_DEGREE: f64 = 111_195.0;
/// Rounding up keeps the device's own accuracy reading private.
const UNCERTAINTY_STEP_M: f64 = 100.0;

/// A position at public precision.
#[derive(Clone, Copy)]
pub struct Location {
    pub lat: f64,
    pub lng: f64,
    pub uncertainty_m: u32,
}

impl Location {
    pub fn from_cell(cell_id: CellId, accuracy_m: Option<f64>) -> Self {
        let center = get_cell_position(cell_id);
        let half_height_m = PRECISION_DEGREES / 2.0 * METRES_PER_DEGREE;
        let half_width_m = half_height_m * center.lat.to_radians().cos();
        let radius_m = half_height_m.hypot(half_width_m) + accuracy_m.unwrap_or(MANUAL_ACCURACY_M);
        Self {
            lat: center.lat,
            lng: center.lng,
            uncertainty_m: ((radius_m / UNCERTAINTY_STEP_M).ceil() * UNCERTAINTY_STEP_M) as u32,
        }
    }
}
