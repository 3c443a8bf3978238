//! Beach surveys: the effort behind a group of egg case records, or behind a search with no finds.

mod model;
mod queries;
mod routes;

pub use model::Survey;
pub use queries::load_surveys;
pub use routes::configure_routes;
