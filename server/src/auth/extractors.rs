use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use sqlx::PgPool;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::Role;

/// A caller with a valid access token and a live session. Anyone else gets 401.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
}

/// `None` without an Authorization header. An invalid token gets 401, so that the app refreshes it.
pub struct OptionalUser(pub Option<AuthenticatedUser>);

/// A caller with the verifier role. Other users get 403.
pub struct Verifier(pub AuthenticatedUser);

/// Reads the database on every call, so that sign-out, deletion and role changes apply at once.
pub async fn authenticate_session(pool: &PgPool, session_id: Uuid) -> ApiResult<AuthenticatedUser> {
    sqlx::query_as!(
        AuthenticatedUser,
        r#"SELECT users.id, sessions.id AS session_id, users.role AS "role: Role"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1 AND sessions.expires_at > now()"#,
        session_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}

async fn authenticate_request(request: HttpRequest) -> ApiResult<AuthenticatedUser> {
    let state: &Data<AppState> = request
        .app_data()
        .expect("AppState is registered at startup");
    let claims = state.access_tokens.decode_from_headers(request.headers())?;
    authenticate_session(&state.pool, claims.session_id).await
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        Box::pin(authenticate_request(request.clone()))
    }
}

impl FromRequest for OptionalUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            if !request.headers().contains_key(header::AUTHORIZATION) {
                return Ok(Self(None));
            }
            Ok(Self(Some(authenticate_request(request).await?)))
        })
    }
}

impl FromRequest for Verifier {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let user = authenticate_request(request).await?;
            match user.role {
                Role::Verifier => Ok(Self(user)),
                Role::Recorder => Err(ApiError::Forbidden("the verifier role is required")),
            }
        })
    }
}
