//! A CODECO for every gate move. It goes to the line if its link lists the yard, and can always be downloaded.

use anyhow::{Context, ensure};
use reqwest::Method;
use reqwest::header::CONTENT_TYPE;

use super::messages::{CarrierMessage, MessageStatus, fetch_messages};
use crate::domain::carrier::catalogue::find_carrier;
use crate::domain::carrier::codeco::GateReport;
use crate::domain::carrier::equipment::Equipment;
use crate::domain::carrier::ports::find_city_locode;
use crate::features::carrier_links::{
    Link, LinkKind, fetch_link, find_enabled_link, record_link_failure, record_link_success,
};
use crate::features::yards::check_own_yard;
use crate::http::prelude::*;
use crate::http::roles::YardStaff;
use crate::jobs::Job;

/// Call it in the transaction that opened or closed the visit `container_id`.
pub async fn report_gate_move(
    tx: &mut Tx,
    container_id: Uuid,
    plate: Option<&str>,
    seal_no: Option<&str>,
) -> ApiResult<()> {
    let visit = sqlx::query!(
        r#"SELECT yard_id, yards.name AS yard_name, city_id, number, size, containers.container_type, containers.shipping_line,
                  is_laden, bill_of_lading, gate_out_at IS NULL AS "is_gate_in!", nextval('edi_control_numbers') AS "control_number!",
                  trip.weight_t AS "weight_t?", trip.is_high_cube AS "is_high_cube?"
           FROM containers JOIN yards ON yards.id = yard_id
           LEFT JOIN LATERAL (
               SELECT weight_t, is_high_cube FROM appointments JOIN trips ON trips.id = trip_id
               WHERE appointments.yard_id = containers.yard_id AND appointments.container_no = number AND trips.status < 'closed'
               ORDER BY appointments.id DESC LIMIT 1
           ) trip ON true
           WHERE containers.id = $1"#,
        container_id,
    )
    .fetch_one(&mut **tx)
    .await?;
    let carrier_code =
        find_carrier(&visit.shipping_line).map_or(visit.shipping_line.as_str(), |carrier| &carrier.id);
    let link = find_enabled_link(tx, carrier_code, LinkKind::Edi).await?;
    let linked_yard =
        link.as_ref().and_then(|link| link.settings.yards.iter().find(|yard| yard.yard_id == visit.yard_id));
    let link_id =
        link.as_ref().filter(|link| linked_yard.is_some() && link.settings.url.is_some()).map(|link| link.id);
    let equipment = Equipment {
        container_size: visit.size,
        container_type: visit.container_type,
        is_high_cube: visit.is_high_cube.unwrap_or_default(),
    };
    let report = GateReport {
        control_number: visit.control_number,
        yard_code: linked_yard.map_or("HAULYARD", |yard| &yard.code),
        yard_name: &visit.yard_name,
        yard_locode: find_city_locode(visit.city_id),
        carrier_code,
        is_gate_in: visit.is_gate_in,
        container_no: &visit.number,
        size_type: &equipment.to_size_type(),
        is_laden: visit.is_laden,
        reference: visit.bill_of_lading.as_deref(),
        gross_weight_kg: visit
            .weight_t
            .filter(|_| visit.is_laden)
            .map(|tonnes| (tonnes * 1000.0).round() as i64),
        seal_no,
        plate,
        occurred_at: tx.now,
    };
    let message_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO carrier_messages (id, link_id, yard_id, container_id, is_gate_in, content, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)",
        message_id,
        link_id,
        visit.yard_id,
        container_id,
        visit.is_gate_in,
        report.write_interchange().into_bytes(),
        tx.now,
    )
    .execute(&mut **tx)
    .await?;
    if link_id.is_some() {
        tx.enqueue(DeliverGateReport { message_id }).await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct DeliverGateReport {
    pub message_id: Uuid,
}

impl Job for DeliverGateReport {
    const KIND: &'static str = "deliver_gate_report";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let message = sqlx::query!(
            r#"SELECT link_id AS "link_id!", content FROM carrier_messages WHERE id = $1 AND status <> 'done' AND link_id IS NOT NULL"#,
            self.message_id
        )
        .fetch_optional(&state.pool)
        .await?;
        let Some(message) = message else { return Ok(()) };
        let link = fetch_link(&mut *state.pool.acquire().await?, message.link_id).await?;
        let result = post_report(state, &link, message.content).await;
        let cause = result.as_ref().err().map(|error| format!("{error:#}"));
        let status = if result.is_ok() { MessageStatus::Done } else { MessageStatus::Failed };
        sqlx::query!(
            "UPDATE carrier_messages SET status = $2, errors = $3 WHERE id = $1",
            self.message_id,
            status as _,
            cause.as_slice()
        )
        .execute(&state.pool)
        .await?;
        match cause {
            Some(cause) => record_link_failure(state, link.id, &cause, TimeDelta::zero()).await?,
            None => record_link_success(state, link.id).await?,
        }
        result
    }
}

async fn post_report(state: &AppState, link: &Link, content: Vec<u8>) -> anyhow::Result<()> {
    let url =
        link.settings.url.as_ref().filter(|_| link.is_enabled).context("the link is off or has no URL")?;
    let mut request = state
        .providers
        .outbound
        .build_request(Method::POST, url)?
        .header(CONTENT_TYPE, "application/edifact");
    for (name, value) in link.open_secrets(state)?.headers {
        request = request.header(name, value);
    }
    let response = request.body(content).send().await.map_err(reqwest::Error::without_url)?;
    ensure!(response.status().is_success(), "the carrier answered {}", response.status());
    Ok(())
}

/// The yard's CODECOs, newest first.
#[utoipa::path(get, path = "/yards/{id}/gate-reports", params(PageQuery), responses((status = OK, body = Page<CarrierMessage>)))]
pub async fn list_gate_reports(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<CarrierMessage>>> {
    let mut connection = state.pool.acquire().await?;
    check_own_yard(&mut connection, staff.org_id, id).await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM carrier_messages WHERE yard_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
        id,
        page.get_upper_bound(),
        page.get_fetch_count(),
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(page.build_page(fetch_messages(&mut connection, &ids).await?, |message| message.id)))
}
