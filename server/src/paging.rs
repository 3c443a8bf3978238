//! Keyset paging of the community and staff lists.

use std::str::FromStr;

use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldError, FieldErrorCode, trim_optional_text, validate_page_size};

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

pub struct Page<Cursor> {
    /// `None` for the first page.
    pub cursor: Option<Cursor>,
    size: i64,
}

impl<Cursor: FromStr> TryFrom<PageQuery> for Page<Cursor> {
    type Error = ApiError;

    fn try_from(query: PageQuery) -> ApiResult<Self> {
        let size = validate_page_size(query.limit, DEFAULT_PAGE_SIZE)?;
        let cursor = trim_optional_text(query.cursor)
            .map(|text| text.parse())
            .transpose()
            .map_err(|_| {
                let requirement = "must be a nextCursor value";
                FieldError::new("cursor", FieldErrorCode::Invalid, requirement)
            })?;
        Ok(Self { cursor, size })
    }
}

impl<Cursor: ToString> Page<Cursor> {
    /// One row more than the page size shows whether another page follows.
    pub fn get_row_limit(&self) -> i64 {
        self.size + 1
    }

    /// Truncates `rows` to the page size. Returns `nextCursor`, or `None` for the last page.
    pub fn truncate_rows<Row>(
        &self,
        rows: &mut Vec<Row>,
        get_cursor: impl FnOnce(&Row) -> Cursor,
    ) -> Option<String> {
        let has_more = rows.len() as i64 > self.size;
        rows.truncate(self.size as usize);
        let last_row = rows.last().filter(|_| has_more)?;
        Some(get_cursor(last_row).to_string())
    }
}
