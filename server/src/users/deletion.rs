use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::auth::sessions;
use crate::error::ApiResult;
use crate::photos;
use crate::sync::{Change, begin_user_transaction, publish_change};

/// Sessions, cards and tombstones are deleted with the user row, by their foreign keys.
pub async fn delete_account(pool: &PgPool, user_id: Uuid, keep_records: bool) -> ApiResult<()> {
    let mut transaction = begin_user_transaction(pool, user_id).await?;
    photos::delete_user_photos(&mut transaction, user_id).await?;
    if keep_records {
        anonymise_entries(&mut transaction, user_id).await?;
    } else {
        delete_entries(&mut transaction, user_id).await?;
    }
    sessions::mark_tokens_as_deleted(&mut transaction, user_id).await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    publish_change(
        &mut transaction,
        Change {
            user_id: Some(user_id),
            is_public: true,
        },
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// A `survey_id` that names no survey of this user is replaced by its hash with `user_id`. The
/// records of one search stay grouped, and cannot join a survey of another deleted account, which
/// also has the owner NULL. `last_mutation_id` stays, because it identifies the undoable decisions.
async fn anonymise_entries(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE records
         SET user_id = NULL, notes = '', revision = 0, version = version + 1,
             survey_id = coalesce(
                 (SELECT id FROM surveys WHERE id = records.survey_id AND user_id = $1),
                 md5(user_id::text || survey_id::text)::uuid
             )
         WHERE user_id = $1",
        user_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE surveys
         SET user_id = NULL, notes = '', revision = 0, last_mutation_id = NULL,
             was_author_suspended = (SELECT is_suspended FROM users WHERE id = $1)
         WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_entries(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM records WHERE user_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM surveys WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
