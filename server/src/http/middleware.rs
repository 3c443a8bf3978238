use std::time::{Duration, Instant};

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, Next};
use anyhow::anyhow;

use crate::error::{ApiError, ApiResult};

/// Ends a request whose database connection stopped answering without closing.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(20);

/// Logs the route's pattern and never its URL, because a query string can hold a position.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let start_time = Instant::now();
    let method = request.method().to_string();
    let route = request.match_pattern();
    let result = next.call(request).await;
    let (status, error) = match &result {
        Ok(response) => (response.status(), response.response().error()),
        Err(error) => (error.as_response_error().status_code(), Some(error)),
    };
    let cause = error.and_then(describe_cause);
    let duration_ms = start_time.elapsed().as_micros() as f64 / 1000.0;
    if status.is_server_error() {
        tracing::error!(
            method,
            route,
            status = status.as_u16(),
            duration_ms,
            cause,
            "request"
        );
    } else {
        tracing::info!(
            method,
            route,
            status = status.as_u16(),
            duration_ms,
            cause,
            "request"
        );
    }
    result
}

/// Other errors are not logged, because their messages can quote the request.
fn describe_cause(error: &actix_web::Error) -> Option<String> {
    match error.as_error()? {
        ApiError::Internal(cause)
        | ApiError::ServiceUnavailable(cause)
        | ApiError::InvalidGrant(cause) => Some(format!("{cause:#}")),
        _ => None,
    }
}

pub async fn limit_duration(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    // A photo can take minutes to arrive, so its handler starts the timeout after the body.
    if request.path() == "/photos" {
        return next.call(request).await;
    }
    apply_request_timeout(next.call(request)).await?
}

pub async fn apply_request_timeout<T>(operation: impl Future<Output = T>) -> ApiResult<T> {
    tokio::time::timeout(REQUEST_TIMEOUT, operation)
        .await
        .map_err(|_| {
            ApiError::ServiceUnavailable(anyhow!("the request timed out after {REQUEST_TIMEOUT:?}"))
        })
}

/// `no-store` keeps one account's data out of the HTTP cache of a shared phone.
pub fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}
