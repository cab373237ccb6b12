use crate::domain::container::{ContainerNumber, has_container_number_format};
use crate::domain::text::compact_identifier;
use crate::domain::value::{InvalidValue, string_value};

string_value!(
    /// A container number, or a bill of lading number of 6 to 35 letters and digits.
    TrackingReference,
    |input| {
        let reference = compact_identifier(input);
        if (6..=35).contains(&reference.len()) && reference.bytes().all(|byte| byte.is_ascii_alphanumeric()) {
            return Ok(reference);
        }
        Err(InvalidValue::new("tracking_reference_invalid", format!("{input:?} is not a container or bill of lading number")))
    }
);

impl TrackingReference {
    pub fn is_container(&self) -> bool {
        has_container_number_format(self)
    }

    pub fn check_digit(&self) -> Result<(), InvalidValue> {
        if self.is_container() { self.parse::<ContainerNumber>().map(drop) } else { Ok(()) }
    }
}
