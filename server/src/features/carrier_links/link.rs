use std::collections::BTreeMap;

use sqlx::types::Json as SqlJson;
use url::Url;

use super::secrets::LinkSecrets;
use crate::domain::carrier::catalogue::{Carrier, find_carrier};
use crate::domain::text::ShortText;
use crate::domain::value::{database_enum, number_value};
use crate::http::prelude::*;
use crate::http::roles::Admin;
use crate::providers::tracking::OAuthSettings;

database_enum!(LinkKind = "link_kind" { Dcsa, Edi });

number_value!(RequestLimit(i32), 1..=10_000_000, code = "invalid_value");

#[derive(Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", default)]
pub struct LinkSettings {
    /// For DCSA, the events URL. For EDI, where CODECO is posted, if anywhere.
    #[schema(value_type = Option<String>)]
    pub url: Option<Url>,
    pub query_parameters: BTreeMap<String, String>,
    pub oauth: Option<OAuthSettings>,
    /// 10 by default.
    pub requests_per_minute: Option<RequestLimit>,
    /// 6,000 by default.
    pub requests_per_day: Option<RequestLimit>,
    /// For EDI: the DCSA code for a status code that this line uses in its own way.
    pub status_codes: BTreeMap<String, String>,
    /// For EDI: the yards that get this line's orders and report to it.
    pub yards: Vec<LinkedYard>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkedYard {
    pub yard_id: Uuid,
    /// What the line calls the yard in `UNB` or `LOC`.
    pub code: ShortText,
}

pub struct Link {
    pub id: Uuid,
    pub carrier_id: String,
    pub kind: LinkKind,
    pub is_enabled: bool,
    pub settings: SqlJson<LinkSettings>,
    secrets: Vec<u8>,
    pub inbound_secret_hash: Option<Vec<u8>>,
    pub failure_count: i32,
    pub paused_until: Option<DateTime<Utc>>,
}

impl Link {
    pub fn open_secrets(&self, state: &AppState) -> anyhow::Result<LinkSecrets> {
        LinkSecrets::decrypt(state, self.id, &self.secrets)
    }
}

pub async fn fetch_link(connection: &mut PgConnection, id: Uuid) -> ApiResult<Link> {
    let link = sqlx::query_as!(
        Link,
        r#"SELECT id, carrier_id, kind, is_enabled, settings AS "settings: SqlJson<LinkSettings>", secrets, inbound_secret_hash,
                  failure_count, paused_until
           FROM carrier_links WHERE id = $1"#,
        id,
    )
    .fetch_optional(connection)
    .await?;
    link.or_not_found("carrier link", id)
}

pub async fn find_enabled_link(
    connection: &mut PgConnection,
    carrier_id: &str,
    kind: LinkKind,
) -> ApiResult<Option<Link>> {
    let id = sqlx::query_scalar!(
        "SELECT id FROM carrier_links WHERE carrier_id = $1 AND kind = $2 AND is_enabled",
        carrier_id,
        kind as _
    )
    .fetch_optional(&mut *connection)
    .await?;
    match id {
        Some(id) => fetch_link(connection, id).await.map(Some),
        None => Ok(None),
    }
}

pub async fn record_link_success(state: &AppState, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE carrier_links SET last_success_at = $2, failure_count = 0, paused_until = NULL WHERE id = $1",
        id,
        state.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// The link is not polled again until `pause` has passed.
pub async fn record_link_failure(
    state: &AppState,
    id: Uuid,
    cause: &str,
    pause: TimeDelta,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE carrier_links SET last_failure_at = $2, last_failure = $3, failure_count = failure_count + 1,
             paused_until = greatest(paused_until, $4)
         WHERE id = $1",
        id,
        state.now(),
        cause,
        state.now() + pause,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// A link as an admin sees it. It never holds a secret.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CarrierLink {
    id: Uuid,
    carrier: Option<Carrier>,
    kind: LinkKind,
    is_enabled: bool,
    settings: LinkSettings,
    /// The names of the yards in `settings`, by id.
    yard_names: BTreeMap<String, String>,
    header_names: Vec<String>,
    has_client_secret: bool,
    /// For EDI: where the line posts its messages.
    inbound_url: Option<String>,
    has_inbound_secret: bool,
    last_success_at: Option<DateTime<Utc>>,
    last_failure_at: Option<DateTime<Utc>>,
    last_failure: Option<String>,
    /// Failures since the last success.
    failure_count: i32,
    failed_message_count: i64,
}

/// The link with this id, or all of them.
async fn list_links(
    state: &AppState,
    connection: &mut PgConnection,
    id: Option<Uuid>,
) -> sqlx::Result<Vec<CarrierLink>> {
    let rows = sqlx::query!(
        r#"SELECT id, carrier_id, kind, is_enabled, settings AS "settings: SqlJson<LinkSettings>", secrets, last_success_at,
                  last_failure_at, last_failure, failure_count, inbound_secret_hash IS NOT NULL AS "has_inbound_secret!",
                  (SELECT count(*) FROM carrier_messages WHERE link_id = carrier_links.id AND status = 'failed') AS "failed_message_count!",
                  (SELECT json_object_agg(yards.id, name) FROM jsonb_array_elements(settings -> 'yards') AS linked
                   JOIN yards ON yards.id = (linked ->> 'yardId')::uuid) AS "yard_names: SqlJson<BTreeMap<String, String>>"
           FROM carrier_links WHERE coalesce(id = $1, true) ORDER BY id"#,
        id,
    )
    .fetch_all(connection)
    .await?;
    let public_url = state.settings.public_url.as_str().trim_end_matches('/');
    let links = rows.into_iter().map(|row| {
        let secrets = LinkSecrets::decrypt(state, row.id, &row.secrets).unwrap_or_default();
        CarrierLink {
            id: row.id,
            carrier: find_carrier(&row.carrier_id).cloned(),
            kind: row.kind,
            is_enabled: row.is_enabled,
            settings: row.settings.0,
            yard_names: row.yard_names.map(|names| names.0).unwrap_or_default(),
            header_names: secrets.headers.into_keys().collect(),
            has_client_secret: !secrets.client_secret.is_empty(),
            inbound_url: (row.kind == LinkKind::Edi).then(|| format!("{public_url}/edi/{}", row.id)),
            has_inbound_secret: row.has_inbound_secret,
            last_success_at: row.last_success_at,
            last_failure_at: row.last_failure_at,
            last_failure: row.last_failure,
            failure_count: row.failure_count,
            failed_message_count: row.failed_message_count,
        }
    });
    Ok(links.collect())
}

pub async fn describe_link(
    state: &AppState,
    connection: &mut PgConnection,
    id: Uuid,
) -> ApiResult<CarrierLink> {
    list_links(state, connection, Some(id)).await?.pop().or_not_found("carrier link", id)
}

#[utoipa::path(get, path = "/admin/carrier-links", responses((status = OK, body = Page<CarrierLink>)))]
pub async fn list_carrier_links(
    State(state): State<AppState>,
    _: Admin,
) -> ApiResult<Json<Page<CarrierLink>>> {
    Ok(Json(Page::from_items(list_links(&state, &mut *state.pool.acquire().await?, None).await?)))
}

#[utoipa::path(get, path = "/admin/carrier-links/{id}", responses((status = OK, body = CarrierLink)))]
pub async fn get_carrier_link(
    State(state): State<AppState>,
    _: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CarrierLink>> {
    Ok(Json(describe_link(&state, &mut *state.pool.acquire().await?, id).await?))
}
