//! Request types: the form, SLA and handling team of one kind of request.

mod commands;
mod field_schema;
mod field_values;
mod model;
pub mod queries;

pub use commands::{create_request_type, get_request_type, update_request_type};
pub use field_schema::{FieldDefinition, FieldType};
pub use field_values::{FieldValues, parse_field_values};
pub use model::{RequestType, RequestTypeInput};
pub use queries::list_request_types;
