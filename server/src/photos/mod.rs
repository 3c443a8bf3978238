//! Photos: upload before their record, processing, storage, access and deletion.

mod lifecycle;
mod processor;
mod routes;
mod storage;
mod upload;
mod upload_form;

pub use lifecycle::{
    delete_abandoned_photos, delete_record_photos, delete_user_photos, set_record_photos,
};
pub use processor::PhotoProcessor;
pub use routes::configure_routes;
pub use storage::{PhotoStorage, open_object_store};
