//! Abuse reports, each user's hidden reports and blocks, and verifiers' restrictions.
//!
//! The routes for users answer for a record that is not publicly listed exactly as for an unknown
//! id, so that none discloses its existence.

mod abuse_reports;
mod blocks;
mod hidden_reports;
mod restriction_list;
mod restrictions;

pub use abuse_reports::AbuseReason;
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub fn configure_routes(config: &mut ServiceConfig) {
    abuse_reports::configure_routes(config);
    blocks::configure_routes(config);
    hidden_reports::configure_routes(config);
    restriction_list::configure_routes(config);
    restrictions::configure_routes(config);
}

/// Prevents the deletion of a publicly listed record until the transaction ends.
async fn lock_public_record(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM records WHERE id = $1 AND is_publicly_listed FOR KEY SHARE",
        id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}
