use std::collections::HashMap;
use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use haulyard_server::providers::sms::{Sms, SmsGateway};
use serde::Serialize;

use super::extract_code;

#[derive(Clone, Serialize)]
pub struct SentSms {
    #[serde(skip_serializing_if = "Option::is_none")]
    pub code: Option<String>,
    pub text: String,
}

#[derive(Default)]
pub struct FakeSmsGateway {
    messages: Mutex<HashMap<String, Vec<SentSms>>>,
    is_logging: AtomicBool,
    is_failing: AtomicBool,
}

impl FakeSmsGateway {
    /// The messages sent to a number in its stored form, newest first.
    pub fn list_messages(&self, phone: &str) -> Vec<SentSms> {
        self.messages.lock().unwrap().get(phone).into_iter().flatten().rev().cloned().collect()
    }

    pub fn get_latest_code(&self, phone: &str) -> String {
        self.list_messages(phone).into_iter().find_map(|sms| sms.code).expect("a code was sent to the number")
    }

    pub fn enable_logging(&self) {
        self.is_logging.store(true, Ordering::Relaxed);
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }
}

#[async_trait]
impl SmsGateway for FakeSmsGateway {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::Relaxed), "the fake SMS gateway is set to fail");
        if self.is_logging.load(Ordering::Relaxed) {
            tracing::info!("SMS to {}: {}", sms.phone, sms.text);
        }
        let sent = SentSms { code: extract_code(&sms.text), text: sms.text };
        self.messages.lock().unwrap().entry(sms.phone).or_default().push(sent);
        Ok(())
    }
}
