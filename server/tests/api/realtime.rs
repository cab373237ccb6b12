use haulyard_server::realtime::hub::{Broadcast, Hub};
use uuid::Uuid;

use crate::support::*;

#[tokio::test]
async fn new_bid_reaches_the_poster_and_no_rival() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    let (fleet, rival) = (app.create_org("fleet_owner").await, app.create_org("fleet_owner").await);
    let (mut poster_socket, mut rival_socket) =
        (app.open_socket(&shipper).await, app.open_socket(&rival).await);

    let bid = fleet.place_bid(&shipper.post_load(json!({})).await, &fleet.add_truck().await, 39_000).await;

    assert_eq!(poster_socket.drain_events("bid.created").await, [bid]);
    assert!(rival_socket.drain_events("bid.created").await.is_empty());
}

#[tokio::test]
async fn trip_status_reaches_a_socket_on_another_server() {
    let app = TestApp::start().await;
    let deal = app.create_deal().await;
    app.listen().await;
    let second = app.start_second_server();
    let mut socket = second.open_socket(&deal.shipper).await;
    deal.drive_to("at_pickup").await;
    assert_eq!(
        socket.drain_events("trip.status").await,
        [json!({ "tripId": deal.trip_id, "status": "at_pickup" })]
    );
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut socket = app.open_socket(&user).await;
    user.post_action("/auth/sign-out").await.expect_ok();
    assert_eq!(socket.receive_event().await, None);
}

#[test]
fn subscriber_that_cannot_keep_up_is_evicted() {
    let (hub, user_id) = (Hub::default(), Uuid::new_v4());
    let (subscriber, _unread_frames) = hub.subscribe(&[user_id]);
    (0..256).for_each(|_| hub.deliver(Broadcast::new_event(&[user_id], "test", ())));
    assert!(!subscriber.evicted.is_cancelled());
    hub.deliver(Broadcast::new_event(&[user_id], "test", ()));
    assert!(subscriber.evicted.is_cancelled());
}
