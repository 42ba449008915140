//! Who may do what to a task that they can read. Reading is the view `visible_tasks`.

use super::model::{TaskAction, TaskRecord};
use crate::auth::Actor;
use crate::members::Permission;

pub fn list_allowed_actions(
    actor: &Actor,
    task: &TaskRecord,
    is_assignee_in_team: bool,
) -> Vec<TaskAction> {
    let is_manager = actor.has_permission(Permission::ManageAllRecords)
        || (actor.has_permission(Permission::ManageTeamRecords) && is_assignee_in_team);
    let can_manage = is_manager || task.creator_id == actor.user_id;
    [
        (TaskAction::Edit, can_manage || task.assignee_id == actor.user_id),
        (TaskAction::Reassign, can_manage),
        (TaskAction::Delete, can_manage),
        (TaskAction::Comment, can_manage || is_assignee_in_team),
    ]
    .into_iter()
    .filter_map(|(action, is_allowed)| is_allowed.then_some(action))
    .collect()
}
