use serde::{Deserialize, Serialize};

use super::Job;
use crate::mail::DecisionMail;
use crate::state::AppState;

/// Reads the decision when it runs, so it sends nothing after an undo, after the deletion of the
/// record or account, or after the removal of the contact address.
#[derive(Serialize, Deserialize)]
pub struct SendDecisionMail {
    pub history_id: i64,
}

impl Job for SendDecisionMail {
    const QUEUE: &'static str = "send_decision_mail";
    /// About five days, after which mail servers give up too.
    const MAX_ATTEMPTS: usize = 130;

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let unsent_mail = sqlx::query_file_as!(
            DecisionMail,
            "src/mail/load_decision_mail.sql",
            self.history_id
        )
        .fetch_optional(&state.pool)
        .await?;
        let Some(mail) = unsent_mail else {
            return Ok(());
        };
        let body = mail.format_body(&state.config.operator.name);
        state
            .mailer
            .send_text(&mail.contact_email, mail.get_subject(), body)
            .await?;
        sqlx::query!(
            "UPDATE record_history SET is_mail_sent = true WHERE id = $1",
            self.history_id
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }
}
