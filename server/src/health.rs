use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_health);
}

#[derive(Serialize, ToSchema)]
struct Health {
    /// Always `ok`.
    status: &'static str,
}

/// Check that the server can reach its database
#[utoipa::path(tag = "service", responses((status = 200, description = "Healthy", body = Health)))]
#[get("/health")]
async fn get_health(state: Data<AppState>) -> ApiResult<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
