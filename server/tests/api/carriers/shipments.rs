use haulyard_dev::scenario::build_legs;

use super::*;

async fn send_status(line: &EdiLine, code: &str, port: &str, time: &str, eta: &str) {
    line.send(build_iftsta(&[build_status(code, port, time, eta, time)])).await.expect_ok();
}

/// A subscriber to a container that left Shanghai on 1 June and is due on 18 June.
async fn start_voyage(app: &TestApp) -> (EdiLine, Account) {
    let (line, shipper) = (connect_line(app, json!({})).await, app.create_org("shipper").await);
    send_status(&line, "VD", "CNSHA", "010800", "180600").await;
    shipper.subscribe(CONTAINER_NO, json!({ "freeDays": 5 })).await;
    (line, shipper)
}

#[tokio::test]
async fn check_11_a_new_eta_gives_one_alert_when_two_servers_poll() {
    let app = TestApp::start().await;
    let (second, shipper) = (app.start_second_server(), app.create_org("shipper").await);
    let report_eta = |eta: &str| {
        let record =
            json!({ "containerNo": "ABCU1234560", "event": "DISCHARGED", "port": "INNSA", "eta": eta });
        app.fakes.tracking.add_record(&serde_json::from_value(record).unwrap(), app.state.now());
    };
    report_eta("2026-07-02T08:00:00Z");
    shipper.subscribe("ABCU1234560", json!({})).await;

    report_eta("2026-07-04T08:00:00Z");
    tokio::join!(app.poll_carriers(), second.poll_carriers());
    app.advance_clock(TimeDelta::hours(2)).await;
    assert_eq!(shipper.list_alert_kinds().await, ["container_eta_changed"]);
    assert_eq!(shipper.track("ABCU1234560").await["eta"], "2026-07-04T08:00:00Z");
}

#[tokio::test]
async fn every_new_eta_alerts_and_only_a_new_date_sends_an_sms() {
    let app = TestApp::start().await;
    let (line, shipper) = start_voyage(&app).await;
    let mut socket = app.open_socket(&shipper).await;
    for (time, eta) in [("020800", "180900"), ("030800", "200600"), ("040800", "180600")] {
        send_status(&line, "20", "CNSHA", time, eta).await;
    }
    app.run_jobs().await;
    assert_eq!(socket.drain_events("track.eta").await.len(), 3);
    let messages = json!(app.fakes.sms.list_messages(&shipper.phone)).to_string();
    assert_eq!(messages.matches("is now expected").count(), 2);
}

#[tokio::test]
async fn arrival_discharge_and_gate_out_alert_only_at_the_port_of_discharge() {
    let app = TestApp::start().await;
    let (line, shipper) = start_voyage(&app).await;
    for (code, port, time) in [
        ("UV", "SGSIN", "050800"),
        ("VA", "INNSA", "120800"),
        ("UV", "INNSA", "130800"),
        ("OA", "INNSA", "140800"),
    ] {
        send_status(&line, code, port, time, "180600").await;
    }
    assert_eq!(
        shipper.list_alert_kinds().await,
        ["container_gated_out", "container_discharged", "container_arrived"]
    );
}

#[tokio::test]
async fn subscriber_is_warned_once_48_hours_before_the_last_free_day() {
    let app = TestApp::start().await;
    let (_, shipper) = start_voyage(&app).await;
    // Five free days from 18 June end on 22 June, and the clock starts on 15 June.
    for (days, expected) in [(4, 0), (1, 1), (1, 1)] {
        app.advance_clock(TimeDelta::days(days)).await;
        assert_eq!(shipper.list_alert_kinds().await, ["last_free_day_near"][..expected]);
    }
}

#[tokio::test]
async fn reused_container_starts_a_new_shipment_without_the_old_subscriber() {
    let app = TestApp::start().await;
    let (line, shipper) = start_voyage(&app).await;
    send_status(&line, "RD", "INNSA", "160800", "180600").await;
    let next_use = build_status("VD", "INMUN", "250800", "300600", "250800").replace("HLCUSHA1", "HLCUMUN2");
    line.send(build_iftsta(&[next_use])).await.expect_ok();
    send_status(&line, "UV", "SGSIN", "050800", "180600").await;
    assert_eq!(list_codes(&shipper.track(CONTAINER_NO).await), json!(["DEPA", "ARRI"]));
    assert_eq!(list_codes(&shipper.track("HLCUSHA1").await), json!(["DEPA", "DISC", "GTIN", "ARRI"]));
    assert!(shipper.list_alert_kinds().await.is_empty());
}

