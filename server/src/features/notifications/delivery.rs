use serde::{Deserialize, Serialize};

use crate::jobs::Job;
use crate::providers::mail::Email;
use crate::providers::sms::Sms;
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct SendSms(pub Sms);

impl Job for SendSms {
    const KIND: &'static str = "send_sms";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        state.providers.sms.send_sms(self.0).await
    }
}

#[derive(Serialize, Deserialize)]
pub struct SendAlertEmail {
    pub address: String,
    pub text: String,
}

impl Job for SendAlertEmail {
    const KIND: &'static str = "send_alert_email";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let email =
            Email { to: self.address, subject: self.text.clone(), body: self.text, attachments: Vec::new() };
        state.providers.mail.send_email(email).await
    }
}
