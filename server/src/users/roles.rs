use anyhow::ensure;
use uuid::Uuid;

use super::Role;
use crate::database::DatabaseConfig;
use crate::sync::{Change, publish_change};

#[derive(clap::Args)]
pub struct RoleArguments {
    /// The user id that the app shows in Profile
    user_id: Uuid,

    #[command(flatten)]
    database: DatabaseConfig,
}

/// Roles change only on the command line, so that no access token can grant one.
pub async fn set_role(arguments: RoleArguments, role: Role) -> anyhow::Result<()> {
    let RoleArguments { user_id, database } = arguments;
    let pool = database.connect().await?;
    let mut transaction = pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE users SET role = $2 WHERE id = $1",
        user_id,
        role as _
    )
    .execute(&mut *transaction)
    .await?;
    ensure!(result.rows_affected() == 1, "no user has the id {user_id}");
    publish_change(&mut transaction, Change::private(user_id)).await?;
    transaction.commit().await?;
    match role {
        Role::Recorder => println!("User {user_id} is now a recorder."),
        Role::Verifier => println!("User {user_id} is now a verifier."),
    }
    Ok(())
}
