//! A freight station with two months of visits, imported as a spreadsheet.

use chrono::{DateTime, TimeDelta, Utc};
use haulyard_server::domain::yard::Visit;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::json;

use super::cast::{GATE, YARD};
use super::set_hours_ago;
use crate::client::JsonExt;
use crate::platform::Platform;
use crate::scenario::{TestYard, build_block, build_container_number};
use crate::yard_simulation::{Information, Traffic};

const DAY_COUNT: f64 = 64.0;
const MEAN_STOCK: f64 = 215.0;
const RANDOM_SEED: u64 = 7;

/// Name, rows, bays, tiers, size and shipping line.
type BlockPlan = (&'static str, i16, i16, usize, i16, Option<&'static str>);

/// Block R has reefer plugs.
const BLOCKS: [BlockPlan; 4] = [
    ("A", 4, 4, 5, 40, Some("Maersk")),
    ("B", 5, 5, 5, 40, None),
    ("C", 4, 6, 4, 20, None),
    ("R", 3, 4, 3, 40, None),
];

/// Name, cargo, shipping line, owner code, size and type, and the index of its block.
const CUSTOMERS: [(&str, &str, &str, &str, &str, usize); 9] = [
    ("Malwa Polymers", "Plastic granules", "MSC", "MSCU", "40 HC", 1),
    ("Malwa Polymers", "Polymer resin", "Maersk", "MSKU", "40 HC", 0),
    ("Deccan Agro", "Frozen pulp", "CMA CGM", "CMAU", "40 RF", 3),
    ("Daman Paper", "Waste paper", "Hapag-Lloyd", "HLXU", "40", 1),
    ("Godavari Steel", "Steel coils", "ONE", "ONEU", "20", 2),
    ("Konkan Foods", "Cashew", "MSC", "MEDU", "20", 2),
    ("Tapti Textiles", "Cotton yarn", "Maersk", "MRKU", "40", 0),
    ("Daman Paper", "Wood pulp", "MSC", "MSCU", "40", 1),
    ("Godavari Steel", "Scrap", "CMA CGM", "CMAU", "20", 2),
];

pub async fn seed_yard(platform: &Platform) -> TestYard {
    set_hours_ago(platform, 6);
    let org = json!({ "type": "yard_operator", "name": "Dronagiri Logistics", "userName": "Shalini Menon" });
    let operator = platform.sign_in(YARD.phone).await.set_up_org(org).await.mark_verified().await;
    let guard = operator.add_staff(GATE.phone, &["gate_operator"]).await;
    guard.patch("/me", json!({ "name": "Mahesh Gaikwad" })).await.expect_ok();
    let blocks = BLOCKS.map(|(name, row_count, bay_count, max_tier, size, line)| {
        let dimensions = json!({ "rowCount": row_count, "bayCount": bay_count, "maxTier": max_tier, "containerSize": size });
        build_block(name, dimensions.merge(json!({ "shippingLine": line, "hasReeferPlugs": name == "R" })))
    });
    let yard = operator.add_yard(json!({ "blocks": blocks, "slotCapacity": 8 })).await;
    yard.import_stock(build_stock_file(platform.state.now())).await.expect_ok();
    set_hours_ago(platform, 4);
    retrieve_oldest(&yard).await;
    yard
}

fn build_stock_file(now: DateTime<Utc>) -> String {
    let traffic = Traffic {
        information: Information::Lots,
        customer_count: CUSTOMERS.len(),
        mean_stock: MEAN_STOCK,
        day_count: DAY_COUNT,
    };
    let format_day =
        |day: f64| (now - TimeDelta::seconds(((DAY_COUNT - day) * 86_400.0) as i64)).to_rfc3339();
    let mut heights = BLOCKS.map(|(_, row_count, bay_count, ..)| vec![0; (row_count * bay_count) as usize]);
    let mut random = StdRng::seed_from_u64(RANDOM_SEED);
    let mut file =
        "Container,Size,Line,Customer,Cargo,BL,Examination,Gate in,Gate out,Block,Row,Bay,Tier\n".to_owned();
    for (serial, visit) in traffic.simulate_visits(RANDOM_SEED).iter().enumerate() {
        let (customer, cargo, line, owner_code, size, block_index) =
            CUSTOMERS[visit.customer.parse::<usize>().expect("customer is an index")];
        let slot = match visit.departed_at {
            Some(_) => Some(",,,".to_owned()),
            None => take_slot(block_index, &mut heights[block_index], &mut random),
        };
        let Some(slot) = slot else { continue };
        file += &format!(
            "{},{size},{line},{customer},{cargo},{},{},{},{},{slot}\n",
            build_container_number(owner_code, 100_003 + serial * 397 % 899_981),
            visit.bill_of_lading.as_deref().unwrap_or_default(),
            describe_examination(visit),
            format_day(visit.arrived_at),
            visit.departed_at.map(format_day).unwrap_or_default(),
        );
    }
    file
}

fn describe_examination(visit: &Visit) -> &'static str {
    match visit.is_examined {
        false => "none",
        true if visit.departed_at.is_none() && visit.arrived_at > DAY_COUNT - 4.0 => "pending",
        true => "done",
    }
}

/// The cells of a slot on the lowest of a few random stacks, with the back rows filling first.
fn take_slot(block_index: usize, heights: &mut [usize], random: &mut StdRng) -> Option<String> {
    let (name, _, bay_count, max_tier, ..) = BLOCKS[block_index];
    let candidates = (0..5).map(|_| random.random_range(0..heights.len()));
    let open_stacks = candidates.filter(|index| heights[*index] < max_tier);
    let index = open_stacks.min_by_key(|index| 3 * heights[*index] + 2 * (index / bay_count as usize))?;
    heights[index] += 1;
    Some(format!(
        "{name},{},{},{}",
        index / bay_count as usize + 1,
        index % bay_count as usize + 1,
        heights[index]
    ))
}

/// Digs out and releases a few containers, and holds another.
async fn retrieve_oldest(yard: &TestYard) {
    let containers = yard.list_containers("minDays=9&examination=none&limit=5").await;
    let paths: Vec<String> =
        containers.iter().map(|container| format!("/containers/{}", container.get_id())).collect();
    yard.operator.put(&format!("{}/hold", paths[0]), json!({ "reason": "Customs hold" })).await.expect_ok();
    for path in &paths[1..] {
        for step in yard.operator.get(&format!("{path}/retrieval-moves")).await.expect_items() {
            yard.operator
                .put(&format!("/containers/{}/slot", step["container"].get_id()), step["to"].clone())
                .await
                .expect_ok();
        }
        yard.operator.post_action(&format!("{path}/gate-out")).await.expect_ok();
    }
}
