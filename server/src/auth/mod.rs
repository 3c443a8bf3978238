//! Sign-in through an OIDC provider, sessions, and the extractors that identify a caller.

mod access_token;
mod extractors;
mod oidc;
mod routes;
pub mod sessions;

pub use access_token::{AccessClaims, AccessTokenCodec};
pub use extractors::{AuthenticatedUser, OptionalUser, Verifier, authenticate_session};
pub use oidc::{Identity, OidcClient, OidcConfig};
pub use routes::configure_routes;
