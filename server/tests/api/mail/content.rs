use serde_json::json;

use super::{run_mail_jobs, start_review_with_smtp};

#[tokio::test]
async fn species_change_mail_names_both_species() {
    let (app, recorder, verifier, smtp) = &start_review_with_smtp().await;
    let record = recorder
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;

    verifier
        .verify_record(
            &verifier
                .change_species(&record, Some("thornback-ray"))
                .await,
        )
        .await;
    run_mail_jobs(app).await;

    let messages = smtp.get_messages();
    assert_eq!(messages.len(), 1);
    assert!(messages[0].to().unwrap().contains("jo@example.org"));
    assert!(
        messages[0]
            .reply_to()
            .unwrap()
            .contains("operator@example.org")
    );
    let body = messages[0].body_text(0).unwrap();
    assert!(
        body.contains("Recorded as: Spotted ray (Raja montagui)"),
        "{body}"
    );
    assert!(
        body.contains("Changed to: Thornback ray (Raja clavata)"),
        "{body}"
    );
}

#[tokio::test]
async fn common_reason_is_mailed_in_the_recorders_language() {
    let (app, _, verifier, smtp) = &start_review_with_smtp().await;
    let expected_lines = [
        ("en", "Reason: The position looks wrong."),
        ("fr", "Motif\u{a0}: La position semble incorrecte."),
        ("es", "Motivo: La posición parece incorrecta."),
        ("pt", "Motivo: A posição parece estar errada."),
        ("nl", "Reden: De locatie lijkt niet te kloppen."),
        ("de", "Grund: Die Position scheint nicht zu stimmen."),
    ];
    for (language, _) in expected_lines {
        let recorder = app.sign_in().await;
        let profile =
            json!({"language": language, "contactEmail": format!("{language}@example.org")});
        recorder.put_profile(profile).await.assert_status(200);
        let record = recorder
            .create_record(json!({"speciesId": "spotted-ray"}))
            .await;
        verifier
            .reject_record(&record, "The position looks wrong.")
            .await;
    }

    run_mail_jobs(app).await;

    let messages = smtp.get_messages();
    for (language, expected_line) in expected_lines {
        let address = format!("{language}@example.org");
        let message = messages
            .iter()
            .find(|message| message.to().unwrap().contains(&address));
        let body = message.unwrap().body_text(0).unwrap();
        assert!(body.contains(expected_line), "{body}");
        assert!(body.contains("Raja montagui"), "{body}");
    }
}

#[tokio::test]
async fn typed_reason_stays_plain_text() {
    let (app, recorder, verifier, smtp) = &start_review_with_smtp().await;
    let reason = "<b>Kelp</b>\r\n.\r\nBcc: other@example.org";

    verifier
        .reject_record(&recorder.create_record(json!({})).await, reason)
        .await;
    run_mail_jobs(app).await;

    let message = &smtp.get_messages()[0];
    assert!(message.body_text(0).unwrap().contains(reason));
    assert!(
        message
            .header_raw("Content-Type")
            .unwrap()
            .contains("text/plain")
    );
    assert!(message.bcc().is_none());
}
