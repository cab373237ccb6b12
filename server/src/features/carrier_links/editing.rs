use std::collections::{BTreeMap, HashMap};

use axum::http::HeaderMap;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use sqlx::types::Json as SqlJson;

use super::link::{CarrierLink, LinkKind, LinkSettings, describe_link, fetch_link};
use super::secrets::{LinkSecrets, hash_inbound_secret};
use crate::domain::carrier::catalogue::CarrierId;
use crate::domain::carrier::status_codes::DCSA_CODES;
use crate::http::audit::{AdminAction, set_audited_record};
use crate::http::prelude::*;
use crate::http::roles::Admin;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CarrierLinkInput {
    /// Ignored on an update, as is `kind`.
    carrier_id: CarrierId,
    kind: LinkKind,
    /// True by default.
    is_enabled: Option<bool>,
    #[serde(default)]
    settings: LinkSettings,
    /// Sent with each request. Stored encrypted and never returned; omit to keep the stored ones.
    headers: Option<BTreeMap<String, String>>,
    /// The OAuth client secret or PEM private key. Stored encrypted and never returned; omit to keep it.
    client_secret: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct InboundSecret {
    secret: String,
}

impl CarrierLinkInput {
    /// Checks the input, and returns the secrets to store in place of `stored`.
    fn validate(&self, state: &AppState, kind: LinkKind, stored: LinkSecrets) -> ApiResult<LinkSecrets> {
        let (settings, policy) = (&self.settings, state.providers.outbound.policy);
        match &settings.url {
            Some(url) => policy.check_url(url).for_field("settings.url")?,
            None if kind == LinkKind::Dcsa => {
                return Err(ApiError::invalid("required", "settings.url", "DCSA requires an events URL"));
            }
            None => {}
        }
        let secrets = LinkSecrets {
            headers: self.headers.clone().unwrap_or(stored.headers),
            client_secret: self
                .client_secret
                .as_deref()
                .map_or(stored.client_secret, |secret| secret.trim().to_owned()),
        };
        if let Some(oauth) = &settings.oauth {
            policy.check_url(&oauth.token_url).for_field("settings.oauth.tokenUrl")?;
            if secrets.client_secret.is_empty() {
                return Err(ApiError::invalid(
                    "required",
                    "clientSecret",
                    "OAuth requires a secret or a private key",
                ));
            }
        }
        let headers: Result<HeaderMap, _> = (&HashMap::<_, _>::from_iter(secrets.headers.clone())).try_into();
        headers.map_err(|error| ApiError::invalid("invalid_value", "headers", error))?;
        if let Some(code) = settings.status_codes.values().find(|code| !DCSA_CODES.contains(&code.as_str())) {
            return Err(ApiError::invalid(
                "invalid_value",
                "settings.statusCodes",
                format!("{code:?} is not one of {DCSA_CODES:?}"),
            ));
        }
        Ok(secrets)
    }

    async fn check_yards(&self, tx: &mut Tx) -> ApiResult<()> {
        let ids: Vec<Uuid> = self.settings.yards.iter().map(|yard| yard.yard_id).collect();
        let known_ids =
            sqlx::query_scalar!("SELECT id FROM yards WHERE id = ANY($1)", &ids).fetch_all(&mut **tx).await?;
        match ids.iter().find(|id| !known_ids.contains(id)) {
            Some(id) => {
                Err(ApiError::invalid("invalid_value", "settings.yards", format!("yard {id} does not exist")))
            }
            None => Ok(()),
        }
    }
}

/// Connects a carrier. It may have one link of each kind.
#[utoipa::path(post, path = "/admin/carrier-links", request_body = CarrierLinkInput, responses((status = CREATED, body = CarrierLink)))]
pub async fn create_carrier_link(
    State(state): State<AppState>,
    _: Admin,
    Mutation(mut tx, input): Mutation<CarrierLinkInput>,
) -> ApiResult<Created<CarrierLink>> {
    let secrets = input.validate(&state, input.kind, LinkSecrets::default())?;
    input.check_yards(&mut tx).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO carrier_links (id, carrier_id, kind, is_enabled, settings, secrets) VALUES ($1, $2, $3, $4, $5, $6)",
        id,
        input.carrier_id.as_str(),
        input.kind as _,
        input.is_enabled.unwrap_or(true),
        SqlJson(&input.settings) as _,
        secrets.encrypt(&state, id)?,
    )
    .execute(&mut *tx)
    .await
    .on_constraint("carrier_links_carrier_key", || {
        ApiError::conflict("carrier_link_exists", format!("{} has a {:?} link", input.carrier_id, input.kind)).with_field("carrierId")
    })?;
    set_audited_record(&mut tx, id).await?;
    // What was learned without the link must not delay its first poll.
    sqlx::query!("DELETE FROM feed_polls WHERE carrier_id = $1", input.carrier_id.as_str())
        .execute(&mut *tx)
        .await?;
    let link = describe_link(&state, &mut tx, id).await?;
    tx.respond_created(link).await
}

#[utoipa::path(put, path = "/admin/carrier-links/{id}", request_body = CarrierLinkInput, responses((status = OK, body = CarrierLink)))]
pub async fn update_carrier_link(
    State(state): State<AppState>,
    _: Admin,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<CarrierLinkInput>,
) -> ApiResult<Json<CarrierLink>> {
    let link = fetch_link(&mut tx, id).await?;
    let secrets = input.validate(&state, link.kind, link.open_secrets(&state).unwrap_or_default())?;
    input.check_yards(&mut tx).await?;
    sqlx::query!(
        "UPDATE carrier_links SET is_enabled = $2, settings = $3, secrets = $4, paused_until = NULL WHERE id = $1",
        id,
        input.is_enabled.unwrap_or(true),
        SqlJson(&input.settings) as _,
        secrets.encrypt(&state, id)?,
    )
    .execute(&mut *tx)
    .await?;
    let link = describe_link(&state, &mut tx, id).await?;
    tx.respond(link).await
}

/// Makes the secret with which the line posts to an EDI link, in place of any earlier one. It is shown only here.
#[utoipa::path(post, path = "/admin/carrier-links/{id}/inbound-secret", responses((status = OK, body = InboundSecret)))]
pub async fn renew_inbound_secret(
    State(state): State<AppState>,
    _: Admin,
    action: AdminAction,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<InboundSecret>> {
    // Not a `Mutation`, which would store the response for replays.
    let secret = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    let mut tx = state.begin().await?;
    sqlx::query!(
        "UPDATE carrier_links SET inbound_secret_hash = $2 WHERE id = $1 AND kind = 'edi' RETURNING id",
        id,
        hash_inbound_secret(&state, &secret),
    )
    .fetch_optional(&mut *tx)
    .await?
    .or_not_found("EDI link", id)?;
    action.record(&mut tx, b"").await?;
    tx.commit().await?;
    Ok(Json(InboundSecret { secret }))
}
