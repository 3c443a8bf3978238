//! Background work: durable jobs on apalis, and the periodic purge.

mod delete_photo_files;
mod purge;
mod runner;
mod send_decision_mail;

pub use delete_photo_files::DeletePhotoFiles;
pub use purge::{purge_expired_data, run_periodic_purge};
pub use runner::{Job, enqueue_job, run_worker};
pub use send_decision_mail::SendDecisionMail;
