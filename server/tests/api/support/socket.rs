use std::time::Duration;

use futures_util::StreamExt;
use haulyard_server::realtime::hub::Broadcast;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::client::IntoClientRequest;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{Account, JsonExt, TestApp, Value};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);
const MARKER_TYPE: &str = "test.marker";

pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    account: Account,
}

impl TestApp {
    pub async fn open_socket(&self, account: &Account) -> TestSocket {
        let mut request = format!("ws://{}/ws", self.listen().await).into_client_request().unwrap();
        request.headers_mut().insert("authorization", format!("Bearer {}", account.token).parse().unwrap());
        TestSocket { stream: connect_async(request).await.unwrap().0, account: account.clone() }
    }
}

impl TestSocket {
    /// The next event, or `None` once the server has closed the socket.
    pub async fn receive_event(&mut self) -> Option<Value> {
        loop {
            match tokio::time::timeout(RECEIVE_TIMEOUT, self.stream.next())
                .await
                .expect("a frame arrives in time")
            {
                Some(Ok(Message::Text(text))) => return Some(serde_json::from_str(&text).unwrap()),
                Some(Ok(Message::Ping(_))) => {}
                _ => return None,
            }
        }
    }

    /// The data of every event of `event_type` that the account's server has published to this socket so far.
    /// Events keep their order, so a marker sent now arrives after all of them.
    pub async fn drain_events(&mut self, event_type: &str) -> Vec<Value> {
        let user_id = self.account.user.get_id().parse().unwrap();
        self.account.platform.state.hub.publish(Broadcast::new_event(&[user_id], MARKER_TYPE, ()));
        let mut events = Vec::new();
        loop {
            let event = self.receive_event().await.expect("the socket is open");
            if event["type"] == MARKER_TYPE {
                return events;
            }
            if event["type"] == event_type {
                events.push(event["data"].clone());
            }
        }
    }
}
