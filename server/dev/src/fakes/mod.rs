pub mod clock;
pub mod mail;
pub mod payments;
pub mod recognition;
pub mod sms;
pub mod tracking;

use std::sync::Arc;

use haulyard_server::providers::Providers;
use haulyard_server::providers::outbound::{AddressPolicy, OutboundClient};
use object_store::ObjectStore;

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<clock::FakeClock>,
    pub mail: Arc<mail::FakeMailer>,
    pub payments: Arc<payments::FakePaymentGateway>,
    pub recognizer: Arc<recognition::FakeRecognizer>,
    pub sms: Arc<sms::FakeSmsGateway>,
    pub tracking: Arc<tracking::FakeTrackingSource>,
}

impl Fakes {
    pub fn build_providers(&self, files: Arc<dyn ObjectStore>) -> Providers {
        Providers {
            clock: self.clock.clone(),
            files,
            mail: self.mail.clone(),
            outbound: OutboundClient::new(AddressPolicy::AllowLoopback).expect("TLS is available"),
            payments: self.payments.clone(),
            recognizer: self.recognizer.clone(),
            sms: self.sms.clone(),
            tracking: self.tracking.clone(),
        }
    }
}

/// The six-digit code that starts a message, if it is a code message.
fn extract_code(text: &str) -> Option<String> {
    text.get(..6).filter(|prefix| prefix.bytes().all(|byte| byte.is_ascii_digit())).map(str::to_owned)
}
