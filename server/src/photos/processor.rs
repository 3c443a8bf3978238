use std::sync::Arc;

use actix_web::web::Bytes;
use anyhow::Context;
use photo_processing::{ProcessedPhoto, ProcessingError};
use tokio::sync::Semaphore;

use crate::catalog::LIMITS;
use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldError, FieldErrorCode};

/// Processes photos off the HTTP threads, a few at a time: one decoded image can take 200 MB.
pub struct PhotoProcessor {
    semaphore: Arc<Semaphore>,
}

impl PhotoProcessor {
    pub fn new(concurrency: usize) -> Self {
        Self {
            semaphore: Arc::new(Semaphore::new(concurrency)),
        }
    }

    pub async fn process_photo(&self, bytes: Bytes) -> ApiResult<ProcessedPhoto> {
        let permit = self
            .semaphore
            .clone()
            .acquire_owned()
            .await
            .expect("the semaphore is never closed");
        let task = tokio::task::spawn_blocking(move || {
            // The thread holds the permit, because it keeps running when the request is cancelled.
            let _permit = permit;
            photo_processing::process_photo(&bytes, LIMITS.max_photo_side_px)
        });
        task.await
            .context("photo processing panicked")?
            .map_err(convert_error)
    }
}

fn convert_error(error: ProcessingError) -> ApiError {
    match error {
        ProcessingError::TooLarge => ApiError::PayloadTooLarge(error.to_string()),
        ProcessingError::Unsupported(_) => {
            let requirement = "must be a readable JPEG or PNG image";
            FieldError::new("file", FieldErrorCode::UnsupportedImage, requirement).into()
        }
    }
}
