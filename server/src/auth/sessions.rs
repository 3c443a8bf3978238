use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AccessTokenCodec, Identity};
use crate::error::{ApiError, ApiResult};
use crate::users::{User, load_user};

/// Counted from the last refresh.
const SESSION_LIFETIME_DAYS: i32 = 365;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

struct SessionRow {
    id: Uuid,
    user_id: Uuid,
}

/// Creates the user at their first sign-in.
pub async fn create_session(
    pool: &PgPool,
    access_tokens: &AccessTokenCodec,
    identity: &Identity,
) -> ApiResult<Session> {
    let mut transaction = pool.begin().await?;
    // DO NOTHING would return no row for an existing user.
    let row = sqlx::query_as!(
        SessionRow,
        "WITH account AS (
             INSERT INTO users (auth_issuer, auth_subject) VALUES ($1, $2)
             ON CONFLICT (auth_issuer, auth_subject) DO UPDATE SET revision = users.revision
             RETURNING id
         )
         INSERT INTO sessions (user_id, expires_at)
         SELECT id, now() + make_interval(days => $3) FROM account
         RETURNING id, user_id",
        identity.issuer,
        identity.subject,
        SESSION_LIFETIME_DAYS
    )
    .fetch_one(&mut *transaction)
    .await?;
    let session = issue_tokens(&mut transaction, access_tokens, &row, None).await?;
    transaction.commit().await?;
    Ok(session)
}

/// Issues a successor of `refresh_token`. The token and all of its successors stay valid until one
/// successor is used, because the client may never receive this response.
pub async fn refresh_session(
    pool: &PgPool,
    access_tokens: &AccessTokenCodec,
    refresh_token: &str,
) -> ApiResult<Session> {
    let token_hash = hash_token(refresh_token);
    let mut transaction = pool.begin().await?;
    let Some(row) = extend_session(&mut transaction, &token_hash).await? else {
        return Err(classify_unknown_token(&mut transaction, &token_hash).await?);
    };
    revoke_other_tokens(&mut transaction, row.id, &token_hash).await?;
    let session = issue_tokens(&mut transaction, access_tokens, &row, Some(&token_hash)).await?;
    transaction.commit().await?;
    Ok(session)
}

pub async fn delete_session(pool: &PgPool, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Makes each of the user's refresh tokens answer `account_deleted` once the user row is gone.
pub async fn mark_tokens_as_deleted(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    // Waits for running refreshes, so that the next statement sees the tokens that they issue.
    sqlx::query!(
        "SELECT id FROM sessions WHERE user_id = $1 FOR UPDATE",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO deleted_account_tokens (token_hash, expires_at)
         SELECT token_hash, expires_at
         FROM refresh_tokens JOIN sessions ON sessions.id = session_id WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at < now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM deleted_account_tokens WHERE expires_at < now()")
        .execute(pool)
        .await?;
    Ok(())
}

/// The update also locks the session, which serialises concurrent refreshes.
async fn extend_session(
    connection: &mut PgConnection,
    token_hash: &[u8],
) -> sqlx::Result<Option<SessionRow>> {
    sqlx::query_as!(
        SessionRow,
        "UPDATE sessions SET expires_at = now() + make_interval(days => $2)
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)
             AND expires_at > now()
         RETURNING id, user_id",
        token_hash,
        SESSION_LIFETIME_DAYS
    )
    .fetch_optional(connection)
    .await
}

/// Revokes the token's predecessor and that predecessor's other successors.
async fn revoke_other_tokens(
    connection: &mut PgConnection,
    session_id: Uuid,
    token_hash: &[u8],
) -> ApiResult<()> {
    // A concurrent refresh may have revoked this token while this one waited for the session lock.
    sqlx::query!(
        "SELECT session_id FROM refresh_tokens WHERE token_hash = $1",
        token_hash
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::InvalidRefreshToken)?;
    sqlx::query!(
        "DELETE FROM refresh_tokens
         WHERE session_id = $1 AND token_hash <> $2 AND predecessor_hash IS DISTINCT FROM $2",
        session_id,
        token_hash
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn classify_unknown_token(
    connection: &mut PgConnection,
    token_hash: &[u8],
) -> sqlx::Result<ApiError> {
    let row = sqlx::query!(
        "SELECT expires_at FROM deleted_account_tokens WHERE token_hash = $1",
        token_hash
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.map_or(ApiError::InvalidRefreshToken, |_| ApiError::AccountDeleted))
}

async fn issue_tokens(
    connection: &mut PgConnection,
    access_tokens: &AccessTokenCodec,
    session: &SessionRow,
    predecessor_hash: Option<&[u8]>,
) -> ApiResult<Session> {
    let refresh_token = URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, predecessor_hash) VALUES ($1, $2, $3)",
        hash_token(&refresh_token),
        session.id,
        predecessor_hash
    )
    .execute(&mut *connection)
    .await?;
    Ok(Session {
        access_token: access_tokens.encode(session.user_id, session.id)?,
        refresh_token,
        user: load_user(connection, session.user_id).await?,
    })
}

/// A token has 256 random bits, so it needs no salt or slow hash.
fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
