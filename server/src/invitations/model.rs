use uuid::Uuid;

use crate::audit::NewAuditEntry;
use crate::members::Role;
use crate::records::RecordType;
use crate::timestamp::Timestamp;

pub struct Invitation {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub email: String,
    pub name: String,
    pub role: Role,
    pub team: Option<String>,
    pub manager_email: Option<String>,
    pub link_version: i64,
    pub expires_at: Timestamp,
}

impl Invitation {
    pub fn is_expired(&self, now: Timestamp) -> bool {
        self.expires_at <= now
    }

    pub(super) fn build_audit_entry(&self, action: &'static str) -> NewAuditEntry {
        NewAuditEntry::new(RecordType::Invitation.with_id(self.id), action)
            .with_label(&self.name)
            .with_value("email", &self.email)
    }
}
