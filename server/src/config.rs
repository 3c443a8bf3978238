//! Settings, read from environment variables or the equivalent options. The types that hold a
//! secret do not implement `Debug`, so that they cannot be logged.

use std::net::SocketAddr;
use std::num::{NonZeroU32, NonZeroUsize};

use url::Url;

use crate::auth::OidcConfig;
use crate::database::DatabaseConfig;
use crate::mail::MailConfig;
use crate::operator::Operator;

#[derive(Clone, clap::Parser)]
#[command(args_override_self = true)]
pub struct ServeConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,

    #[command(flatten)]
    pub mail: MailConfig,

    #[command(flatten)]
    pub oidc: OidcConfig,

    #[command(flatten)]
    pub operator: Operator,

    /// IP address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Key that signs access tokens: at least 32 random bytes, the same on every instance
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Photo storage, file:///directory or s3://bucket/prefix [default: the directory ./storage]
    #[arg(long, env)]
    pub storage_url: Option<Url>,

    /// Requests without a valid access token that one IP address may make
    #[arg(long, env, default_value = "6000")]
    pub anonymous_requests_per_minute: NonZeroU32,

    /// Requests other than GET that one user may make
    #[arg(long, env, default_value = "1200")]
    pub user_writes_per_minute: NonZeroU32,

    /// Number of reverse proxies in front of the server that append to X-Forwarded-For
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// HTTP worker threads, and photos processed at once [default: the number of CPUs]
    #[arg(long, env)]
    pub worker_count: Option<NonZeroUsize>,

    /// Time that running jobs, and then running requests, get to finish at shutdown
    #[arg(long, env, default_value_t = 15)]
    pub shutdown_timeout_seconds: u64,
}

impl ServeConfig {
    pub fn get_worker_count(&self) -> usize {
        self.worker_count
            .or_else(|| std::thread::available_parallelism().ok())
            .map_or(1, NonZeroUsize::get)
    }
}
