//! HTTP plumbing that all routes share.

mod json_body;
pub mod middleware;
pub mod openapi;
pub mod rate_limit;

use std::time::Duration;

use actix_web::HttpResponse;
use actix_web::web::{self, PathConfig, QueryConfig, ServiceConfig};
pub use json_body::JsonBody;

use crate::error::{ApiError, ApiResult};

/// Longer than the 60 s for which proxies commonly reuse an idle connection.
pub const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);

/// Replaces the framework's plain-text errors with `ApiError`.
pub fn configure_error_handlers(config: &mut ServiceConfig) {
    let path_config = PathConfig::default().error_handler(|_, _| ApiError::NotFound.into());
    let query_config = QueryConfig::default()
        .error_handler(|error, _| ApiError::BadRequest(error.to_string()).into());
    config
        .app_data(json_body::build_json_config())
        .app_data(path_config)
        .app_data(query_config)
        .default_service(web::to(reject_unknown_route));
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound)
}
