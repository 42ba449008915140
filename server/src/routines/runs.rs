//! The job that turns due routines into tasks.

use chrono::TimeDelta;

use super::model::Routine;
use super::queries;
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::tasks::{self, RoutineTask};

const BATCH_SIZE: i64 = 50;

pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    loop {
        let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
        let now = transaction.now;
        let routines = queries::list_due_routines(&mut transaction, now, BATCH_SIZE).await?;
        if routines.is_empty() {
            return Ok(());
        }
        for routine in routines {
            run_routine(&mut transaction, routine).await?;
        }
        transaction.commit_without_audit_entry().await?;
    }
}

/// Makes only the latest due run, so that downtime leaves one task and no backlog.
async fn run_routine(transaction: &mut WriteTransaction, mut routine: Routine) -> ApiResult<()> {
    transaction.origin = Origin::system(routine.workspace_id);
    let time_zone = queries::get_time_zone(transaction, routine.workspace_id).await?;
    let run_at = routine.schedule.compute_latest_run(transaction.now, time_zone);
    routine.last_run_at = Some(run_at);
    routine.next_run_at = Some(routine.schedule.compute_next_run(transaction.now, time_zone));
    queries::update_run_times(transaction, &routine).await?;
    transaction.emit_record_changed(routine.to_reference(), Vec::new());
    let task = RoutineTask {
        routine_id: routine.id,
        title: routine.name,
        description: routine.description,
        assignee_id: routine.owner_id,
        creator_id: routine.creator_id,
        project_id: routine.project_id,
        due_at: Some(run_at + TimeDelta::hours(routine.due_after_hours)),
        priority: routine.priority,
    };
    tasks::create_routine_task(transaction, task).await?;
    Ok(())
}

/// Moves each next run to the workspace's current time zone. Call it after changing that.
pub async fn reschedule_routines(transaction: &mut WriteTransaction) -> ApiResult<()> {
    let (workspace_id, now) = (transaction.origin.workspace_id, transaction.now);
    let time_zone = queries::get_time_zone(transaction, workspace_id).await?;
    for mut routine in queries::list_upcoming_routines(transaction, workspace_id, now).await? {
        routine.next_run_at = Some(routine.schedule.compute_next_run(now, time_zone));
        queries::update_run_times(transaction, &routine).await?;
        transaction.emit_record_changed(routine.to_reference(), Vec::new());
    }
    Ok(())
}
