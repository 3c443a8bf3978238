//! Data exports for researchers and staff.
//!
//! Each export streams the rows of a single statement, so it sees one snapshot of the database and
//! its memory use does not depend on the row count.

mod archive;
mod formula_escaping;
mod records_csv;
mod staging;

use std::path::{Path, PathBuf};

use anyhow::{Context, anyhow, bail};
use sqlx::postgres::PgConnectOptions;
use sqlx::{ConnectOptions, Connection, PgConnection};

use crate::database::DatabaseConfig;
use crate::operator::Operator;
use crate::startup::listen_for_shutdown_signal;
use staging::StagingDirectory;

/// The memory keeps the hash joins off the disk. JIT compilation costs more than it saves here.
const BEGIN_STATEMENT: &str = "BEGIN READ ONLY; SET LOCAL work_mem = '64MB'; SET LOCAL jit = off";

#[derive(clap::Subcommand)]
pub enum ExportCommand {
    /// Write the verified public records as a Darwin Core Archive (ZIP), for publication
    ExportArchive {
        #[command(flatten)]
        arguments: ExportArguments,
        #[command(flatten)]
        operator: Operator,
    },
    /// Write all records as CSV, with exact positions and personal data, for staff only
    ExportRecords(ExportArguments),
}

#[derive(clap::Args)]
pub struct ExportArguments {
    /// The file to write. An existing file is replaced once the export is complete
    output_path: PathBuf,

    #[command(flatten)]
    database: DatabaseConfig,
}

impl ExportCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        let output_path = self.get_arguments().output_path.display();
        let shutdown_signal = listen_for_shutdown_signal()?;
        // A signal drops the export's future, which deletes its staging directory.
        let summary = tokio::select! {
            result = self.write_output() => {
                result.with_context(|| format!("cannot export to {output_path}"))?
            }
            () = shutdown_signal => bail!("the export to {output_path} was interrupted"),
        };
        println!("Wrote {output_path} ({summary}).");
        Ok(())
    }

    fn get_arguments(&self) -> &ExportArguments {
        let (Self::ExportArchive { arguments, .. } | Self::ExportRecords(arguments)) = self;
        arguments
    }

    /// Returns a summary of the row counts.
    async fn write_output(&self) -> anyhow::Result<String> {
        let arguments = self.get_arguments();
        let staging = StagingDirectory::create(&arguments.output_path)?;
        let mut connection = open_connection(&arguments.database.database_url)
            .await
            .map_err(flatten_database_error)
            .context("cannot connect to PostgreSQL at DATABASE_URL")?;
        let mut transaction = connection.begin_with(BEGIN_STATEMENT).await?;
        let summary = self
            .write_file(&mut transaction, &staging.get_file_path())
            .await?;
        staging.commit()?;
        Ok(summary)
    }

    async fn write_file(
        &self,
        connection: &mut PgConnection,
        path: &Path,
    ) -> anyhow::Result<String> {
        Ok(match self {
            Self::ExportArchive { operator, .. } => {
                let counts = archive::write_archive(connection, operator, path).await?;
                format!(
                    "events: {}, occurrences: {}, measurements: {}",
                    counts.event_count, counts.occurrence_count, counts.measurement_count
                )
            }
            Self::ExportRecords(_) => {
                let record_count = records_csv::write_records(connection, path).await?;
                format!("records: {record_count}")
            }
        })
    }
}

/// The server's pool would log the export's statement as a slow one.
async fn open_connection(database_url: &str) -> sqlx::Result<PgConnection> {
    let options: PgConnectOptions = database_url.parse()?;
    options.disable_statement_logging().connect().await
}

/// The text of an SQLx error includes its source, which the error chain would then repeat.
fn flatten_database_error(error: sqlx::Error) -> anyhow::Error {
    match error {
        sqlx::Error::Database(error) => anyhow!("database error: {}", error.message()),
        error => anyhow!("{error}"),
    }
}

/// An absent value is an empty cell.
fn format_optional(value: Option<impl ToString>) -> String {
    value.map(|value| value.to_string()).unwrap_or_default()
}

/// Formats a value of `records.details`, without JSON's quotes.
fn format_detail(value: &serde_json::Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
