//! Walks every route with every role, using another org's ids.

mod accounts;
mod bad_input;
mod carriers;
mod freight;
mod gate;
mod marketplace;
mod money;
mod platform;
mod tracking;
mod yard;

use std::collections::BTreeSet;

use axum::http::Method;
use haulyard_dev::platform::list_routes;

use crate::support::*;

pub const SHIPPERS: &[&str] = &["shipper", "broker"];
pub const PROVIDERS: &[&str] = &["fleet_provider", "broker"];
pub const TRADERS: &[&str] = &["shipper", "fleet_provider", "broker"];
pub const OWNERS: &[&str] = &["org_owner"];

/// Who, among people with no tie to the records in the request, may use a route.
pub enum Access {
    /// Anyone, with or without a token.
    Public,
    SignedIn,
    /// Those with one of these roles; the rest get 403.
    Roles(&'static [&'static str]),
    /// Nobody: the record is another org's.
    Private,
    /// Only an admin.
    PrivateOrAdmin,
    /// Nobody: it takes a secret of its own in place of a user's token.
    OwnSecret,
}

pub struct Case {
    /// The method and path as in the OpenAPI file, such as `GET /loads/{id}`.
    route: &'static str,
    access: Access,
    path_values: Vec<String>,
    body: Value,
}

impl Case {
    pub fn new(route: &'static str, access: Access) -> Self {
        Self { route, access, path_values: Vec::new(), body: Value::Null }
    }

    /// Fills the next path parameter.
    pub fn with_id(mut self, value: &str) -> Self {
        self.path_values.push(value.to_owned());
        self
    }

    /// A private route needs a valid body, so that only its access check can refuse the request.
    pub fn with_body(self, body: Value) -> Self {
        Self { body, ..self }
    }

    fn build_request(&self) -> (Method, String) {
        let (method, template) = self.route.split_once(' ').unwrap();
        let mut values = self.path_values.iter();
        let segments = template.split('/').map(|segment| match segment.starts_with('{') {
            true => values.next().unwrap_or_else(|| panic!("{} lacks a path value", self.route)),
            false => segment,
        });
        (method.parse().unwrap(), segments.collect::<Vec<_>>().join("/"))
    }
}

/// The routes to walk, and values that no outsider's response may contain.
#[derive(Default)]
pub struct Walk {
    pub cases: Vec<Case>,
    pub secrets: Vec<String>,
}

async fn build_walk(app: &TestApp) -> Walk {
    let mut walk = Walk::default();
    platform::add_cases(app, &mut walk).await;
    tracking::add_cases(app, &mut walk).await;
    accounts::add_cases(app, &mut walk).await;
    carriers::add_cases(app, &mut walk).await;
    freight::add_cases(app, &mut walk).await;
    gate::add_cases(app, &mut walk).await;
    yard::add_cases(app, &mut walk).await;
    marketplace::add_cases(app, &mut walk).await;
    money::add_cases(app, &mut walk).await;
    // Last, because it ends the outsider's session.
    walk.cases.push(Case::new("POST /auth/sign-out", Access::SignedIn));
    walk
}

async fn create_outsiders(app: &TestApp) -> Vec<Account> {
    let (fleet, yard) = (app.create_org("fleet_owner").await, app.create_org("yard_operator").await);
    vec![
        app.create_user().await,
        app.create_org("shipper").await,
        app.create_org("transport_company").await,
        app.create_org("agent_broker").await,
        fleet.add_truck().await.driver,
        fleet.add_staff(&app.generate_phone(), &["fleet_provider"]).await,
        yard.add_staff(&app.generate_phone(), &["gate_operator"]).await,
        fleet,
        yard,
        // Last, because an admin's writes succeed.
        app.create_admin(&app.generate_phone()).await,
    ]
}

fn has_role(account: &Account, roles: &[&str]) -> bool {
    account.user["roles"].as_array().unwrap().iter().any(|role| roles.contains(&role.as_str().unwrap()))
}

#[tokio::test]
async fn every_route_has_an_access_case() {
    let app = TestApp::start().await;
    let covered: BTreeSet<String> =
        build_walk(&app).await.cases.iter().map(|case| case.route.to_owned()).collect();

    assert_eq!(list_routes().symmetric_difference(&covered).collect::<Vec<_>>(), [] as [&String; 0]);
}

#[tokio::test]
async fn only_public_routes_answer_without_a_token() {
    let app = TestApp::start().await;
    for case in build_walk(&app).await.cases {
        let (method, path) = case.build_request();
        let response = app.guest.send_json(method, &path, case.body).await;
        assert_eq!(
            response.status != 401,
            matches!(case.access, Access::Public),
            "{}: {}",
            case.route,
            response.status
        );
    }
}

#[tokio::test]
async fn no_role_reads_or_writes_another_orgs_records() {
    let app = TestApp::start().await;
    let walk = build_walk(&app).await;
    for outsider in create_outsiders(&app).await {
        let is_admin = has_role(&outsider, &["admin"]);
        for case in &walk.cases {
            let (method, path) = case.build_request();
            let response = outsider.send_json(method, &path, case.body.clone()).await;
            let (status, body) = (response.status.as_u16(), response.to_json().to_string());
            let is_denied = [401, 403, 404].contains(&status);
            let is_expected = match case.access {
                Access::Public | Access::SignedIn => !is_denied,
                Access::Roles(roles) if has_role(&outsider, roles) => !is_denied,
                Access::Roles(_) => status == 403,
                Access::OwnSecret => status == 401,
                Access::PrivateOrAdmin if is_admin => !is_denied,
                Access::Private | Access::PrivateOrAdmin => [403, 404].contains(&status),
            };
            let context = format!("{} as {}: {status} {body}", case.route, outsider.user["roles"]);
            assert!(is_expected && status < 500, "{context}");
            let leak = walk.secrets.iter().find(|secret| status < 400 && !is_admin && body.contains(*secret));
            assert_eq!(leak, None, "{context}");
        }
    }
}
