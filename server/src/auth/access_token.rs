use actix_web::http::header::{self, HeaderMap};
use anyhow::{Context, ensure};
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const ALGORITHM: Algorithm = Algorithm::HS256;
const AUDIENCE: &str = "strandline-api";
const MIN_SECRET_BYTES: usize = 32;

#[derive(Clone, Serialize, Deserialize)]
pub struct AccessClaims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    aud: String,
    exp: i64,
}

pub struct AccessTokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl AccessTokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET has {} bytes; it needs at least {MIN_SECRET_BYTES}",
            secret.len()
        );
        let mut validation = Validation::new(ALGORITHM);
        validation.set_audience(&[AUDIENCE]);
        validation.set_required_spec_claims(&["aud", "exp", "sub"]);
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn encode(&self, user_id: Uuid, session_id: Uuid) -> anyhow::Result<String> {
        let claims = AccessClaims {
            user_id,
            session_id,
            aud: AUDIENCE.to_owned(),
            exp: (Utc::now() + ACCESS_TOKEN_LIFETIME).timestamp(),
        };
        jsonwebtoken::encode(&Header::new(ALGORITHM), &claims, &self.encoding_key)
            .context("cannot sign an access token")
    }

    /// Checks the signature and expiry. The session may have ended since the token was issued.
    pub fn decode(&self, token: &str) -> ApiResult<AccessClaims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|token| token.claims)
            .map_err(|_| ApiError::Unauthorized)
    }

    pub fn decode_from_headers(&self, headers: &HeaderMap) -> ApiResult<AccessClaims> {
        let credentials = headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '));
        match credentials {
            Some((scheme, token)) if scheme.eq_ignore_ascii_case("Bearer") => {
                self.decode(token.trim())
            }
            _ => Err(ApiError::Unauthorized),
        }
    }
}
