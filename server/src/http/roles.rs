//! Extractors that prove a role. Each rejects a caller without it with 403.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use super::principal::Principal;
use crate::domain::account::{PROVIDER_ROLES, Role, SHIPPER_ROLES, TRADER_ROLES};
use crate::state::AppState;

macro_rules! org_role_extractor {
    ($(#[$attribute:meta])* $name:ident, $roles:expr) => {
        $(#[$attribute])*
        pub struct $name {
            pub org_id: Uuid,
            pub principal: Principal,
        }

        impl FromRequestParts<AppState> for $name {
            type Rejection = ApiError;

            async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
                let principal = Principal::from_request_parts(parts, state).await?;
                let org_id = principal.get_org_id_with($roles).ok_or_else(|| build_role_error($roles))?;
                Ok(Self { org_id, principal })
            }
        }
    };
}

org_role_extractor!(
    /// Posts loads and pays for trips: a shipper or a broker.
    Shipper,
    SHIPPER_ROLES
);
org_role_extractor!(
    /// Bids on loads and runs trips: a fleet or a broker.
    Provider,
    PROVIDER_ROLES
);
org_role_extractor!(
    /// Either side of the marketplace.
    Trader,
    TRADER_ROLES
);
org_role_extractor!(YardOperator, &[Role::YardOperator]);
org_role_extractor!(GateOperator, &[Role::GateOperator]);
org_role_extractor!(YardStaff, &[Role::YardOperator, Role::GateOperator]);
org_role_extractor!(Broker, &[Role::Broker]);
org_role_extractor!(OrgOwner, &[Role::OrgOwner]);

/// A platform admin.
pub struct Admin {
    pub principal: Principal,
}

impl FromRequestParts<AppState> for Admin {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let principal = Principal::from_request_parts(parts, state).await?;
        principal
            .has_any_role(&[Role::Admin])
            .then_some(Self { principal })
            .ok_or_else(|| build_role_error(&[Role::Admin]))
    }
}

pub fn build_role_error(roles: &[Role]) -> ApiError {
    ApiError::forbidden("role_required", format!("the caller needs one of the roles {roles:?}"))
}
