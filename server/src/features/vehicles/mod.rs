//! A fleet's trucks.

use std::ops::RangeInclusive;

use utoipa_axum::routes;

use crate::domain::vehicle::{Plate, Tonnes, VehicleKind, check_vehicle_fit};
use crate::features::brokers::check_client;
use crate::features::drivers::require_driver;
use crate::http::prelude::*;
use crate::http::roles::Provider;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "vehicles",
        [routes!(list_vehicles, create_vehicle), routes!(update_vehicle, remove_vehicle)],
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Vehicle {
    pub id: Uuid,
    pub org_id: Uuid,
    pub plate: String,
    pub kind: VehicleKind,
    pub capacity_t: f64,
    pub driver_id: Option<Uuid>,
    pub driver_name: Option<String>,
    /// The broker's client who owns the vehicle.
    pub client_id: Option<Uuid>,
    /// Whether the vehicle is assigned to an active trip.
    pub is_busy: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleInput {
    pub plate: Plate,
    pub kind: VehicleKind,
    pub capacity_t: Tonnes,
    pub driver_id: Option<Uuid>,
    /// The broker's client who owns the vehicle.
    pub client_id: Option<Uuid>,
}

/// The org's vehicles with ids in `ids`, newest first.
async fn query_vehicles(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: RangeInclusive<Uuid>,
    count: i64,
) -> sqlx::Result<Vec<Vehicle>> {
    sqlx::query_as!(
        Vehicle,
        r#"SELECT id, org_id, plate, kind, capacity_t, driver_id, client_id,
                  (SELECT name FROM drivers WHERE id = vehicles.driver_id) AS driver_name,
                  EXISTS(SELECT FROM active_trip_legs WHERE vehicle_id = vehicles.id) AS "is_busy!"
           FROM vehicles WHERE org_id = $1 AND archived_at IS NULL AND id BETWEEN $2 AND $3 ORDER BY id DESC LIMIT $4"#,
        org_id,
        ids.start(),
        ids.end(),
        count,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_vehicle(
    connection: &mut PgConnection,
    org_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Vehicle>> {
    Ok(query_vehicles(connection, org_id, id..=id, 1).await?.pop())
}

/// The vehicle that a request's `vehicleId` names.
pub async fn require_vehicle(connection: &mut PgConnection, org_id: Uuid, id: Uuid) -> ApiResult<Vehicle> {
    let vehicle = find_vehicle(connection, org_id, id).await?;
    vehicle.ok_or_else(|| {
        ApiError::invalid("vehicle_unknown", "vehicleId", format!("vehicle {id} is not the org's"))
    })
}

impl Vehicle {
    pub fn check_fit(&self, container_size: i16, weight_t: f64) -> ApiResult<()> {
        check_vehicle_fit(self.kind, self.capacity_t, container_size, weight_t).for_field("vehicleId")
    }
}

/// Inserts the vehicle, or updates it if `id` exists.
pub async fn save_vehicle(tx: &mut Tx, org_id: Uuid, id: Uuid, input: &VehicleInput) -> ApiResult<Vehicle> {
    if let Some(driver_id) = input.driver_id {
        require_driver(tx, org_id, driver_id).await?;
    }
    if let Some(client_id) = input.client_id {
        check_client(tx, org_id, client_id, "clientId").await?;
    }
    sqlx::query!(
        "WITH post AS (UPDATE fleet_posts SET max_container_size = $8, capacity_t = $5 WHERE vehicle_id = $1 AND status = 'available')
         INSERT INTO vehicles (id, org_id, plate, kind, capacity_t, driver_id, client_id) VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO UPDATE SET plate = $3, kind = $4, capacity_t = $5, driver_id = $6, client_id = $7",
        id,
        org_id,
        input.plate.as_str(),
        input.kind as _,
        input.capacity_t.get(),
        input.driver_id, input.client_id, input.kind.get_max_container_size(), )
    .execute(&mut **tx)
    .await
    .on_constraint("vehicles_plate_key", || {
        ApiError::conflict("vehicle_exists", format!("the org has a vehicle with plate {}", input.plate))
            .with_field("plate")
    })?;
    require_vehicle(tx, org_id, id).await
}

#[utoipa::path(get, path = "/vehicles", params(PageQuery), responses((status = OK, body = Page<Vehicle>)))]
async fn list_vehicles(
    State(state): State<AppState>,
    provider: Provider,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Vehicle>>> {
    let mut connection = state.pool.acquire().await?;
    let vehicles =
        query_vehicles(&mut connection, provider.org_id, page.get_id_range(), page.get_fetch_count()).await?;
    Ok(Json(page.build_page(vehicles, |vehicle| vehicle.id)))
}

#[utoipa::path(post, path = "/vehicles", request_body = VehicleInput, responses((status = CREATED, body = Vehicle)))]
async fn create_vehicle(
    provider: Provider,
    Mutation(mut tx, input): Mutation<VehicleInput>,
) -> ApiResult<Created<Vehicle>> {
    let vehicle = save_vehicle(&mut tx, provider.org_id, Uuid::now_v7(), &input).await?;
    tx.respond_created(vehicle).await
}

/// Updates a vehicle. While it is on a bid or an active trip, only its driver can change.
#[utoipa::path(put, path = "/vehicles/{id}", request_body = VehicleInput, responses((status = OK, body = Vehicle)))]
async fn update_vehicle(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<VehicleInput>,
) -> ApiResult<Json<Vehicle>> {
    let current = find_vehicle(&mut tx, provider.org_id, id).await?.or_not_found("vehicle", id)?;
    if (current.plate.as_str(), current.kind, current.capacity_t)
        != (input.plate.as_str(), input.kind, input.capacity_t.get())
    {
        check_uncommitted(&mut tx, &current).await?;
    }
    let vehicle = save_vehicle(&mut tx, provider.org_id, id, &input).await?;
    tx.respond(vehicle).await
}

/// Removes a vehicle from the fleet. Past trips keep the record.
#[utoipa::path(delete, path = "/vehicles/{id}", responses((status = OK, body = Empty)))]
async fn remove_vehicle(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    let vehicle = find_vehicle(&mut tx, provider.org_id, id).await?.or_not_found("vehicle", id)?;
    check_uncommitted(&mut tx, &vehicle).await?;
    sqlx::query!("WITH post AS (UPDATE fleet_posts SET status = 'withdrawn' WHERE vehicle_id = $1 AND status = 'available')
         UPDATE vehicles SET archived_at = $2 WHERE id = $1", id, tx.now).execute(&mut *tx).await?;
    tx.respond(Empty {}).await
}

async fn check_uncommitted(tx: &mut Tx, vehicle: &Vehicle) -> ApiResult<()> {
    let has_active_bid = sqlx::query_scalar!(
        r#"SELECT EXISTS(SELECT FROM bids WHERE bidder_org_id = $1 AND vehicle_id = $2 AND status = 'active') AS "exists!""#,
        vehicle.org_id,
        vehicle.id,
    )
    .fetch_one(&mut **tx)
    .await?;
    if vehicle.is_busy || has_active_bid {
        return Err(ApiError::conflict(
            "vehicle_in_use",
            format!("vehicle {} is on an active bid or trip", vehicle.id),
        ));
    }
    Ok(())
}
