use garde::Validate;
use iso_currency::Currency;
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

impl Money {
    /// Returns the amount in major units with a decimal point, such as "-12.50".
    pub fn to_decimal(&self) -> String {
        let digit_count =
            Currency::from_code(&self.currency).and_then(Currency::exponent).unwrap_or(2);
        let major_units = self.minor_units as f64 / 10_f64.powi(digit_count.into());
        format!("{major_units:.*}", usize::from(digit_count))
    }
}

fn validate_minor_units(minor_units: &i64, _: &()) -> garde::Result {
    if minor_units.unsigned_abs() > MAXIMUM_MINOR_UNITS {
        return Err(garde::Error::new("This amount is too large."));
    }
    Ok(())
}

pub fn validate_currency(currency: &str, _: &()) -> garde::Result {
    if Currency::from_code(currency).is_none() {
        return Err(garde::Error::new("Use a three-letter currency code, such as USD."));
    }
    Ok(())
}
