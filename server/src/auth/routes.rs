use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, post};
use anyhow::Context;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::AuthenticatedUser;
use super::oidc::AuthorizationGrant;
use super::sessions::{self, Session};
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_auth_config)
        .service(create_session)
        .service(refresh_session)
        .service(delete_session);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuthConfig {
    issuer: String,
    authorization_endpoint: String,
    token_endpoint: String,
    client_id: String,
    scopes: Vec<&'static str>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshRequest {
    refresh_token: String,
}

/// Get what the app needs to start an authorization request
#[utoipa::path(
    tag = "auth",
    responses((status = 200, description = "The provider's settings", body = AuthConfig))
)]
#[get("/auth/config")]
async fn get_auth_config(state: Data<AppState>) -> ApiResult<Json<AuthConfig>> {
    let metadata = state.oidc.get_metadata().await?;
    let token_endpoint = metadata
        .token_endpoint()
        .context("the provider has no token endpoint")?;
    Ok(Json(AuthConfig {
        issuer: metadata.issuer().to_string(),
        authorization_endpoint: metadata.authorization_endpoint().to_string(),
        token_endpoint: token_endpoint.to_string(),
        client_id: state.config.oidc.oidc_client_id.clone(),
        scopes: vec!["openid"],
    }))
}

/// Sign in with an authorization code
#[utoipa::path(
    tag = "auth",
    request_body = AuthorizationGrant,
    responses(
        (status = 200, description = "The new session", body = Session),
        (status = 401, description = "`invalid_grant`"),
    )
)]
#[post("/auth/session")]
async fn create_session(state: Data<AppState>, body: JsonBody) -> ApiResult<Json<Session>> {
    let identity = state.oidc.redeem_grant(body.parse()?).await?;
    sessions::create_session(&state.pool, &state.access_tokens, &identity)
        .await
        .map(Json)
}

/// Exchange a refresh token for new tokens
#[utoipa::path(
    tag = "auth",
    request_body = RefreshRequest,
    responses(
        (status = 200, description = "The session with new tokens", body = Session),
        (status = 401, description = "`invalid_refresh_token` or `account_deleted`"),
    )
)]
#[post("/auth/refresh")]
async fn refresh_session(state: Data<AppState>, body: JsonBody) -> ApiResult<Json<Session>> {
    let RefreshRequest { refresh_token } = body.parse()?;
    sessions::refresh_session(&state.pool, &state.access_tokens, &refresh_token)
        .await
        .map(Json)
}

/// Sign out of this session
#[utoipa::path(
    tag = "auth",
    security(("bearer" = [])),
    responses((status = 204, description = "The session's tokens are revoked"))
)]
#[delete("/auth/session")]
async fn delete_session(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    sessions::delete_session(&state.pool, user.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
