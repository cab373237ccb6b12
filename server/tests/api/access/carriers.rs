use super::Access::*;
use super::{Case, Walk};
use crate::support::*;

const ADMINS: &[&str] = &["admin"];

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let line = app.create_admin(&app.generate_phone()).await.connect_edi_line("MSCU", json!({})).await;
    let inbound_id = line.send("Private message").await.expect_ok().get_id();
    let yard = app.create_yard().await;
    yard.add_container(1, json!({})).await;
    let report_id = yard.operator.get(&yard.build_path("/gate-reports")).await.expect_items()[0].get_id();
    let subscription_id = yard.operator.subscribe("CSQU3054383", json!({})).await.get_id();
    let on_link = |route| Case::new(route, Roles(ADMINS)).with_id(&line.link_id);
    walk.secrets.extend([subscription_id.clone(), line.link_id.clone()]);
    walk.cases.extend([
        Case::new("GET /carriers", SignedIn),
        Case::new("GET /track/{containerNo}", SignedIn).with_id("CSQU3054383"),
        Case::new("GET /track/subscriptions", SignedIn),
        Case::new("POST /track/subscriptions", SignedIn),
        Case::new("DELETE /track/subscriptions/{id}", Private).with_id(&subscription_id),
        Case::new("POST /edi/{id}", OwnSecret).with_id(&line.link_id),
        Case::new("GET /admin/carrier-links", Roles(ADMINS)),
        Case::new("POST /admin/carrier-links", Roles(ADMINS)),
        on_link("GET /admin/carrier-links/{id}"),
        on_link("PUT /admin/carrier-links/{id}"),
        on_link("POST /admin/carrier-links/{id}/inbound-secret"),
        on_link("POST /admin/carrier-links/{id}/test"),
        on_link("GET /admin/carrier-links/{id}/messages"),
        on_link("POST /admin/carrier-links/{id}/messages"),
        Case::new("POST /admin/carrier-messages/{id}/replay", Roles(ADMINS)).with_id(&inbound_id),
        Case::new("GET /carrier-messages/{id}/file", PrivateOrAdmin).with_id(&inbound_id),
        Case::new("GET /carrier-messages/{id}/file", PrivateOrAdmin).with_id(&report_id),
        Case::new("GET /yards/{id}/gate-reports", Private).with_id(&yard.id),
        Case::new("GET /yards/{id}/line-orders", Private).with_id(&yard.id),
    ]);
}
