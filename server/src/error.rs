//! The errors that a request can end in. Startup and commands use `anyhow`.

use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use anyhow::anyhow;
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::is_transient_error;
use crate::records::FindRecord;
use crate::surveys::Survey;
use crate::validation::FieldError;

pub type ApiResult<T> = Result<T, ApiError>;

/// The `Display` text is sent to the client. A `source` is only logged.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    BadRequest(String),
    #[error("the access token is missing, invalid or expired")]
    Unauthorized,
    #[error("the authorization code or its ID token was refused")]
    InvalidGrant(#[source] anyhow::Error),
    #[error("the refresh token is invalid or expired")]
    InvalidRefreshToken,
    #[error("the account has been deleted")]
    AccountDeleted,
    #[error("{0}")]
    Forbidden(&'static str),
    #[error("the resource does not exist")]
    NotFound,
    #[error("the record has changed; its current version is {}", .0.version)]
    RecordVersionConflict(Box<FindRecord>),
    #[error("the survey has changed; its current version is {}", .0.version)]
    SurveyVersionConflict(Box<Survey>),
    #[error("a rejected record cannot be edited")]
    RecordRejected(Box<FindRecord>),
    #[error("the id is already in use")]
    IdConflict,
    #[error("the record or survey has been deleted")]
    RecordDeleted,
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("one or more fields are invalid")]
    ValidationFailed(Vec<FieldError>),
    #[error("the limit of {limit} is exceeded")]
    RateLimited {
        limit: String,
        retry_after_seconds: u64,
    },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("the service is temporarily unavailable")]
    ServiceUnavailable(#[source] anyhow::Error),
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ErrorCode {
    BadRequest,
    Unauthorized,
    InvalidGrant,
    InvalidRefreshToken,
    AccountDeleted,
    Forbidden,
    NotFound,
    VersionConflict,
    RecordRejected,
    IdConflict,
    RecordDeleted,
    PayloadTooLarge,
    ValidationFailed,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ApiError)]
pub struct ErrorBody {
    code: ErrorCode,
    /// Technical English. Clients choose the text for users by `code`.
    message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field_errors: Option<Vec<FieldError>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    current_record: Option<Box<FindRecord>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    current_survey: Option<Box<Survey>>,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        match self {
            Self::BadRequest(_) => (StatusCode::BAD_REQUEST, ErrorCode::BadRequest),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, ErrorCode::Unauthorized),
            Self::InvalidGrant(_) => (StatusCode::UNAUTHORIZED, ErrorCode::InvalidGrant),
            Self::InvalidRefreshToken => (StatusCode::UNAUTHORIZED, ErrorCode::InvalidRefreshToken),
            Self::AccountDeleted => (StatusCode::UNAUTHORIZED, ErrorCode::AccountDeleted),
            Self::Forbidden(_) => (StatusCode::FORBIDDEN, ErrorCode::Forbidden),
            Self::NotFound => (StatusCode::NOT_FOUND, ErrorCode::NotFound),
            Self::RecordVersionConflict(_) | Self::SurveyVersionConflict(_) => {
                (StatusCode::CONFLICT, ErrorCode::VersionConflict)
            }
            Self::RecordRejected(_) => (StatusCode::CONFLICT, ErrorCode::RecordRejected),
            Self::IdConflict => (StatusCode::CONFLICT, ErrorCode::IdConflict),
            Self::RecordDeleted => (StatusCode::GONE, ErrorCode::RecordDeleted),
            Self::PayloadTooLarge(_) => (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::PayloadTooLarge),
            Self::ValidationFailed(_) => (
                StatusCode::UNPROCESSABLE_ENTITY,
                ErrorCode::ValidationFailed,
            ),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, ErrorCode::InternalError),
            Self::ServiceUnavailable(_) => (
                StatusCode::SERVICE_UNAVAILABLE,
                ErrorCode::ServiceUnavailable,
            ),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        let mut body = ErrorBody {
            code,
            message: self.to_string(),
            field_errors: None,
            current_record: None,
            current_survey: None,
        };
        match self {
            Self::ValidationFailed(errors) => body.field_errors = Some(errors.clone()),
            Self::RecordVersionConflict(record) | Self::RecordRejected(record) => {
                body.current_record = Some(record.clone());
            }
            Self::SurveyVersionConflict(survey) => body.current_survey = Some(survey.clone()),
            Self::RateLimited {
                retry_after_seconds,
                ..
            } => {
                response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
            }
            Self::Unauthorized => {
                response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
            }
            _ => {}
        }
        response.json(body)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient_error(&error) {
            Self::ServiceUnavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}

impl From<FieldError> for ApiError {
    fn from(error: FieldError) -> Self {
        Self::ValidationFailed(vec![error])
    }
}

/// Ends `operation` with 503 after `timeout`. `subject` names it in the log.
pub async fn apply_timeout<T>(
    subject: &str,
    timeout: Duration,
    operation: impl Future<Output = T>,
) -> ApiResult<T> {
    tokio::time::timeout(timeout, operation)
        .await
        .map_err(|_| ApiError::ServiceUnavailable(anyhow!("{subject} timed out after {timeout:?}")))
}
