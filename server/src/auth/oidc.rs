use std::borrow::Cow;
use std::sync::{Arc, Mutex};
use std::time::{Duration, Instant};

use anyhow::{Context, anyhow};
use openidconnect::core::{CoreClient, CoreErrorResponseType, CoreIdToken, CoreProviderMetadata};
use openidconnect::{
    AuthorizationCode, ClaimsVerificationError, ClientId, ClientSecret, EndpointMaybeSet,
    EndpointNotSet, EndpointSet, IssuerUrl, Nonce, PkceCodeVerifier, RedirectUrl,
    RequestTokenError, SignatureVerificationError, TokenResponse, reqwest,
};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldError, FieldErrorCode};

const PROVIDER_TIMEOUT: Duration = Duration::from_secs(8);
const METADATA_MAX_AGE: Duration = Duration::from_secs(3600);

type ProviderClient = CoreClient<
    EndpointSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointMaybeSet,
    EndpointMaybeSet,
>;

#[derive(Clone, clap::Args)]
pub struct OidcConfig {
    /// Issuer URL, exactly as in the provider's discovery document
    #[arg(long, env, value_parser = |text: &str| IssuerUrl::new(text.to_owned()))]
    pub oidc_issuer: IssuerUrl,

    /// Client id registered with the provider
    #[arg(long, env)]
    pub oidc_client_id: String,

    /// Client secret, if the provider issued one
    #[arg(long, env, hide_env_values = true)]
    pub oidc_client_secret: Option<String>,

    /// Comma-separated redirect URIs that a sign-in may use
    #[arg(
        long,
        env,
        value_delimiter = ',',
        default_value = "org.strandline.app:/oauthredirect",
        value_parser = |text: &str| RedirectUrl::new(text.trim().to_owned())
    )]
    pub oidc_redirect_uris: Vec<RedirectUrl>,
}

/// The result of the authorization request that the app made.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuthorizationGrant {
    code: String,
    code_verifier: String,
    redirect_uri: String,
    nonce: String,
}

pub struct Identity {
    pub issuer: String,
    pub subject: String,
}

/// Discovery is lazy, so that signed-in users are served while the provider is unreachable.
pub struct OidcClient {
    config: OidcConfig,
    http_client: reqwest::Client,
    cached_metadata: Mutex<Option<(Instant, Arc<CoreProviderMetadata>)>>,
}

impl OidcClient {
    pub fn new(config: OidcConfig) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(PROVIDER_TIMEOUT)
            .build()?;
        Ok(Self {
            config,
            http_client,
            cached_metadata: Mutex::default(),
        })
    }

    pub async fn get_metadata(&self) -> ApiResult<Arc<CoreProviderMetadata>> {
        let cached_metadata = self
            .cached_metadata
            .lock()
            .expect("no holder panics")
            .clone();
        match cached_metadata {
            Some((fetch_time, metadata)) if fetch_time.elapsed() < METADATA_MAX_AGE => Ok(metadata),
            _ => self.fetch_metadata().await,
        }
    }

    pub async fn redeem_grant(&self, grant: AuthorizationGrant) -> ApiResult<Identity> {
        let nonce = Nonce::new(grant.nonce.clone());
        let client = self.build_client(&*self.get_metadata().await?);
        let id_token = self.exchange_code(&client, grant).await?;
        let identity = match verify_id_token(&client, &id_token, &nonce) {
            // The provider has rotated its keys. Only a token from its own token endpoint gets
            // here, so a caller cannot force discovery without signing in.
            Err(ClaimsVerificationError::SignatureVerification(
                SignatureVerificationError::NoMatchingKey,
            )) => {
                let client = self.build_client(&*self.fetch_metadata().await?);
                verify_id_token(&client, &id_token, &nonce)
            }
            result => result,
        };
        identity.map_err(|error| ApiError::InvalidGrant(error.into()))
    }

    async fn fetch_metadata(&self) -> ApiResult<Arc<CoreProviderMetadata>> {
        let issuer = self.config.oidc_issuer.clone();
        let metadata = CoreProviderMetadata::discover_async(issuer, &self.http_client)
            .await
            .map(Arc::new)
            .context("discovery at OIDC_ISSUER failed")
            .map_err(ApiError::ServiceUnavailable)?;
        *self.cached_metadata.lock().expect("no holder panics") =
            Some((Instant::now(), metadata.clone()));
        Ok(metadata)
    }

    fn build_client(&self, metadata: &CoreProviderMetadata) -> ProviderClient {
        let client_id = ClientId::new(self.config.oidc_client_id.clone());
        let secret = self
            .config
            .oidc_client_secret
            .clone()
            .filter(|secret| !secret.is_empty());
        CoreClient::from_provider_metadata(
            metadata.clone(),
            client_id,
            secret.map(ClientSecret::new),
        )
    }

    fn find_redirect_uri(&self, uri: &str) -> Result<&RedirectUrl, FieldError> {
        let allowed_uris = &self.config.oidc_redirect_uris;
        allowed_uris
            .iter()
            .find(|allowed_uri| allowed_uri.as_str() == uri)
            .ok_or_else(|| {
                let requirement = "must be listed in OIDC_REDIRECT_URIS";
                FieldError::new("redirectUri", FieldErrorCode::UnknownChoice, requirement)
            })
    }

    async fn exchange_code(
        &self,
        client: &ProviderClient,
        grant: AuthorizationGrant,
    ) -> ApiResult<CoreIdToken> {
        let redirect_uri = self.find_redirect_uri(&grant.redirect_uri)?;
        let response = client
            .exchange_code(AuthorizationCode::new(grant.code))
            .context("the provider has no token endpoint")?
            .set_pkce_verifier(PkceCodeVerifier::new(grant.code_verifier))
            .set_redirect_uri(Cow::Borrowed(redirect_uri))
            .request_async(&self.http_client)
            .await
            .map_err(|error| match error {
                RequestTokenError::ServerResponse(response) => convert_refusal(response.error()),
                _ => ApiError::ServiceUnavailable(anyhow!("the token request failed: {error}")),
            })?;
        Ok(response
            .id_token()
            .context("the token response has no ID token")?
            .clone())
    }
}

/// Keeps only the error code, because the provider's description can quote the request.
fn convert_refusal(error_code: &CoreErrorResponseType) -> ApiError {
    let cause = anyhow!("the token endpoint answered {error_code}");
    match error_code {
        CoreErrorResponseType::InvalidGrant | CoreErrorResponseType::InvalidRequest => {
            ApiError::InvalidGrant(cause)
        }
        _ => ApiError::ServiceUnavailable(cause),
    }
}

fn verify_id_token(
    client: &ProviderClient,
    id_token: &CoreIdToken,
    nonce: &Nonce,
) -> Result<Identity, ClaimsVerificationError> {
    let claims = id_token.claims(&client.id_token_verifier(), nonce)?;
    Ok(Identity {
        issuer: claims.issuer().to_string(),
        subject: claims.subject().to_string(),
    })
}
