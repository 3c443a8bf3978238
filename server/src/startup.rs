use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::middleware::{Compress, from_fn};
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::Context;
use object_store::ObjectStore;
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::config::ServeConfig;
use crate::http::{self, middleware, rate_limit};
use crate::jobs::{self, DeletePhotoFiles, SendDecisionMail};
use crate::state::AppState;
use crate::{database, events, photos, records, routes};

/// Runs the server until SIGINT or SIGTERM.
pub async fn serve(config: ServeConfig) -> anyhow::Result<()> {
    let store = photos::open_object_store(config.storage_url.as_ref())?;
    let application = Application::build(config, store).await?;
    application.run_until(listen_for_shutdown_signal()?).await
}

/// Registers the handlers at once. The future completes at the first SIGINT or SIGTERM.
pub fn listen_for_shutdown_signal() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

pub struct Application {
    pub address: SocketAddr,
    state: Data<AppState>,
    server: Server,
}

impl Application {
    /// Connects to the database, migrates it and binds the listening socket.
    pub async fn build(config: ServeConfig, store: Arc<dyn ObjectStore>) -> anyhow::Result<Self> {
        let bind_address = config.bind_address;
        let state = Data::new(AppState::new(config, store).await?);
        database::run_migrations(&state.config.database).await?;
        records::obscure_sensitive_records(&state.config.database)
            .await
            .context("cannot apply the catalog's isSensitive values to stored records")?;
        let listener = TcpListener::bind(bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
        Ok(Self {
            address: listener.local_addr()?,
            server: build_http_server(state.clone(), listener)?,
            state,
        })
    }

    pub async fn run_until(self, shutdown_signal: impl Future<Output = ()>) -> anyhow::Result<()> {
        let background_tasks = spawn_background_tasks(&self.state);
        let server_handle = self.server.handle();
        let mut server_task = tokio::spawn(self.server);
        tracing::info!(address = %self.address, "listening");
        tokio::select! {
            result = &mut server_task => return Ok(result??),
            () = shutdown_signal => tracing::info!("shutting down"),
        }

        // Tasks end first: a pooled connection dies with the HTTP worker thread that opened it.
        self.state.shutdown.cancel();
        let timeout = Duration::from_secs(self.state.config.shutdown_timeout_seconds);
        if tokio::time::timeout(timeout, background_tasks.join_all())
            .await
            .is_err()
        {
            tracing::warn!("background tasks were aborted after SHUTDOWN_TIMEOUT_SECONDS");
        }
        server_handle.stop(!timeout.is_zero()).await;
        Ok(server_task.await??)
    }
}

fn spawn_background_tasks(state: &Data<AppState>) -> JoinSet<()> {
    let mut tasks = JoinSet::new();
    tasks.spawn(events::run_change_listener(state.clone()));
    tasks.spawn(jobs::run_worker::<DeletePhotoFiles>(state.clone()));
    tasks.spawn(jobs::run_worker::<SendDecisionMail>(state.clone()));
    tasks.spawn(jobs::run_periodic_purge(state.clone()));
    tasks
}

fn build_http_server(state: Data<AppState>, listener: TcpListener) -> std::io::Result<Server> {
    let worker_count = state.config.get_worker_count();
    let shutdown_timeout_seconds = state.config.shutdown_timeout_seconds;
    let server = HttpServer::new(move || {
        App::new()
            .app_data(state.clone())
            .configure(http::configure_error_handlers)
            .configure(|config| routes::configure_routes(&mut ServiceConfig::new(config)))
            .wrap(from_fn(middleware::limit_duration))
            .wrap(from_fn(rate_limit::limit_rate))
            .wrap(middleware::build_default_headers())
            .wrap(Compress::default())
            .wrap(from_fn(middleware::log_request))
    });
    Ok(server
        .workers(worker_count)
        .tcp_nodelay(true)
        .keep_alive(http::KEEP_ALIVE_TIMEOUT)
        .shutdown_timeout(shutdown_timeout_seconds)
        .disable_signals()
        .listen(listener)?
        .run())
}
