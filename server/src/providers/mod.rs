//! Everything outside the database that the server depends on, each behind a trait.

pub mod clock;
pub mod files;
pub mod mail;
pub mod outbound;
pub mod payments;
pub mod recognition;
pub mod sms;
pub mod tracking;

use std::sync::Arc;

pub struct Providers {
    pub clock: Arc<dyn clock::Clock>,
    pub files: Arc<dyn object_store::ObjectStore>,
    pub mail: Arc<dyn mail::Mailer>,
    pub outbound: outbound::OutboundClient,
    pub payments: Arc<dyn payments::PaymentGateway>,
    pub recognizer: Arc<dyn recognition::Recognizer>,
    pub sms: Arc<dyn sms::SmsGateway>,
    pub tracking: Arc<dyn tracking::TrackingSource>,
}
