use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Keeps every amount exact as a JavaScript number.
const MAXIMUM_MINOR_UNITS: u64 = 999_999_999_999_999;

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct Money {
    /// The amount in the currency's smallest unit, such as cents.
    #[garde(custom(validate_minor_units))]
    pub minor_units: i64,
    /// ISO 4217 code.
    #[garde(custom(validate_currency))]
    #[schema(pattern = "^[A-Z]{3}$")]
    pub currency: String,
}

fn validate_minor_units(minor_units: &i64, _: &()) -> garde::Result {
    if minor_units.unsigned_abs() > MAXIMUM_MINOR_UNITS {
        return Err(garde::Error::new("This amount is too large."));
    }
    Ok(())
}

pub fn validate_currency(currency: &str, _: &()) -> garde::Result {
    if currency.len() != 3 || !currency.bytes().all(|byte| byte.is_ascii_uppercase()) {
        return Err(garde::Error::new("Use a three-letter currency code, such as USD."));
    }
    Ok(())
}
