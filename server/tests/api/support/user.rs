use std::ops::Deref;

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::images::build_jpeg;
use super::{TestClient, TestResponse, build_record, build_survey, build_update, get_id, merge};

/// A signed-in user. It dereferences to a client that sends their access token.
pub struct TestUser {
    pub id: Uuid,
    pub access_token: String,
    pub refresh_token: String,
    client: TestClient,
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

impl TestUser {
    pub fn from_session(client: &TestClient, session: &Value) -> Self {
        let access_token = session["accessToken"].as_str().unwrap();
        Self {
            id: get_id(&session["user"]),
            access_token: access_token.to_owned(),
            refresh_token: session["refreshToken"].as_str().unwrap().to_owned(),
            client: client.with_token(access_token),
        }
    }

    pub async fn refresh_session(&self) -> TestResponse {
        self.post(
            "/auth/refresh",
            &json!({"refreshToken": self.refresh_token}),
        )
        .await
    }

    pub async fn put_profile(&self, overrides: Value) -> TestResponse {
        self.put(
            "/me",
            &merge(
                json!({"alias": "Beachcomber", "showAlias": false}),
                overrides,
            ),
        )
        .await
    }

    pub async fn post_record(&self, overrides: Value) -> TestResponse {
        self.post("/records", &build_record(overrides)).await
    }

    /// Returns the created record.
    pub async fn create_record(&self, overrides: Value) -> Value {
        self.post_record(overrides).await.assert_status(201)["record"].take()
    }

    pub async fn edit_record(&self, record: &Value, overrides: Value) -> TestResponse {
        let path = format!("/records/{}", get_id(record));
        self.put(&path, &build_update(record, overrides)).await
    }

    pub async fn delete_record(&self, record: &Value) -> TestResponse {
        self.delete(&format!("/records/{}", get_id(record))).await
    }

    /// Returns the created survey.
    pub async fn create_survey(&self, overrides: Value) -> Value {
        self.post("/surveys", &build_survey(overrides))
            .await
            .assert_status(201)["survey"]
            .take()
    }

    /// Returns the first page of the change feed.
    pub async fn get_changes(&self) -> Value {
        self.get("/records?mine=1").await.assert_status(200)
    }

    pub async fn post_photo_form(&self, fields: &[(&str, &[u8])]) -> TestResponse {
        let boundary = Uuid::new_v4().simple();
        let mut body = Vec::new();
        for (name, content) in fields {
            // Phones label any image with this name and this non-standard type.
            let file_headers = match *name {
                "file" => "; filename=\"a.jpg\"\r\nContent-Type: image/jpg",
                _ => "",
            };
            let disposition = format!("Content-Disposition: form-data; name=\"{name}\"");
            body.extend(format!("--{boundary}\r\n{disposition}{file_headers}\r\n\r\n").bytes());
            body.extend_from_slice(content);
            body.extend_from_slice(b"\r\n");
        }
        body.extend(format!("--{boundary}--\r\n").bytes());
        let content_type = format!("multipart/form-data; boundary={boundary}");
        self.send_body(Method::POST, "/photos", &content_type, body)
            .await
    }

    pub async fn post_photo(&self, record_id: Uuid, photo_id: Uuid, file: &[u8]) -> TestResponse {
        self.post_photo_form(&[
            ("recordId", record_id.to_string().as_bytes()),
            ("photoId", photo_id.to_string().as_bytes()),
            ("file", file),
        ])
        .await
    }

    /// Uploads a small JPEG and returns its id.
    pub async fn upload_photo(&self, record_id: Uuid) -> Uuid {
        let photo_id = Uuid::new_v4();
        self.post_photo(record_id, photo_id, &build_jpeg(64, 48))
            .await
            .assert_status(201);
        photo_id
    }

    /// Returns the created record and the path of its photo.
    pub async fn create_record_with_photo(&self, overrides: Value) -> (Value, String) {
        let record_id = Uuid::new_v4();
        let photo_id = self.upload_photo(record_id).await;
        let fields = merge(overrides, json!({"id": record_id, "photoIds": [photo_id]}));
        (
            self.create_record(fields).await,
            format!("/photos/{photo_id}"),
        )
    }
}
