//! The address guard. Only loopback servers that a test starts are ever contacted.

use axum::Router;
use axum::response::Redirect;
use axum::routing::get;
use haulyard_server::providers::outbound::{AddressPolicy, OutboundClient};
use reqwest::Method;
use reqwest::dns::Resolve;
use tokio::net::TcpListener;

fn is_allowed(url: &str) -> bool {
    AddressPolicy::PublicOnly.check_url(&url.parse().unwrap()).is_ok()
}

#[test]
fn private_addresses_are_refused_in_every_notation() {
    let hosts = "localhost 127.0.0.1 2130706433 0x7f.1 0.0.0.0 10.1.2.3 100.64.0.1 169.254.1.1 172.31.0.1 \
                 192.168.1.1 255.255.255.255 [::1] [::] [::ffff:10.0.0.1] [fd00::1] [fe80::1] [2002:a00:1::] [64:ff9b::a00:1]";
    for host in hosts.split_whitespace() {
        assert!(!is_allowed(&format!("https://{host}/")), "{host}");
    }
}

#[test]
fn only_https_reaches_a_public_host() {
    assert!(is_allowed("https://example.com/events") && is_allowed("https://172.32.0.1/"));
    assert!(!is_allowed("http://example.com/") && !is_allowed("file:///events"));
}

#[tokio::test]
async fn name_that_resolves_to_loopback_is_refused() {
    assert!(AddressPolicy::PublicOnly.resolve("localhost".parse().unwrap()).await.is_err());
    assert!(AddressPolicy::AllowLoopback.resolve("localhost".parse().unwrap()).await.is_ok());
}

#[tokio::test]
async fn redirect_is_not_followed() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}/", listener.local_addr().unwrap()).parse().unwrap();
    let router = Router::new().route("/", get(async || Redirect::temporary("/other")));
    tokio::spawn(axum::serve(listener, router).into_future());
    let client = OutboundClient::new(AddressPolicy::AllowLoopback).unwrap();
    assert_eq!(client.build_request(Method::GET, &url).unwrap().send().await.unwrap().status(), 307);
}
