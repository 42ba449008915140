//! Limits failed sign-ins by client address. The limit for each account does not slow one
//! password tried against many accounts.

use std::collections::HashMap;
use std::net::{IpAddr, SocketAddr};
use std::sync::{Arc, Mutex, MutexGuard};

use axum::Router;
use axum::extract::{ConnectInfo, Request, State};
use axum::http::{Method, StatusCode};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use chrono::TimeDelta;
use ipnet::IpNet;

use crate::error::{ApiError, ErrorCode};
use crate::pages::PageError;
use crate::state::AppState;
use crate::timestamp::Timestamp;

const MAXIMUM_FAILURE_COUNT: u32 = 100;
const FAILURE_WINDOW: TimeDelta = TimeDelta::minutes(15);
const API_SIGN_IN_PATH: &str = "/auth/login";
const CONSOLE_SIGN_IN_PATH: &str = "/console/sign-in";

#[derive(Clone, Copy)]
struct FailureWindow {
    failure_count: u32,
    expires_at: Timestamp,
}

#[derive(Clone)]
struct SignInLimiter {
    state: AppState,
    windows: Arc<Mutex<HashMap<IpNet, FailureWindow>>>,
}

impl SignInLimiter {
    /// Returns the windows that have not expired.
    fn lock_windows(&self) -> MutexGuard<'_, HashMap<IpNet, FailureWindow>> {
        let now = self.state.clock.now();
        let mut windows = self.windows.lock().expect("mutex is not poisoned");
        windows.retain(|_, window| window.expires_at > now);
        windows
    }
}

pub fn limit_sign_ins_by_address(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    let limiter = SignInLimiter { state: state.clone(), windows: Arc::default() };
    router.layer(middleware::from_fn_with_state(limiter, apply_limit))
}

/// Accepts a network in CIDR notation, or one address.
pub fn parse_network(text: &str) -> Result<IpNet, String> {
    let text = text.trim();
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| "expected an IP address, or a network such as 10.0.0.0/8".to_owned())
}

async fn apply_limit(
    State(limiter): State<SignInLimiter>,
    request: Request,
    next: Next,
) -> Response {
    let path = request.uri().path();
    let is_sign_in = request.method() == Method::POST
        && [API_SIGN_IN_PATH, CONSOLE_SIGN_IN_PATH].contains(&path);
    let trusted_proxies = &limiter.state.settings.console.trusted_proxies;
    let Some(client) = is_sign_in.then(|| find_client(&request, trusted_proxies)).flatten() else {
        return next.run(request).await;
    };

    let now = limiter.state.clock.now();
    let window = limiter.lock_windows().get(&client).copied();
    if let Some(window) = window.filter(|window| window.failure_count >= MAXIMUM_FAILURE_COUNT) {
        let error = build_limit_error().with_retry_after(window.expires_at - now);
        return match path {
            API_SIGN_IN_PATH => error.into_response(),
            _ => PageError::from(error).into_response(),
        };
    }
    let response = next.run(request).await;
    if response.status() == StatusCode::UNAUTHORIZED {
        let new_window = FailureWindow { failure_count: 0, expires_at: now + FAILURE_WINDOW };
        limiter.lock_windows().entry(client).or_insert(new_window).failure_count += 1;
    }
    response
}

/// Returns the nearest hop that is no trusted proxy, since a client can write the earlier ones.
/// One IPv6 client holds a whole /64.
fn find_client(request: &Request, trusted_proxies: &[IpNet]) -> Option<IpNet> {
    let ConnectInfo(peer) = request.extensions().get::<ConnectInfo<SocketAddr>>()?;
    let forwarded_addresses = request
        .headers()
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev()
        .map_while(|hop| parse_hop(str::from_utf8(hop).ok()?.trim()));
    let address = std::iter::once(peer.ip())
        .chain(forwarded_addresses)
        .map(|address| address.to_canonical())
        .find(|address| !trusted_proxies.iter().any(|network| network.contains(address)))?;
    Some(IpNet::new_assert(address, if address.is_ipv4() { 32 } else { 64 }).trunc())
}

/// Some proxies append the client's port.
fn parse_hop(hop: &str) -> Option<IpAddr> {
    hop.parse().ok().or_else(|| Some(hop.parse::<SocketAddr>().ok()?.ip()))
}

fn build_limit_error() -> ApiError {
    let window_minutes = FAILURE_WINDOW.num_minutes();
    let message =
        format!("Too many attempts from your network. Try again in {window_minutes} minutes.");
    ApiError::new(ErrorCode::RateLimited, message).with_detail(format!(
        "limit is {MAXIMUM_FAILURE_COUNT} failed sign-ins from one address in {window_minutes} minutes"
    ))
}
