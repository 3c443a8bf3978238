//! Request rate limits. The counters are in memory, so each instance enforces them separately.

use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::Next;
use actix_web::web::Data;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use uuid::Uuid;

use crate::config::ServeConfig;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub struct RateLimits {
    writes: KeyedLimit<Uuid>,
    anonymous_requests: KeyedLimit<IpAddr>,
}

impl RateLimits {
    pub fn new(config: &ServeConfig) -> Self {
        Self {
            writes: KeyedLimit::new(config.user_writes_per_minute, "writes"),
            anonymous_requests: KeyedLimit::new(
                config.anonymous_requests_per_minute,
                "anonymous requests",
            ),
        }
    }

    pub fn remove_idle_keys(&self) {
        self.writes.limiter.retain_recent();
        self.anonymous_requests.limiter.retain_recent();
    }
}

struct KeyedLimit<Key: Clone + Eq + Hash> {
    limiter: DefaultKeyedRateLimiter<Key>,
    description: String,
}

impl<Key: Clone + Eq + Hash> KeyedLimit<Key> {
    fn new(count_per_minute: NonZeroU32, request_kind: &str) -> Self {
        Self {
            limiter: RateLimiter::keyed(Quota::per_minute(count_per_minute)),
            description: format!("{count_per_minute} {request_kind} a minute"),
        }
    }

    fn check_key(&self, key: &Key) -> ApiResult<()> {
        self.limiter
            .check_key(key)
            .map_err(|refusal| ApiError::RateLimited {
                limit: self.description.clone(),
                retry_after_seconds: refusal.wait_time_from(self.limiter.clock().now()).as_secs()
                    + 1,
            })
    }
}

pub async fn limit_rate(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    if let Ok(claims) = state.access_tokens.decode_from_headers(request.headers()) {
        if !request.method().is_safe() {
            state.rate_limits.writes.check_key(&claims.user_id)?;
        }
    } else if let Some(address) = find_client_address(&request, state.config.trusted_proxy_count) {
        state
            .rate_limits
            .anonymous_requests
            .check_key(&mask_address(address))?;
    }
    next.call(request).await
}

/// Each trusted proxy appends one entry to X-Forwarded-For. Earlier entries come from the client.
fn find_client_address(request: &ServiceRequest, trusted_proxy_count: usize) -> Option<IpAddr> {
    let forwarded_address = trusted_proxy_count
        .checked_sub(1)
        .and_then(|index_from_end| {
            let entries: Vec<&[u8]> = request
                .headers()
                .get_all(header::X_FORWARDED_FOR)
                .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
                .collect();
            let entry = entries.into_iter().nth_back(index_from_end)?;
            str::from_utf8(entry).ok()?.trim().parse().ok()
        });
    forwarded_address.or_else(|| request.peer_addr().map(|address| address.ip()))
}

/// One IPv6 subscriber controls a whole /64 network.
fn mask_address(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        address => address,
    }
}
