//! The verification queue and verifiers' decisions.

mod decision_routes;
mod decisions;
mod queue;
mod queue_cursor;
mod recent_decisions;
mod review_record;

pub use decisions::{VersionPrecondition, lock_reviewable_record};
pub use review_record::{Recorder, load_recorders};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    decision_routes::configure_routes(config);
    queue::configure_routes(config);
    recent_decisions::configure_routes(config);
    review_record::configure_routes(config);
}
