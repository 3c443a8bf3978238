use std::ops::Deref;

use chrono::{DateTime, FixedOffset};
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Details, FindRecord, SpeciesConfidence};
use crate::catalog::{self, DetailType, LIMITS, Project, ProjectId};
use crate::error::ApiResult;
use crate::observation::{check_observed_at, check_position};
use crate::validation::{FieldErrorCode, Validator, trim_optional_text};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordInput {
    /// A random UUID that the client generates. It is public.
    pub id: Uuid,
    pub project_id: ProjectId,
    /// Groups the egg case records of one search. The survey need not exist.
    pub survey_id: Option<Uuid>,
    /// One of the project's species in the catalog. Absent means unknown.
    pub species_id: Option<String>,
    /// The name of a species that the catalog lacks, for the verifier.
    pub unlisted_species_name: Option<String>,
    pub species_confidence: SpeciesConfidence,
    /// RFC 3339 with the observer's UTC offset.
    pub observed_at: DateTime<FixedOffset>,
    pub lat: f64,
    pub lng: f64,
    pub accuracy_m: Option<f64>,
    pub count: i32,
    pub notes: String,
    pub details: Details,
    /// Uploaded photos, in display order.
    pub photo_ids: Vec<Uuid>,
}

pub struct ValidRecord(RecordInput);

impl Deref for ValidRecord {
    type Target = RecordInput;

    fn deref(&self) -> &RecordInput {
        &self.0
    }
}

impl RecordInput {
    /// `stored` is the record that an edit replaces.
    pub fn validate(mut self, stored: Option<&FindRecord>) -> ApiResult<ValidRecord> {
        self.unlisted_species_name = trim_optional_text(self.unlisted_species_name);
        self.details.0.retain(|_, value| !value.is_null());

        let project = catalog::get_project(self.project_id);
        let mut validator = Validator::default();
        if let Some(stored) = stored {
            validator.check_unchanged("id", self.id, stored.id);
            validator.check_unchanged("projectId", self.project_id, stored.project_id);
        }
        self.check_species(&mut validator, project);
        let stored_time = stored.map(|record| record.observed_at);
        check_observed_at(&mut validator, self.observed_at, stored_time);
        check_position(&mut validator, self.lat, self.lng, self.accuracy_m);
        validator.check_range("count", self.count, 1..=project.max_count);
        validator.check_length("notes", &self.notes, 0..=LIMITS.notes_max_length);
        self.check_details(&mut validator, project);
        self.check_group_size(&mut validator);
        self.check_photo_ids(&mut validator);
        validator.finish().map(|()| ValidRecord(self))
    }

    fn check_species(&self, validator: &mut Validator, project: &Project) {
        if let Some(species_id) = &self.species_id
            && !project.species_ids.contains(species_id)
        {
            let requirement = "must be one of the project's species";
            validator.add_error("speciesId", FieldErrorCode::UnknownChoice, requirement);
        }
        if let Some(name) = &self.unlisted_species_name {
            let max_length = LIMITS.unlisted_species_name_max_length;
            validator.check_length("unlistedSpeciesName", name, 0..=max_length);
        }
    }

    fn check_details(&self, validator: &mut Validator, project: &Project) {
        for field in &project.detail_fields {
            let path = format!("details.{}", field.name);
            match self.details.0.get(&field.name) {
                Some(value) => check_detail_value(validator, &path, &field.value_type, value),
                None if field.is_required => {
                    validator.add_error(&path, FieldErrorCode::Required, "is required")
                }
                None => {}
            }
        }
        for name in self.details.0.keys() {
            if !project
                .detail_fields
                .iter()
                .any(|field| field.name == *name)
            {
                let requirement = "is not a field of this project";
                validator.add_error(
                    &format!("details.{name}"),
                    FieldErrorCode::Invalid,
                    requirement,
                );
            }
        }
    }

    fn check_group_size(&self, validator: &mut Validator) {
        const FIELD: &str = "details.groupSize";
        let group_size = self.details.0.get("groupSize").and_then(Value::as_f64);
        let are_operands_valid = !validator.has_error(FIELD) && !validator.has_error("count");
        if are_operands_valid && group_size.is_some_and(|size| size > f64::from(self.count)) {
            validator.add_error(FIELD, FieldErrorCode::ExceedsCount, "must not exceed count");
        }
    }

    fn check_photo_ids(&self, validator: &mut Validator) {
        if self.photo_ids.len() > LIMITS.max_photo_count {
            let requirement = format!("must have at most {} items", LIMITS.max_photo_count);
            validator.add_error("photoIds", FieldErrorCode::TooMany, requirement);
            return;
        }
        for (index, photo_id) in self.photo_ids.iter().enumerate() {
            if self.photo_ids[..index].contains(photo_id) {
                let path = format!("photoIds.{index}");
                validator.add_error(&path, FieldErrorCode::Invalid, "repeats an earlier item");
            }
        }
    }
}

fn check_detail_value(
    validator: &mut Validator,
    path: &str,
    value_type: &DetailType,
    value: &Value,
) {
    match value_type {
        DetailType::Choice { choices } => {
            if !choices.iter().any(|choice| value == choice) {
                let requirement = format!("must be one of {}", choices.join(", "));
                validator.add_error(path, FieldErrorCode::UnknownChoice, requirement);
            }
        }
        DetailType::Boolean => {
            if !value.is_boolean() {
                validator.add_error(path, FieldErrorCode::Invalid, "must be a boolean");
            }
        }
        DetailType::Number { unit, min, max } => match value.as_f64() {
            None => validator.add_error(path, FieldErrorCode::Invalid, "must be a number"),
            Some(number) if unit.is_none() && number.fract() != 0.0 => {
                validator.add_error(path, FieldErrorCode::Invalid, "must be an integer");
            }
            Some(number) => validator.check_range(path, number, *min..=*max),
        },
    }
}
