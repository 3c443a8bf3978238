use clap::{Parser, Subcommand};

use crate::config::ServeConfig;
use crate::database::{DatabaseConfig, run_migrations};
use crate::export::ExportCommand;
use crate::users::{Role, RoleArguments, set_role};
use crate::{http, startup};

/// The Strandline server. Without a command it runs `serve`.
#[derive(Parser)]
#[command(version)]
pub struct Cli {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Apply migrations, then serve the HTTP API and run background jobs
    Serve(Box<ServeConfig>),
    /// Apply migrations and exit
    Migrate(DatabaseConfig),
    /// Print the OpenAPI document
    PrintOpenapi,
    /// Make a user a verifier
    GrantRole(RoleArguments),
    /// Make a verifier a recorder again
    RevokeRole(RoleArguments),
    #[command(flatten)]
    Export(ExportCommand),
}

impl Cli {
    pub async fn run(self) -> anyhow::Result<()> {
        match self.command {
            None => startup::serve(ServeConfig::parse()).await,
            Some(Command::Serve(config)) => startup::serve(*config).await,
            Some(Command::Migrate(database)) => run_migrations(&database).await,
            Some(Command::PrintOpenapi) => {
                println!("{}", http::openapi::build_document().to_pretty_json()?);
                Ok(())
            }
            Some(Command::GrantRole(arguments)) => set_role(arguments, Role::Verifier).await,
            Some(Command::RevokeRole(arguments)) => set_role(arguments, Role::Recorder).await,
            Some(Command::Export(command)) => command.run().await,
        }
    }
}
