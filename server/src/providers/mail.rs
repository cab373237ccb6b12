use anyhow::Context;
use async_trait::async_trait;
use lettre::message::header::ContentType;
use lettre::message::{Attachment, Mailbox, MultiPart, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

#[derive(Clone)]
pub struct Email {
    pub to: String,
    pub subject: String,
    /// Plain text.
    pub body: String,
    pub attachments: Vec<EmailAttachment>,
}

#[derive(Clone)]
pub struct EmailAttachment {
    pub file_name: String,
    pub content_type: &'static str,
    pub content: Vec<u8>,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_email(&self, email: Email) -> anyhow::Result<()>;
}

#[derive(clap::Args)]
pub struct SmtpConfig {
    /// Such as `smtps://user:password@host` or `smtp://user:password@host:587?tls=required`.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// The sender, such as `Haulyard <alerts@example.com>`.
    #[arg(long, env)]
    pub mail_from: Mailbox,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), sender: config.mail_from })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        let mut parts = MultiPart::mixed().singlepart(SinglePart::plain(email.body));
        for attachment in email.attachments {
            let content_type = ContentType::parse(attachment.content_type)?;
            parts = parts
                .singlepart(Attachment::new(attachment.file_name).body(attachment.content, content_type));
        }
        let recipient = Mailbox::new(None, email.to.parse()?);
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient)
            .subject(email.subject)
            .multipart(parts)?;
        self.transport.send(message).await?;
        Ok(())
    }
}
