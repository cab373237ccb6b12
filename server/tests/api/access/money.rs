use super::Access::*;
use super::{Case, OWNERS, TRADERS, Walk};
use crate::support::*;

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let deal = app.create_delivered_deal().await;
    let invoice = deal.submit_invoice(json!({})).await;
    let (invoice_id, dispute) = (invoice.get_id(), json!({ "reason": "Private reason" }));
    deal.shipper.act_on_invoice(&invoice, "dispute", dispute.clone()).await.expect_ok();
    let on_trip = |route, access| Case::new(route, access).with_id(&deal.trip_id);
    walk.secrets.extend([invoice_id.clone(), "Private reason".to_owned()]);
    walk.cases.extend([
        Case::new("GET /billing-profile", Roles(TRADERS)),
        Case::new("PUT /billing-profile", Roles(OWNERS)),
        Case::new("GET /admin/disputes", Roles(&["admin"])),
        Case::new("GET /wallet/insights", Roles(TRADERS)),
        Case::new("GET /wallet/statement", Roles(TRADERS)),
        Case::new("POST /transfers", Private).with_body(json!({ "invoiceIds": [invoice_id] })),
        Case::new("POST /invoices/{id}/dispute", Private).with_id(&invoice_id).with_body(dispute),
        Case::new("POST /invoices/{id}/decision", PrivateOrAdmin)
            .with_id(&invoice_id)
            .with_body(json!({ "note": "A" })),
        on_trip("GET /trips/{id}/halting-suggestion", PrivateOrAdmin),
        on_trip("GET /trips/{id}/invoice/pdf", PrivateOrAdmin),
        on_trip("GET /trips/{id}/papers/{paper}", PrivateOrAdmin).with_id("booking-confirmation"),
        on_trip("GET /trips/{id}/papers/{paper}", PrivateOrAdmin).with_id("pod"),
        on_trip("POST /trips/{id}/payment-reminders", Private),
        on_trip("POST /trips/{id}/refunds", Private),
    ]);
}
