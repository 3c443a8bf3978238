use std::sync::Arc;

use actix_web::web::Data;
use serde::Serialize;
use tokio::sync::broadcast;
use utoipa::ToSchema;
use uuid::Uuid;

use super::hub::ChangeBatch;
use crate::auth::authenticate_session;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::users::{Role, User, load_user};

/// A resource to fetch again.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EventTopic {
    Community,
    Profile,
    Records,
    Verification,
}

/// Selects the topics that one socket receives.
pub struct Subscription {
    state: Data<AppState>,
    batches: broadcast::Receiver<Arc<ChangeBatch>>,
    /// A new subscriber has missed every earlier change.
    initial_batch: Option<Arc<ChangeBatch>>,
    /// `None` for an anonymous subscriber.
    session_id: Option<Uuid>,
    /// The session's user as last read.
    user: Option<User>,
}

impl Subscription {
    pub fn new(state: Data<AppState>, access_token: Option<&str>) -> ApiResult<Self> {
        let claims = access_token.map(|token| state.access_tokens.decode(token));
        Ok(Self {
            batches: state.events.subscribe(),
            initial_batch: Some(Arc::new(ChangeBatch::with_gap())),
            session_id: claims.transpose()?.map(|claims| claims.session_id),
            user: None,
            state,
        })
    }

    /// Waits until there is at least one topic. Fails when the session has ended.
    pub async fn receive_topics(&mut self) -> ApiResult<Vec<EventTopic>> {
        loop {
            let batch = self.receive_batch().await;
            let topics = self.select_topics(&batch).await?;
            if !topics.is_empty() {
                return Ok(topics);
            }
        }
    }

    async fn receive_batch(&mut self) -> Arc<ChangeBatch> {
        if let Some(batch) = self.initial_batch.take() {
            return batch;
        }
        // `state` keeps the sender alive, so an error means that this receiver lagged.
        let result = self.batches.recv().await;
        result.unwrap_or_else(|_| Arc::new(ChangeBatch::with_gap()))
    }

    async fn select_topics(&mut self, batch: &ChangeBatch) -> ApiResult<Vec<EventTopic>> {
        let user_id = self.user.as_ref().map(|user| user.id);
        let has_own_change =
            batch.has_gap || user_id.is_some_and(|id| batch.user_ids.contains(&id));
        let has_any_change = batch.has_gap || batch.announcement.has_any_change;
        let mut topics = Vec::new();
        if batch.has_gap
            || batch.announcement.has_public_change
            || user_id.is_some_and(|id| batch.public_user_ids.contains(&id))
        {
            topics.push(EventTopic::Community);
        }
        let Some(session_id) = self.session_id else {
            return Ok(topics);
        };
        // Reading the session before each private topic applies sign-out and role changes at once.
        if (has_own_change || (has_any_change && self.is_verifier()))
            && self.reload_user(session_id).await?
        {
            topics.push(EventTopic::Profile);
        }
        if has_own_change {
            topics.push(EventTopic::Records);
        }
        if has_any_change && self.is_verifier() {
            topics.push(EventTopic::Verification);
        }
        Ok(topics)
    }

    /// Returns whether the profile differs from the one that was last read.
    async fn reload_user(&mut self, session_id: Uuid) -> ApiResult<bool> {
        let pool = &self.state.pool;
        let user_id = authenticate_session(pool, session_id).await?.id;
        let user = load_user(&mut *pool.acquire().await?, user_id).await?;
        let previous_user = self.user.replace(user);
        Ok(previous_user != self.user)
    }

    fn is_verifier(&self) -> bool {
        matches!(&self.user, Some(user) if user.role == Role::Verifier)
    }
}
