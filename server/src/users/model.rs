use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Recorder,
    Verifier,
}

/// The language of mail to a user.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_language", rename_all = "snake_case")]
pub enum Language {
    En,
    Fr,
    Es,
    Pt,
    Nl,
    De,
}

#[derive(PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    /// Null until Profile setup.
    #[schema(required)]
    pub alias: Option<String>,
    #[schema(required)]
    pub contact_email: Option<String>,
    pub show_alias: bool,
    /// A region id of the catalog, or `elsewhere`.
    #[schema(required)]
    pub home_region_id: Option<String>,
    pub language: Language,
    pub role: Role,
    /// A suspended user can still record, but their records are not public.
    pub is_suspended: bool,
    pub created_at: DateTime<Utc>,
}

/// Loads the caller's account. It is missing only if a concurrent request deleted it.
pub async fn load_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, alias, contact_email, show_alias, home_region_id, language AS "language: _",
               role AS "role: _", is_suspended, created_at
           FROM users WHERE id = $1"#,
        user_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::Unauthorized)
}
