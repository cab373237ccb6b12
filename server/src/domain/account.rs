use super::value::database_enum;

/// Open loads and bids, together, that an org may have until it is verified.
pub const UNVERIFIED_OPEN_LIMIT: i64 = 3;

database_enum!(OrgType = "org_type" { TransportCompany, AgentBroker, FleetOwner, Shipper, YardOperator });
database_enum!(VerifyStatus = "verify_status" { Unverified, Pending, Verified, Rejected });
database_enum!(InvitationKind = "invitation_kind" { Staff, Driver });
database_enum!(Language = "language" { En, Hi });
database_enum!(
    /// Where an urgent alert goes, besides the app.
    AlertChannel = "alert_channel" { Sms, Email, None }
);
database_enum!(Role = "user_role" {
    OrgOwner, Shipper, FleetProvider, Broker, YardOperator, GateOperator, Driver, Admin
});

pub const SHIPPER_ROLES: &[Role] = &[Role::Shipper, Role::Broker];
pub const PROVIDER_ROLES: &[Role] = &[Role::FleetProvider, Role::Broker];
pub const TRADER_ROLES: &[Role] = &[Role::Shipper, Role::FleetProvider, Role::Broker];

impl OrgType {
    /// The roles that the first user gets besides `org_owner`, and can pass on to staff.
    pub fn list_roles(self) -> &'static [Role] {
        match self {
            Self::Shipper => &[Role::Shipper],
            Self::FleetOwner => &[Role::FleetProvider],
            Self::TransportCompany => &[Role::Shipper, Role::FleetProvider],
            Self::AgentBroker => &[Role::Broker],
            Self::YardOperator => &[Role::YardOperator, Role::GateOperator],
        }
    }
}
