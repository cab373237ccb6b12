//! The freight station's gate today: trucks that have been through, one inside, and more to come.

use chrono::TimeDelta;
use haulyard_server::domain::gate::to_slot_hour;
use haulyard_server::providers::clock::{Clock, SystemClock};
use serde_json::json;

use super::cast::{Cast, Fleet, GATE};
use super::set_hours_ago;
use crate::client::JsonExt;
use crate::fakes::recognition::ScriptedReadings;
use crate::images::draw_document;
use crate::platform::Platform;
use crate::scenario::{TestYard, build_container_number};

pub async fn seed_gate(platform: &Platform, cast: &Cast, yard: &TestYard) {
    set_hours_ago(platform, 4);
    let guard = platform.sign_in(GATE.phone).await;
    let current_hour = to_slot_hour(SystemClock.now());
    let book_truck = async |fleet: &Fleet, truck_index: usize, hour_offset: i64, overrides| {
        let number = build_container_number("TCLU", (481_200 + hour_offset * 37) as usize + truck_index);
        let appointment =
            json!({ "slotStart": current_hour + TimeDelta::hours(hour_offset), "containerNo": number });
        fleet
            .owner
            .book_gate(yard, &fleet.trucks[truck_index], appointment.merge(overrides))
            .await
            .expect_ok()
    };
    let leaving = &yard.list_containers("minDays=5&examination=none&isHeld=false&limit=1").await[0];
    let pickup = json!({ "appointmentType": "pickup", "containerNo": leaving["number"] });
    let passages = [
        (book_truck(&cast.konkan, 0, -3, json!({})).await, Some(34)),
        (book_truck(&cast.harbour, 0, -2, json!({})).await, Some(47)),
        (book_truck(&cast.konkan, 1, -1, json!({})).await, None),
    ];
    book_truck(&cast.sahyadri, 0, 1, json!({})).await;
    book_truck(&cast.sahyadri, 5, 0, json!({ "containerNo": "CSQU3054383" })).await;
    book_truck(&cast.narmada, 0, 2, pickup).await;

    // Two drivers pass the face check on a scripted score, and then withdraw their drawn photos.
    platform.fakes.recognizer.set_readings(ScriptedReadings { face_match: Some(0.91), ..Default::default() });
    for truck in &cast.konkan.trucks {
        cast.konkan.owner.enrol_face(truck, &draw_document(0)).await.expect_ok();
    }
    for (appointment, turnaround_minutes) in passages {
        platform.fakes.clock.freeze(
            serde_json::from_value(appointment["slotStart"].clone()).expect("slotStart is an instant"),
        );
        let face = guard.scan_photo("face", &draw_document(0), &appointment).await.expect_ok();
        let decision = json!({ "scanIds": [face["id"]], "overrideReason": "Licence checked by hand", "sealNo": "IN448120" });
        let container_id = guard.decide_gate(&appointment, decision).await.expect_ok()["containerId"].clone();
        let Some(minutes) = turnaround_minutes else { continue };
        platform.fakes.clock.advance(TimeDelta::minutes(minutes));
        let path = format!("/containers/{}", container_id.as_str().expect("a drop opens a visit"));
        let slot = guard.get(&format!("{path}/slot-suggestions")).await.expect_items().remove(0);
        yard.operator.put(&format!("{path}/slot"), slot).await.expect_ok();
        guard.post_action(&format!("/appointments/{}/departure", appointment.get_id())).await.expect_ok();
    }
    for truck in &cast.konkan.trucks {
        truck.driver.delete("/me/face").await.expect_ok();
    }
    platform.fakes.recognizer.set_readings(ScriptedReadings::default());
}
