//! A fleet's driver records.

mod faces;

use std::ops::RangeInclusive;

use utoipa_axum::routes;

pub use self::faces::find_enrolled_face;
use crate::domain::phone::PhoneNumber;
use crate::domain::text::ShortText;
use crate::features::invitations::{Offer, send_invitation};
use crate::features::uploads::{UploadUrl, attach_uploads};
use crate::http::idempotency::{DeferredMutation, MutationRejection};
use crate::http::prelude::*;
use crate::http::roles::Provider;
use crate::registry::Registry;

pub fn register(registry: &mut Registry) {
    registry.add_routes(
        "drivers",
        [
            routes!(list_drivers, create_driver),
            routes!(update_driver, remove_driver),
            routes!(faces::enrol_driver_face, faces::remove_driver_face),
            routes!(faces::get_own_face, faces::enrol_own_face, faces::remove_own_face),
        ],
    );
    registry.add_job::<faces::DeleteFacePhoto>();
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Driver {
    pub id: Uuid,
    pub org_id: Uuid,
    pub name: String,
    pub phone: String,
    pub license_no: String,
    pub face_photo_url: Option<String>,
    /// Whether the driver has accepted the invitation.
    pub is_linked: bool,
    /// Whether the driver is assigned to an active trip.
    pub is_busy: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DriverInput {
    name: ShortText,
    phone: PhoneNumber,
    license_no: ShortText,
    face_photo_url: Option<UploadUrl>,
    /// Must be true with `facePhotoUrl`.
    #[serde(default)]
    has_face_consent: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DriverUpdate {
    name: ShortText,
    license_no: ShortText,
}

/// The org's drivers with ids in `ids`, newest first.
async fn query_drivers(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: RangeInclusive<Uuid>,
    count: i64,
) -> sqlx::Result<Vec<Driver>> {
    sqlx::query_as!(
        Driver,
        r#"SELECT id, org_id, name, phone, license_no, face_photo_url, user_id IS NOT NULL AS "is_linked!",
                  EXISTS(SELECT FROM active_trip_legs WHERE driver_id = drivers.id) AS "is_busy!"
           FROM drivers WHERE org_id = $1 AND archived_at IS NULL AND id BETWEEN $2 AND $3 ORDER BY id DESC LIMIT $4"#,
        org_id,
        ids.start(),
        ids.end(),
        count,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_driver(
    connection: &mut PgConnection,
    org_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Driver>> {
    Ok(query_drivers(connection, org_id, id..=id, 1).await?.pop())
}

/// The driver that a request's `driverId` names.
pub async fn require_driver(connection: &mut PgConnection, org_id: Uuid, id: Uuid) -> ApiResult<Driver> {
    let driver = find_driver(connection, org_id, id).await?;
    driver.ok_or_else(|| {
        ApiError::invalid("driver_unknown", "driverId", format!("driver {id} is not the org's"))
    })
}

#[utoipa::path(get, path = "/drivers", params(PageQuery), responses((status = OK, body = Page<Driver>)))]
async fn list_drivers(
    State(state): State<AppState>,
    provider: Provider,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Driver>>> {
    let mut connection = state.pool.acquire().await?;
    let drivers =
        query_drivers(&mut connection, provider.org_id, page.get_id_range(), page.get_fetch_count()).await?;
    Ok(Json(page.build_page(drivers, |driver| driver.id)))
}

/// Adds a driver and invites the holder of the mobile number.
#[utoipa::path(post, path = "/drivers", request_body = DriverInput, responses((status = CREATED, body = Driver)))]
async fn create_driver(
    State(state): State<AppState>,
    provider: Provider,
    mutation: DeferredMutation<DriverInput>,
) -> Result<Created<Driver>, MutationRejection> {
    if let Some(url) = &mutation.input.face_photo_url {
        if !mutation.input.has_face_consent {
            return Err(ApiError::invalid(
                "face_consent_required",
                "hasFaceConsent",
                "must be true with facePhotoUrl",
            )
            .into());
        }
        faces::check_face_photo(&state, &provider.principal, "facePhotoUrl", url).await?;
    }
    let Mutation(mut tx, input) = mutation.begin(&state).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO drivers (id, org_id, name, phone, license_no, face_photo_url, face_consent_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        provider.org_id,
        input.name.as_str(),
        input.phone.as_str(),
        input.license_no.as_str(),
        input.face_photo_url.as_deref(),
        input.face_photo_url.as_ref().map(|_| tx.now),
    )
    .execute(&mut *tx)
    .await
    .on_constraint("drivers_phone_key", || {
        ApiError::conflict("driver_exists", format!("the org has a driver with phone {}", input.phone))
            .with_field("phone")
    })?;
    attach_uploads(&mut tx, &provider.principal, "facePhotoUrl", &input.face_photo_url, &[provider.org_id])
        .await?;
    send_invitation(&mut tx, provider.org_id, &input.phone, Offer::Driver { driver_id: id }).await?;

    let driver = require_driver(&mut tx, provider.org_id, id).await?;
    Ok(tx.respond_created(driver).await?)
}

/// Updates a driver, and renews the invitation of one who has not accepted it.
#[utoipa::path(put, path = "/drivers/{id}", request_body = DriverUpdate, responses((status = OK, body = Driver)))]
async fn update_driver(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<DriverUpdate>,
) -> ApiResult<Json<Driver>> {
    sqlx::query!(
        "UPDATE drivers SET name = $3, license_no = $4 WHERE id = $1 AND org_id = $2",
        id,
        provider.org_id,
        input.name.as_str(),
        input.license_no.as_str(),
    )
    .execute(&mut *tx)
    .await?;
    let driver = find_driver(&mut tx, provider.org_id, id).await?.or_not_found("driver", id)?;
    if !driver.is_linked {
        send_invitation(&mut tx, provider.org_id, &driver.phone, Offer::Driver { driver_id: id }).await?;
    }
    tx.respond(driver).await
}

/// Removes a driver from the fleet. Past trips keep the record.
#[utoipa::path(delete, path = "/drivers/{id}", responses((status = OK, body = Empty)))]
async fn remove_driver(
    provider: Provider,
    Path(id): Path<Uuid>,
    Mutation(mut tx, _): Mutation,
) -> ApiResult<Json<Empty>> {
    if find_driver(&mut tx, provider.org_id, id).await?.or_not_found("driver", id)?.is_busy {
        return Err(ApiError::conflict(
            "driver_in_use",
            format!("driver {id} is assigned to an active trip"),
        ));
    }
    let user_id = sqlx::query_scalar!(
        "WITH withdrawn AS (DELETE FROM invitations WHERE driver_id = $1),
              unassigned AS (UPDATE vehicles SET driver_id = NULL WHERE driver_id = $1)
         UPDATE drivers SET archived_at = $2 WHERE id = $1 RETURNING user_id",
        id,
        tx.now,
    )
    .fetch_one(&mut *tx)
    .await?;
    faces::replace_face(&mut tx, &[id], None).await?;
    if let Some(user_id) = user_id {
        tx.invalidate_access(user_id);
    }
    tx.respond(Empty {}).await
}
