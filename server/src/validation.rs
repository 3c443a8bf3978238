use std::fmt::Display;
use std::ops::RangeInclusive;

use serde::Serialize;
use utoipa::ToSchema;

use crate::catalog::LIMITS;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    Invalid,
    OutOfRange,
    TooShort,
    TooLong,
    TooMany,
    InFuture,
    TooOld,
    ZeroCoordinates,
    UnknownChoice,
    ExceedsCount,
    Immutable,
    PhotoMissing,
    UnsupportedImage,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// A path in the request, such as `count`, `details.material` or `photoIds.0`.
    pub field: String,
    pub code: FieldErrorCode,
    pub message: String,
}

impl FieldError {
    /// `requirement` continues a sentence that starts with the field's name: "must be a number".
    pub fn new(field: &str, code: FieldErrorCode, requirement: impl Display) -> Self {
        Self {
            field: field.to_owned(),
            code,
            message: format!("{field} {requirement}"),
        }
    }
}

/// Collects field errors, so that one response reports all of them.
#[derive(Default)]
pub struct Validator {
    errors: Vec<FieldError>,
}

impl Validator {
    pub fn add_error(&mut self, field: &str, code: FieldErrorCode, requirement: impl Display) {
        self.errors.push(FieldError::new(field, code, requirement));
    }

    pub fn has_error(&self, field: &str) -> bool {
        self.errors.iter().any(|error| error.field == field)
    }

    pub fn check_range<T: PartialOrd + Display>(
        &mut self,
        field: &str,
        value: T,
        range: RangeInclusive<T>,
    ) {
        if !range.contains(&value) {
            let requirement = format!("must be between {} and {}", range.start(), range.end());
            self.add_error(field, FieldErrorCode::OutOfRange, requirement);
        }
    }

    /// Lengths are in Unicode code points, as in the app.
    pub fn check_length(&mut self, field: &str, text: &str, range: RangeInclusive<usize>) {
        let (min_length, max_length) = range.into_inner();
        let length = text.chars().count();
        if length == 0 && min_length > 0 {
            self.add_error(field, FieldErrorCode::Required, "is required");
        } else if length < min_length {
            let requirement = format!("must have at least {min_length} characters");
            self.add_error(field, FieldErrorCode::TooShort, requirement);
        } else if length > max_length {
            let requirement = format!("must have at most {max_length} characters");
            self.add_error(field, FieldErrorCode::TooLong, requirement);
        }
    }

    pub fn check_unchanged<T: PartialEq>(&mut self, field: &str, value: T, stored_value: T) {
        if value != stored_value {
            self.add_error(field, FieldErrorCode::Immutable, "cannot be changed");
        }
    }

    pub fn finish(self) -> ApiResult<()> {
        if self.errors.is_empty() {
            Ok(())
        } else {
            Err(ApiError::ValidationFailed(self.errors))
        }
    }
}

/// Validates the `limit` query parameter of a paged route.
pub fn validate_page_size(limit: Option<i64>, default_size: i64) -> ApiResult<i64> {
    let page_size = limit.unwrap_or(default_size);
    let mut validator = Validator::default();
    validator.check_range("limit", page_size, 1..=LIMITS.max_page_size);
    validator.finish().map(|()| page_size)
}

/// Trims `text`. A blank value is the same as an absent one.
pub fn trim_optional_text(text: Option<String>) -> Option<String> {
    text.map(|text| text.trim().to_owned())
        .filter(|text| !text.is_empty())
}

/// Accepts what the mail library can send to, except a host name without a dot or an IP literal.
pub fn is_email_address(text: &str) -> bool {
    text.parse::<lettre::Address>()
        .is_ok_and(|address| address.domain().contains('.') && !address.domain().starts_with('['))
}
