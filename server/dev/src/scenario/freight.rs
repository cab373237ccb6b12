use chrono::{Days, TimeDelta};
use serde_json::{Value, json};

use super::{Account, Truck, find_city_id, to_paise};
use crate::client::{ApiResponse, JsonExt};
use crate::images::draw_signature;
use crate::platform::Platform;

const DRIVER_STEPS: [&str; 4] = ["at_pickup", "loaded", "in_transit", "delivered"];

/// A booked trip and the people on it.
#[derive(Clone)]
pub struct Deal {
    pub shipper: Account,
    pub fleet: Account,
    pub truck: Truck,
    pub load_id: String,
    pub trip_id: String,
}

impl Platform {
    /// The body of `POST /loads` for one 40 ft container from Nhava Sheva to Pithampur tomorrow, at ₹40,000.
    pub fn build_load(&self, overrides: Value) -> Value {
        let load = json!({
            "originCityId": find_city_id("Nhava Sheva"),
            "destinationCityId": find_city_id("Pithampur"),
            "containerSize": 40,
            "containerType": "dry",
            "count": 1,
            "cargoType": "Plastic granules",
            "weightT": 24,
            "pickupDate": self.state.today() + Days::new(1),
            "targetPrice": to_paise(40_000),
            "mode": "road",
            "broadcast": true,
        });
        load.merge(overrides)
    }

    /// A trip between a new shipper and a new fleet, agreed at ₹40,000 with halting at ₹1,500 a day.
    pub async fn create_deal(&self) -> Deal {
        let (shipper, fleet) = (self.create_org("shipper").await, self.create_org("fleet_owner").await);
        let truck = fleet.add_truck().await;
        let load = shipper.post_load(json!({ "haltingRate": to_paise(1_500) })).await;
        Deal::from_bid(&shipper, &fleet, &truck, &load, 40_000).await
    }
}

impl Account {
    pub async fn post_load(&self, overrides: Value) -> Value {
        self.post("/loads", self.platform.build_load(overrides)).await.expect_ok()
    }

    /// Bids for all the remaining containers, valid for a day, unless `overrides` says otherwise.
    pub async fn send_bid(&self, load: &Value, truck: &Truck, rupees: i64, overrides: Value) -> ApiResponse {
        let valid_until = self.platform.state.now() + TimeDelta::days(1);
        let bid =
            json!({ "amount": to_paise(rupees), "vehicleId": truck.vehicle_id, "validUntil": valid_until });
        self.post(&format!("/loads/{}/bids", load.get_id()), bid.merge(overrides)).await
    }

    pub async fn place_bid(&self, load: &Value, truck: &Truck, rupees: i64) -> Value {
        self.send_bid(load, truck, rupees, json!({})).await.expect_ok()
    }

    pub async fn accept_bid(&self, bid: &Value) -> ApiResponse {
        self.post_action(&format!("/bids/{}/accept", bid.get_id())).await
    }

    pub async fn book_now(&self, load: &Value, truck: &Truck) -> ApiResponse {
        let booking = json!({ "expectedVersion": load["version"], "vehicleId": truck.vehicle_id });
        self.post(&format!("/loads/{}/bookings", load.get_id()), booking).await
    }

    pub async fn fetch_load(&self, id: &str) -> Value {
        self.get(&format!("/loads/{id}")).await.expect_ok()
    }
}

impl Deal {
    /// The fleet bids on `load` and the shipper accepts. The deal is the booking's first trip.
    pub async fn from_bid(
        shipper: &Account,
        fleet: &Account,
        truck: &Truck,
        load: &Value,
        rupees: i64,
    ) -> Self {
        let booking = shipper.accept_bid(&fleet.place_bid(load, truck, rupees).await).await.expect_ok();
        Self {
            shipper: shipper.clone(),
            fleet: fleet.clone(),
            truck: truck.clone(),
            load_id: load.get_id(),
            trip_id: booking["trips"][0].get_id(),
        }
    }

    /// `/trips/{id}` followed by `suffix`.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/trips/{}{suffix}", self.trip_id)
    }

    /// The trip as its shipper sees it.
    pub async fn fetch_trip(&self) -> Value {
        self.shipper.get(&self.build_path("")).await.expect_ok()
    }

    pub async fn fetch_invoice(&self) -> Value {
        self.fleet.get(&self.build_path("/invoice")).await.expect_ok()
    }

    pub async fn send_step(&self, status: &str) -> ApiResponse {
        let step = json!({ "status": status, "occurredAt": self.fleet.platform.state.now() });
        self.truck.driver.post(&self.build_path("/events"), step).await
    }

    /// The body of `POST /trips/{id}/pod`, with files that `author` has uploaded.
    pub async fn build_pod(&self, author: &Account) -> Value {
        json!({
            "photoUrl": author.upload_document().await,
            "signatureUrl": author.upload(&draw_signature()).await,
            "receiverName": "Stores gate",
            "capturedAt": author.platform.state.now(),
        })
    }

    /// Takes the driver's steps up to `status`, with a POD before `delivered`.
    pub async fn drive_to(&self, status: &str) {
        let last_index =
            DRIVER_STEPS.iter().position(|step| *step == status).expect("status is a driver's step");
        for step in &DRIVER_STEPS[..=last_index] {
            if *step == "delivered" {
                let pod = self.build_pod(&self.truck.driver).await;
                self.truck.driver.post(&self.build_path("/pod"), pod).await.expect_ok();
            }
            self.send_step(step).await.expect_ok();
        }
    }

    pub async fn confirm_loading(&self) -> Value {
        self.shipper.post_action(&self.build_path("/loading-confirmation")).await.expect_ok()
    }

    pub async fn pay_advance(&self) -> ApiResponse {
        self.shipper.post_action(&self.build_path("/payments")).await
    }

    /// Saves and submits the invoice of a delivered trip.
    pub async fn submit_invoice(&self, charges: Value) -> Value {
        let draft = self.fleet.put(&self.build_path("/invoice"), charges).await.expect_ok();
        self.fleet.post_action(&format!("/invoices/{}/submit", draft.get_id())).await.expect_ok()
    }

    /// Submits the invoice of a delivered trip and has the shipper approve it.
    pub async fn approve_invoice(&self, charges: Value) -> Value {
        let invoice = self.submit_invoice(charges).await;
        self.shipper.post_action(&format!("/invoices/{}/approve", invoice.get_id())).await.expect_ok()
    }

    pub async fn pay_invoice(&self, invoice: &Value) -> ApiResponse {
        self.shipper.post_action(&format!("/invoices/{}/payments", invoice.get_id())).await
    }
}
