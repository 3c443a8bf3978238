//! Each test runs the real server against a new PostgreSQL database. `DATABASE_URL` must name an
//! existing database whose role may create others.

mod account_deletion;
mod cards;
mod change_feed;
mod command_line;
mod community;
mod database_sessions;
mod events;
mod export;
mod http;
mod id_reuse;
mod jobs;
mod mail;
mod moderation;
mod notifications;
mod outages;
mod photo_content;
mod photos;
mod profile;
mod public_position;
mod purge;
mod rate_limits;
mod record_edits;
mod record_validation;
mod records;
mod sessions;
mod sign_in;
mod support;
mod surveys;
mod verification;
