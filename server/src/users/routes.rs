use actix_web::web::{Data, Json, Query};
use actix_web::{HttpResponse, delete, get, put};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::profile::{ProfileInput, ValidProfile, save_profile};
use super::{User, deletion, load_user};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::state::AppState;
use crate::sync::{Change, begin_user_transaction, publish_change};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_profile)
        .service(update_profile)
        .service(delete_account);
}

// A misspelt parameter must not select the default of an irreversible operation.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct DeletionQuery {
    /// Whether records and surveys stay, without owner, notes and photos. Defaults to true.
    #[param(nullable = false)]
    keep_records: Option<bool>,
}

/// Get the caller's profile
#[utoipa::path(
    tag = "profile",
    security(("bearer" = [])),
    responses((status = 200, description = "The profile", body = User))
)]
#[get("/me")]
async fn get_profile(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<Json<User>> {
    load_user(&mut *state.pool.acquire().await?, user.id)
        .await
        .map(Json)
}

/// Replace the caller's profile and accept the terms
#[utoipa::path(
    tag = "profile",
    security(("bearer" = [])),
    request_body = ProfileInput,
    responses((status = 200, description = "The saved profile", body = User))
)]
#[put("/me")]
async fn update_profile(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: JsonBody,
) -> ApiResult<Json<User>> {
    let profile = ValidProfile::try_from(body.parse::<ProfileInput>()?)?;
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let previous = load_user(&mut transaction, user.id).await?;
    save_profile(&mut transaction, user.id, profile).await?;
    let current = load_user(&mut transaction, user.id).await?;
    let is_public = get_public_alias(&previous) != get_public_alias(&current);
    publish_change(
        &mut transaction,
        Change {
            user_id: Some(user.id),
            is_public,
        },
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(current))
}

fn get_public_alias(user: &User) -> Option<&str> {
    user.alias.as_deref().filter(|_| user.show_alias)
}

/// Delete the caller's account
#[utoipa::path(
    tag = "profile",
    security(("bearer" = [])),
    params(DeletionQuery),
    responses((status = 204, description = "The profile, sessions, cards and photos are deleted"))
)]
#[delete("/me")]
async fn delete_account(
    state: Data<AppState>,
    user: AuthenticatedUser,
    query: Query<DeletionQuery>,
) -> ApiResult<HttpResponse> {
    deletion::delete_account(&state.pool, user.id, query.keep_records.unwrap_or(true)).await?;
    Ok(HttpResponse::NoContent().finish())
}
