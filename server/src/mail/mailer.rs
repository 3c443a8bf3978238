use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::{Mailbox, SinglePart};
use lettre::transport::smtp::{self, AsyncSmtpTransportBuilder};
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use uuid::Uuid;

use crate::operator::Operator;

/// Bounds the whole SMTP session, so that an unresponsive server cannot stall the job worker.
const SEND_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(Clone, clap::Args)]
pub struct MailConfig {
    /// Mail server: smtps://user:password@host, or smtp://user:password@host:587?tls=required
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of mail to recorders, with an optional display name
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Time between a decision and its mail, in which an undo cancels the mail
    #[arg(long, env, default_value_t = 600)]
    pub decision_mail_delay_seconds: u32,
}

pub struct Mailer {
    transport_builder: AsyncSmtpTransportBuilder,
    sender: Mailbox,
    reply_address: Address,
}

impl Mailer {
    /// Does not connect, so the server starts during a mail outage.
    pub fn new(config: &MailConfig, operator: &Operator) -> anyhow::Result<Self> {
        Ok(Self {
            transport_builder: AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
                .context("SMTP_URL must be an smtp:// or smtps:// URL")?,
            sender: config.mail_from.clone(),
            reply_address: operator.contact_email.parse()?,
        })
    }

    pub async fn send_text(
        &self,
        recipient: &str,
        subject: &str,
        body: String,
    ) -> anyhow::Result<()> {
        let message = Message::builder()
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .from(self.sender.clone())
            .reply_to(self.reply_address.clone().into())
            .to(recipient.parse::<Address>()?.into())
            .subject(subject)
            .singlepart(SinglePart::plain(body))?;
        let transport = self.transport_builder.clone().build::<Tokio1Executor>();
        tokio::time::timeout(SEND_TIMEOUT, transport.send(message))
            .await
            .with_context(|| format!("the SMTP session timed out after {SEND_TIMEOUT:?}"))?
            .map_err(redact_error)?;
        Ok(())
    }
}

/// The text of an SMTP reply often quotes the recipient's address, and job errors are logged.
fn redact_error(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(code) => anyhow!("the SMTP server replied with code {code}"),
        None if error.is_response() => anyhow!("the SMTP server's reply is malformed"),
        None => error.into(),
    }
}
