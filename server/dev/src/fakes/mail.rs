use std::sync::Mutex;

use async_trait::async_trait;
use haulyard_server::providers::mail::{Email, Mailer};

use super::extract_code;

#[derive(Default)]
pub struct FakeMailer(Mutex<Vec<Email>>);

impl FakeMailer {
    /// The emails sent to an address, newest first.
    pub fn list_emails(&self, address: &str) -> Vec<Email> {
        self.0.lock().unwrap().iter().rev().filter(|email| email.to == address).cloned().collect()
    }

    pub fn find_latest_code(&self, address: &str) -> Option<String> {
        self.list_emails(address).iter().find_map(|email| extract_code(&email.body))
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        tracing::info!("Email to {}: {}", email.to, email.body.lines().next().unwrap_or_default());
        self.0.lock().unwrap().push(email);
        Ok(())
    }
}
