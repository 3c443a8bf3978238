//! The staff export: one row for every record, at full precision.

use std::fs::File;
use std::io::Write;
use std::os::unix::fs::OpenOptionsExt;
use std::path::Path;

use chrono::{DateTime, SecondsFormat, Utc};
use futures_util::TryStreamExt;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::formula_escaping::escape_formulas;
use super::{flatten_database_error, format_detail, format_optional};
use crate::catalog::{PROJECTS, Species, find_species};
use crate::observation::apply_utc_offset;
use crate::records::Details;

/// Without it, Excel decodes the file with a legacy code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";
/// Where the list separator is not a comma, Excel splits at these even inside a quoted field.
const FOREIGN_SEPARATORS: [char; 4] = [';', '\t', '\r', '\n'];
const BUFFER_SIZE_BYTES: usize = 256 * 1024;

struct RecordRow {
    id: Uuid,
    project_id: String,
    state: String,
    reject_reason: Option<String>,
    species_id: Option<String>,
    original_species_id: Option<String>,
    unlisted_species_name: Option<String>,
    species_confidence: String,
    observed_at: DateTime<Utc>,
    utc_offset_minutes: i32,
    lat: f64,
    lng: f64,
    accuracy_m: Option<f64>,
    count: i32,
    notes: String,
    details: Json<Details>,
    is_count_only: bool,
    is_removed_from_public: bool,
    is_author_suspended: bool,
    submitted_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
    user_id: Option<Uuid>,
    alias: Option<String>,
    contact_email: Option<String>,
    survey_id: Option<Uuid>,
    survey_duration_minutes: Option<i32>,
    survey_searcher_count: Option<i32>,
}

/// A header and the function that formats its cell.
type Column = (&'static str, fn(&RecordRow) -> String);

#[rustfmt::skip]
const COLUMNS: &[Column] = &[
    ("id", |row| row.id.to_string()),
    ("projectId", |row| row.project_id.clone()),
    ("state", |row| row.state.clone()),
    ("rejectReason", |row| format_user_text(row.reject_reason.as_deref())),
    ("speciesId", |row| format_optional(row.species_id.as_ref())),
    ("scientificName", |row| format_species(&row.species_id, |species| &species.scientific_name)),
    ("aphiaId", |row| format_species(&row.species_id, |species| species.aphia_id)),
    ("originalSpeciesId", |row| format_optional(row.original_species_id.as_ref())),
    ("originalScientificName", |row| {
        format_species(&row.original_species_id, |species| &species.scientific_name)
    }),
    ("unlistedSpeciesName", |row| format_user_text(row.unlisted_species_name.as_deref())),
    ("speciesConfidence", |row| row.species_confidence.clone()),
    ("observedAt", |row| format_time(row.observed_at, row.utc_offset_minutes)),
    ("lat", |row| row.lat.to_string()),
    ("lng", |row| row.lng.to_string()),
    ("accuracyM", |row| format_optional(row.accuracy_m)),
    ("count", |row| row.count.to_string()),
    ("notes", |row| format_user_text(Some(&row.notes))),
    ("surveyId", |row| format_optional(row.survey_id)),
    ("surveyDurationMinutes", |row| format_optional(row.survey_duration_minutes)),
    ("surveySearcherCount", |row| format_optional(row.survey_searcher_count)),
    ("userId", |row| format_optional(row.user_id)),
    ("alias", |row| format_user_text(row.alias.as_deref())),
    ("contactEmail", |row| format_user_text(row.contact_email.as_deref())),
    ("isCountOnly", |row| row.is_count_only.to_string()),
    ("isRemovedFromPublic", |row| row.is_removed_from_public.to_string()),
    ("isAuthorSuspended", |row| row.is_author_suspended.to_string()),
    ("submittedAt", |row| format_time(row.submitted_at, 0)),
    ("updatedAt", |row| format_time(row.updated_at, 0)),
];

/// Returns the number of records. Only the file's owner can read it.
pub async fn write_records(connection: &mut PgConnection, path: &Path) -> anyhow::Result<u64> {
    let mut file = File::options()
        .write(true)
        .create_new(true)
        .mode(0o600)
        .open(path)?;
    file.write_all(BYTE_ORDER_MARK.as_bytes())?;
    let mut writer = csv::WriterBuilder::new()
        .buffer_capacity(BUFFER_SIZE_BYTES)
        .from_writer(file);
    let detail_names = list_detail_names();
    writer.write_record(
        COLUMNS
            .iter()
            .map(|(header, _)| header)
            .chain(&detail_names),
    )?;

    let mut rows =
        sqlx::query_file_as!(RecordRow, "src/export/select_records.sql").fetch(connection);
    let mut record_count = 0;
    while let Some(row) = rows.try_next().await.map_err(flatten_database_error)? {
        let Details(details) = &*row.details;
        let cells = COLUMNS.iter().map(|(_, format_cell)| format_cell(&row));
        let detail_cells = detail_names
            .iter()
            .map(|name| details.get(*name).map(format_detail).unwrap_or_default());
        writer.write_record(cells.chain(detail_cells))?;
        record_count += 1;
    }
    writer.flush()?;
    Ok(record_count)
}

/// Projects that have a detail of the same name share its column.
fn list_detail_names() -> Vec<&'static str> {
    let mut names = Vec::new();
    for field in PROJECTS.iter().flat_map(|project| &project.detail_fields) {
        if !names.contains(&field.name.as_str()) {
            names.push(field.name.as_str());
        }
    }
    names
}

fn format_user_text(text: Option<&str>) -> String {
    escape_formulas(text.unwrap_or_default(), &FOREIGN_SEPARATORS)
}

fn format_species<Field: ToString>(
    species_id: &Option<String>,
    get_field: fn(&'static Species) -> Field,
) -> String {
    format_optional(species_id.as_deref().and_then(find_species).map(get_field))
}

fn format_time(instant: DateTime<Utc>, utc_offset_minutes: i32) -> String {
    apply_utc_offset(instant, utc_offset_minutes).to_rfc3339_opts(SecondsFormat::Secs, false)
}
