//! Who a caller is to a trip, and the row lock that every change to a trip takes.

use crate::domain::account::{PROVIDER_ROLES, Role, SHIPPER_ROLES};
use crate::domain::load::TransportMode;
use crate::domain::trip::TripStatus;
use crate::features::notifications::Alert;
use crate::http::prelude::*;

/// What the caller is to a trip. An owner-driver is both provider and driver.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripViewer {
    pub is_shipper: bool,
    pub is_provider: bool,
    /// The driver of any of its legs.
    pub is_driver: bool,
    pub is_admin: bool,
}

impl TripViewer {
    pub fn new(
        principal: &Principal,
        shipper_org_id: Uuid,
        provider_org_id: Uuid,
        driver_user_ids: &[Uuid],
    ) -> Self {
        Self {
            is_shipper: principal.get_org_id_with(SHIPPER_ROLES) == Some(shipper_org_id),
            is_provider: principal.get_org_id_with(PROVIDER_ROLES) == Some(provider_org_id),
            is_driver: driver_user_ids.contains(&principal.user_id),
            is_admin: principal.has_any_role(&[Role::Admin]),
        }
    }

    pub fn is_party(self) -> bool {
        self.is_shipper || self.is_provider
    }

    pub fn can_see_prices(self) -> bool {
        self.is_party() || self.is_admin
    }

    pub fn can_see_trip(self) -> bool {
        self.can_see_prices() || self.is_driver
    }

    /// 403 for a caller who can see the trip, and 404 for any other.
    pub fn build_access_error(self, trip_id: Uuid) -> ApiError {
        if self.can_see_trip() {
            ApiError::forbidden(
                "role_required",
                format!("the caller's part in trip {trip_id} does not allow this"),
            )
        } else {
            ApiError::not_found("trip", trip_id)
        }
    }
}

pub struct LockedTrip {
    pub id: Uuid,
    pub reference: String,
    pub load_id: Uuid,
    pub shipper_org_id: Uuid,
    pub provider_org_id: Uuid,
    pub status: TripStatus,
    pub agreed_price: i64,
    pub advance_amount: i64,
    pub halting_rate: i64,
    pub container_size: i16,
    pub weight_t: f64,
    pub distance_km: i32,
    pub current_leg_seq: i32,
    pub current_leg_mode: TransportMode,
    pub is_current_leg_assigned: bool,
    /// The users who drive its legs now.
    pub driver_user_ids: Vec<Uuid>,
}

/// Locks a trip. The caller then proves access with one of the `require_` methods.
pub async fn lock_trip(tx: &mut Tx, id: Uuid) -> ApiResult<LockedTrip> {
    // Two statements: one that waited for the lock would read the legs as they were before the wait.
    sqlx::query!("SELECT id FROM trips WHERE id = $1 FOR NO KEY UPDATE", id)
        .fetch_optional(&mut **tx)
        .await?
        .or_not_found("trip", id)?;
    let trip = sqlx::query_as!(
        LockedTrip,
        r#"SELECT id, reference, load_id, shipper_org_id, provider_org_id, status, agreed_price, advance_amount, halting_rate,
                  container_size, weight_t, distance_km, current_leg_seq, leg.mode AS current_leg_mode,
                  leg.vehicle_id IS NOT NULL AND leg.driver_id IS NOT NULL AS "is_current_leg_assigned!",
                  list_trip_driver_user_ids(id) AS "driver_user_ids!"
           FROM trips JOIN trip_legs leg ON (leg.trip_id, leg.seq) = (trips.id, trips.current_leg_seq)
           WHERE id = $1"#,
        id,
    )
    .fetch_one(&mut **tx)
    .await?;
    Ok(trip)
}

impl LockedTrip {
    pub fn get_viewer(&self, principal: &Principal) -> TripViewer {
        TripViewer::new(principal, self.shipper_org_id, self.provider_org_id, &self.driver_user_ids)
    }

    /// Refuses with 404 a caller who cannot see the trip, and with 403 one for whom `is_allowed` is false.
    pub fn require_viewer(
        self,
        principal: &Principal,
        is_allowed: fn(TripViewer) -> bool,
    ) -> ApiResult<Self> {
        let viewer = self.get_viewer(principal);
        if is_allowed(viewer) { Ok(self) } else { Err(self.build_access_error(viewer)) }
    }

    pub fn require_shipper(self, principal: &Principal) -> ApiResult<Self> {
        self.require_viewer(principal, |viewer| viewer.is_shipper)
    }

    pub fn require_provider(self, principal: &Principal) -> ApiResult<Self> {
        self.require_viewer(principal, |viewer| viewer.is_provider)
    }

    pub fn build_access_error(&self, viewer: TripViewer) -> ApiError {
        viewer.build_access_error(self.id)
    }

    /// Whether the user was one of the trip's drivers at `instant`. A replaced driver's unsent work still counts.
    pub async fn was_driven_by(
        &self,
        tx: &mut Tx,
        user_id: Uuid,
        instant: DateTime<Utc>,
    ) -> sqlx::Result<bool> {
        sqlx::query_scalar!(
            r#"SELECT EXISTS(
                   SELECT FROM trip_assignments JOIN drivers ON drivers.id = driver_id
                   WHERE trip_id = $1 AND user_id = $2 AND leg_seq <= $3
                     AND coalesce(released_at, archived_at, 'infinity') >= $4
               ) AS "exists!""#,
            self.id,
            user_id,
            self.current_leg_seq,
            instant,
        )
        .fetch_one(&mut **tx)
        .await
    }

    /// Admits the provider's office, and whoever was driving at `instant`.
    pub async fn require_provider_or_driver(
        self,
        tx: &mut Tx,
        principal: &Principal,
        instant: DateTime<Utc>,
    ) -> ApiResult<Self> {
        if self.was_driven_by(tx, principal.user_id, instant).await? {
            Ok(self)
        } else {
            self.require_provider(principal)
        }
    }

    /// Both orgs and the drivers.
    pub fn list_audience(&self) -> Vec<Uuid> {
        [&[self.shipper_org_id, self.provider_org_id], self.driver_user_ids.as_slice()].concat()
    }

    pub async fn alert_shipper(&self, tx: &mut Tx, alert: &Alert) -> sqlx::Result<()> {
        alert.send_to_org(tx, self.shipper_org_id, SHIPPER_ROLES).await
    }

    pub async fn alert_provider(&self, tx: &mut Tx, alert: &Alert) -> sqlx::Result<()> {
        alert.send_to_org(tx, self.provider_org_id, PROVIDER_ROLES).await
    }

    pub fn build_status_error(&self) -> ApiError {
        ApiError::conflict("trip_status_conflict", format!("trip {} has status {:?}", self.id, self.status))
    }
}
