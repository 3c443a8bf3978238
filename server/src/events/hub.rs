use std::collections::HashSet;
use std::mem;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use tokio::sync::broadcast;
use tokio::time::{MissedTickBehavior, interval};
use uuid::Uuid;

use crate::sync::Change;

const BATCH_INTERVAL: Duration = Duration::from_millis(500);
/// Other people's changes are announced every 5 s, on a schedule that no change can shift.
const BATCHES_PER_ANNOUNCEMENT: usize = 10;
const CHANNEL_CAPACITY: usize = 16;

#[derive(Default, PartialEq)]
pub struct ChangeBatch {
    /// The users whose own data changed.
    pub user_ids: HashSet<Uuid>,
    /// The users in `user_ids` whose change can affect a community response.
    pub public_user_ids: HashSet<Uuid>,
    pub announcement: Announcement,
    /// Notifications may have been lost, so anything may have changed.
    pub has_gap: bool,
}

/// What subscribers learn about changes that are not their own.
#[derive(Default, PartialEq)]
pub struct Announcement {
    pub has_any_change: bool,
    pub has_public_change: bool,
}

impl ChangeBatch {
    pub fn with_gap() -> Self {
        Self {
            has_gap: true,
            ..Self::default()
        }
    }
}

/// Coalesces this instance's notifications and distributes them to its sockets.
pub struct EventHub {
    pending_batch: Mutex<ChangeBatch>,
    sender: broadcast::Sender<Arc<ChangeBatch>>,
}

impl Default for EventHub {
    fn default() -> Self {
        Self {
            pending_batch: Mutex::default(),
            sender: broadcast::Sender::new(CHANNEL_CAPACITY),
        }
    }
}

impl EventHub {
    pub(super) fn subscribe(&self) -> broadcast::Receiver<Arc<ChangeBatch>> {
        self.sender.subscribe()
    }

    pub(super) fn add_change(&self, change: Change) {
        let mut batch = self.lock_pending_batch();
        batch.user_ids.extend(change.user_id);
        batch.announcement.has_any_change = true;
        if change.is_public {
            batch.public_user_ids.extend(change.user_id);
            batch.announcement.has_public_change = true;
        }
    }

    pub(super) fn broadcast_batch(&self, batch: ChangeBatch) {
        if batch != ChangeBatch::default() {
            // Sending fails only when no socket is open.
            self.sender.send(Arc::new(batch)).ok();
        }
    }

    /// Never returns.
    pub(super) async fn broadcast_periodically(&self) {
        let mut timer = interval(BATCH_INTERVAL);
        timer.set_missed_tick_behavior(MissedTickBehavior::Skip);
        for batch_index in (0..BATCHES_PER_ANNOUNCEMENT).cycle() {
            timer.tick().await;
            let mut pending_batch = self.lock_pending_batch();
            let mut batch = mem::take(&mut *pending_batch);
            if batch_index != 0 {
                pending_batch.announcement = mem::take(&mut batch.announcement);
            }
            self.broadcast_batch(batch);
        }
    }

    fn lock_pending_batch(&self) -> MutexGuard<'_, ChangeBatch> {
        self.pending_batch
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
