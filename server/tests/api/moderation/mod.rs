//! Abuse reports, removal from public view and suspension.
