use crate::domain::account::TRADER_ROLES;
use crate::domain::city::City;
use crate::http::prelude::*;

/// A step at a gate, in a yard or on the road.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LandEvent {
    /// `yard` or `trip`.
    source: String,
    /// A yard's container event kind, or a trip's status.
    kind: String,
    /// The yard's name, or the trip's reference.
    place: String,
    city: City,
    occurred_at: DateTime<Utc>,
    trip_id: Option<Uuid>,
}

/// What the caller's org may see of the container on land, since the end of its shipment before `shipment_id`.
pub async fn list_land_events(
    connection: &mut PgConnection,
    principal: &Principal,
    container_no: &str,
    shipment_id: Option<Uuid>,
) -> sqlx::Result<Vec<LandEvent>> {
    let previous_end = sqlx::query_scalar!(
        "SELECT max(ended_at) FROM shipments WHERE container_no = $1 AND id < $2",
        container_no,
        shipment_id
    )
    .fetch_one(&mut *connection)
    .await?;
    sqlx::query_file_as!(
        LandEvent,
        "src/features/shipments/land_events.sql",
        container_no,
        principal.org_id,
        previous_end.unwrap_or_default(),
        principal.has_any_role(TRADER_ROLES),
    )
    .fetch_all(connection)
    .await
}
