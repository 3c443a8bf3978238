//! Live updates over WebSockets.
