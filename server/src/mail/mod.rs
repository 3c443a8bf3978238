//! Mail to recorders.
