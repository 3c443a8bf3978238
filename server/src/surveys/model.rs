use std::ops::Deref;

use chrono::{DateTime, FixedOffset, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::catalog::LIMITS;
use crate::error::ApiResult;
use crate::observation::{check_observed_at, check_position};
use crate::validation::Validator;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Survey {
    pub id: Uuid,
    /// With the observer's UTC offset.
    pub observed_at: DateTime<FixedOffset>,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    pub duration_minutes: i32,
    pub searcher_count: i32,
    pub found_nothing: bool,
    pub notes: String,
    pub version: i32,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    #[serde(skip)]
    pub user_id: Option<Uuid>,
    #[serde(skip)]
    pub last_mutation_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SurveyInput {
    /// The `surveyId` of the search's records, which the client generates.
    pub id: Uuid,
    /// RFC 3339 with the observer's UTC offset.
    pub observed_at: DateTime<FixedOffset>,
    pub lat: f64,
    pub lng: f64,
    pub accuracy_m: Option<f64>,
    pub duration_minutes: i32,
    pub searcher_count: i32,
    /// The recorder's statement that the search found no egg case.
    pub found_nothing: bool,
    pub notes: String,
}

pub struct ValidSurvey(SurveyInput);

impl Deref for ValidSurvey {
    type Target = SurveyInput;

    fn deref(&self) -> &SurveyInput {
        &self.0
    }
}

impl SurveyInput {
    /// `stored` is the survey that an edit replaces.
    pub fn validate(self, stored: Option<&Survey>) -> ApiResult<ValidSurvey> {
        let mut validator = Validator::default();
        if let Some(stored) = stored {
            validator.check_unchanged("id", self.id, stored.id);
        }
        let stored_time = stored.map(|survey| survey.observed_at);
        check_observed_at(&mut validator, self.observed_at, stored_time);
        check_position(&mut validator, self.lat, self.lng, self.accuracy_m);
        validator.check_range(
            "durationMinutes",
            self.duration_minutes,
            1..=LIMITS.max_survey_duration_minutes,
        );
        validator.check_range(
            "searcherCount",
            self.searcher_count,
            1..=LIMITS.max_searcher_count,
        );
        validator.check_length("notes", &self.notes, 0..=LIMITS.notes_max_length);
        validator.finish().map(|()| ValidSurvey(self))
    }
}
