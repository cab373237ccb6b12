use super::Access::*;
use super::{Case, Walk};
use crate::support::*;

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let deal = app.create_deal().await;
    deal.drive_to("in_transit").await;
    let sharing = deal.shipper.post_action(&deal.build_path("/share-link")).await.expect_ok();
    let token = sharing["link"]["url"].as_str().unwrap().rsplit('/').next().unwrap();
    let on_trip = |route, access| Case::new(route, access).with_id(&deal.trip_id);
    walk.secrets.push(token.to_owned());
    walk.cases.extend([
        on_trip("GET /trips/{id}/positions", PrivateOrAdmin),
        on_trip("POST /trips/{id}/positions", Private).with_body(json!({ "positions": [] })),
        on_trip("PUT /trips/{id}/location-permission", Private).with_body(json!({ "isRefused": true })),
        on_trip("GET /trips/{id}/share-link", Private),
        on_trip("POST /trips/{id}/share-link", Private),
        on_trip("DELETE /trips/{id}/share-link", Private),
        Case::new("GET /share/{token}", Public).with_id(token),
    ]);
}
