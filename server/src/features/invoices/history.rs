//! Who sent, disputed, decided or approved an invoice, and at what total.

use crate::domain::invoice::InvoiceEventKind;
use crate::http::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceEvent {
    id: Uuid,
    kind: InvoiceEventKind,
    /// Null for an admin.
    org_name: Option<String>,
    note: Option<String>,
    evidence_urls: Vec<String>,
    total: i64,
    created_at: DateTime<Utc>,
}

pub struct NewInvoiceEvent<'a> {
    pub kind: InvoiceEventKind,
    pub org_id: Option<Uuid>,
    pub note: Option<&'a str>,
    pub evidence_urls: Vec<String>,
}

impl NewInvoiceEvent<'_> {
    pub fn new(kind: InvoiceEventKind, org_id: Option<Uuid>) -> Self {
        Self { kind, org_id, note: None, evidence_urls: Vec::new() }
    }

    pub async fn record(self, tx: &mut Tx, invoice_id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO invoice_events (id, invoice_id, kind, org_id, note, evidence_urls, total, created_at)
             SELECT $1, id, $3, $4, $5, $6, total, $7 FROM invoices WHERE id = $2",
            Uuid::now_v7(),
            invoice_id,
            self.kind as _,
            self.org_id,
            self.note,
            &self.evidence_urls,
            tx.now,
        )
        .execute(&mut **tx)
        .await?;
        Ok(())
    }
}

pub async fn list_invoice_events(
    connection: &mut PgConnection,
    invoice_id: Uuid,
) -> sqlx::Result<Vec<InvoiceEvent>> {
    sqlx::query_as!(
        InvoiceEvent,
        r#"SELECT invoice_events.id, kind, orgs.name AS "org_name?", note, evidence_urls, total, invoice_events.created_at
           FROM invoice_events LEFT JOIN orgs ON orgs.id = org_id WHERE invoice_id = $1 ORDER BY invoice_events.id"#,
        invoice_id,
    )
    .fetch_all(connection)
    .await
}
