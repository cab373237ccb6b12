//! The companies, trucks and people of the seed.

use serde::Serialize;
use serde_json::json;

use crate::platform::Platform;
use crate::scenario::{Account, Truck};

#[derive(Serialize)]
pub struct TestLogin {
    label: &'static str,
    pub phone: &'static str,
}

const FLEET: TestLogin = TestLogin { label: "Fleet owner", phone: "9820000001" };
pub const SHIPPER: TestLogin = TestLogin { label: "Shipper", phone: "9820000002" };
const DRIVER: TestLogin = TestLogin { label: "Driver", phone: "9820000003" };
const BROKER: TestLogin = TestLogin { label: "Broker", phone: "9820000004" };
const TRANSPORTER: TestLogin = TestLogin { label: "Transport company", phone: "9820000005" };
pub const ADMIN: TestLogin = TestLogin { label: "Admin", phone: "9820000099" };
pub const YARD: TestLogin = TestLogin { label: "Yard operator", phone: "9820000031" };
pub const GATE: TestLogin = TestLogin { label: "Gate operator", phone: "9820000032" };

pub const TEST_LOGINS: &[TestLogin] = &[
    FLEET,
    SHIPPER,
    DRIVER,
    BROKER,
    TRANSPORTER,
    YARD,
    GATE,
    ADMIN,
    // One login a line.
];

pub struct Fleet {
    pub owner: Account,
    pub trucks: Vec<Truck>,
}

pub struct Cast {
    /// The shipper of the test logins.
    pub malwa: Account,
    pub deccan: Account,
    /// Not verified.
    pub daman: Account,
    pub godavari: Account,
    /// The fleet of the test logins. Its first truck has the test driver.
    pub sahyadri: Fleet,
    /// The transport company of the test logins.
    pub konkan: Fleet,
    pub narmada: Fleet,
    /// The broker of the test logins.
    pub harbour: Fleet,
}

pub async fn create_cast(platform: &Platform) -> Cast {
    let set_up = async |phone: &str, org_type: &str, name: &str, user_name: &str| {
        platform
            .sign_in(phone)
            .await
            .set_up_org(json!({ "type": org_type, "name": name, "userName": user_name }))
            .await
    };
    let sahyadri_trucks = [
        ("MH 46 BF 2210", "trailer_40", "Ramesh Yadav", DRIVER.phone),
        ("MH 46 BF 2214", "trailer_40", "Sunil Pawar", "9820000102"),
        ("MH 46 AR 7731", "multi_axle", "Imran Shaikh", "9820000103"),
        ("MH 46 BM 0458", "trailer_40", "Vijay Jadhav", "9820000104"),
        ("MH 04 JU 3902", "trailer_20", "Baldev Singh", "9820000105"),
        ("MH 04 KF 1187", "trailer_40", "Santosh More", "9820000106"),
    ];
    let konkan_trucks = [
        ("MH 43 CE 0917", "multi_axle", "Prakash Naik", "9820000111"),
        ("MH 43 BX 6620", "trailer_40", "Anil Sawant", "9820000112"),
    ];
    let narmada_trucks = [("MP 09 HH 5531", "multi_axle", "Mohan Patidar", "9820000121")];
    let harbour_trucks = [("GJ 12 BW 8804", "trailer_40", "Kishan Rabari", "9820000131")];
    Cast {
        malwa: set_up(SHIPPER.phone, "shipper", "Malwa Polymers", "Anita Joshi").await.mark_verified().await,
        deccan: set_up("9820000011", "shipper", "Deccan Agro", "Nikhil Rao").await.mark_verified().await,
        daman: set_up("9820000012", "shipper", "Daman Paper", "Farida Patel").await,
        godavari: set_up("9820000013", "shipper", "Godavari Steel", "Suresh Reddy")
            .await
            .mark_verified()
            .await,
        sahyadri: equip_fleet(
            set_up(FLEET.phone, "fleet_owner", "Sahyadri Roadlines", "Ganesh Patil").await,
            &sahyadri_trucks,
        )
        .await,
        konkan: equip_fleet(
            set_up(TRANSPORTER.phone, "transport_company", "Konkan Carriers", "Meera Kamat").await,
            &konkan_trucks,
        )
        .await,
        narmada: equip_fleet(
            set_up("9820000021", "fleet_owner", "Narmada Trailers", "Rajesh Verma").await,
            &narmada_trucks,
        )
        .await,
        harbour: equip_fleet(
            set_up(BROKER.phone, "agent_broker", "Harbour Freight Agency", "Deepak Shah").await,
            &harbour_trucks,
        )
        .await,
    }
}

/// Each truck is its plate, its kind, and its driver's name and number.
async fn equip_fleet(owner: Account, specifications: &[(&str, &str, &str, &str)]) -> Fleet {
    let owner = owner.mark_verified().await;
    owner.set_payout_account(owner.user["org"]["name"].as_str().expect("org has a name")).await;
    let mut trucks = Vec::new();
    for (plate, kind, name, phone) in specifications {
        trucks.push(
            owner
                .add_truck_with(
                    json!({ "plate": plate, "kind": kind }),
                    json!({ "name": name, "phone": phone }),
                )
                .await,
        );
    }
    Fleet { owner, trucks }
}
