use std::sync::LazyLock;

use reqwest::header::{CONNECTION, CONTENT_TYPE, HeaderMap};
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use strandline_server::http::openapi::build_document;

pub static OPENAPI_DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::to_value(build_document()).unwrap());

#[derive(Clone)]
pub struct TestClient {
    pub base_url: String,
    access_token: Option<String>,
    http_client: reqwest::Client,
}

impl TestClient {
    pub fn new(base_url: String) -> Self {
        // Loading the system's certificates is slow, and these tests use no TLS.
        let http_client = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            base_url,
            access_token: None,
            http_client,
        }
    }

    pub fn with_token(&self, access_token: &str) -> Self {
        Self {
            access_token: Some(access_token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        // An idle connection would delay the server's shutdown.
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url))
            .header(CONNECTION, "close");
        match &self.access_token {
            Some(access_token) => request.bearer_auth(access_token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        self.send_body(
            Method::POST,
            path,
            "application/json",
            body.to_string().into(),
        )
        .await
    }

    pub async fn put(&self, path: &str, body: &Value) -> TestResponse {
        self.send_body(
            Method::PUT,
            path,
            "application/json",
            body.to_string().into(),
        )
        .await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::DELETE, path)).await
    }

    pub async fn send_body(
        &self,
        method: Method,
        path: &str,
        content_type: &str,
        body: Vec<u8>,
    ) -> TestResponse {
        let request = self.build_request(method, path);
        TestResponse::fetch(request.header(CONTENT_TYPE, content_type).body(body)).await
    }
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// Null when the body is not JSON.
    pub json: Value,
}

impl TestResponse {
    /// Panics if the OpenAPI document has the route and does not declare the response's status.
    pub async fn fetch(request: RequestBuilder) -> Self {
        let (http_client, request) = request.build_split();
        let request = request.unwrap();
        let (method, path) = (request.method().clone(), request.url().path().to_owned());
        let response = http_client.execute(request).await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        assert_status_is_declared(&method, &path, status);
        let bytes = response.bytes().await.unwrap().to_vec();
        let json = serde_json::from_slice(&bytes).unwrap_or_default();
        Self {
            status,
            headers,
            bytes,
            json,
        }
    }

    /// Returns the JSON body.
    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body: {}", self.json);
        self.json.clone()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) -> Value {
        let body = self.assert_status(expected_status);
        assert_eq!(body["code"], expected_code);
        body
    }

    /// Asserts that this is the response's only field error.
    #[track_caller]
    pub fn assert_field_error(&self, expected_field: &str, expected_code: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(self.get_field_errors(), [(expected_field, expected_code)]);
    }

    /// Returns `(field, code)` pairs.
    pub fn get_field_errors(&self) -> Vec<(&str, &str)> {
        let errors = self.json["fieldErrors"].as_array().into_iter().flatten();
        errors
            .map(|error| {
                (
                    error["field"].as_str().unwrap(),
                    error["code"].as_str().unwrap(),
                )
            })
            .collect()
    }
}

fn assert_status_is_declared(method: &Method, path: &str, status: u16) {
    let operations: Vec<&Value> = (OPENAPI_DOCUMENT["paths"].as_object().unwrap().iter())
        .filter(|(template, _)| matches_template(path, template))
        .filter_map(|(_, item)| item.get(method.as_str().to_lowercase()))
        .collect();
    let is_declared = (operations.iter())
        .any(|operation| operation["responses"].get(status.to_string()).is_some());
    assert!(
        operations.is_empty() || is_declared,
        "the OpenAPI document lacks status {status} of {method} {path}"
    );
}

fn matches_template(path: &str, template: &str) -> bool {
    path.split('/').count() == template.split('/').count()
        && (path.split('/').zip(template.split('/')))
            .all(|(segment, expected)| segment == expected || expected.starts_with('{'))
}
