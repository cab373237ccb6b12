//! Keeps each yard's dwell model and replay up to date, away from the requests that use them.

use sqlx::types::Json as SqlJson;

use super::stock::VisitRow;
use crate::domain::yard::dwell::DwellModel;
use crate::domain::yard::planner::Strategy;
use crate::domain::yard::replay::{Replay, compare_strategies};
use crate::features::yards::list_blocks;
use crate::http::prelude::*;
use crate::jobs::Job;

const HISTORY_LENGTH: TimeDelta = TimeDelta::days(180);

pub struct Learning {
    pub model: DwellModel,
    pub replay: Replay,
}

impl Learning {
    /// The strategies that the yard is offered.
    pub fn list_strategies(&self) -> &'static [Strategy] {
        if self.replay.shows_gain() {
            &[Strategy::LowestTier, Strategy::MinRehandles]
        } else {
            &[Strategy::LowestTier]
        }
    }
}

pub async fn fetch_learning(connection: &mut PgConnection, yard_id: Uuid) -> sqlx::Result<Learning> {
    let row = sqlx::query!(
        r#"SELECT dwell_model AS "model: SqlJson<DwellModel>", replay AS "replay: SqlJson<Replay>" FROM yards WHERE id = $1"#,
        yard_id
    )
    .fetch_one(connection)
    .await?;
    Ok(Learning { model: row.model.unwrap_or_default().0, replay: row.replay.unwrap_or_default().0 })
}

#[derive(Serialize, Deserialize)]
pub struct LearnYard {
    pub yard_id: Uuid,
}

impl Job for LearnYard {
    const KIND: &'static str = "learn_yard";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let now = state.now();
        let blocks = list_blocks(&mut *state.pool.acquire().await?, self.yard_id).await?;
        let rows = sqlx::query_as!(
            VisitRow,
            r#"SELECT c.id, size, container_type, is_laden, shipping_line, customer, examination <> 'none' AS "is_examined!",
                      bill_of_lading, gate_in_at, gate_out_at, pickup.created_at AS "pickup_booked_at?",
                      pickup.slot_start AS "pickup_due_at?", block_id, slot_row, slot_bay, slot_tier
               FROM containers c
               LEFT JOIN appointments pickup ON container_id = c.id AND appointment_type = 'pickup' AND container_no = number
               WHERE c.yard_id = $1 AND (gate_out_at IS NULL OR gate_out_at > $2) ORDER BY gate_in_at, c.id"#,
            self.yard_id,
            now - HISTORY_LENGTH,
        )
        .fetch_all(&state.pool)
        .await?;
        let (model, replay) = state
            .run_blocking(move || {
                let visits: Vec<_> = rows.into_iter().map(VisitRow::into_visit).collect();
                (DwellModel::learn(&visits), compare_strategies(&blocks, &visits))
            })
            .await?;
        sqlx::query!(
            "UPDATE yards SET dwell_model = $2, replay = $3, learned_at = $4 WHERE id = $1",
            self.yard_id,
            SqlJson(model) as _,
            SqlJson(replay) as _,
            now,
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }
}

/// Queues the yards from which a container has left since they last learned.
pub async fn learn_yards(state: AppState) -> ApiResult<()> {
    let mut tx = state.begin().await?;
    let yard_ids = sqlx::query_scalar!(
        "SELECT id FROM yards
         WHERE EXISTS(SELECT FROM containers WHERE yard_id = yards.id AND gate_out_at > coalesce(learned_at, '-infinity'))"
    )
    .fetch_all(&mut *tx)
    .await?;
    for yard_id in yard_ids {
        tx.enqueue(LearnYard { yard_id }).await?;
    }
    Ok(tx.commit().await?)
}
