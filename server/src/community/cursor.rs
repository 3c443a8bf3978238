use std::fmt::{self, Display, Formatter};
use std::str::FromStr;

use anyhow::{Context, ensure};
use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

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
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let (date, report_id) = text
            .split_once('_')
            .context("the cursor must have two parts")?;
        let observed_date: NaiveDate = date.parse()?;
        // chrono parses negative years that PostgreSQL refuses.
        ensure!(
            observed_date.year() > 0,
            "the year of {date} must be positive"
        );
        Ok(Self {
            observed_date,
            report_id: report_id.parse()?,
        })
    }
}
