use haulyard_dev::scenario::{TestYard, build_block, build_container_details, build_container_number};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use crate::support::*;

async fn suggest_slots(yard: &TestYard, path: &str) -> Vec<Value> {
    yard.operator.get(&format!("{path}/slot-suggestions")).await.expect_items()
}

#[tokio::test]
async fn check_10_tier_3_is_suggested_when_tiers_1_and_2_are_full() {
    let app = TestApp::start().await;
    let blocks = [build_block("A", json!({ "shippingLine": "msc" })), build_block("B", json!({}))];
    let yard = app.create_yard_with(json!({ "blocks": blocks })).await;
    yard.build_stack(1, 2).await;
    yard.build_stack(2, 2).await;
    let first = &suggest_slots(&yard, &yard.add_container(1, json!({})).await).await[0];
    assert_eq!(
        [&first["strategy"], &first["block"], &first["tier"]],
        [&json!("lowest_tier"), &json!("A"), &json!(3)]
    );
}

#[tokio::test]
async fn suggestions_fall_back_by_line_until_the_yard_is_full() {
    let app = TestApp::start().await;
    let blocks = [("A", json!("ONE")), ("B", Value::Null), ("C", json!("MSC"))]
        .map(|(name, line)| build_block(name, json!({ "shippingLine": line, "bayCount": 1, "maxTier": 1 })));
    let yard = app.create_yard_with(json!({ "blocks": blocks })).await;
    for (serial, (block, fit)) in
        [("C", "same_line"), ("B", "no_line"), ("A", "other_line")].into_iter().enumerate()
    {
        let path = yard.add_container(serial, json!({})).await;
        let suggestion = suggest_slots(&yard, &path).await.remove(0);
        assert_eq!([&suggestion["block"], &suggestion["lineFit"]], [block, fit]);
        yard.operator.put(&format!("{path}/slot"), suggestion).await.expect_ok();
    }
    let path = yard.add_container(9, json!({})).await;
    yard.operator.get(&format!("{path}/slot-suggestions")).await.expect_error(409, "yard_full");
}

#[tokio::test]
async fn only_a_laden_reefer_is_sent_to_the_plugs() {
    let app = TestApp::start().await;
    let blocks = [build_block("A", json!({ "hasReeferPlugs": true })), build_block("B", json!({}))];
    let yard = app.create_yard_with(json!({ "blocks": blocks })).await;
    for (serial, (is_laden, block)) in [(true, "A"), (false, "B")].into_iter().enumerate() {
        let path = yard.add_container(serial, json!({ "type": "reefer", "isLaden": is_laden })).await;
        assert_eq!(suggest_slots(&yard, &path).await[0]["block"], block);
    }
}

#[tokio::test]
async fn placement_names_the_rule_that_it_breaks() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    yard.place(&yard.add_container(1, json!({ "type": "flat_rack" })).await, 1, 1).await.expect_ok();
    let path = yard.add_container(2, json!({})).await;
    yard.place(&path, 1, 1).await.expect_error(409, "slot_occupied");
    yard.place(&path, 1, 2).await.expect_error(409, "slot_over_open_container");
    yard.place(&path, 2, 2).await.expect_error(409, "slot_unsupported");
    yard.place(&path, 3, 1).await.expect_error(422, "slot_outside_block");
    yard.place(&path, 2, 6).await.expect_invalid("tier", "tier_out_of_range");
    yard.place(&yard.add_container(3, json!({ "size": 20 })).await, 2, 1)
        .await
        .expect_error(409, "block_size_mismatch");
}

#[tokio::test]
async fn blocked_container_leaves_after_the_listed_moves() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let bottom = yard.build_stack(1, 3).await.remove(0);
    yard.operator.post_action(&format!("{bottom}/gate-out")).await.expect_error(409, "container_blocked");
    let moves = yard.operator.get(&format!("{bottom}/retrieval-moves")).await.expect_items();
    assert_eq!(moves.len(), 2);
    for step in moves {
        yard.operator
            .put(&format!("/containers/{}/slot", step["container"].get_id()), step["to"].clone())
            .await
            .expect_ok();
    }
    assert_eq!(
        yard.operator.post_action(&format!("{bottom}/gate-out")).await.expect_ok()["slot"],
        Value::Null
    );
}

