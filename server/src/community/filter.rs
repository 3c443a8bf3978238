use std::ops::RangeInclusive;

use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::grid::{CellId, Position, compute_cell_ranges};
use crate::auth::OptionalUser;
use crate::catalog::{self, LIMITS, ProjectId};
use crate::error::ApiResult;
use crate::query_parameters::deserialize_unless_blank;
use crate::validation::{FieldErrorCode, Validator};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AreaQuery {
    /// The latitude of the search centre.
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    /// The longitude of the search centre.
    #[param(minimum = -180, maximum = 180)]
    lng: f64,
    /// From 1 to 50. The distance is measured to a record's public position.
    radius_km: f64,
    #[serde(default, deserialize_with = "deserialize_unless_blank")]
    #[param(nullable = false)]
    project: Option<ProjectId>,
    /// A species id of the catalog. Count-only records never match.
    #[serde(default, deserialize_with = "deserialize_unless_blank")]
    #[param(nullable = false)]
    species: Option<String>,
}

/// The first five parameters of every community query.
pub struct RecordFilter {
    cell_ranges: Vec<RangeInclusive<CellId>>,
    pub project_id: Option<ProjectId>,
    pub species_id: Option<String>,
    pub viewer_id: Option<Uuid>,
}

impl RecordFilter {
    pub fn new(query: AreaQuery, viewer: &OptionalUser) -> ApiResult<Self> {
        let AreaQuery { lat, lng, .. } = query;
        let max_radius_km = LIMITS.radius_choices_km.iter().copied().fold(1, u32::max);
        let mut validator = Validator::default();
        validator.check_range("lat", lat, -90.0..=90.0);
        validator.check_range("lng", lng, -180.0..=180.0);
        validator.check_range("radiusKm", query.radius_km, 1.0..=f64::from(max_radius_km));
        if let Some(species_id) = &query.species
            && catalog::find_species(species_id).is_none()
        {
            let requirement = "must be a species id of the catalog";
            validator.add_error("species", FieldErrorCode::UnknownChoice, requirement);
        }
        validator.finish()?;
        Ok(Self {
            cell_ranges: compute_cell_ranges(Position { lat, lng }, query.radius_km),
            project_id: query.project,
            species_id: query.species,
            viewer_id: viewer.0.map(|user| user.id),
        })
    }

    pub fn restrict_to_cell(&mut self, cell_id: CellId) {
        self.cell_ranges.retain(|range| range.contains(&cell_id));
        self.cell_ranges.fill(cell_id..=cell_id);
    }

    /// Returns the first and the last cell id of each range.
    pub fn get_range_bounds(&self) -> (Vec<CellId>, Vec<CellId>) {
        let ranges = self.cell_ranges.iter().cloned();
        ranges.map(RangeInclusive::into_inner).unzip()
    }
}
