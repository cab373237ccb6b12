use haulyard_dev::scenario::{build_block, build_container_details, build_container_number};

use super::Access::*;
use super::{Case, PROVIDERS, SHIPPERS, Walk};
use crate::support::*;

pub async fn add_cases(app: &TestApp, walk: &mut Walk) {
    let yard = app.create_yard().await;
    let block_id = yard.record["blocks"][0].get_id();
    let container_id = yard.add_container(1, json!({})).await.replace("/containers/", "");
    let number = build_container_number("MSCU", 1);
    walk.secrets.extend([block_id.clone(), container_id.clone(), number]);

    let build_yard_case = |route| Case::new(route, Private).with_id(&yard.id);
    let build_block_case = |route| Case::new(route, Private).with_id(&block_id);
    let build_container_case = |route| Case::new(route, Private).with_id(&container_id);
    let new_container = build_container_details().merge(json!({ "number": "CSQU3054383" }));
    walk.cases.extend([
        Case::new("GET /yards", Roles(&["yard_operator", "gate_operator"])),
        Case::new("POST /yards", Roles(&["yard_operator"])),
        Case::new("GET /yard-directory", Roles(&["fleet_provider", "broker", "admin"])),
        Case::new("POST /load-imports", Roles(SHIPPERS)),
        Case::new("POST /vehicle-imports", Roles(PROVIDERS)),
        build_yard_case("GET /yards/{id}"),
        build_yard_case("PUT /yards/{id}").with_body(json!({ "name": "A", "cityId": find_city_id("Pune") })),
        build_yard_case("POST /yards/{id}/blocks").with_body(build_block("B", json!({}))),
        build_yard_case("GET /yards/{id}/containers"),
        build_yard_case("POST /yards/{id}/containers").with_body(new_container),
        build_yard_case("GET /yards/{id}/container-export"),
        build_yard_case("GET /yards/{id}/insights"),
        build_yard_case("POST /yards/{id}/stock-imports"),
        build_block_case("GET /blocks/{id}"),
        build_block_case("PUT /blocks/{id}").with_body(build_block("B", json!({}))),
        build_block_case("DELETE /blocks/{id}"),
        build_container_case("GET /containers/{id}"),
        build_container_case("PUT /containers/{id}").with_body(build_container_details()),
        build_container_case("GET /containers/{id}/events"),
        build_container_case("PUT /containers/{id}/hold").with_body(json!({ "reason": "A" })),
        build_container_case("DELETE /containers/{id}/hold"),
        build_container_case("PUT /containers/{id}/examination").with_body(json!({ "examination": "done" })),
        build_container_case("GET /containers/{id}/slot-suggestions"),
        build_container_case("GET /containers/{id}/retrieval-moves"),
        build_container_case("PUT /containers/{id}/slot")
            .with_body(json!({ "block": "A", "row": 1, "bay": 1, "tier": 1 })),
        build_container_case("POST /containers/{id}/gate-out"),
    ]);
}
