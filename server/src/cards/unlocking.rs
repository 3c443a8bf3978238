use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::catalog::{CARDS, ProjectId, UnlockRule, UnlockRuleType};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserCard {
    pub card_id: String,
    pub unlocked_at: DateTime<Utc>,
    /// The record may have been deleted since.
    pub triggering_record_id: Uuid,
}

struct RecordGroup {
    project_id: ProjectId,
    species_id: Option<String>,
    record_count: i64,
}

/// The numbers of a user's existing records, in any state.
pub struct RecordCounts(Vec<RecordGroup>);

impl RecordCounts {
    pub async fn load(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Self> {
        sqlx::query_as!(
            RecordGroup,
            r#"SELECT project_id AS "project_id: _", species_id, count(*) AS "record_count!"
               FROM records WHERE user_id = $1 GROUP BY project_id, species_id"#,
            user_id
        )
        .fetch_all(connection)
        .await
        .map(Self)
    }

    pub fn count_matches(&self, rule: &UnlockRule) -> i64 {
        let matching_groups = self.0.iter().filter(|group| match &rule.rule_type {
            UnlockRuleType::FirstAny | UnlockRuleType::TotalCount => true,
            UnlockRuleType::ProjectCount { project_id } => group.project_id == *project_id,
            UnlockRuleType::SpeciesRecorded { species_id } => {
                group.species_id.as_ref() == Some(species_id)
            }
        });
        matching_groups.map(|group| group.record_count).sum()
    }
}

pub async fn load_user_cards(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<UserCard>> {
    sqlx::query_as!(
        UserCard,
        "SELECT card_id, unlocked_at, triggering_record_id
         FROM user_cards WHERE user_id = $1 ORDER BY card_id",
        user_id
    )
    .fetch_all(connection)
    .await
}

/// Evaluates the rules in the transaction that created `record_id`. A user with no cards unlocks
/// only the `first_any` card; a rule that the same record satisfies applies at their next record.
pub async fn unlock_cards(
    connection: &mut PgConnection,
    user_id: Uuid,
    record_id: Uuid,
) -> sqlx::Result<()> {
    let has_cards = !load_user_cards(connection, user_id).await?.is_empty();
    let counts = RecordCounts::load(connection, user_id).await?;
    let earned_card_ids: Vec<String> = CARDS
        .iter()
        .filter(|card| has_cards || matches!(card.unlock_rule.rule_type, UnlockRuleType::FirstAny))
        .filter(|card| counts.count_matches(&card.unlock_rule) >= card.unlock_rule.threshold)
        .map(|card| card.id.clone())
        .collect();
    sqlx::query!(
        "INSERT INTO user_cards (user_id, triggering_record_id, card_id)
         SELECT $1, $2, unnest($3::text[]) ON CONFLICT DO NOTHING",
        user_id,
        record_id,
        &earned_card_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
