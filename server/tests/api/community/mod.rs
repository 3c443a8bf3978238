//! The public map and list of reports.
