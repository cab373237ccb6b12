//! The wallet by age, by counterparty and by month.

use sqlx::types::Json as SqlJson;

use crate::features::orgs::OrgSummary;
use crate::http::prelude::*;
use crate::http::roles::Trader;

const MAX_COUNTERPARTY_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
pub struct WalletInsights {
    ages: Vec<AgeBand>,
    /// The 100 with the most outstanding.
    counterparties: Vec<CounterpartyDues>,
    /// The last six months, oldest first.
    months: Vec<MonthlyCashFlow>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AgeBand {
    min_days: i32,
    /// Null for the oldest band.
    max_days: Option<i32>,
    receivable_amount: i64,
    payable_amount: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CounterpartyDues {
    org: OrgSummary,
    receivable_amount: i64,
    payable_amount: i64,
    trip_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MonthlyCashFlow {
    /// The first day of the month.
    month: NaiveDate,
    received_amount: i64,
    paid_amount: i64,
}

#[utoipa::path(get, path = "/wallet/insights", responses((status = OK, body = WalletInsights)))]
pub async fn get_wallet_insights(
    State(state): State<AppState>,
    trader: Trader,
) -> ApiResult<Json<WalletInsights>> {
    let mut connection = state.pool.acquire().await?;
    let ages = sqlx::query_as!(
        AgeBand,
        r#"WITH dues AS MATERIALIZED (
               SELECT amount, greatest(extract(day FROM $2 - due_since), 0) AS age FROM org_dues WHERE org_id = $1
           )
           SELECT min_days AS "min_days!", max_days,
                  coalesce(sum(amount) FILTER (WHERE amount > 0), 0)::bigint AS "receivable_amount!",
                  coalesce(-sum(amount) FILTER (WHERE amount < 0), 0)::bigint AS "payable_amount!"
           FROM (VALUES (0, 6), (7, 30), (31, 60), (61, NULL)) AS bands (min_days, max_days)
           LEFT JOIN dues ON age BETWEEN min_days AND coalesce(max_days, age)
           GROUP BY min_days, max_days ORDER BY min_days"#,
        trader.org_id,
        state.now(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let counterparties = sqlx::query_as!(
        CounterpartyDues,
        r#"SELECT summarize_org(orgs) AS "org!: SqlJson<OrgSummary>", count(*) AS "trip_count!",
                  sum(greatest(amount, 0))::bigint AS "receivable_amount!", sum(greatest(-amount, 0))::bigint AS "payable_amount!"
           FROM org_dues JOIN orgs ON orgs.id = counterparty_org_id WHERE org_id = $1
           GROUP BY orgs.id ORDER BY sum(abs(amount)) DESC, orgs.id LIMIT $2"#,
        trader.org_id,
        MAX_COUNTERPARTY_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    let months = sqlx::query_as!(
        MonthlyCashFlow,
        r#"SELECT month::date AS "month!",
                  coalesce(sum(amount) FILTER (WHERE payee_org_id = $1), 0)::bigint AS "received_amount!",
                  coalesce(sum(amount) FILTER (WHERE payer_org_id = $1), 0)::bigint AS "paid_amount!"
           FROM generate_series(date_trunc('month', $2::date::timestamp) - interval '5 months', $2::date, '1 month') AS month
           LEFT JOIN payments ON $1 IN (payer_org_id, payee_org_id) AND status IN ('captured', 'refunded')
               AND date_trunc('month', settled_at AT TIME ZONE 'Asia/Kolkata') = month
           GROUP BY month ORDER BY month"#,
        trader.org_id,
        state.today(),
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(WalletInsights { ages, counterparties, months }))
}
