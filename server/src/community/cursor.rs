use std::fmt::{self, Display, Formatter};
use std::str::FromStr;

use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

use crate::validation::{FieldError, FieldErrorCode};

/// Names the last report of a page by values that the page already shows. Its sequence number
/// would disclose when it arrived, and how many unlisted records arrived around it.
#[derive(Clone, Copy)]
pub struct ReportCursor {
    pub observed_date: NaiveDate,
    pub report_id: Uuid,
}

impl Display for ReportCursor {
    fn fmt(&self, formatter: &mut Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}_{}", self.observed_date, self.report_id)
    }
}

impl FromStr for ReportCursor {
    type Err = FieldError;

    fn from_str(text: &str) -> Result<Self, FieldError> {
        text.split_once('_')
            .and_then(|(observed_date, report_id)| {
                Some(Self {
                    observed_date: observed_date.parse().ok()?,
                    report_id: report_id.parse().ok()?,
                })
            })
            // chrono parses negative years that PostgreSQL refuses.
            .filter(|cursor| cursor.observed_date.year() > 0)
            .ok_or_else(|| {
                let requirement = "must be a nextCursor value";
                FieldError::new("cursor", FieldErrorCode::Invalid, requirement)
            })
    }
}
