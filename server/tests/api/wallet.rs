use crate::support::*;

async fn create_unpaid_invoice(app: &TestApp) -> (Deal, Value) {
    let deal = app.create_delivered_deal().await;
    let invoice = deal.approve_invoice(json!({})).await;
    (deal, invoice)
}

async fn count_reminders(account: &Account) -> usize {
    account.list_alert_kinds().await.iter().filter(|kind| *kind == "payment_reminder").count()
}

async fn fetch_statement(account: &Account, from: &str) -> Vec<String> {
    let statement = account.get(&format!("/wallet/statement?from={from}&to=2026-06-30")).await.expect_ok();
    statement.as_str().unwrap().lines().skip(1).map(str::to_owned).collect()
}

#[tokio::test]
async fn dues_are_grouped_by_age_and_payments_by_month() {
    let app = TestApp::start().await;
    let (deal, invoice) = create_unpaid_invoice(&app).await;
    deal.shipper.act_on_invoice(&invoice, "payments", json!({ "amount": 1_000_000 })).await.expect_ok();
    app.fakes.clock.advance(TimeDelta::days(20));
    let insights = deal.fleet.get("/wallet/insights").await.expect_ok();
    let pluck = |list: &str, field| pluck_field(insights[list].as_array().unwrap(), field);
    assert_eq!(pluck("ages", "receivableAmount"), json!([0, 3_000_000, 0, 0]));
    assert_eq!(pluck("counterparties", "receivableAmount"), json!([3_000_000]));
    assert_eq!(pluck("months", "receivedAmount"), json!([0, 0, 0, 0, 1_000_000, 0]));
}

#[tokio::test]
async fn brokers_wallet_shows_the_commission_of_a_closed_trip() {
    let app = TestApp::start().await;
    let broker = app.create_org("agent_broker").await;
    let brokerage = json!({ "clientId": broker.add_client("Kutch Ceramics").await, "percent": 2 });
    let deal = Deal { shipper: broker, ..app.create_deal().await }
        .book_again(40_000, json!({ "brokerage": brokerage }))
        .await;
    deal.close_trip().await;
    assert_eq!(deal.shipper.fetch_wallet().await["commissionAmount"], to_paise(800));
}

#[tokio::test]
async fn overdue_payer_is_reminded_once_a_week() {
    let app = TestApp::start().await;
    let (deal, _) = create_unpaid_invoice(&app).await;
    for (days, expected) in [(6, 0), (1, 1), (1, 1), (6, 2)] {
        app.advance_clock(TimeDelta::days(days)).await;
        assert_eq!(count_reminders(&deal.shipper).await, expected);
    }
}

#[tokio::test]
async fn only_the_payee_sends_a_reminder_and_once_a_day() {
    let app = TestApp::start().await;
    let (deal, _) = create_unpaid_invoice(&app).await;
    let path = deal.build_path("/payment-reminders");
    deal.shipper.post_action(&path).await.expect_error(409, "nothing_payable");
    deal.fleet.post_action(&path).await.expect_ok();
    deal.fleet.post_action(&path).await.expect_error(409, "reminder_already_sent");
    assert_eq!(count_reminders(&deal.shipper).await, 1);
}

#[tokio::test]
async fn statement_keeps_a_formula_like_name_as_text() {
    let app = TestApp::start().await;
    let org = json!({ "type": "shipper", "name": "=SUM(A1)", "taxId": "27AAPFU0939F1ZV" });
    let shipper = app.create_user().await.set_up_org(org).await;
    let deal = Deal { shipper, ..app.create_deal().await }.book_again(44_500, json!({})).await;
    deal.drive_to("delivered").await;
    deal.approve_with_tds(json!({}), 2).await;
    let expected = "2026-06-15,invoice,T-20002,2627/000001,'=SUM(A1),27AAPFU0939F1ZV,,44500.00,reverse charge,,\
                    1112.50,1112.50,890.00,43610.00,43610.00";
    assert_eq!(fetch_statement(&deal.fleet, "2026-06-01").await[1], expected);
}

#[tokio::test]
async fn statement_opens_with_the_balance_of_earlier_entries() {
    let app = TestApp::start().await;
    let (deal, invoice) = create_unpaid_invoice(&app).await;
    app.fakes.clock.advance(TimeDelta::days(2));
    deal.pay_invoice(&invoice).await.expect_ok();
    let rows = fetch_statement(&deal.shipper, "2026-06-16").await;
    let balances: Vec<_> = rows.iter().map(|row| row.rsplit(',').next().unwrap()).collect();
    assert_eq!(balances, ["-40000.00", "0.00"]);
}
