//! Seeded random sequences of bookings, payments, failures, disputes and cancellations.

use haulyard_dev::fakes::payments::FakeOutcome;
use rand::prelude::*;

use crate::support::*;

const STEP_COUNT: usize = 120;
const OUTCOMES: [FakeOutcome; 5] = [
    FakeOutcome::Captured,
    FakeOutcome::Captured,
    FakeOutcome::Failed,
    FakeOutcome::Pending,
    FakeOutcome::Timeout,
];

fn read_amount(record: &Value, field: &str) -> i64 {
    record[field].as_i64().unwrap()
}

async fn list_payments(deal: &Deal) -> Vec<Value> {
    deal.shipper.get(&format!("/payments?limit=100&tripId={}", deal.trip_id)).await.expect_items()
}

/// Takes a step that suits the trip's state. The server may refuse it, but only as a conflict.
async fn take_random_step(app: &TestApp, deal: &Deal, random: &mut StdRng) {
    app.fakes.payments.set_outcome(*OUTCOMES.choose(random).unwrap());
    let part = json!({ "amount": random.random_bool(0.5).then(|| random.random_range(1..2_000_000)) });
    let trip = deal.fleet.get(&deal.build_path("")).await.expect_ok();
    let response = match (
        random.random_range(0..10),
        trip["status"].as_str().unwrap(),
        trip["invoiceStatus"].as_str(),
    ) {
        (0..2, ..) => return settle_open_payments(app, deal, random).await,
        (2..4, _, None | Some("disputed")) => deal.shipper.post(&deal.build_path("/payments"), part).await,
        (_, "cancelled" | "closed", _) => deal.fleet.post(&deal.build_path("/refunds"), part).await,
        (4, "assigned", _) => deal.fleet.post(&deal.build_path("/cancel"), json!({ "reason": "A" })).await,
        (_, "assigned", _) => {
            deal.drive_to("delivered").await;
            deal.shipper.post_action(&deal.build_path("/loading-confirmation")).await
        }
        (_, _, None | Some("disputed")) => {
            deal.submit_invoice(json!({ "freight": random.random_range(1_000_000..5_000_000) })).await;
            return;
        }
        (2..5, _, Some("submitted")) => {
            deal.shipper
                .act_on_invoice(&deal.fetch_invoice().await, "dispute", json!({ "reason": "A" }))
                .await
        }
        (_, _, Some("submitted")) => {
            let approval = json!({ "tdsPercent": ([0, 1, 2, 20].choose(random)) });
            deal.shipper.act_on_invoice(&deal.fetch_invoice().await, "approve", approval).await
        }
        _ => deal.shipper.act_on_invoice(&deal.fetch_invoice().await, "payments", part).await,
    };
    assert!(response.status.is_success() || response.status == 409, "{response:?}");
}

async fn settle_open_payments(app: &TestApp, deal: &Deal, random: &mut StdRng) {
    app.advance_clock(TimeDelta::minutes(1)).await;
    for payment in list_payments(deal).await {
        if payment["status"] == "created" && !payment["instructions"].is_null() {
            let is_refund = payment["kind"] == "refund";
            let (payer, payee) =
                if is_refund { (&deal.fleet, &deal.shipper) } else { (&deal.shipper, &deal.fleet) };
            let reference = json!({ "bankReference": format!("{:020}", random.next_u64()) });
            payer.act_on_payment(&payment, "reference", reference).await.expect_ok();
            payee
                .act_on_payment(&payment, ["confirm", "reject"].choose(random).unwrap(), json!({}))
                .await
                .expect_ok();
        }
    }
}

/// Checks the trip's account against its own payments, and returns what the shipper owes on it.
async fn check_trip(deal: &Deal) -> i64 {
    let payments = list_payments(deal).await;
    let sum_settled = |kind: &str| -> i64 {
        let settled = payments
            .iter()
            .filter(|payment| payment["status"] == "captured" || payment["status"] == "refunded");
        settled.filter(|payment| payment["kind"] == kind).map(|payment| read_amount(payment, "amount")).sum()
    };
    let [advance, balance, refund] = ["advance", "balance", "refund"].map(sum_settled);
    let trip = deal.fetch_trip().await;
    assert_eq!(trip["account"]["paidAmount"], advance + balance - refund);
    assert!(advance <= read_amount(&trip["account"], "advanceAmount") && refund <= advance);
    if trip["invoiceStatus"] == "approved" || trip["invoiceStatus"] == "paid" {
        let invoice = deal.fetch_invoice().await;
        let owed = read_amount(&invoice, "total") + read_amount(&invoice, "gstAmount")
            - read_amount(&invoice, "tdsAmount");
        // Only an advance, paid before the total was known, may exceed it.
        assert!(balance <= (owed - advance).max(0) && refund <= (advance - owed).max(0));
        assert_eq!(invoice["status"] == "paid", advance + balance >= owed);
        assert_eq!(trip["account"]["dueAmount"], owed - advance - balance + refund);
    }
    read_amount(&trip["account"], "dueAmount")
}

async fn run_sequence(seed: u64) {
    let (app, mut random) = (TestApp::start().await, StdRng::seed_from_u64(seed));
    let first = app.create_deal().await;
    first
        .fleet
        .put("/billing-profile", json!({ "gstTreatment": "forward_charge", "gstPercent": 5 }))
        .await
        .expect_ok();
    let mut trips = vec![(first.clone(), 0)];
    for step in 1..STEP_COUNT {
        if step % 12 == 0 {
            let terms = json!({ "advancePercent": ([0, 70, 100].choose(&mut random)) });
            trips.push((first.book_again(40_000, terms).await, 0));
        }
        let index = random.random_range(trips.len().saturating_sub(3)..trips.len());
        take_random_step(&app, &trips[index].0, &mut random).await;
        // A sweep may settle payments on any trip, so all are checked.
        for (deal, due) in &mut trips {
            *due = check_trip(deal).await;
        }
        let owed: i64 = trips.iter().map(|(_, due)| due.max(&0)).sum();
        let refundable: i64 = trips.iter().map(|(_, due)| -due.min(&0)).sum();
        let (shipper, fleet) = (first.shipper.fetch_wallet().await, first.fleet.fetch_wallet().await);
        assert_eq!(
            [&shipper["payableAmount"], &fleet["receivableAmount"]],
            [owed; 2],
            "seed {seed}, step {step}"
        );
        assert_eq!(
            [&shipper["receivableAmount"], &fleet["payableAmount"]],
            [refundable; 2],
            "seed {seed}, step {step}"
        );
    }
}

#[tokio::test]
async fn wallets_always_agree_and_no_invoice_is_overpaid() {
    futures_util::future::join_all([6346, 996_511].map(run_sequence)).await;
}
