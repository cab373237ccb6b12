//! The admin, and something in each of the queues that the other seeds leave empty.

use serde_json::json;

use super::cast::{ADMIN, Cast};
use super::set_hours_ago;
use crate::client::JsonExt;
use crate::platform::Platform;

pub async fn seed_admin(platform: &Platform, cast: &Cast) {
    set_hours_ago(platform, 3);
    let admin = platform.create_admin(ADMIN.phone).await;
    admin.patch("/me", json!({ "name": "Operations desk" })).await.expect_ok();
    let lookalike = json!({ "type": "fleet_owner", "name": "Narmada Trailer Service", "taxId": cast.narmada.owner.user["org"]["taxId"] });
    let lookalike = platform.sign_in("9820000098").await.set_up_org(lookalike).await;
    let report = json!({ "orgId": lookalike.get_org_id(), "reason": "Called us as Narmada Trailers and asked for the advance in cash." });
    cast.godavari.post("/abuse-reports", report).await.expect_ok();

    let question = json!({ "text": "We sent our GST certificate last week. When will we be verified?" });
    cast.daman.post("/support/messages", question).await.expect_ok();
    let fleet = &cast.sahyadri.owner;
    fleet
        .post("/support/messages", json!({ "text": "Can a driver deliver with no network at the plant?" }))
        .await
        .expect_ok();
    let path = format!("/admin/conversations/{}", fleet.user.get_id());
    admin.post_action(&format!("{path}/read")).await.expect_ok();
    let answer = json!({ "text": "Yes. The POD stays on the phone and is sent, with its original time, when the network returns." });
    admin.post(&format!("{path}/messages"), answer).await.expect_ok();
}
