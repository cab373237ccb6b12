//! HTTP requests to URLs that users enter. They reach public addresses only, and follow no redirect.

use std::net::{IpAddr, Ipv4Addr, Ipv6Addr, SocketAddr};
use std::sync::Arc;
use std::time::Duration;

use reqwest::dns::{Addrs, Name, Resolve, Resolving};
use reqwest::{Method, RequestBuilder, Response, redirect};
use url::{Host, Url};

use crate::domain::value::InvalidValue;

const DEFAULT_TIMEOUT: Duration = Duration::from_secs(15);

/// IANA's special-purpose, multicast and reserved IPv4 blocks, with their prefix lengths.
const RESERVED_V4_BLOCKS: [([u8; 4], u32); 13] = [
    ([0, 0, 0, 0], 8),
    ([10, 0, 0, 0], 8),
    ([100, 64, 0, 0], 10),
    ([127, 0, 0, 0], 8),
    ([169, 254, 0, 0], 16),
    ([172, 16, 0, 0], 12),
    ([192, 0, 0, 0], 24),
    ([192, 0, 2, 0], 24),
    ([192, 168, 0, 0], 16),
    ([198, 18, 0, 0], 15),
    ([198, 51, 100, 0], 24),
    ([203, 0, 113, 0], 24),
    ([224, 0, 0, 0], 3),
];

#[derive(Clone, Copy, PartialEq)]
pub enum AddressPolicy {
    /// HTTPS to public addresses.
    PublicOnly,
    /// Also loopback addresses and plain HTTP, for a server on the same machine.
    AllowLoopback,
}

impl AddressPolicy {
    pub fn allows_address(self, address: IpAddr) -> bool {
        match address.to_canonical() {
            address if address.is_loopback() => self == Self::AllowLoopback,
            IpAddr::V4(address) => is_public_v4(address),
            IpAddr::V6(address) => is_public_v6(address),
        }
    }

    /// Checks what the URL itself shows. A host name is checked each time that it is resolved.
    pub fn check_url(self, url: &Url) -> Result<(), InvalidValue> {
        let is_scheme_allowed =
            url.scheme() == "https" || (url.scheme() == "http" && self == Self::AllowLoopback);
        let is_host_allowed = match url.host() {
            Some(Host::Ipv4(address)) => self.allows_address(address.into()),
            Some(Host::Ipv6(address)) => self.allows_address(address.into()),
            Some(Host::Domain("localhost")) => self == Self::AllowLoopback,
            Some(Host::Domain(_)) => true,
            None => false,
        };
        if is_scheme_allowed && is_host_allowed {
            return Ok(());
        }
        let origin = url.origin().ascii_serialization();
        Err(InvalidValue::new("url_not_allowed", format!("{origin} is not a public HTTPS origin")))
    }
}

fn is_public_v4(address: Ipv4Addr) -> bool {
    RESERVED_V4_BLOCKS.iter().all(|(network, prefix_length)| {
        (address.to_bits() ^ u32::from_be_bytes(*network)).leading_zeros() < *prefix_length
    })
}

/// Global unicast, less the blocks for documentation and for tunnels that embed an IPv4 address.
fn is_public_v6(address: Ipv6Addr) -> bool {
    match address.segments() {
        [0x2001, 0..0x200 | 0xdb8, ..] | [0x2002, ..] => false,
        [first, ..] => (0x2000..0x3fff).contains(&first),
    }
}

/// The connection uses the addresses that were checked, so a second lookup cannot replace them.
impl Resolve for AddressPolicy {
    fn resolve(&self, name: Name) -> Resolving {
        let policy = *self;
        Box::pin(async move {
            let addresses: Vec<SocketAddr> = tokio::net::lookup_host((name.as_str(), 0)).await?.collect();
            if !addresses.iter().all(|address| policy.allows_address(address.ip())) {
                return Err(format!("host {} resolves to a private address", name.as_str()).into());
            }
            Ok(Box::new(addresses.into_iter()) as Addrs)
        })
    }
}

#[derive(Clone)]
pub struct OutboundClient {
    client: reqwest::Client,
    pub policy: AddressPolicy,
}

impl OutboundClient {
    pub fn new(policy: AddressPolicy) -> reqwest::Result<Self> {
        let client = reqwest::Client::builder()
            .dns_resolver(Arc::new(policy))
            .redirect(redirect::Policy::none())
            // A proxy would resolve the host itself.
            .no_proxy()
            .timeout(DEFAULT_TIMEOUT)
            .user_agent(concat!("Haulyard/", env!("CARGO_PKG_VERSION")))
            .build()?;
        Ok(Self { client, policy })
    }

    pub fn build_request(&self, method: Method, url: &Url) -> Result<RequestBuilder, InvalidValue> {
        self.policy.check_url(url)?;
        Ok(self.client.request(method, url.clone()))
    }
}

/// Reads a response's body, and stops with an error once it passes `max_bytes`.
pub async fn read_limited_body(mut response: Response, max_bytes: usize) -> anyhow::Result<Vec<u8>> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await.map_err(reqwest::Error::without_url)? {
        anyhow::ensure!(body.len() + chunk.len() <= max_bytes, "response body exceeds {max_bytes} bytes");
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}
