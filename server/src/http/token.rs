use aws_lc_rs::hmac;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use crate::domain::account::Role;

pub const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, Deserialize)]
pub struct Claims {
    /// The user's id.
    pub sub: Uuid,
    /// The session's id.
    pub sid: Uuid,
    /// Makes each token unique, so that a refreshed one misses the principal cache.
    pub jti: Uuid,
    /// For the app. The server reads roles from the database.
    pub roles: Vec<Role>,
    pub iat: i64,
    pub exp: i64,
}

/// Keys derived from `SECRET_KEY`, one for each purpose.
pub struct SigningKeys {
    master: hmac::Key,
    encoding: EncodingKey,
    decoding: DecodingKey,
    validation: Validation,
}

impl SigningKeys {
    pub fn new(secret_key: &str) -> Self {
        let master = hmac::Key::new(hmac::HMAC_SHA256, secret_key.as_bytes());
        let token_key = hmac::sign(&master, b"token");
        let mut validation = Validation::new(Algorithm::HS256);
        // The library reads the system clock; `authenticate_token` checks expiry against the `Clock` provider.
        validation.validate_exp = false;
        Self {
            encoding: EncodingKey::from_secret(token_key.as_ref()).expect("key has 32 bytes"),
            decoding: DecodingKey::from_secret(token_key.as_ref()).expect("key has 32 bytes"),
            master,
            validation,
        }
    }

    /// A 32-byte keyed hash of `message`, independent for each `purpose`.
    pub fn compute_hash(&self, purpose: &str, message: &str) -> Vec<u8> {
        hmac::sign(&self.master, format!("{purpose}\0{message}").as_bytes()).as_ref().to_vec()
    }

    pub fn issue_token(
        &self,
        user_id: Uuid,
        session_id: Uuid,
        roles: &[Role],
        now: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            sub: user_id,
            sid: session_id,
            jti: Uuid::new_v4(),
            roles: roles.to_vec(),
            iat: now.timestamp(),
            exp: (now + TOKEN_LIFETIME).timestamp(),
        };
        Ok(jsonwebtoken::encode(&Header::default(), &claims, &self.encoding)?)
    }

    pub fn decode_token(&self, token: &str) -> ApiResult<Claims> {
        match jsonwebtoken::decode(token, &self.decoding, &self.validation) {
            Ok(decoded) => Ok(decoded.claims),
            Err(error) => {
                Err(ApiError::unauthorized("unauthenticated", format!("bearer token is invalid: {error}")))
            }
        }
    }
}