#[tokio::test]
async fn hold_and_pending_examination_keep_a_container_in() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let (operator, path) = (&yard.operator, yard.add_container(1, json!({ "examination": "pending" })).await);
    operator.put(&format!("{path}/hold"), json!({ "reason": "Customs" })).await.expect_ok();
    operator.post_action(&format!("{path}/gate-out")).await.expect_error(409, "container_on_hold");
    operator.delete(&format!("{path}/hold")).await.expect_ok();
    operator.post_action(&format!("{path}/gate-out")).await.expect_error(409, "examination_pending");
    operator.put(&format!("{path}/examination"), json!({ "examination": "done" })).await.expect_ok();
    operator.post_action(&format!("{path}/gate-out")).await.expect_ok();
    let events = operator.get(&format!("{path}/events")).await.expect_items();
    assert_eq!(
        pluck_field(&events, "kind"),
        json!(["gate_out", "examination_changed", "hold_released", "hold_set", "gate_in"])
    );
}

#[tokio::test]
async fn container_visits_again_only_after_it_has_left() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let path = yard.add_container(1, json!({})).await;
    let again = build_container_details().merge(json!({ "number": build_container_number("MSCU", 1) }));
    yard.operator.post(&yard.build_path("/containers"), again).await.expect_error(409, "container_in_yard");
    yard.operator.post_action(&format!("{path}/gate-out")).await.expect_ok();
    assert_ne!(yard.add_container(1, json!({})).await, path);
}

#[tokio::test]
async fn one_of_50_simultaneous_placements_gets_the_slot() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let mut paths = Vec::new();
    for serial in 0..50 {
        paths.push(yard.add_container(serial, json!({})).await);
    }
    assert_eq!(count_concurrent_successes(paths.iter().map(|path| yard.place(path, 1, 1))).await, 1);
}

#[tokio::test]
async fn random_simultaneous_operations_leave_every_stack_whole() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let mut paths = [yard.build_stack(1, 3).await, yard.build_stack(2, 2).await].concat();
    for serial in 100..108 {
        paths.push(yard.add_container(serial, json!({})).await);
    }
    let mut random = StdRng::seed_from_u64(10);
    let map_path = format!("/blocks/{}", yard.record["blocks"][0].get_id());
    for _ in 0..30 {
        let requests = (0..8).map(|_| {
            let (yard, path) = (&yard, &paths[random.random_range(0..paths.len())]);
            let (is_departure, bay, tier) =
                (random.random_bool(0.03), random.random_range(1..=2), random.random_range(1..=5));
            async move {
                if is_departure {
                    yard.operator.post_action(&format!("{path}/gate-out")).await
                } else {
                    yard.place(path, bay, tier).await
                }
            }
        });
        count_concurrent_successes(requests).await;
        let map = yard.operator.get(&map_path).await.expect_ok();
        for stack in
            map["containers"].as_array().unwrap().chunk_by(|first, second| first["bay"] == second["bay"])
        {
            assert_eq!(pluck_field(stack, "tier"), (1..=stack.len().min(5)).collect::<Value>());
        }
    }
}

#[tokio::test]
async fn block_cannot_shrink_or_vanish_under_its_containers() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    yard.build_stack(2, 2).await;
    let path = format!("/blocks/{}", yard.record["blocks"][0].get_id());
    for change in [json!({ "bayCount": 1 }), json!({ "maxTier": 1 }), json!({ "containerSize": 20 })] {
        yard.operator.put(&path, build_block("A", change)).await.expect_error(409, "block_in_use");
    }
    yard.operator.delete(&path).await.expect_error(409, "block_in_use");
}

#[tokio::test]
async fn supporting_container_cannot_be_corrected_to_an_open_top() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let details = build_container_details().merge(json!({ "type": "open_top" }));
    yard.operator
        .put(&yard.build_stack(1, 2).await[0], details)
        .await
        .expect_error(409, "slot_over_open_container");
}

