//! Earlier months of business: settled trips, overdue balances, a dispute and a transfer to confirm.

use chrono::TimeDelta;
use serde_json::json;

use super::cast::{Cast, Fleet};
use super::set_hours_ago;
use crate::fakes::payments::FakeOutcome;
use crate::platform::Platform;
use crate::scenario::{Account, Deal, find_city_id, to_paise};

pub async fn seed_money(platform: &Platform, cast: &Cast) {
    for (owner, address, city) in [
        (&cast.sahyadri.owner, "Office 14, Transport Nagar", "Panvel"),
        (&cast.malwa, "Plot 88, Industrial Estate", "Thane"),
    ] {
        let profile =
            json!({ "gstTreatment": "reverse_charge", "address": address, "cityId": find_city_id(city) });
        owner.put("/billing-profile", profile).await.expect_ok();
    }

    for (days_ago, rupees) in [(128, 52_000), (97, 74_000), (66, 61_000), (35, 88_000)] {
        let deal = deliver_trip(platform, &cast.malwa, &cast.sahyadri, days_ago, rupees).await;
        deal.pay_invoice(&deal.approve_with_tds(json!({}), 2).await).await.expect_ok();
    }
    deliver_trip(platform, &cast.godavari, &cast.sahyadri, 41, 57_000)
        .await
        .approve_with_tds(json!({}), 2)
        .await;
    deliver_trip(platform, &cast.malwa, &cast.konkan, 16, 59_500).await.approve_invoice(json!({})).await;

    let deal = deliver_trip(platform, &cast.godavari, &cast.sahyadri, 10, 56_000).await;
    let invoice = deal.submit_invoice(json!({ "haltingDays": 2, "haltingRate": to_paise(1_500) })).await;
    let evidence_url = deal.shipper.upload_document().await;
    let dispute = json!({ "reason": "Our gate register shows one day of halting, not two.", "evidenceUrls": [evidence_url] });
    deal.shipper.act_on_invoice(&invoice, "dispute", dispute).await.expect_ok();

    let deal = deliver_trip(platform, &cast.deccan, &cast.sahyadri, 9, 54_000).await;
    let invoice = deal.approve_with_tds(json!({}), 1).await;
    platform.fakes.payments.set_outcome(FakeOutcome::Pending);
    let payment = deal.pay_invoice(&invoice).await.expect_ok();
    platform.fakes.payments.set_outcome(FakeOutcome::Captured);
    let reference = json!({ "bankReference": "TESTN52026010412" });
    deal.shipper.act_on_payment(&payment, "reference", reference).await.expect_ok();
}

async fn deliver_trip(
    platform: &Platform,
    shipper: &Account,
    fleet: &Fleet,
    days_ago: i64,
    rupees: i64,
) -> Deal {
    set_hours_ago(platform, days_ago * 24);
    let load = shipper
        .post_load(json!({ "targetPrice": to_paise(rupees), "pickupDate": platform.state.today() }))
        .await;
    let deal = Deal::from_bid(shipper, &fleet.owner, &fleet.trucks[0], &load, rupees).await;
    deal.drive_to("in_transit").await;
    deal.pay_advance().await.expect_ok();
    platform.fakes.clock.advance(TimeDelta::hours(20));
    deal.drive_to("delivered").await;
    deal
}