#[tokio::test]
async fn bill_of_lading_gives_all_its_containers_and_the_list_puts_the_urgent_first() {
    let app = TestApp::start().await;
    let (line, shipper) = start_voyage(&app).await;
    let earlier =
        build_status("VD", "CNSHA", "010800", "160600", "011000").replace(CONTAINER_NO, "GYOU4047990");
    line.send(build_iftsta(&[earlier])).await.expect_ok();
    shipper.subscribe("hlcu sha-1", json!({})).await;
    let watched = shipper.get("/track/subscriptions").await.expect_items();
    assert_eq!(pluck_field(&watched, "containerNo"), json!(["GYOU4047990", CONTAINER_NO]));
}

#[tokio::test]
async fn line_that_is_not_connected_says_so() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    for (reference, status) in [(CONTAINER_NO, "not_connected"), ("ABCU1234560", "carrier_unknown")] {
        let tracking = shipper.track(reference).await;
        assert_eq!((&tracking["feedStatus"], &tracking["events"]), (&json!(status), &json!([])));
    }
    shipper.get("/track/ABCU1234561").await.expect_invalid("containerNo", "container_check_digit_wrong");
}

#[tokio::test]
async fn new_link_is_asked_at_once() {
    let app = TestApp::start().await;
    let admin = app.create_admin(&app.generate_phone()).await;
    admin.track(CONTAINER_NO).await;
    admin
        .create_link("HLCU", "dcsa", json!({ "settings": { "url": "https://carrier.invalid/" } }))
        .await
        .expect_ok();
    assert_eq!(admin.track(CONTAINER_NO).await["feedStatus"], "not_found");
}

#[tokio::test]
async fn later_eta_warns_the_poster_once_the_pickup_date_is_at_risk() {
    let app = TestApp::start().await;
    let (line, _) = start_voyage(&app).await;
    let poster = app.create_org("shipper").await;
    poster.post_load(json!({ "pickupDate": "2026-06-20", "shipmentReference": "csqu 305438-3" })).await;
    for (time, eta, expected) in [("020800", "190600", 0), ("030800", "220600", 1)] {
        send_status(&line, "20", "CNSHA", time, eta).await;
        assert_eq!(poster.list_alert_kinds().await, ["pickup_at_risk"][..expected]);
    }
}

#[tokio::test]
async fn yard_and_road_events_show_only_to_those_who_took_part() {
    let app = TestApp::start().await;
    let (_, outsider) = start_voyage(&app).await;
    let (yard, deal) = (app.create_yard().await, app.create_deal().await);
    yard.add_container(0, json!({ "number": CONTAINER_NO })).await;
    deal.fleet.put(&deal.build_path("/documents"), json!({ "containerNo": CONTAINER_NO })).await.expect_ok();
    for (account, expected) in
        [(&outsider, json!([])), (&yard.operator, json!(["gate_in"])), (&deal.shipper, json!(["assigned"]))]
    {
        assert_eq!(
            pluck_field(account.track(CONTAINER_NO).await["landEvents"].as_array().unwrap(), "kind"),
            expected
        );
    }
}

#[tokio::test]
async fn trips_sea_leg_follows_the_feed() {
    let app = TestApp::start().await;
    let (line, deal) = (connect_line(&app, json!({})).await, app.create_deal().await);
    let legs = build_legs(&[("sea", "Jebel Ali", "Nhava Sheva"), ("road", "Nhava Sheva", "Pithampur")]);
    let deal = deal
        .book_again(
            90_000,
            json!({ "originCityId": find_city_id("Jebel Ali"), "mode": "multimodal", "legs": legs }),
        )
        .await;
    deal.fleet.put(&deal.build_path("/documents"), json!({ "containerNo": CONTAINER_NO })).await.expect_ok();
    for status in ["at_pickup", "loaded"] {
        deal.fleet
            .post(&deal.build_path("/events"), json!({ "status": status, "occurredAt": app.state.now() }))
            .await
            .expect_ok();
    }
    app.fakes.clock.advance(TimeDelta::days(10));

    send_status(&line, "VD", "AEJEA", "160800", "220600").await;
    let trip = deal.fetch_trip().await;
    assert_eq!(
        (&trip["status"], &trip["etaAt"].as_str().unwrap()[..10]),
        (&json!("in_transit"), "2026-06-22")
    );
    send_status(&line, "UV", "INNSA", "221800", "220600").await;
    assert_eq!(deal.fetch_trip().await["currentLegSeq"], 2);
}

#[tokio::test]
async fn new_eta_is_queued_for_the_webhooks_of_the_subscribers_org() {
    let app = TestApp::start().await;
    let (line, shipper) = start_voyage(&app).await;
    let webhook =
        shipper.post("/webhooks", json!({ "url": "https://erp.haulyard.test/events" })).await.expect_ok();
    send_status(&line, "20", "CNSHA", "020800", "200600").await;
    let deliveries = shipper.get(&format!("/webhooks/{}/deliveries", webhook.get_id())).await.expect_items();
    assert_eq!(pluck_field(&deliveries, "eventType"), json!(["track.eta"]));
}
