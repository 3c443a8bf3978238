use std::time::{Duration, Instant};

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, Next};

use crate::error::{ApiError, apply_timeout};

/// Ends a request whose database connection stopped answering without closing.
pub const REQUEST_TIMEOUT: Duration = Duration::from_secs(20);
/// A photo can take many minutes to arrive. This only frees the buffer of a client that vanished;
/// the handler applies `REQUEST_TIMEOUT` once it has the body.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(3600);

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
    let timeout = match request.path() {
        "/photos" => UPLOAD_TIMEOUT,
        _ => REQUEST_TIMEOUT,
    };
    apply_timeout("the request", timeout, next.call(request)).await?
}

/// `no-store` keeps one account's data out of the HTTP cache of a shared phone.
pub fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}
