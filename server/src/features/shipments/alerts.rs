use serde_json::json;

use super::ingestion::StoredShipment;
use crate::domain::account::SHIPPER_ROLES;
use crate::domain::calendar::to_india_date;
use crate::domain::carrier::shipment::{Landing, find_latest};
use crate::features::notifications::Alert;
use crate::http::prelude::*;
use crate::providers::sms::SmsTemplate;

const FREE_DAY_NOTICE_DAYS: i32 = 2;

const ETA_SMS: SmsTemplate = SmsTemplate {
    name: "container_eta",
    english: "Haulyard: container {#var#} is now expected on {#var#}.",
    hindi: "Haulyard: कंटेनर {#var#} अब {#var#} को पहुँचने की उम्मीद है।",
};
const FREE_DAY_SMS: SmsTemplate = SmsTemplate {
    name: "last_free_day",
    english: "Haulyard: the last free day for container {#var#} is {#var#}.",
    hindi: "Haulyard: कंटेनर {#var#} का आख़िरी फ़्री दिन {#var#} है।",
};

fn format_sms_date(date: NaiveDate) -> String {
    date.format("%d-%m-%Y").to_string()
}

/// Sends each subscriber one alert for what changed: the new ETA, or else the furthest new step at the port.
pub async fn announce_changes(
    tx: &mut Tx,
    previous: &StoredShipment,
    current: &StoredShipment,
) -> sqlx::Result<()> {
    let user_ids =
        sqlx::query_scalar!("SELECT user_id FROM track_subscriptions WHERE shipment_id = $1", current.id)
            .fetch_all(&mut **tx)
            .await?;
    let (before, after) = (Landing::from_events(&previous.events), Landing::from_events(&current.events));
    let has_arrived = |landing: &Landing| landing.arrival.is_some_and(|event| event.is_actual());
    let number = &current.container_no;
    let params =
        json!({ "containerNo": number, "port": after.port, "eta": current.eta, "previousEta": previous.eta });
    tx.publish(&user_ids, "track.updated", json!({ "containerNo": number }));

    let new_eta = current.eta.filter(|_| current.eta != previous.eta && !has_arrived(&after));
    let alert = if let Some(eta) = new_eta {
        tx.publish(&user_ids, "track.eta", &params);
        let org_ids = list_org_ids(tx, &user_ids).await?;
        tx.publish_to_webhooks(&org_ids, "track.eta", &params);
        let (date, previous_date) = (to_india_date(eta), previous.eta.map(to_india_date));
        if previous_date.is_none_or(|previous_date| previous_date < date) {
            warn_load_posters(tx, current, date).await?;
        }
        let alert = Alert::new("container_eta_changed", "shipment", number, params);
        if previous_date == Some(date) {
            alert
        } else {
            alert.with_urgent_message(&ETA_SMS, &[number, &format_sms_date(date)])
        }
    } else if after.gate_out.is_some() && before.gate_out.is_none() {
        Alert::new("container_gated_out", "shipment", number, params)
    } else if after.discharge.is_some() && before.discharge.is_none() {
        Alert::new("container_discharged", "shipment", number, params)
    } else if has_arrived(&after) && !has_arrived(&before) {
        Alert::new("container_arrived", "shipment", number, params)
    } else {
        return Ok(());
    };
    alert.send_to_users(tx, &user_ids).await
}

/// The orgs of these users and API keys.
async fn list_org_ids(tx: &mut Tx, user_ids: &[Uuid]) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT org_id AS "org_id!" FROM users WHERE id = ANY($1) AND org_id IS NOT NULL AND deletion_requested_at IS NULL
           UNION SELECT org_id FROM api_keys WHERE id = ANY($1)"#,
        user_ids,
    )
    .fetch_all(&mut **tx)
    .await
}

/// Warns whoever posted a load for this shipment whose pickup date is now before the ship's arrival.
async fn warn_load_posters(
    tx: &mut Tx,
    shipment: &StoredShipment,
    arrival_date: NaiveDate,
) -> sqlx::Result<()> {
    let documents = [
        find_latest(&shipment.events, |event| &event.bill_of_lading),
        find_latest(&shipment.events, |event| &event.booking_reference),
    ];
    let references: Vec<String> =
        documents.into_iter().flatten().chain([shipment.container_no.as_str()]).map(str::to_owned).collect();
    // The containers of one bill of lading move together, so a load is warned once for each date.
    let loads = sqlx::query!(
        "WITH at_risk AS (
             SELECT id, reference, poster_org_id, pickup_date FROM loads
             WHERE id IN (
                 SELECT id FROM loads WHERE shipment_reference IS NOT NULL AND compact_reference(shipment_reference) = ANY($1)
                 UNION SELECT load_id FROM trips WHERE container_no = $2 AND status < 'loaded'
             ) AND pickup_date < $3 AND NOT legs @> '[{\"mode\": \"sea\"}]' AND movement <> 'export'
               AND (status IN ('open', 'matched') OR EXISTS(SELECT FROM trips WHERE load_id = loads.id AND status < 'loaded'))
         ), warned AS (
             INSERT INTO pickup_warnings (load_id, arrival_date) SELECT id, $3 FROM at_risk ON CONFLICT DO NOTHING RETURNING load_id
         )
         SELECT id, reference, poster_org_id, pickup_date FROM at_risk JOIN warned ON load_id = id",
        &references,
        shipment.container_no,
        arrival_date,
    )
    .fetch_all(&mut **tx)
    .await?;
    for load in loads {
        let params =
            json!({ "reference": load.reference, "pickupDate": load.pickup_date, "eta": arrival_date });
        Alert::new("pickup_at_risk", "load", load.id, params)
            .send_to_org(tx, load.poster_org_id, SHIPPER_ROLES)
            .await?;
    }
    Ok(())
}

/// Warns 48 hours before the last free day begins, and again if that day moves.
pub async fn warn_of_last_free_days(state: AppState) -> ApiResult<()> {
    let mut tx = state.begin().await?;
    let subscriptions = sqlx::query!(
        r#"UPDATE track_subscriptions SET warned_date = landing_date + free_days - 1
           FROM shipments
           WHERE shipments.id = shipment_id AND ended_at IS NULL AND warned_date IS DISTINCT FROM landing_date + free_days - 1
             AND landing_date + free_days - 1 BETWEEN $1 AND $1::date + $2::integer
           RETURNING user_id, container_no, warned_date AS "last_free_day!""#,
        tx.today(),
        FREE_DAY_NOTICE_DAYS,
    )
    .fetch_all(&mut *tx)
    .await?;
    for row in subscriptions {
        let params = json!({ "containerNo": row.container_no, "date": row.last_free_day });
        Alert::new("last_free_day_near", "shipment", &row.container_no, params)
            .with_urgent_message(&FREE_DAY_SMS, &[&row.container_no, &format_sms_date(row.last_free_day)])
            .send_to_users(&mut tx, &[row.user_id])
            .await?;
    }
    Ok(tx.commit().await?)
}
