//! Mail to recorders.

mod decision_mail;
mod mailer;
mod texts;

pub use decision_mail::DecisionMail;
pub use mailer::{MailConfig, Mailer};
