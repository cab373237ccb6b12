use std::ops::Deref;
use std::sync::atomic::{AtomicU32, Ordering};

use haulyard_server::domain::phone::PhoneNumber;
use haulyard_server::domain::tax_id::compute_gstin_check;
use haulyard_server::features::users::grant_admin;
use serde_json::{Value, json};

use crate::client::{ApiClient, JsonExt};
use crate::images::draw_document;
use crate::platform::Platform;

static SERIAL: AtomicU32 = AtomicU32::new(1);

fn take_serial() -> u32 {
    SERIAL.fetch_add(1, Ordering::Relaxed)
}

/// A signed-in user. It dereferences to a client that carries the user's token.
#[derive(Clone)]
pub struct Account {
    client: ApiClient,
    pub platform: Platform,
    pub phone: String,
    pub token: String,
    pub user: Value,
}

impl Deref for Account {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

/// A vehicle with a driver who has accepted the fleet's invitation.
#[derive(Clone)]
pub struct Truck {
    pub vehicle_id: String,
    pub driver_id: String,
    pub driver: Account,
}

impl Platform {
    /// A mobile number that this process has not used.
    pub fn generate_phone(&self) -> String {
        format!("+9170000{:05}", take_serial())
    }

    pub async fn sign_in(&self, phone: &str) -> Account {
        let phone: PhoneNumber = phone.parse().expect("phone is valid");
        let clear_limit =
            sqlx::query("DELETE FROM rate_limits WHERE key = 'code_recipient:' || $1").bind(phone.as_str());
        clear_limit.execute(&self.state.pool).await.expect("database is available");
        self.guest.post("/auth/otp/request", json!({ "phone": phone })).await.expect_ok();
        let code = self.fakes.sms.get_latest_code(&phone);
        let session =
            self.guest.post("/auth/otp/verify", json!({ "phone": phone, "code": code })).await.expect_ok();
        let token = session["token"].as_str().expect("session has a token").to_owned();
        Account {
            client: self.guest.with_token(&token),
            platform: self.clone(),
            phone: phone.to_string(),
            token,
            user: session["user"].clone(),
        }
    }

    /// A user with no org.
    pub async fn create_user(&self) -> Account {
        self.sign_in(&self.generate_phone()).await
    }

    pub async fn create_admin(&self, phone: &str) -> Account {
        grant_admin(&self.state.pool, &phone.parse().expect("phone is valid"), self.state.now())
            .await
            .expect("database is available");
        self.sign_in(phone).await
    }

    /// The owner of a new org that awaits verification.
    pub async fn create_pending_org(&self, org_type: &str) -> Account {
        self.create_user().await.set_up_org(json!({ "type": org_type })).await
    }

    /// The owner of a new verified org.
    pub async fn create_org(&self, org_type: &str) -> Account {
        self.create_pending_org(org_type).await.mark_verified().await
    }
}

impl Account {
    pub fn get_org_id(&self) -> String {
        self.user["org"].get_id()
    }

    /// Completes Profile setup. `overrides` needs `type`, and may replace any other field.
    pub async fn set_up_org(self, overrides: Value) -> Self {
        let serial = take_serial();
        let prefix = format!("27AAACH{:04}K1Z", serial % 10_000);
        let tax_id = format!("{prefix}{}", compute_gstin_check(&prefix));
        let org = json!({ "name": format!("Org {serial}"), "taxId": tax_id, "docUrls": [self.upload_document().await] });
        self.post("/orgs", org.merge(overrides)).await.expect_ok();
        self.reload().await
    }

    pub async fn mark_verified(self) -> Self {
        self.platform.verify_org(self.get_org_id().parse().expect("org id is a UUID")).await;
        self.reload().await
    }

    pub async fn reload(self) -> Self {
        Self { user: self.get("/me").await.expect_ok(), ..self }
    }

    pub async fn upload(&self, content: &[u8]) -> String {
        self.post_file("/uploads", content).await.expect_ok()["url"]
            .as_str()
            .expect("upload has a URL")
            .to_owned()
    }

    pub async fn upload_document(&self) -> String {
        self.upload(&draw_document(take_serial())).await
    }

    pub async fn accept_invitation(self) -> Self {
        let invitation = &self.get("/invitations").await.expect_items()[0];
        self.post_action(&format!("/invitations/{}/accept", invitation.get_id())).await.expect_ok();
        self.reload().await
    }

    /// Invites `phone` to this owner's org, and returns the member once they have accepted.
    pub async fn add_staff(&self, phone: &str, roles: &[&str]) -> Account {
        self.post("/invitations", json!({ "phone": phone, "roles": roles })).await.expect_ok();
        self.platform.sign_in(phone).await.accept_invitation().await
    }

    /// Adds a 40 ft trailer of 32 tonnes with a new driver.
    pub async fn add_truck(&self) -> Truck {
        self.add_truck_with(json!({}), json!({})).await
    }

    pub async fn add_truck_with(&self, vehicle_overrides: Value, driver_overrides: Value) -> Truck {
        let serial = take_serial();
        let phone = self.platform.generate_phone();
        let driver = json!({ "name": format!("Driver {serial}"), "phone": phone, "licenseNo": format!("MH46 2015{serial:07}") });
        let driver = self.post("/drivers", driver.merge(driver_overrides)).await.expect_ok();
        let plate = format!("MH04AB{:04}", serial % 10_000);
        let vehicle =
            json!({ "plate": plate, "kind": "trailer_40", "capacityT": 32, "driverId": driver["id"] });
        let vehicle = self.post("/vehicles", vehicle.merge(vehicle_overrides)).await.expect_ok();
        let account = self.platform.sign_in(driver["phone"].as_str().expect("driver has a phone")).await;
        Truck {
            vehicle_id: vehicle.get_id(),
            driver_id: driver.get_id(),
            driver: account.accept_invitation().await,
        }
    }

    pub async fn set_payout_account(&self, holder_name: &str) -> Value {
        self.post_action("/payout-account/code").await.expect_ok();
        let code = self.platform.fakes.sms.get_latest_code(&self.phone);
        let account = json!({ "holderName": holder_name, "accountNumber": "000012345678", "ifsc": "TEST0001234", "code": code });
        self.put("/payout-account", account).await.expect_ok()
    }

    pub async fn confirm_email(&self, address: &str) -> Value {
        self.post("/me/email/code", json!({ "email": address })).await.expect_ok();
        let code = self.platform.fakes.mail.find_latest_code(address);
        self.put("/me/email", json!({ "email": address, "code": code })).await.expect_ok()
    }

    /// The kinds of the user's notifications, newest first.
    pub async fn list_alert_kinds(&self) -> Vec<String> {
        let notifications = self.get("/notifications?limit=100").await.expect_items();
        notifications
            .iter()
            .filter_map(|notification| Some(notification["kind"].as_str()?.to_owned()))
            .collect()
    }
}
