//! Connected lines, voyages under way, a shipper's watch list and a yard's orders.

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;

use super::cast::{Cast, SHIPPER, YARD};
use super::set_hours_ago;
use crate::client::JsonExt;
use crate::fakes::tracking::Voyage;
use crate::platform::Platform;
use crate::scenario::{build_container_number, build_interchange};

/// The bill of lading, owner code, first serial, container count, ports, vessel, age in days and delay in days.
type VoyagePlan = (&'static str, &'static str, usize, usize, [&'static str; 3], &'static str, i64, i64);

const VOYAGES: [VoyagePlan; 4] = [
    ("HLCUSHA260118", "CSQU", 305_438, 1, ["CNSHA", "SGSIN", "INNSA"], "Monsoon Star", 17, 2),
    ("MAEU260455120", "MRKU", 410_220, 3, ["KRPUS", "MYPKG", "INMUN"], "Coral Bay", 9, 0),
    ("MAEU260399871", "MSKU", 772_015, 1, ["NLRTM", "AEJEA", "INNSA"], "Amber Strait", 25, 0),
    ("HLCUNGB260077", "HLXU", 518_604, 1, ["CNNGB", "LKCMB", "INMAA"], "Eastern Pearl", 20, 0),
];

/// Starts the fake feed's voyages. They are timed from the seeding, so they carry on after a restart.
pub async fn start_voyages(platform: &Platform) -> anyhow::Result<()> {
    let week_start: Option<DateTime<Utc>> =
        sqlx::query_scalar("SELECT created_at FROM users WHERE phone = '+91' || $1")
            .bind(SHIPPER.phone)
            .fetch_optional(&platform.state.pool)
            .await?;
    let Some(seeded_at) = week_start.map(|start| start + TimeDelta::days(7)) else { return Ok(()) };
    let voyages =
        VOYAGES.map(|(bill_of_lading, owner_code, serial, count, ports, vessel_name, age, delay)| Voyage {
            container_numbers: (serial..serial + count)
                .map(|serial| build_container_number(owner_code, serial))
                .collect(),
            started_at: seeded_at - TimeDelta::days(age),
            delay: TimeDelta::days(delay),
            bill_of_lading,
            ports,
            vessel_name,
        });
    platform.fakes.tracking.set_voyages(voyages.into());
    Ok(())
}

pub async fn seed_carriers(platform: &Platform, cast: &Cast) -> anyhow::Result<()> {
    start_voyages(platform).await?;
    set_hours_ago(platform, 4 * 24);
    let admin = platform.create_admin(super::cast::ADMIN.phone).await;
    for carrier_id in ["MAEU", "HLCU"] {
        let link = json!({ "settings": { "url": "https://carrier.invalid/v2/events" }, "headers": { "apikey": "sample" } });
        admin.create_link(carrier_id, "dcsa", link).await.expect_ok();
    }
    for (bill_of_lading, ..) in &VOYAGES[..3] {
        cast.malwa.subscribe(bill_of_lading, json!({ "freeDays": 5 })).await;
    }

    set_hours_ago(platform, 3);
    let yard_id = platform.sign_in(YARD.phone).await.get("/yards").await.expect_items()[0].get_id();
    let line =
        admin.connect_edi_line("MSCU", json!({ "yards": [{ "yardId": yard_id, "code": "INNSADRN" }] })).await;
    let acceptance =
        format!("BGM+11+2+9'RFF+BN:EBKG5520981'EQD+CN+{}+22G1+++5'", build_container_number("MSCU", 640_118));
    let orders = ["BGM+12+1+9'RFF+BN:EBKG5520417'EQD+CN++45G1+++4'EQN+3'", &acceptance];
    line.send(build_interchange("COPARN", "INNSADRN", &orders)).await.expect_ok();
    line.send(build_interchange("COPARN", "INMUNCFS", &orders[..1])).await.expect_ok();

    set_hours_ago(platform, 0);
    platform.poll_carriers().await;
    Ok(())
}
