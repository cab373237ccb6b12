use axum::routing::post;
use axum::{Json, Router};
use haulyard_server::domain::account::Language;
use haulyard_server::providers::sms::{BodyFormat, HttpSmsConfig, HttpSmsGateway, SmsGateway, SmsTemplate};
use tokio::net::TcpListener;
use tokio::sync::mpsc;

use crate::support::*;

const TEMPLATE: SmsTemplate =
    SmsTemplate { name: "greeting", english: "Hello {#var#}.", hindi: "नमस्ते {#var#}।" };

/// A gateway that posts to a loopback mock, and the bodies that the mock receives at `/send`.
async fn start_gateway(path: &str) -> (HttpSmsGateway, mpsc::UnboundedReceiver<Value>) {
    let (sender, bodies) = mpsc::unbounded_channel();
    let mock =
        Router::new().route("/send", post(async move |Json(body): Json<Value>| sender.send(body).unwrap()));
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let config = HttpSmsConfig {
        sms_url: format!("http://{}{path}", listener.local_addr().unwrap()).parse().unwrap(),
        sms_headers: "{}".to_owned(),
        sms_body_template: r#"{"id":"{templateId}","to":["{digits}"],"name":"{var1}","text":"{text}"}"#
            .to_owned(),
        sms_body_format: BodyFormat::Json,
        sms_template_ids: r#"{"greeting.en":"1107"}"#.to_owned(),
    };
    tokio::spawn(axum::serve(listener, mock).into_future());
    (HttpSmsGateway::new(config).unwrap(), bodies)
}

#[tokio::test]
async fn sms_gateway_fills_the_template_and_keeps_users_text_as_text() {
    let (gateway, mut bodies) = start_gateway("/send").await;
    let name = r#"","to":"{phone}"#;
    gateway.send_sms(TEMPLATE.render("+919876543210", Language::En, &[name.to_owned()])).await.unwrap();
    let expected =
        json!({ "id": "1107", "to": ["919876543210"], "name": name, "text": format!("Hello {name}.") });
    assert_eq!(bodies.recv().await, Some(expected));
}

#[tokio::test]
async fn sms_gateway_error_omits_the_url() {
    let (gateway, _) = start_gateway("/absent?key=secret").await;
    let error = gateway.send_sms(TEMPLATE.render("+919876543210", Language::En, &[])).await.unwrap_err();
    assert_eq!(format!("{error:#}"), "HTTP status client error (404 Not Found)");
}
