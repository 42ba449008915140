//! Roles and permissions. The column `memberships.permissions` maps one to the other, so that
//! SQL views and Rust policies read the same definition.

use serde::de::value::{Error, StrDeserializer};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    Member,
    Approver,
    Manager,
    Auditor,
    Admin,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Permission {
    DecideApprovals,
    ReadTeamRecords,
    ReadAllRecords,
    ManageTeamRecords,
    ManageAllRecords,
    ReadProjects,
    ManageProjects,
    ReadReports,
    ReadAuditLog,
    UseConsole,
}

#[derive(Clone, Debug, Default, Serialize, ToSchema)]
pub struct PermissionSet(Vec<Permission>);

impl PermissionSet {
    /// Parses a space-separated permission column.
    pub fn parse(names: &str) -> Self {
        let parse_name = |name| Permission::deserialize(StrDeserializer::<Error>::new(name)).ok();
        let mut permissions: Vec<Permission> =
            names.split_whitespace().filter_map(parse_name).collect();
        permissions.sort();
        permissions.dedup();
        Self(permissions)
    }

    pub fn contains(&self, permission: Permission) -> bool {
        self.0.contains(&permission)
    }
}
