use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Bytes;
use anyhow::{Context, anyhow, bail};
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ObjectStore, ObjectStoreExt, RetryConfig};
use serde::Deserialize;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, apply_timeout};

const DEFAULT_DIRECTORY: &str = "storage";
const OPERATION_TIMEOUT: Duration = Duration::from_secs(8);
/// The app and the job queue retry, so a request should fail quickly during an outage.
const MAX_S3_RETRIES: usize = 2;

pub fn open_object_store(url: Option<&Url>) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let Some(url) = url else {
        return open_directory(DEFAULT_DIRECTORY.as_ref());
    };
    match url.scheme() {
        "file" => match url.to_file_path() {
            Ok(directory) => open_directory(&directory),
            Err(()) => bail!("STORAGE_URL {url} must have an absolute path: file:///directory"),
        },
        "s3" => open_bucket(url).context("cannot configure the S3 bucket of STORAGE_URL"),
        scheme => bail!("STORAGE_URL has the scheme {scheme}; expected file or s3"),
    }
}

fn open_directory(directory: &std::path::Path) -> anyhow::Result<Arc<dyn ObjectStore>> {
    std::fs::create_dir_all(directory).with_context(|| {
        format!(
            "cannot create the storage directory {}",
            directory.display()
        )
    })?;
    // The app deletes its copy of an acknowledged photo, so the file must survive a power failure.
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}

fn open_bucket(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let retry_config = RetryConfig {
        max_retries: MAX_S3_RETRIES,
        ..RetryConfig::default()
    };
    let bucket = AmazonS3Builder::from_env()
        .with_url(url.as_str())
        .with_retry(retry_config)
        .build()?;
    Ok(Arc::new(PrefixStore::new(
        bucket,
        Path::from_url_path(url.path())?,
    )))
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoSize {
    Thumbnail,
    #[default]
    Full,
}

pub struct PhotoStorage {
    store: Arc<dyn ObjectStore>,
}

impl PhotoStorage {
    pub fn new(store: Arc<dyn ObjectStore>) -> Self {
        Self { store }
    }

    pub async fn write_file(
        &self,
        storage_key: Uuid,
        size: PhotoSize,
        jpeg: Vec<u8>,
    ) -> ApiResult<()> {
        match run_operation(self.store.put(&build_path(storage_key, size), jpeg.into())).await? {
            Some(_) => Ok(()),
            None => Err(ApiError::ServiceUnavailable(anyhow!(
                "the bucket of STORAGE_URL does not exist"
            ))),
        }
    }

    pub async fn read_file(&self, storage_key: Uuid, size: PhotoSize) -> ApiResult<Bytes> {
        let path = build_path(storage_key, size);
        run_operation(async { self.store.get(&path).await?.bytes().await })
            .await?
            .ok_or(ApiError::NotFound)
            .inspect_err(|_| tracing::warn!(%path, "photo file is missing"))
    }

    /// Succeeds when the files are already gone.
    pub async fn delete_files(&self, storage_key: Uuid) -> ApiResult<()> {
        for size in [PhotoSize::Full, PhotoSize::Thumbnail] {
            run_operation(self.store.delete(&build_path(storage_key, size))).await?;
        }
        Ok(())
    }
}

/// The first byte of the key spreads a local store over 256 directories.
fn build_path(storage_key: Uuid, size: PhotoSize) -> Path {
    let suffix = match size {
        PhotoSize::Thumbnail => "thumbnail",
        PhotoSize::Full => "full",
    };
    let shard = storage_key.as_bytes()[0];
    Path::from(format!("photos/{shard:02x}/{storage_key}-{suffix}.jpg"))
}

/// Returns `None` when the object does not exist. Any other failure is a 503.
async fn run_operation<T>(
    operation: impl Future<Output = object_store::Result<T>>,
) -> ApiResult<Option<T>> {
    match apply_timeout("the object store", OPERATION_TIMEOUT, operation).await? {
        Ok(value) => Ok(Some(value)),
        Err(object_store::Error::NotFound { .. }) => Ok(None),
        Err(error) => Err(ApiError::ServiceUnavailable(error.into())),
    }
}
