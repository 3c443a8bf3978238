use std::sync::Arc;

use object_store::ObjectStore;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::auth::{AccessTokenCodec, OidcClient};
use crate::config::ServeConfig;
use crate::events::EventHub;
use crate::http::rate_limit::RateLimits;
use crate::mail::Mailer;
use crate::photos::{PhotoProcessor, PhotoStorage};

/// What handlers and background tasks share, as `web::Data<AppState>`.
pub struct AppState {
    pub config: ServeConfig,
    pub pool: PgPool,
    pub access_tokens: AccessTokenCodec,
    pub events: EventHub,
    pub mailer: Mailer,
    pub oidc: OidcClient,
    pub photo_processor: PhotoProcessor,
    pub photo_storage: PhotoStorage,
    pub rate_limits: RateLimits,
    /// Cancelled when shutdown begins. Background tasks and open sockets must then end.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub async fn new(config: ServeConfig, store: Arc<dyn ObjectStore>) -> anyhow::Result<Self> {
        Ok(Self {
            access_tokens: AccessTokenCodec::new(&config.jwt_secret)?,
            events: EventHub::default(),
            mailer: Mailer::new(&config.mail, &config.operator)?,
            oidc: OidcClient::new(config.oidc.clone())?,
            photo_processor: PhotoProcessor::new(config.get_worker_count()),
            photo_storage: PhotoStorage::new(store),
            rate_limits: RateLimits::new(&config),
            shutdown: CancellationToken::new(),
            pool: config.database.connect_with_timeouts().await?,
            config,
        })
    }
}
