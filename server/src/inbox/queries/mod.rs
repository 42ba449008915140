mod causes;
mod items;
mod mail;

pub use causes::*;
pub use items::*;
pub use mail::*;
use uuid::Uuid;

/// An item that a statement changed, and whose inbox it is in.
pub struct ChangedItem {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub user_id: Uuid,
}

/// Runs `$prefix <the columns of InboxItem> $suffix`.
macro_rules! query_inbox_items {
    ($prefix:literal, $suffix:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            InboxItem,
            $prefix + r#" id AS "id: _", target_type AS "target_type: _", target_id AS "target_id: _",
                reason AS "reason: _", is_urgent AS "is_urgent: _", title, context, amount AS "amount: _",
                due_at AS "due_at: _", read_at IS NOT NULL AS "read: _", snoozed_until AS "snoozed_until: _",
                created_at AS "created_at: _" "# + $suffix,
            $($argument),*
        )
    };
}
use query_inbox_items;
