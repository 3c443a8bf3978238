//! Profiles, roles and account deletion.

mod deletion;
mod model;
mod profile;
mod roles;
mod routes;

pub use model::{Language, Role, User, load_user};
pub use roles::{RoleArguments, set_role};
pub use routes::configure_routes;
