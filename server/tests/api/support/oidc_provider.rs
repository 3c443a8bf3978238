//! A mock OIDC provider with discovery, signing keys and a token endpoint that enforces PKCE.

use std::collections::HashMap;
use std::net::TcpListener;
use std::sync::Mutex;

use actix_web::dev::ServerHandle;
use actix_web::web::{self, Data, Form};
use actix_web::{App, HttpResponse, HttpServer};
use base64::Engine;
use base64::engine::general_purpose::{STANDARD, URL_SAFE_NO_PAD};
use chrono::Utc;
use openidconnect::core::{CoreEdDsaPrivateSigningKey, CoreJwsSigningAlgorithm};
use openidconnect::{JsonWebKeyId, PrivateSigningKey};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::merge;

pub const CLIENT_ID: &str = "strandline-test";
const REDIRECT_URI: &str = "org.strandline.app:/oauthredirect";
const ED25519_PKCS8_PREFIX: &[u8] =
    b"\x30\x2e\x02\x01\x00\x30\x05\x06\x03\x2b\x65\x70\x04\x22\x04\x20";

struct Authorization {
    code_challenge: Vec<u8>,
    claims: Value,
}

struct ProviderState {
    issuer: String,
    signing_key: CoreEdDsaPrivateSigningKey,
    authorizations: HashMap<String, Authorization>,
    is_failing: bool,
}

type SharedState = Data<Mutex<ProviderState>>;

pub struct OidcProvider {
    pub issuer: String,
    state: SharedState,
    server: ServerHandle,
}

impl OidcProvider {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let issuer = format!("http://{}", listener.local_addr().unwrap());
        let state = Data::new(Mutex::new(ProviderState {
            issuer: issuer.clone(),
            signing_key: generate_signing_key(),
            authorizations: HashMap::new(),
            is_failing: false,
        }));
        let app_state = state.clone();
        let server = HttpServer::new(move || {
            App::new()
                .app_data(app_state.clone())
                .route(
                    "/.well-known/openid-configuration",
                    web::get().to(get_metadata),
                )
                .route("/keys", web::get().to(get_keys))
                .route("/token", web::post().to(redeem_code))
        });
        let server = server
            .workers(1)
            .shutdown_timeout(0)
            .disable_signals()
            .listen(listener)
            .unwrap()
            .run();
        let handle = server.handle();
        std::thread::spawn(|| actix_web::rt::System::new().block_on(server));
        Self {
            issuer,
            state,
            server: handle,
        }
    }

    pub fn get_serve_option(&self) -> String {
        format!("--oidc-issuer={}", self.issuer)
    }

    /// Stands in for the login page. Returns the body for `POST /auth/session`.
    pub fn authorize(&self, claim_overrides: Value) -> Value {
        let [code, code_verifier, nonce] =
            [(); 3].map(|()| URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>()));
        let now = Utc::now().timestamp();
        let claims = json!({
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "nonce": nonce,
            "iat": now,
            "exp": now + 600,
        });
        let authorization = Authorization {
            code_challenge: Sha256::digest(&code_verifier).to_vec(),
            claims: merge(claims, claim_overrides),
        };
        self.state
            .lock()
            .unwrap()
            .authorizations
            .insert(code.clone(), authorization);
        json!({"code": code, "codeVerifier": code_verifier, "redirectUri": REDIRECT_URI, "nonce": nonce})
    }

    pub fn rotate_signing_key(&self) {
        self.state.lock().unwrap().signing_key = generate_signing_key();
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.state.lock().unwrap().is_failing = is_failing;
    }
}

impl Drop for OidcProvider {
    fn drop(&mut self) {
        // `stop` sends its command at once. Its future only waits for completion.
        drop(self.server.stop(false));
    }
}

fn generate_signing_key() -> CoreEdDsaPrivateSigningKey {
    let der = [ED25519_PKCS8_PREFIX, &rand::random::<[u8; 32]>()].concat();
    let label = "PRIVATE KEY";
    let pem = format!(
        "-----BEGIN {label}-----\n{}\n-----END {label}-----",
        STANDARD.encode(der)
    );
    let key_id = JsonWebKeyId::new(Uuid::new_v4().to_string());
    CoreEdDsaPrivateSigningKey::from_ed25519_pem(&pem, Some(key_id)).unwrap()
}

fn sign_id_token(key: &CoreEdDsaPrivateSigningKey, claims: Value) -> String {
    let header = json!({"alg": "EdDSA", "kid": json!(key.as_verification_key())["kid"]});
    let message = [header, claims]
        .map(|part| URL_SAFE_NO_PAD.encode(part.to_string()))
        .join(".");
    let signature = key
        .sign(&CoreJwsSigningAlgorithm::EdDsa, message.as_bytes())
        .unwrap();
    format!("{message}.{}", URL_SAFE_NO_PAD.encode(signature))
}

async fn get_metadata(state: SharedState) -> HttpResponse {
    let ProviderState {
        issuer, is_failing, ..
    } = &*state.lock().unwrap();
    if *is_failing {
        return HttpResponse::ServiceUnavailable().finish();
    }
    HttpResponse::Ok().json(json!({
        "issuer": issuer,
        "authorization_endpoint": format!("{issuer}/authorize"),
        "token_endpoint": format!("{issuer}/token"),
        "jwks_uri": format!("{issuer}/keys"),
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": ["EdDSA"],
    }))
}

async fn get_keys(state: SharedState) -> HttpResponse {
    let key = state.lock().unwrap().signing_key.as_verification_key();
    HttpResponse::Ok().json(json!({"keys": [key]}))
}

async fn redeem_code(state: SharedState, form: Form<HashMap<String, String>>) -> HttpResponse {
    let mut state = state.lock().unwrap();
    if state.is_failing {
        return HttpResponse::ServiceUnavailable().finish();
    }
    let authorization = state
        .authorizations
        .remove(&form["code"])
        .filter(|authorization| {
            authorization.code_challenge == Sha256::digest(&form["code_verifier"]).to_vec()
                && form["redirect_uri"] == REDIRECT_URI
                && form["client_id"] == CLIENT_ID
        });
    match authorization {
        Some(authorization) => HttpResponse::Ok().json(json!({
            "token_type": "Bearer",
            "access_token": "opaque",
            "id_token": sign_id_token(&state.signing_key, authorization.claims),
        })),
        None => HttpResponse::BadRequest().json(json!({"error": "invalid_grant"})),
    }
}
