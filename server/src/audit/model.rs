use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use serde_json::{Value, json};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::database::Device;
use crate::records::{RecordReference, RecordType};
use crate::timestamp::Timestamp;

#[derive(Deserialize, Serialize, ToSchema)]
pub struct FieldChange {
    pub before: Value,
    pub after: Value,
}

/// What a command says about its change. The transaction supplies actor, device and time.
pub struct NewAuditEntry {
    pub(super) object: RecordReference,
    pub(super) action: &'static str,
    pub(super) label: Option<String>,
    pub(super) changes: BTreeMap<String, FieldChange>,
}

impl NewAuditEntry {
    /// `action` is a snake_case past participle, such as "created".
    pub fn new(object: RecordReference, action: &'static str) -> Self {
        Self { object, action, label: None, changes: BTreeMap::new() }
    }

    /// Names the object as the audit log shows it.
    pub fn with_label(mut self, label: impl Into<String>) -> Self {
        self.label = Some(label.into());
        self
    }

    /// Records the camelCase `field`, if `before` and `after` differ.
    pub fn with_change(
        mut self,
        field: &str,
        before: impl Serialize,
        after: impl Serialize,
    ) -> Self {
        let change = FieldChange { before: json!(before), after: json!(after) };
        if change.before != change.after {
            self.changes.insert(field.to_owned(), change);
        }
        self
    }

    /// Records a `field` that had no earlier value, or that is evidence for the action.
    pub fn with_value(self, field: &str, value: impl Serialize) -> Self {
        self.with_change(field, Value::Null, value)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub sequence: i64,
    /// Null when the system acted.
    #[schema(required)]
    pub actor_id: Option<Uuid>,
    #[schema(required)]
    pub actor_name: Option<String>,
    pub object_type: RecordType,
    pub object_id: Uuid,
    #[schema(required)]
    pub object_label: Option<String>,
    pub action: String,
    #[schema(value_type = BTreeMap<String, FieldChange>)]
    pub changes: Json<Box<RawValue>>,
    pub at: Timestamp,
    pub device: Device,
    pub previous_hash: String,
    pub hash: String,
}

#[derive(Clone, Copy, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AuditFilter {
    pub actor_id: Option<Uuid>,
    pub object_type: Option<RecordType>,
    /// Inclusive.
    pub start_time: Option<Timestamp>,
    /// Exclusive.
    pub end_time: Option<Timestamp>,
}
