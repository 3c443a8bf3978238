//! Data exports for researchers and staff.

#[derive(clap::Subcommand)]
pub enum ExportCommand {}

impl ExportCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {}
    }
}
