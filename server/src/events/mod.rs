//! Live updates. Every instance listens for PostgreSQL notifications, collects them into batches,
//! and tells each of its WebSockets which topics to fetch again.

mod hub;
mod listener;
mod socket;
mod subscription;

pub use hub::EventHub;
pub use listener::run_change_listener;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(socket::open_event_socket);
}
