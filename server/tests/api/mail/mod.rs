mod content;
mod delivery;
mod smtp_server;

use std::sync::Arc;

use smtp_server::SmtpServer;

use crate::support::{TestApp, TestUser, wait_until};
use crate::verification::start_review_with;

/// Returns the app, a recorder, a verifier and the app's mail server.
async fn start_review_with_smtp() -> (TestApp, TestUser, TestUser, Arc<SmtpServer>) {
    let smtp = SmtpServer::start().await;
    let (app, recorder, verifier) = start_review_with(&[&format!("--smtp-url={}", smtp.url)]).await;
    (app, recorder, verifier, smtp)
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
