use std::time::Duration;

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Verifier;
use crate::catalog;
use crate::error::{ApiError, ApiResult};
use crate::jobs::{SendDecisionMail, enqueue_job};
use crate::records::{FindRecord, HistoryAction, RecordState, finish_record_update, lock_record};
use crate::state::AppState;
use crate::validation::{FieldError, FieldErrorCode};

#[derive(Clone, Copy, Deserialize, ToSchema)]
pub struct VersionPrecondition {
    /// The version of the record that the verifier saw.
    pub version: i32,
}

impl VersionPrecondition {
    pub fn check_record(self, record: &FindRecord) -> ApiResult<()> {
        if record.version == self.version {
            Ok(())
        } else {
            Err(build_conflict_error(record))
        }
    }
}

pub enum Decision {
    Verify,
    Reject { reason: String },
    ChangeSpecies { species_id: Option<String> },
    Undo,
}

/// The record's values after a decision, which also form its history entry.
struct Transition {
    action: HistoryAction,
    state: RecordState,
    species_id: Option<String>,
    reject_reason: Option<String>,
}

fn build_conflict_error(record: &FindRecord) -> ApiError {
    ApiError::RecordVersionConflict(record.clone().into())
}

/// Locks a record for a decision or a moderation action. Nobody reviews their own record.
pub async fn lock_reviewable_record(
    connection: &mut PgConnection,
    verifier: &Verifier,
    id: Uuid,
) -> ApiResult<FindRecord> {
    let record = lock_record(connection, id).await?;
    if record.user_id == Some(verifier.0.id) {
        return Err(ApiError::Forbidden(
            "a verifier cannot review their own record",
        ));
    }
    Ok(record)
}

/// Stores the decision, its history entry and its mail job in one transaction.
pub async fn apply_decision(
    state: &AppState,
    verifier: &Verifier,
    id: Uuid,
    precondition: VersionPrecondition,
    decision: Decision,
) -> ApiResult<FindRecord> {
    let mut transaction = state.pool.begin().await?;
    let previous = lock_reviewable_record(&mut transaction, verifier, id).await?;
    precondition.check_record(&previous)?;
    let transition = match (decision, previous.state) {
        (Decision::Undo, _) => revoke_last_decision(&mut transaction, &previous).await?,
        (Decision::Verify, RecordState::Submitted) => Transition {
            action: HistoryAction::Verified,
            state: RecordState::Verified,
            species_id: previous.species_id.clone(),
            reject_reason: None,
        },
        (Decision::Reject { reason }, RecordState::Submitted) => Transition {
            action: HistoryAction::Rejected,
            state: RecordState::Rejected,
            species_id: previous.species_id.clone(),
            reject_reason: Some(reason),
        },
        (
            Decision::ChangeSpecies { species_id },
            RecordState::Submitted | RecordState::Verified,
        ) => {
            if species_id == previous.species_id {
                return Ok(previous);
            }
            build_species_change(&previous, species_id)?
        }
        _ => return Err(build_conflict_error(&previous)),
    };
    let history_id = save_transition(&mut transaction, verifier, &previous, &transition).await?;
    if matches!(
        transition.action,
        HistoryAction::Rejected | HistoryAction::SpeciesChanged
    ) {
        let delay = Duration::from_secs(state.config.mail.decision_mail_delay_seconds.into());
        enqueue_job(&mut transaction, &SendDecisionMail { history_id }, delay).await?;
    }
    let record = finish_record_update(&mut transaction, &previous).await?;
    transaction.commit().await?;
    Ok(record)
}

fn build_species_change(record: &FindRecord, species_id: Option<String>) -> ApiResult<Transition> {
    let project = catalog::get_project(record.project_id);
    if species_id
        .as_ref()
        .is_some_and(|id| !project.species_ids.contains(id))
    {
        let requirement = "must be a species of the record's project";
        return Err(
            FieldError::new("speciesId", FieldErrorCode::UnknownChoice, requirement).into(),
        );
    }
    Ok(Transition {
        action: HistoryAction::SpeciesChanged,
        state: record.state,
        species_id,
        reject_reason: None,
    })
}

/// Marks the last decision since the recorder's last edit as undone, and returns its inverse.
async fn revoke_last_decision(
    connection: &mut PgConnection,
    record: &FindRecord,
) -> ApiResult<Transition> {
    let decision = sqlx::query!(
        r#"UPDATE record_history SET is_undone = true
           WHERE id = find_undoable_decision($1)
           RETURNING action AS "action: HistoryAction", previous_species_id"#,
        record.id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| build_conflict_error(record))?;
    let (state, species_id) = match decision.action {
        HistoryAction::SpeciesChanged => (record.state, decision.previous_species_id),
        _ => (RecordState::Submitted, record.species_id.clone()),
    };
    Ok(Transition {
        action: HistoryAction::Undone,
        state,
        species_id,
        reject_reason: None,
    })
}

/// Returns the id of the history entry.
async fn save_transition(
    connection: &mut PgConnection,
    verifier: &Verifier,
    previous: &FindRecord,
    transition: &Transition,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "WITH updated AS (
             UPDATE records SET state = $2, species_id = $3, reject_reason = $4 WHERE id = $1
         )
         INSERT INTO record_history (
             record_id, species_id, reason, action, verifier_id, previous_species_id, record_mutation_id
         )
         VALUES ($1, $3, $4, $5, $6, $7, $8)
         RETURNING id",
        previous.id,
        transition.state as _,
        transition.species_id,
        transition.reject_reason,
        transition.action as _,
        verifier.0.id,
        previous.species_id,
        previous.last_mutation_id
    )
    .fetch_one(connection)
    .await
}
