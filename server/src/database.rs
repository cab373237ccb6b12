use std::ops::{Deref, DerefMut};
use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::migrate::Migrator;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Executor, PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use crate::domain::calendar::to_india_date;
use crate::http::idempotency::IdempotencyClaim;
use crate::jobs::Job;
use crate::realtime::hub::Broadcast;
use crate::realtime::webhooks::{WEBHOOK_EVENT_TYPES, WebhookEvent, enqueue_webhook_events};
use crate::state::AppState;

pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Compiling a statement, or starting workers for it, takes longer than running any of ours.
const SESSION_SETTINGS: &str = "SET jit = off; SET max_parallel_workers_per_gather = 0";

/// Opens a pool and applies the pending migrations.
pub async fn connect_database(database_url: &str, connection_count: u32) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(connection_count)
        .acquire_timeout(Duration::from_secs(5))
        .test_before_acquire(false)
        .after_connect(|connection, _| {
            Box::pin(async { connection.execute(SESSION_SETTINGS).await.map(drop) })
        })
        .connect(database_url)
        .await
        .context("cannot connect to the PostgreSQL server at DATABASE_URL")?;
    MIGRATOR.run(&pool).await.context("cannot apply the migrations")?;
    Ok(pool)
}

/// A transaction, with the events to publish once it commits. Pass `&mut *tx` to a query.
///
/// Take row locks in this order: user, org, load, bid, trip, invoice, payment. While holding a `Tx`,
/// make no outside call and take no second connection from the pool.
pub struct Tx {
    transaction: PgTransaction<'static>,
    state: AppState,
    broadcasts: Vec<Broadcast>,
    webhook_events: Vec<WebhookEvent>,
    has_jobs: bool,
    pub now: DateTime<Utc>,
    pub idempotency_claim: Option<IdempotencyClaim>,
    /// The audit log's entry for this write, if an admin makes it.
    pub admin_action_id: Option<Uuid>,
}

impl Tx {
    pub async fn begin(state: &AppState) -> sqlx::Result<Self> {
        Ok(Self {
            transaction: state.pool.begin().await?,
            state: state.clone(),
            broadcasts: Vec::new(),
            webhook_events: Vec::new(),
            has_jobs: false,
            now: state.now(),
            idempotency_claim: None,
            admin_action_id: None,
        })
    }

    /// Today's date in India.
    pub fn today(&self) -> NaiveDate {
        to_india_date(self.now)
    }

    /// After the commit, sends `{ type, data }` to the sockets of the users and orgs in `audience`, and to
    /// those orgs' webhooks if it is one of `WEBHOOK_EVENT_TYPES`.
    pub fn publish(&mut self, audience: &[Uuid], event_type: &str, data: impl Serialize) {
        if WEBHOOK_EVENT_TYPES.contains(&event_type) {
            self.publish_to_webhooks(audience, event_type, &data);
        }
        self.broadcasts.push(Broadcast::new_event(audience, event_type, data));
    }

    /// Sends `{ type, data }` to the webhooks of these orgs, and to no socket.
    pub fn publish_to_webhooks(&mut self, org_ids: &[Uuid], event_type: &str, data: impl Serialize) {
        self.webhook_events.push(WebhookEvent {
            audience: org_ids.to_vec(),
            event_type: event_type.to_owned(),
            data: serde_json::json!(data),
        });
        self.webhook_events.dedup();
    }

    /// After the commit, makes every server reload the user's principal, on open sockets too.
    pub fn invalidate_access(&mut self, user_id: Uuid) {
        self.broadcasts.push(Broadcast::AccessChanged { user_id });
    }

    pub async fn enqueue<J: Job>(&mut self, job: J) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO jobs (id, kind, payload, run_at) VALUES ($1, $2, $3, $4)",
            Uuid::now_v7(),
            J::KIND,
            sqlx::types::Json(job) as _,
            self.now,
        )
        .execute(&mut *self.transaction)
        .await?;
        self.has_jobs = true;
        Ok(())
    }

    pub async fn commit(mut self) -> sqlx::Result<()> {
        let webhook_events = std::mem::take(&mut self.webhook_events);
        enqueue_webhook_events(&mut self, webhook_events).await?;
        self.transaction.commit().await?;
        for broadcast in self.broadcasts {
            if let Broadcast::AccessChanged { user_id } = broadcast {
                // The caller's next request may arrive before the broadcast returns from PostgreSQL.
                self.state.principals.invalidate_user(user_id);
            }
            self.state.hub.publish(broadcast);
        }
        if self.has_jobs {
            self.state.job_signal.notify_one();
        }
        Ok(())
    }
}

impl Deref for Tx {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for Tx {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
