use std::sync::atomic::{AtomicU32, Ordering};
use std::time::Duration;

use futures_util::future::join_all;
use haulyard_server::http::shared_reads::SharedReads;

/// Calls `run_read` once for each key, all at once. Returns the serial number of the read that answered each call.
async fn list_read_serials(reads: &SharedReads, read_count: &AtomicU32, keys: &[&str]) -> Vec<u32> {
    let read = async || {
        let serial = read_count.fetch_add(1, Ordering::Relaxed) + 1;
        tokio::time::sleep(Duration::from_millis(5)).await;
        Ok(serial)
    };
    let results = join_all(keys.iter().map(|key| reads.run_read(key, read()))).await;
    results.into_iter().map(|result| serde_json::from_slice(&result.unwrap().0).unwrap()).collect()
}

#[tokio::test]
async fn calls_that_arrive_during_a_read_share_the_next_one() {
    let serials = list_read_serials(&SharedReads::default(), &AtomicU32::new(0), &["a"; 4]).await;
    assert_eq!(serials, [1, 2, 2, 2]);
}

#[tokio::test]
async fn finished_read_answers_no_later_call() {
    let (reads, read_count) = (SharedReads::default(), AtomicU32::new(0));
    list_read_serials(&reads, &read_count, &["a"]).await;
    assert_eq!(list_read_serials(&reads, &read_count, &["a"]).await, [2]);
}

#[tokio::test]
async fn different_keys_share_nothing() {
    let serials = list_read_serials(&SharedReads::default(), &AtomicU32::new(0), &["a", "b", "c"]).await;
    assert_eq!(serials, [1, 2, 3]);
}