#[tokio::test]
async fn container_is_found_by_its_last_digits_as_typed() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    yard.add_container(1, json!({})).await;
    yard.add_container(2, json!({ "number": "CSQU3054383" })).await;
    assert_eq!(pluck_field(&yard.list_containers("search=438-3").await, "number"), json!(["CSQU3054383"]));
}

#[tokio::test]
async fn move_reaches_a_colleagues_socket() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let path = yard.add_container(1, json!({})).await;
    let mut socket =
        app.open_socket(&yard.operator.add_staff(&app.generate_phone(), &["yard_operator"]).await).await;
    yard.place(&path, 1, 1).await.expect_ok();
    assert_eq!(socket.drain_events("yard.changed").await, [json!({ "yardId": yard.id })]);
}

#[tokio::test]
async fn insights_count_teu_and_the_dwell_of_containers_still_in() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    let leaving = yard.add_container(1, json!({ "size": 20, "customer": "MALWA POLYMERS" })).await;
    yard.add_container(2, json!({})).await;
    app.advance_clock(TimeDelta::hours(36)).await;
    yard.operator.post_action(&format!("{leaving}/gate-out")).await.expect_ok();
    app.advance_clock(TimeDelta::hours(72)).await;

    let insights = yard.operator.get(&yard.build_path("/insights")).await.expect_ok();
    assert_eq!(
        [&insights["teu"], &insights["capacityTeu"], &insights["dwellDays"]],
        [&json!(2), &json!(20), &json!(3.0)]
    );
    assert_eq!(
        pluck_field(&insights["occupancy"].as_array().unwrap()[25..], "teu"),
        json!([0, 3, 2, 2, 2, 2])
    );
    assert_eq!(pluck_field(insights["ageing"].as_array().unwrap(), "containerCount"), json!([0, 1, 0, 0, 0]));
    assert_eq!(pluck_field(insights["groups"].as_array().unwrap(), "dwellDays"), json!([3.0, 3.0, 3.0, 3.0]));
    assert_eq!(insights["forecast"].as_array().unwrap().len(), 7);
}

#[tokio::test]
async fn seeded_yard_is_offered_fewest_moves() {
    let app = TestApp::start().await;
    let yard = haulyard_dev::seed::seed_yard(&app).await;
    app.run_jobs().await;
    let insights = yard.operator.get(&yard.build_path("/insights")).await.expect_ok();
    assert_eq!(insights["isMinRehandlesOffered"], true, "{}", insights["replay"]);
}

#[tokio::test]
async fn block_counts_follow_imports_moves_and_gate_outs() {
    let app = TestApp::start().await;
    let yard = app
        .create_yard_with(json!({ "blocks": [build_block("A", json!({})), build_block("B", json!({}))] }))
        .await;
    yard.import_stock(
        "Container,Size,Line,Customer,Gate in,Block,Row,Bay,Tier\nCSQU3054383,40,MSC,Mill,2026-06-01,A,1,2,1",
    )
    .await
    .expect_ok();
    let stack = yard.build_stack(1, 3).await;
    yard.operator.post_action(&format!("{}/gate-out", stack[2])).await.expect_ok();
    yard.operator
        .put(&format!("{}/slot", stack[1]), json!({ "block": "B", "row": 1, "bay": 1, "tier": 1 }))
        .await
        .expect_ok();

    let record = yard.operator.get(&yard.build_path("")).await.expect_ok();
    assert_eq!(pluck_field(record["blocks"].as_array().unwrap(), "containerCount"), json!([2, 1]));
    assert_eq!(record["counts"]["teu"], 6);
}

#[tokio::test]
async fn suggestion_looks_past_blocks_whose_stacks_can_bear_nothing() {
    let app = TestApp::start().await;
    let blocks =
        [build_block("A", json!({ "bayCount": 4, "shippingLine": "MSC" })), build_block("B", json!({}))];
    let yard = app.create_yard_with(json!({ "blocks": blocks })).await;
    for bay in 1..=4 {
        yard.place(&yard.add_container(bay as usize, json!({ "type": "open_top" })).await, bay, 1)
            .await
            .expect_ok();
    }
    assert_eq!(suggest_slots(&yard, &yard.add_container(5, json!({})).await).await[0]["block"], "B");
}
