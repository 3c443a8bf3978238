//! What keeps devices in step with the server: the change feed, idempotent writes of entries
//! (records and surveys), tombstones and change notifications.
//!
//! Every write locks the owner's user row first and takes its revision from that row. One user's
//! revisions therefore commit in ascending order, and the feed never skips one.

mod entries;
mod feed;
mod notification;
mod revisions;

pub use entries::{
    EditPrecondition, EditStatus, EntryKind, IdStatus, get_id_status, insert_tombstone,
};
pub use feed::configure_routes;
pub use notification::{CHANGE_CHANNEL, Change, publish_change};
pub use revisions::{allocate_revision, begin_user_transaction, lock_user};
