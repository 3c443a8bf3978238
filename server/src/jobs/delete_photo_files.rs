use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::Job;
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct DeletePhotoFiles {
    pub storage_keys: Vec<Uuid>,
}

impl Job for DeletePhotoFiles {
    const QUEUE: &'static str = "delete_photo_files";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        for storage_key in self.storage_keys {
            state.photo_storage.delete_files(storage_key).await?;
        }
        Ok(())
    }
}
