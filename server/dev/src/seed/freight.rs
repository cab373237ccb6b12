//! The week's loads, and a trip at each stage from booked to paid.

use chrono::{Days, TimeDelta};
use haulyard_server::domain::container::compute_check_digit;
use serde_json::{Value, json};

use super::cast::{Cast, Fleet};
use super::set_hours_ago;
use crate::client::JsonExt;
use crate::platform::Platform;
use crate::scenario::{Account, Deal, find_city_id, to_paise};
use crate::traffic::report_progress;

/// Origin, destination, cargo, and the price in rupees.
type Lane = (&'static str, &'static str, &'static str, i64);

const PITHAMPUR: Lane = ("Nhava Sheva", "Pithampur", "Plastic granules", 58_000);
const AURANGABAD: Lane = ("Nhava Sheva", "Aurangabad", "Polymer resin", 40_000);
const CHAKAN: Lane = ("Nhava Sheva", "Chakan", "Frozen pulp", 24_500);
const VAPI: Lane = ("Nhava Sheva", "Vapi", "Waste paper", 31_000);
const INDORE: Lane = ("Mundra Port", "Indore", "PVC resin", 67_000);
const NAGPUR: Lane = ("Nagpur", "Nhava Sheva", "Steel coils", 72_000);
const NASHIK: Lane = ("Nashik", "Nhava Sheva", "Table grapes", 29_000);

pub async fn seed_freight(platform: &Platform, cast: &Cast) {
    seed_finished_trips(platform, cast).await;
    seed_active_trips(platform, cast).await;
    set_hours_ago(platform, 1);
    seed_marketplace(platform, cast).await;
}

async fn post_lane(shipper: &Account, (origin, destination, cargo, rupees): Lane, overrides: Value) -> Value {
    let load = json!({
        "originCityId": find_city_id(origin),
        "destinationCityId": find_city_id(destination),
        "cargoType": cargo,
        "targetPrice": to_paise(rupees),
        "haltingRate": to_paise(1_500),
        "pickupDate": shipper.platform.state.today(),
        "pickup": { "address": format!("Container freight station, {origin}"), "contactName": "Dispatch desk", "contactPhone": "9820000901" },
        "delivery": { "address": format!("Gate 2, Sector 3, {destination}"), "contactName": "Stores gate", "contactPhone": "9820000902" },
    });
    shipper.post_load(load.merge(overrides)).await
}

async fn book_lane(shipper: &Account, fleet: &Fleet, truck_index: usize, lane: Lane) -> Deal {
    let load = post_lane(shipper, lane, json!({})).await;
    let deal = Deal::from_bid(shipper, &fleet.owner, &fleet.trucks[truck_index], &load, lane.3).await;
    let prefix = format!("CSQU3{}", &load["reference"].as_str().expect("load has a reference")[2..]);
    let documents =
        json!({ "containerNo": format!("{prefix}{}", compute_check_digit(&prefix)), "sealNo": &prefix[4..] });
    fleet.owner.put(&deal.build_path("/documents"), documents).await.expect_ok();
    deal
}

/// Takes a trip on the road over about four hours, with the advance paid.
async fn start_trip(platform: &Platform, deal: &Deal) {
    for (status, minutes) in [("at_pickup", 70), ("loaded", 135), ("in_transit", 25)] {
        platform.fakes.clock.advance(TimeDelta::minutes(minutes));
        deal.drive_to(status).await;
    }
    deal.confirm_loading().await;
    deal.pay_advance().await.expect_ok();
}

async fn deliver_lane(platform: &Platform, shipper: &Account, fleet: &Fleet, lane: Lane) -> Deal {
    let deal = book_lane(shipper, fleet, 0, lane).await;
    start_trip(platform, &deal).await;
    platform.fakes.clock.advance(TimeDelta::hours(16));
    deal.drive_to("delivered").await;
    deal
}

async fn seed_finished_trips(platform: &Platform, cast: &Cast) {
    let paid = deliver_lane(platform, &cast.malwa, &cast.sahyadri, PITHAMPUR).await;
    paid.pay_invoice(&paid.approve_invoice(json!({ "unloadingFee": to_paise(800) })).await).await.expect_ok();

    deliver_lane(platform, &cast.deccan, &cast.sahyadri, CHAKAN)
        .await
        .approve_invoice(json!({ "haltingDays": 1 }))
        .await;
    deliver_lane(platform, &cast.malwa, &cast.konkan, INDORE).await.approve_invoice(json!({})).await;
    deliver_lane(platform, &cast.godavari, &cast.harbour, NAGPUR).await.approve_invoice(json!({})).await;

    let submitted = deliver_lane(platform, &cast.malwa, &cast.sahyadri, AURANGABAD).await;
    let receipt_url = cast.sahyadri.owner.upload_document().await;
    let expenses = json!([{ "kind": "Weighbridge", "amount": to_paise(500), "receiptUrl": receipt_url }]);
    submitted
        .submit_invoice(json!({ "haltingDays": 2, "loadingFee": to_paise(1_000), "expenses": expenses }))
        .await;

    set_hours_ago(platform, 42);
    deliver_lane(platform, &cast.deccan, &cast.sahyadri, NASHIK).await;
}

async fn seed_active_trips(platform: &Platform, cast: &Cast) {
    for (hours_ago, shipper, fleet, truck_index, lane) in [
        (13, &cast.godavari, &cast.sahyadri, 2, NAGPUR),
        (12, &cast.malwa, &cast.sahyadri, 1, PITHAMPUR),
        (9, &cast.malwa, &cast.konkan, 1, INDORE),
    ] {
        set_hours_ago(platform, hours_ago);
        start_trip(platform, &book_lane(shipper, fleet, truck_index, lane).await).await;
    }
    set_hours_ago(platform, 2);
    report_progress(&cast.sahyadri.trucks[2].driver).await;
    book_lane(&cast.malwa, &cast.sahyadri, 0, PITHAMPUR).await.drive_to("at_pickup").await;
}

async fn seed_marketplace(platform: &Platform, cast: &Cast) {
    let in_days = |days| platform.state.today() + Days::new(days);
    let listings = [
        (&cast.godavari, ("Visakhapatnam Port", "Raipur", "Ferro alloys", 46_000), 4, 20, 6),
        (&cast.konkan.owner, ("Chennai Port", "Hosur", "Auto parts", 33_500), 2, 40, 3),
        (&cast.harbour.owner, ("Mundra Port", "Ludhiana", "Metal scrap", 94_000), 5, 20, 5),
        (&cast.godavari, ("Pithampur", "Nhava Sheva", "Wire rods", 49_000), 1, 40, 1),
        (&cast.malwa, INDORE, 1, 40, 7),
        (&cast.daman, VAPI, 3, 40, 5),
    ];
    for (shipper, lane, count, size, days) in listings {
        let load = post_lane(
            shipper,
            lane,
            json!({ "count": count, "containerSize": size, "weightT": 21, "pickupDate": in_days(days) }),
        )
        .await;
        if lane == VAPI {
            cast.sahyadri.owner.place_bid(&load, &cast.sahyadri.trucks[5], 32_500).await;
        }
    }
    post_lane(
        &cast.deccan,
        CHAKAN,
        json!({ "containerType": "reefer", "weightT": 18, "broadcast": false, "pickupDate": in_days(4) }),
    )
    .await;

    let load = post_lane(&cast.malwa, PITHAMPUR, json!({ "count": 2, "pickupDate": in_days(1) })).await;
    for (fleet, truck_index, rupees) in
        [(&cast.narmada, 0, 60_000), (&cast.konkan, 0, 58_000), (&cast.sahyadri, 3, 56_500)]
    {
        fleet.owner.place_bid(&load, &fleet.trucks[truck_index], rupees).await;
    }
}
