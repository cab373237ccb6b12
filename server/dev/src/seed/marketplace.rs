//! Trailers on offer, a contract, a broker's clients, reviews, and enough bookings for a lane rate.

use chrono::Days;
use serde_json::json;

use super::cast::Cast;
use super::set_hours_ago;
use crate::client::JsonExt;
use crate::platform::Platform;
use crate::scenario::{Deal, build_legs, find_city_id, to_paise};

/// Earlier trips, between orgs other than the test shipper and fleet.
pub async fn seed_history(platform: &Platform, cast: &Cast) {
    let broker = &cast.harbour.owner;
    let client_id = broker.add_client("Rabari Transport").await;
    broker.add_client("Kutch Ceramics").await;
    let trips = [
        (&cast.deccan, &cast.konkan, 55_000, 5, "On time, and the driver kept us informed."),
        (&cast.godavari, &cast.narmada, 60_500, 4, "Good trailer. Reached half a day late."),
        (&cast.konkan.owner, &cast.narmada, 57_000, 5, "Careful with the cargo."),
        (&cast.deccan, &cast.harbour, 62_000, 4, "Found us a trailer at short notice."),
        (&cast.godavari, &cast.konkan, 54_000, 4, "Papers in order, no halting."),
    ];
    for (shipper, fleet, rupees, stars, text) in trips {
        let (truck, load) =
            (&fleet.trucks[0], shipper.post_load(json!({ "targetPrice": to_paise(rupees) })).await);
        let brokerage =
            (fleet.owner.phone == broker.phone).then(|| json!({ "clientId": client_id, "percent": 2.5 }));
        let bid =
            fleet.owner.send_bid(&load, truck, rupees, json!({ "brokerage": brokerage })).await.expect_ok();
        let trip_id = shipper.accept_bid(&bid).await.expect_ok()["trips"][0].get_id();
        let deal = Deal {
            shipper: shipper.clone(),
            fleet: fleet.owner.clone(),
            truck: truck.clone(),
            load_id: load.get_id(),
            trip_id,
        };
        deal.close_trip().await;
        shipper.send_review(&deal.trip_id, stars, text).await.expect_ok();
        fleet.owner.send_review(&deal.trip_id, 5, "Paid the balance the same day.").await.expect_ok();
    }
    cast.deccan
        .put(&format!("/profiles/{}/recommendation", cast.konkan.owner.get_org_id()), json!({}))
        .await
        .expect_ok();
    platform.run_jobs().await;
}

pub async fn seed_offers(platform: &Platform, cast: &Cast) {
    set_hours_ago(platform, 1);
    seed_reviews(cast).await;
    let in_days = |days| platform.state.today() + Days::new(days);
    let chakan = json!({ "destinationCityId": find_city_id("Chakan"), "ratePerContainer": to_paise(23_500) });
    cast.malwa.agree_contract(&cast.sahyadri.owner, chakan.clone()).await;
    cast.deccan.propose_contract(&cast.konkan.owner, chakan).await.expect_ok();

    let lanes = json!(["Nhava Sheva - Pithampur", "Nhava Sheva - Vapi"]);
    for (fleet, truck_index, city, overrides) in [
        (&cast.sahyadri, 3, "Panvel", json!({ "lanes": lanes, "askingRatePerKm": to_paise(95) })),
        (&cast.konkan, 0, "Taloja", json!({ "lanes": ["Nhava Sheva - Chakan"] })),
        (&cast.narmada, 0, "Bhiwandi", json!({ "askingRatePerKm": to_paise(105) })),
        (&cast.harbour, 0, "Mundra Port", json!({ "availableFrom": in_days(2) })),
    ] {
        fleet.owner.post_fleet(&fleet.trucks[truck_index], city, overrides).await.expect_ok();
    }

    let import = json!({ "movement": "import", "shippingLine": "Maersk", "pickupDate": in_days(2), "emptyReturnDate": in_days(9), "targetPrice": to_paise(57_500), "cargoType": "Machinery" });
    cast.godavari.post_load(import).await;
    let export = json!({
        "originCityId": find_city_id("Dewas"), "destinationCityId": find_city_id("Nhava Sheva"), "movement": "export",
        "shippingLine": "Maersk", "pickupDate": in_days(4), "targetPrice": to_paise(48_000), "cargoType": "Soya meal",
    });
    cast.deccan.post_load(export).await;
    let legs = build_legs(&[
        ("road", "Chakan", "Nhava Sheva"),
        ("rail", "Nhava Sheva", "Dadri ICD"),
        ("road", "Dadri ICD", "Meerut"),
    ]);
    let multimodal = json!({
        "originCityId": find_city_id("Chakan"), "destinationCityId": find_city_id("Meerut"), "mode": "multimodal", "legs": legs,
        "pickupDate": in_days(5), "targetPrice": to_paise(112_000), "cargoType": "Tractor parts",
    });
    cast.deccan.post_load(multimodal).await;
}

/// The test shipper and fleet review their oldest delivered trip.
async fn seed_reviews(cast: &Cast) {
    let trip_id = cast
        .malwa
        .get("/trips?phase=finished")
        .await
        .expect_items()
        .last()
        .expect("a trip is closed")
        .get_id();
    cast.malwa
        .send_review(&trip_id, 5, "Placed the trailer early and delivered a day ahead.")
        .await
        .expect_ok();
    cast.sahyadri
        .owner
        .send_review(&trip_id, 5, "Quick loading, and the advance came at once.")
        .await
        .expect_ok();
    cast.malwa
        .put(&format!("/profiles/{}/recommendation", cast.sahyadri.owner.get_org_id()), json!({}))
        .await
        .expect_ok();
}
