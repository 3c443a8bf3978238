//! Keyset paging of the lists that verifiers read.

use std::fmt::{self, Display, Formatter};
use std::str::FromStr;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::validation::{FieldError, FieldErrorCode, validate_page_size};

const DEFAULT_PAGE_SIZE: i64 = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(nullable = false)]
    cursor: Option<String>,
    /// The page size, from 1 to 200. Defaults to 50.
    #[param(nullable = false)]
    limit: Option<i64>,
}

impl PageQuery {
    pub fn get_page_size(&self) -> ApiResult<i64> {
        validate_page_size(self.limit, DEFAULT_PAGE_SIZE)
    }

    pub fn parse_cursor<Cursor: FromStr>(&self) -> Result<Option<Cursor>, FieldError> {
        let text = self.cursor.as_deref().filter(|text| !text.is_empty());
        text.map(str::parse).transpose().map_err(|_| {
            let requirement = "must be a nextCursor value";
            FieldError::new("cursor", FieldErrorCode::Invalid, requirement)
        })
    }
}

/// `rows` was fetched with a limit of `page_size + 1`. Returns the page's last row if more follow.
pub fn truncate_page<Row>(rows: &mut Vec<Row>, page_size: i64) -> Option<&Row> {
    let has_more = rows.len() as i64 > page_size;
    rows.truncate(page_size as usize);
    rows.last().filter(|_| has_more)
}

/// The sort key of a record in the queue.
#[derive(Clone, Copy)]
pub struct QueueCursor {
    pub is_reported: bool,
    pub submitted_at: DateTime<Utc>,
    pub id: Uuid,
}

impl Display for QueueCursor {
    fn fmt(&self, formatter: &mut Formatter<'_>) -> fmt::Result {
        let microseconds = self.submitted_at.timestamp_micros();
        write!(formatter, "{}_{microseconds}_{}", self.is_reported, self.id)
    }
}

impl FromStr for QueueCursor {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let [is_reported, microseconds, id] = text.split('_').collect::<Vec<_>>()[..] else {
            anyhow::bail!("the cursor must have three parts");
        };
        // chrono accepts negative timestamps that PostgreSQL refuses.
        let microseconds = i64::try_from(microseconds.parse::<u64>()?)?;
        Ok(Self {
            is_reported: is_reported.parse()?,
            submitted_at: DateTime::from_timestamp_micros(microseconds)
                .ok_or_else(|| anyhow::anyhow!("the timestamp {microseconds} is out of range"))?,
            id: id.parse()?,
        })
    }
}
