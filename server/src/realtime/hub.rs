//! This server's sockets, indexed by the user and org ids that they listen to.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use axum::extract::ws::Utf8Bytes;
use serde::{Deserialize, Serialize};
use tokio::sync::{Notify, mpsc};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

/// The audience id of all platform admins.
pub const ADMIN_AUDIENCE: Uuid = Uuid::nil();

const OUTGOING_CAPACITY: usize = 65_536;
const SOCKET_QUEUE_CAPACITY: usize = 256;

/// A message from one server to all of them.
#[derive(Serialize, Deserialize)]
pub enum Broadcast {
    Event { audience: Vec<Uuid>, frame: String },
    AccessChanged { user_id: Uuid },
}

impl Broadcast {
    pub fn new_event(audience: &[Uuid], event_type: &str, data: impl Serialize) -> Self {
        let frame = serde_json::json!({ "type": event_type, "data": data }).to_string();
        Self::Event { audience: audience.to_vec(), frame }
    }
}

/// The hub's end of one socket.
pub struct Subscriber {
    id: Uuid,
    frames: mpsc::Sender<Utf8Bytes>,
    pub access_changed: Notify,
    /// Cancelled when the socket has missed an event; its client then reconnects and refetches.
    pub evicted: CancellationToken,
}

type SubscriberIndex = HashMap<Uuid, HashMap<Uuid, Arc<Subscriber>>>;

pub struct Hub {
    subscribers: Mutex<SubscriberIndex>,
    outgoing: mpsc::Sender<Broadcast>,
    pub outgoing_receiver: tokio::sync::Mutex<mpsc::Receiver<Broadcast>>,
}

impl Default for Hub {
    fn default() -> Self {
        let (outgoing, receiver) = mpsc::channel(OUTGOING_CAPACITY);
        Self { subscribers: Mutex::default(), outgoing, outgoing_receiver: receiver.into() }
    }
}

impl Hub {
    /// Queues `broadcast` for every server. Inside a transaction, use `Tx::publish`.
    pub fn publish(&self, broadcast: Broadcast) {
        if self.outgoing.try_send(broadcast).is_err() {
            tracing::warn!("broadcast dropped: the outgoing queue is full");
        }
    }

    pub fn subscribe(&self, audience_ids: &[Uuid]) -> (Arc<Subscriber>, mpsc::Receiver<Utf8Bytes>) {
        let (frames, receiver) = mpsc::channel(SOCKET_QUEUE_CAPACITY);
        let id = Uuid::new_v4();
        let subscriber = Arc::new(Subscriber {
            id,
            frames,
            access_changed: Notify::new(),
            evicted: CancellationToken::new(),
        });
        let mut index = self.lock_index();
        for audience_id in audience_ids {
            index.entry(*audience_id).or_default().insert(id, subscriber.clone());
        }
        (subscriber, receiver)
    }

    pub fn unsubscribe(&self, audience_ids: &[Uuid], subscriber: &Subscriber) {
        let mut index = self.lock_index();
        for audience_id in audience_ids {
            let Some(subscribers) = index.get_mut(audience_id) else { continue };
            subscribers.remove(&subscriber.id);
            if subscribers.is_empty() {
                index.remove(audience_id);
            }
        }
    }

    pub fn deliver(&self, broadcast: Broadcast) {
        match broadcast {
            Broadcast::Event { audience, frame } => {
                let frame = Utf8Bytes::from(frame);
                for subscriber in self.list_subscribers(&audience) {
                    if subscriber.frames.try_send(frame.clone()).is_err() {
                        subscriber.evicted.cancel();
                    }
                }
            }
            Broadcast::AccessChanged { user_id } => {
                self.list_subscribers(&[user_id])
                    .for_each(|subscriber| subscriber.access_changed.notify_one());
            }
        }
    }

    pub fn evict_all(&self) {
        self.lock_index()
            .values()
            .flat_map(HashMap::values)
            .for_each(|subscriber| subscriber.evicted.cancel());
    }

    /// Each subscriber once, even if several ids in `audience` lead to it.
    fn list_subscribers(&self, audience: &[Uuid]) -> impl Iterator<Item = Arc<Subscriber>> + use<> {
        let index = self.lock_index();
        let groups = audience.iter().filter_map(|audience_id| index.get(audience_id));
        let unique: HashMap<_, _> =
            groups.flatten().map(|(id, subscriber)| (*id, subscriber.clone())).collect();
        unique.into_values()
    }

    fn lock_index(&self) -> MutexGuard<'_, SubscriberIndex> {
        self.subscribers.lock().expect("no code panics while holding the index")
    }
}
