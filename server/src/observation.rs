//! The time and position rules that records and surveys share.

use chrono::{DateTime, FixedOffset, Months, TimeDelta, Utc};

use crate::catalog::LIMITS;
use crate::validation::{FieldErrorCode, Validator};

const MAX_UTC_OFFSET_HOURS: i32 = 14;

/// `stored_time` is the value before an edit. An unchanged time never becomes too old.
pub fn check_observed_at(
    validator: &mut Validator,
    observed_at: DateTime<FixedOffset>,
    stored_time: Option<DateTime<FixedOffset>>,
) {
    const FIELD: &str = "observedAt";
    let now = Utc::now();
    let max_age_years = LIMITS.max_observation_age_years;
    let earliest_time = now - Months::new(max_age_years * 12);
    if get_utc_offset_minutes(observed_at).abs() > MAX_UTC_OFFSET_HOURS * 60 {
        let requirement = format!("must have a UTC offset within {MAX_UTC_OFFSET_HOURS} hours");
        validator.add_error(FIELD, FieldErrorCode::Invalid, requirement);
    } else if observed_at > now + TimeDelta::minutes(LIMITS.clock_skew_minutes) {
        validator.add_error(FIELD, FieldErrorCode::InFuture, "must not be in the future");
    } else if observed_at < earliest_time && stored_time != Some(observed_at) {
        let requirement = format!("must be at most {max_age_years} years ago");
        validator.add_error(FIELD, FieldErrorCode::TooOld, requirement);
    }
}

pub fn check_position(validator: &mut Validator, lat: f64, lng: f64, accuracy_m: Option<f64>) {
    validator.check_range("lat", lat, -90.0..=90.0);
    validator.check_range("lng", lng, -180.0..=180.0);
    // 0,0 is what an unset position looks like.
    if lat == 0.0 && lng == 0.0 {
        validator.add_error(
            "location",
            FieldErrorCode::ZeroCoordinates,
            "must not be 0,0",
        );
    }
    if let Some(accuracy_m) = accuracy_m {
        validator.check_range("accuracyM", accuracy_m, 0.0..=LIMITS.max_accuracy_m);
    }
}

pub fn get_utc_offset_minutes(time: DateTime<FixedOffset>) -> i32 {
    time.offset().local_minus_utc() / 60
}

/// Restores the observer's local time. `timestamptz` keeps only the instant.
pub fn apply_utc_offset(instant: DateTime<Utc>, utc_offset_minutes: i32) -> DateTime<FixedOffset> {
    let offset = FixedOffset::east_opt(utc_offset_minutes * 60)
        .expect("a stored UTC offset is less than 24 hours");
    instant.with_timezone(&offset)
}
