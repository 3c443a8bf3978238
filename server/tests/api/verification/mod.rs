//! The verification queue and verifiers' decisions.
