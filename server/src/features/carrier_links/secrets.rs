//! A link's credentials, encrypted with AES-256-GCM under a key derived from `SECRET_KEY`.

use std::collections::BTreeMap;

use anyhow::Context;
use aws_lc_rs::aead::{AES_256_GCM, Aad, NONCE_LEN, Nonce, RandomizedNonceKey};

use crate::http::prelude::*;

#[derive(Default, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct LinkSecrets {
    pub headers: BTreeMap<String, String>,
    pub client_secret: String,
}

fn derive_key(state: &AppState) -> anyhow::Result<RandomizedNonceKey> {
    Ok(RandomizedNonceKey::new(&AES_256_GCM, &state.signing_keys.compute_hash("carrier_link_secrets", ""))?)
}

impl LinkSecrets {
    /// The nonce, then the ciphertext, which opens only for `link_id`.
    pub fn encrypt(&self, state: &AppState, link_id: Uuid) -> anyhow::Result<Vec<u8>> {
        let mut buffer = serde_json::to_vec(self)?;
        let nonce =
            derive_key(state)?.seal_in_place_append_tag(Aad::from(link_id.as_bytes()), &mut buffer)?;
        Ok([nonce.as_ref().as_slice(), &buffer].concat())
    }

    pub fn decrypt(state: &AppState, link_id: Uuid, stored: &[u8]) -> anyhow::Result<Self> {
        let (nonce, ciphertext) =
            stored.split_first_chunk::<NONCE_LEN>().context("stored secrets have no nonce")?;
        let mut buffer = ciphertext.to_vec();
        let plaintext = derive_key(state)?
            .open_in_place(Nonce::from(nonce), Aad::from(link_id.as_bytes()), &mut buffer)
            .context("the link's secrets were stored under another SECRET_KEY; enter them again")?;
        Ok(serde_json::from_slice(plaintext)?)
    }
}

pub fn hash_inbound_secret(state: &AppState, secret: &str) -> Vec<u8> {
    state.signing_keys.compute_hash("edi_inbound_secret", secret)
}
