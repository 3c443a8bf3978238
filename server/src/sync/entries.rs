use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::allocate_revision;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy)]
pub enum EntryKind {
    Record,
    Survey,
}

/// What a client-generated id refers to, as seen by one user.
#[derive(Clone, Copy)]
pub enum IdStatus {
    Unused,
    Owned,
    Deleted,
    /// Another user's entry, or an entry of the other kind: `deletedIds` in the feed does not
    /// distinguish records from surveys.
    Unavailable,
}

impl IdStatus {
    /// Returns false when the request repeats a creation.
    pub fn needs_creation(self) -> ApiResult<bool> {
        match self {
            Self::Unused => Ok(true),
            Self::Owned => Ok(false),
            Self::Deleted => Err(ApiError::RecordDeleted),
            Self::Unavailable => Err(ApiError::IdConflict),
        }
    }

    pub fn require_owned(self) -> ApiResult<()> {
        match self {
            Self::Owned => Ok(()),
            Self::Deleted => Err(ApiError::RecordDeleted),
            Self::Unused | Self::Unavailable => Err(ApiError::NotFound),
        }
    }

    /// An unused id needs a tombstone too, because its creation may still be in transit.
    pub fn needs_deletion(self) -> ApiResult<bool> {
        match self {
            Self::Unused | Self::Owned => Ok(true),
            Self::Deleted => Ok(false),
            Self::Unavailable => Err(ApiError::NotFound),
        }
    }
}

pub async fn get_id_status(
    connection: &mut PgConnection,
    user_id: Uuid,
    kind: EntryKind,
    id: Uuid,
) -> sqlx::Result<IdStatus> {
    let row = sqlx::query!(
        r#"SELECT
               EXISTS (SELECT FROM tombstones WHERE user_id = $1 AND id = $2) AS "is_deleted!",
               (SELECT user_id IS NOT DISTINCT FROM $1 FROM records WHERE id = $2) AS owns_record,
               (SELECT user_id IS NOT DISTINCT FROM $1 FROM surveys WHERE id = $2) AS owns_survey"#,
        user_id,
        id
    )
    .fetch_one(connection)
    .await?;
    let (owns_this_kind, owns_other_kind) = match kind {
        EntryKind::Record => (row.owns_record, row.owns_survey),
        EntryKind::Survey => (row.owns_survey, row.owns_record),
    };
    Ok(match (owns_this_kind, owns_other_kind) {
        _ if row.is_deleted => IdStatus::Deleted,
        (Some(true), _) => IdStatus::Owned,
        (None, None) => IdStatus::Unused,
        _ => IdStatus::Unavailable,
    })
}

pub async fn insert_tombstone(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    let revision = allocate_revision(connection, user_id).await?;
    sqlx::query!(
        "INSERT INTO tombstones (user_id, id, revision) VALUES ($1, $2, $3)",
        user_id,
        id,
        revision
    )
    .execute(connection)
    .await?;
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EditPrecondition {
    /// The version on which the edit is based.
    pub version: i32,
    /// Identifies the edit, so that a retry is not mistaken for a conflict.
    pub mutation_id: Uuid,
}

pub enum EditStatus {
    Applicable,
    AlreadyApplied,
    Stale,
}

impl EditPrecondition {
    pub fn get_status(&self, current_version: i32, last_mutation_id: Option<Uuid>) -> EditStatus {
        if last_mutation_id == Some(self.mutation_id) {
            EditStatus::AlreadyApplied
        } else if current_version == self.version {
            EditStatus::Applicable
        } else {
            EditStatus::Stale
        }
    }
}
