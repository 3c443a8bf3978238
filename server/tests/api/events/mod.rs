mod connection;
mod socket;
mod topics;
