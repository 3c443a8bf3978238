mod content;
mod delivery;
mod smtp_server;

use std::sync::Arc;

use smtp_server::SmtpServer;

use crate::support::{TestApp, wait_until};
use crate::verification::{Review, start_review};

async fn start_review_with_smtp() -> (Review, Arc<SmtpServer>) {
    let smtp = SmtpServer::start().await;
    (
        start_review(&[&format!("--smtp-url={}", smtp.url)]).await,
        smtp,
    )
}

async fn skip_mail_delay(app: &TestApp) {
    app.execute_sql("UPDATE apalis.jobs SET run_at = now()")
        .await;
}

async fn run_mail_jobs(app: &TestApp) {
    skip_mail_delay(app).await;
    wait_until("every job is done", async || {
        app.count_rows("apalis.jobs WHERE status <> 'Done'").await == 0
    })
    .await;
}
