//! Records of finds: validation, storage and the recorder's routes.

mod changes;
mod input;
mod model;
mod queries;
mod routes;
mod sensitive_species;
mod writes;

pub use changes::{finish_record_update, lock_record};
pub use model::{Details, FindRecord, HistoryAction, HistoryEntry, RecordState, SpeciesConfidence};
pub use queries::{load_record, load_records};
pub use routes::configure_routes;
pub use sensitive_species::obscure_sensitive_records;
