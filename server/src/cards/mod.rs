//! Collectable cards. Their rules are data in `catalog/cards.json`.

mod routes;
mod unlocking;

pub use routes::configure_routes;
pub use unlocking::{UserCard, load_user_cards, unlock_cards};
