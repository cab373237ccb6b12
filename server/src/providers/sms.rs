use std::collections::HashMap;
use std::sync::LazyLock;
use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use regex::{Captures, Regex};
use reqwest::header::HeaderMap;
use serde::{Deserialize, Serialize};
use serde_json::Value;

use crate::domain::account::Language;

/// The longest variable that India's DLT rules allow.
const MAX_VARIABLE_LENGTH: usize = 30;

static PLACEHOLDER_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\{(phone|digits|nationalNumber|text|templateId|var[1-9])\}").expect("pattern is valid")
});

/// A message as registered under DLT. Each `{#var#}` takes the next variable.
pub struct SmsTemplate {
    pub name: &'static str,
    pub english: &'static str,
    pub hindi: &'static str,
}

#[derive(Clone, Serialize, Deserialize)]
pub struct Sms {
    pub phone: String,
    /// The template's name and language, such as `one_time_code.hi`.
    pub template_key: String,
    pub variables: Vec<String>,
    pub text: String,
}

impl SmsTemplate {
    pub fn render(&self, phone: &str, language: Language, variables: &[String]) -> Sms {
        let (pattern, suffix) = match language {
            Language::En => (self.english, "en"),
            Language::Hi => (self.hindi, "hi"),
        };
        let variables: Vec<String> =
            variables.iter().map(|variable| variable.chars().take(MAX_VARIABLE_LENGTH).collect()).collect();
        let values = variables.iter().map(String::as_str).chain([""]);
        let text =
            pattern.split("{#var#}").zip(values).flat_map(|(literal, value)| [literal, value]).collect();
        Sms { phone: phone.to_owned(), template_key: format!("{}.{suffix}", self.name), variables, text }
    }
}

#[async_trait]
pub trait SmsGateway: Send + Sync {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()>;
}

#[derive(Clone, Copy, clap::ValueEnum)]
pub enum BodyFormat {
    Json,
    Form,
}

#[derive(clap::Args)]
pub struct HttpSmsConfig {
    /// The gateway's endpoint, to which each message is posted.
    #[arg(long, env, hide_env_values = true)]
    pub sms_url: url::Url,
    /// Request headers, as a JSON object.
    #[arg(long, env, hide_env_values = true, default_value = "{}")]
    pub sms_headers: String,
    /// The request body as JSON. Its strings may hold {phone}, {digits}, {nationalNumber}, {text},
    /// {templateId} and {var1} to {var9}.
    #[arg(long, env, hide_env_values = true, default_value = r#"{"to":"{phone}","text":"{text}"}"#)]
    pub sms_body_template: String,
    #[arg(long, env, default_value = "json")]
    pub sms_body_format: BodyFormat,
    /// DLT template ids by template key, as a JSON object.
    #[arg(long, env, default_value = "{}")]
    pub sms_template_ids: String,
}

pub struct HttpSmsGateway {
    client: reqwest::Client,
    url: url::Url,
    body_template: Value,
    body_format: BodyFormat,
    /// `None` when the body has no `{templateId}`.
    template_ids: Option<HashMap<String, String>>,
}

impl HttpSmsGateway {
    pub fn new(config: HttpSmsConfig) -> anyhow::Result<Self> {
        let headers: HashMap<String, String> = serde_json::from_str(&config.sms_headers)
            .context("SMS_HEADERS is not a JSON object of strings")?;
        let headers = HeaderMap::try_from(&headers).context("SMS_HEADERS has an invalid header")?;
        let template_ids = serde_json::from_str(&config.sms_template_ids)
            .context("SMS_TEMPLATE_IDS is not a JSON object of strings")?;
        Ok(Self {
            client: reqwest::Client::builder()
                .default_headers(headers)
                .timeout(Duration::from_secs(8))
                .build()?,
            url: config.sms_url,
            body_template: serde_json::from_str(&config.sms_body_template)
                .context("SMS_BODY_TEMPLATE is not JSON")?,
            body_format: config.sms_body_format,
            template_ids: config.sms_body_template.contains("{templateId}").then_some(template_ids),
        })
    }
}

#[async_trait]
impl SmsGateway for HttpSmsGateway {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()> {
        let template_id = match &self.template_ids {
            Some(ids) => ids
                .get(&sms.template_key)
                .with_context(|| format!("SMS_TEMPLATE_IDS lacks {}", sms.template_key))?,
            None => "",
        };
        let mut body = self.body_template.clone();
        fill_placeholders(&mut body, &sms, template_id);
        let request = self.client.post(self.url.clone());
        let request = match self.body_format {
            BodyFormat::Json => request.json(&body),
            BodyFormat::Form => request.form(&body),
        };
        // The URL may hold a credential, and this error is logged.
        request
            .send()
            .await
            .and_then(reqwest::Response::error_for_status)
            .map_err(reqwest::Error::without_url)?;
        Ok(())
    }
}

/// Substitutes inside parsed strings and in one pass, so that users' text cannot alter the request.
fn fill_placeholders(value: &mut Value, sms: &Sms, template_id: &str) {
    match value {
        Value::String(text) => {
            let filled = PLACEHOLDER_PATTERN.replace_all(text, |captures: &Captures| match &captures[1] {
                "phone" => sms.phone.as_str(),
                "digits" => sms.phone.trim_start_matches('+'),
                "nationalNumber" => sms.phone.trim_start_matches("+91"),
                "text" => sms.text.as_str(),
                "templateId" => template_id,
                variable => {
                    sms.variables.get(usize::from(variable.as_bytes()[3] - b'1')).map_or("", String::as_str)
                }
            });
            *text = filled.into_owned();
        }
        Value::Array(items) => items.iter_mut().for_each(|item| fill_placeholders(item, sms, template_id)),
        Value::Object(fields) => {
            fields.values_mut().for_each(|field| fill_placeholders(field, sms, template_id))
        }
        _ => {}
    }
}
