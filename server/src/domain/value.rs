//! Macros that define validated value types and database enums.

/// A rejected input value. It displays as `code: detail`, which the request extractors read back.
#[derive(Debug, PartialEq, thiserror::Error)]
#[error("{code}: {detail}")]
pub struct InvalidValue {
    pub code: &'static str,
    pub detail: String,
}

impl InvalidValue {
    pub fn new(code: &'static str, detail: impl Into<String>) -> Self {
        Self { code, detail: detail.into() }
    }
}

/// Defines a string type that `$normalize` validates and normalizes, in JSON and in `str::parse` alike.
macro_rules! string_value {
    ($(#[$attribute:meta])* $name:ident, $normalize:expr) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, Eq, Hash, serde::Serialize, serde::Deserialize, utoipa::ToSchema)]
        #[serde(try_from = "String")]
        pub struct $name(String);

        impl $name {
            pub fn as_str(&self) -> &str {
                &self.0
            }
        }

        impl std::ops::Deref for $name {
            type Target = str;

            fn deref(&self) -> &str {
                &self.0
            }
        }

        impl std::str::FromStr for $name {
            type Err = $crate::domain::value::InvalidValue;

            fn from_str(input: &str) -> Result<Self, Self::Err> {
                let normalize: fn(&str) -> Result<String, Self::Err> = $normalize;
                normalize(input).map(Self)
            }
        }

        impl TryFrom<String> for $name {
            type Error = $crate::domain::value::InvalidValue;

            fn try_from(input: String) -> Result<Self, Self::Error> {
                input.parse()
            }
        }

        impl std::fmt::Display for $name {
            fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
                formatter.write_str(&self.0)
            }
        }
    };
}

/// Defines a number type limited to the values in `$allowed`, a range or an array.
macro_rules! number_value {
    ($(#[$attribute:meta])* $name:ident($inner:ident), $allowed:expr, code = $code:literal) => {
        $(#[$attribute])*
        #[derive(Clone, Copy, Debug, PartialEq, PartialOrd, serde::Serialize, utoipa::ToSchema)]
        pub struct $name($inner);

        impl $name {
            pub fn get(self) -> $inner {
                self.0
            }
        }

        impl TryFrom<$inner> for $name {
            type Error = $crate::domain::value::InvalidValue;

            fn try_from(value: $inner) -> Result<Self, Self::Error> {
                let allowed = $allowed;
                if allowed.contains(&value) {
                    return Ok(Self(value));
                }
                Err(Self::Error::new($code, format!("value {value} is not in {allowed:?}")))
            }
        }

        impl<'de> serde::Deserialize<'de> for $name {
            fn deserialize<D: serde::Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                $inner::deserialize(deserializer)?.try_into().map_err(serde::de::Error::custom)
            }
        }
    };
}

/// Defines an enum that is snake_case in JSON and in the PostgreSQL enum `$type_name`.
/// The pair also needs an entry in `sqlx.toml`.
macro_rules! database_enum {
    ($(#[$attribute:meta])* $name:ident = $type_name:literal { $($variants:tt)+ }) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
        #[derive(serde::Serialize, serde::Deserialize, utoipa::ToSchema, sqlx::Type)]
        $(#[$attribute])*
        #[serde(rename_all = "snake_case")]
        #[sqlx(type_name = $type_name, rename_all = "snake_case")]
        pub enum $name { $($variants)+ }
    };
}

pub(crate) use {database_enum, number_value, string_value};
