use std::sync::{Arc, Mutex};

use axum::http::StatusCode;
use axum::routing::post;
use haulyard_dev::scenario::TestYard;
use haulyard_server::providers::outbound::{AddressPolicy, OutboundClient};

use super::*;

fn build_departure() -> String {
    build_iftsta(&[build_status("VD", "CNSHA", "010800", "180600", "011000")])
}

fn build_yard_settings(yard: &TestYard) -> Value {
    json!({ "yards": [{ "yardId": yard.id, "code": "DRN+1" }] })
}

async fn send_order(line: &EdiLine, function: i32, day: i32, equipment: &str) -> Value {
    let order = format!("BGM+12+{day}+{function}'DTM+137:202606{day}:102'RFF+BN:BKG1'{equipment}");
    line.send(build_interchange("COPARN", "DRN?+1", &[&order])).await.expect_ok()
}

async fn list_quantities(yard: &TestYard) -> Value {
    pluck_field(&yard.operator.get(&yard.build_path("/line-orders")).await.expect_items(), "quantity")
}

#[tokio::test]
async fn wrong_secret_is_refused() {
    let app = TestApp::start().await;
    let line = EdiLine { client: app.guest.with_token("wrong"), ..connect_line(&app, json!({})).await };
    line.send(build_departure()).await.expect_error(401, "link_secret_wrong");
}

#[tokio::test]
async fn oversized_file_is_refused() {
    let app = TestApp::start().await;
    connect_line(&app, json!({}))
        .await
        .send(vec![b'A'; 10 * 1024 * 1024 + 1])
        .await
        .expect_error(413, "too_large");
}

#[tokio::test]
async fn truncated_then_repeated_file_stores_each_event_once() {
    let app = TestApp::start().await;
    let line = connect_line(&app, json!({})).await;
    let file =
        build_iftsta(&["010800", "090800"].map(|time| build_status("VD", "CNSHA", time, "180600", time)));
    assert_eq!(line.send(&file[..file.len() - 40]).await.expect_ok()["status"], "failed");
    assert_eq!(line.send(file.clone()).await.expect_ok(), line.send(file).await.expect_ok());
    assert_eq!(list_codes(&line.admin.track(CONTAINER_NO).await), json!(["DEPA", "DEPA", "ARRI"]));
}

#[tokio::test]
async fn link_overrides_a_status_code() {
    let app = TestApp::start().await;
    let line = connect_line(&app, json!({ "statusCodes": { "VD": "LOAD" } })).await;
    line.send(build_departure()).await.expect_ok();
    assert_eq!(list_codes(&line.admin.track(CONTAINER_NO).await), json!(["LOAD", "ARRI"]));
}

#[tokio::test]
async fn order_for_an_unlisted_yard_fails_until_it_is_replayed() {
    let app = TestApp::start().await;
    let (line, yard) = (connect_line(&app, json!({})).await, app.create_yard().await);
    let message = send_order(&line, 9, 10, "EQD+CN++45G1'EQN+3'").await;
    assert!(message["errors"][0].as_str().unwrap().starts_with("segment 3 (BGM): the link has no yard"));

    let link = json!({ "carrierId": "HLCU", "kind": "edi", "settings": build_yard_settings(&yard) });
    line.admin.put(&format!("/admin/carrier-links/{}", line.link_id), link).await.expect_ok();
    let replay =
        line.admin.post_action(&format!("/admin/carrier-messages/{}/replay", message.get_id())).await;
    assert_eq!(replay.expect_ok()["status"], "done");
    assert_eq!(list_quantities(&yard).await, json!([3]));
}

#[tokio::test]
async fn newest_order_message_wins_whatever_the_order_of_arrival() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let line = connect_line(&app, build_yard_settings(&yard)).await;
    send_order(&line, 5, 11, "EQD+CN++22G1'EQN+2'").await;
    send_order(&line, 9, 10, "EQD+CN++45G1'EQN+3'").await;
    assert_eq!(list_quantities(&yard).await, json!([2]));
    send_order(&line, 1, 12, "").await;
    assert_eq!(list_quantities(&yard).await, json!([]));
}

#[tokio::test]
async fn each_gate_move_is_delivered_as_a_codeco_with_retries() {
    let received = Arc::new(Mutex::new(Vec::new()));
    let inbox = received.clone();
    let receive = async move |body: String| {
        let mut bodies = inbox.lock().unwrap();
        bodies.push(body);
        if bodies.len() == 1 { StatusCode::BAD_GATEWAY } else { StatusCode::OK }
    };
    let url = serve_mock(Router::new().route("/", post(receive))).await;
    let app = TestApp::start().await;
    let yard = app.create_yard_with(json!({ "name": "D'Souza: Yard? +" })).await;
    connect_line(&app, build_yard_settings(&yard).merge(json!({ "url": url }))).await;
    let container = json!({ "number": CONTAINER_NO, "shippingLine": "Hapag-Lloyd", "billOfLading": "BKG1" });
    let path = yard.add_container(0, container).await;
    yard.operator.post_action(&format!("{path}/gate-out")).await.expect_ok();
    app.run_jobs().await;
    app.advance_clock(TimeDelta::minutes(1)).await;

    let reports = yard.operator.get(&yard.build_path("/gate-reports")).await.expect_items();
    assert_eq!(pluck_field(&reports, "status"), json!(["done", "done"]));
    let expected = "UNB+UNOC:3+DRN?+1+HLCU+260615:1000+1'UNH+1+CODECO:D:95B:UN:ITG14'BGM+34+1+9'NAD+CF+HLCU:172:20'\
        EQD+CN+CSQU3054383+42G1:102:5+++5'RFF+BN:BKG1'DTM+7:202606151000:203'\
        LOC+165+INNSA:139:6+DRN?+1:TER:ZZZ:D?'Souza?: Yard?? ?+'TDT+1++3'CNT+16:1'UNT+10+1'UNZ+1+1'";
    assert_eq!(
        yard.operator.get(&format!("/carrier-messages/{}/file", reports[1].get_id())).await.bytes,
        expected
    );
    let bodies = received.lock().unwrap();
    assert!(bodies[1].contains("BGM+36+2+9'") && bodies[2] == expected);
}

#[tokio::test]
async fn production_link_cannot_name_a_private_address() {
    let app = TestApp::start_with(|_, providers| {
        providers.outbound = OutboundClient::new(AddressPolicy::PublicOnly).unwrap()
    })
    .await;
    let admin = app.create_admin(&app.generate_phone()).await;
    let link =
        admin.create_link("HLCU", "dcsa", json!({ "settings": { "url": "https://127.0.0.1/events" } })).await;
    link.expect_invalid("settings.url", "url_not_allowed");
}

#[tokio::test]
async fn link_secrets_are_neither_returned_nor_stored_in_clear() {
    let app = TestApp::start().await;
    let admin = app.create_admin(&app.generate_phone()).await;
    let link =
        admin.create_link("HLCU", "edi", json!({ "headers": { "apikey": "hunter2" } })).await.expect_ok();
    let stored: Vec<u8> =
        sqlx::query_scalar("SELECT secrets FROM carrier_links").fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(link["headerNames"], json!(["apikey"]));
    assert!(!format!("{link}{}", String::from_utf8_lossy(&stored)).contains("hunter2"));
}
