//! Text inputs. Each type is trimmed, and declares its length limits once for validation and for
//! the OpenAPI document, from which the app's forms take them.

use std::ops::{Deref, RangeInclusive};

use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};

/// Returns the message for the user when the character count of `text` is outside `limits`.
pub fn describe_length_violation(text: &str, limits: RangeInclusive<usize>) -> Option<String> {
    match text.chars().count() {
        count if limits.contains(&count) => None,
        0 => Some("This can’t be empty.".to_owned()),
        count if count < *limits.start() => {
            Some(format!("Use at least {} characters.", limits.start()))
        }
        _ => Some(format!("Use at most {} characters.", limits.end())),
    }
}

macro_rules! define_text_type {
    ($(#[$documentation:meta])* $name:ident, $minimum:literal..=$maximum:literal) => {
        $(#[$documentation])*
        #[derive(Clone, Debug, Default, PartialEq, Eq, Deserialize, Serialize, sqlx::Type)]
        #[serde(from = "String")]
        #[sqlx(transparent)]
        pub struct $name(String);

        impl From<String> for $name {
            fn from(text: String) -> Self {
                Self(text.trim().to_owned())
            }
        }

        impl Deref for $name {
            type Target = str;

            fn deref(&self) -> &str {
                &self.0
            }
        }

        impl garde::Validate for $name {
            type Context = ();

            fn validate_into(&self, _: &(), path: &mut dyn FnMut() -> garde::Path, report: &mut garde::Report) {
                if let Some(message) = describe_length_violation(&self.0, $minimum..=$maximum) {
                    report.append(path(), garde::Error::new(message));
                }
            }
        }

        impl utoipa::PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                let schema = ObjectBuilder::new().schema_type(Type::String);
                schema.min_length(Some($minimum)).max_length(Some($maximum)).into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}

define_text_type!(
    /// A title, subject or name.
    Title, 1..=200
);
define_text_type!(
    /// A description or summary, which may be empty.
    LongText, 0..=10_000
);
define_text_type!(
    /// A comment or message.
    Comment, 1..=10_000
);
define_text_type!(
    /// The explanation that a rejection, escalation or blocker requires.
    Reason, 3..=10_000
);
define_text_type!(
    /// The idempotency key of a write, unique per workspace and user.
    ClientId, 1..=100
);

/// Returns the stored form of an email address as people type it.
pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

/// Returns the stored form of a workspace domain, which people also paste as a URL.
pub fn normalize_domain(domain: &str) -> String {
    let domain = domain.trim().to_lowercase();
    let host = domain.trim_start_matches("https://").trim_start_matches("http://");
    host.trim_start_matches('@').trim_end_matches(['/', '.']).to_owned()
}
