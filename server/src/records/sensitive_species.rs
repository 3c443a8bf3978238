use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::Details;
use super::changes::{finish_record_update, lock_record, requires_count_only};
use crate::catalog::{ProjectId, SPECIES};
use crate::database::DatabaseConfig;
use crate::error::{ApiError, ApiResult};

/// Applies the count-only rule to records stored before the catalog marked their species as
/// sensitive. It must complete before the server answers a request.
pub async fn obscure_sensitive_records(database: &DatabaseConfig) -> anyhow::Result<()> {
    let pool = database.connect().await?;
    let species_ids: Vec<String> = SPECIES
        .iter()
        .filter(|species| species.is_sensitive)
        .map(|species| species.id.clone())
        .collect();
    let rows = sqlx::query!(
        r#"SELECT id, species_id, project_id AS "project_id: ProjectId",
               details AS "details: Json<Details>"
           FROM records WHERE species_id = ANY($1) AND NOT is_count_only"#,
        &species_ids
    )
    .fetch_all(&pool)
    .await?;
    for row in rows {
        if requires_count_only(row.project_id, row.species_id.as_deref(), &row.details) {
            obscure_record(&pool, row.id).await?;
        }
    }
    pool.close().await;
    Ok(())
}

async fn obscure_record(pool: &PgPool, id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let record = match lock_record(&mut transaction, id).await {
        // Its owner deleted it through another instance.
        Err(ApiError::NotFound) => return Ok(()),
        result => result?,
    };
    finish_record_update(&mut transaction, &record).await?;
    Ok(transaction.commit().await?)
}
