//! Scheduled work. Due times are indexed rows, and the scheduler only ticks.

use std::sync::Arc;

use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::error::ApiResult;
use crate::state::AppState;
use crate::{absences, approvals, attachments, auth, delivery, inbox, requests, routines};

const TICK_SCHEDULE: &str = "*/5 * * * * *";

/// Runs everything that is due by the state's clock. A failing job does not stop the others.
pub async fn run_due_jobs(state: &AppState) {
    state.realtime.disconnect_expired_sockets(state.clock.now());
    log_failure("absences", absences::run_due_jobs(state).await);
    // Their batches alternate, so that a backlog of one does not delay the alerts of the other.
    let (approvals, requests) =
        tokio::join!(approvals::run_due_jobs(state), requests::run_due_jobs(state));
    log_failure("approvals", approvals);
    log_failure("requests", requests);
    log_failure("routines", routines::run_due_jobs(state).await);
    log_failure("attachments", attachments::run_due_jobs(state).await);
    log_failure("auth", auth::run_due_jobs(state).await);
    log_failure("inbox", inbox::run_due_jobs(state).await);
}

pub async fn deliver_pushes(state: &AppState) {
    log_failure("push", delivery::deliver_due_pushes(state).await);
}

pub async fn deliver_mail(state: &AppState) {
    log_failure("mail", delivery::deliver_due_mail(state).await);
}

fn log_failure(job: &str, result: ApiResult<()>) {
    if let Err(error) = result {
        tracing::error!(job, %error, "job failed");
    }
}

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    scheduler.add(build_tick(state, |state| async move { run_due_jobs(&state).await })?).await?;
    // Each has its own tick, so that a slow relay or mail server delays nothing else.
    scheduler.add(build_tick(state, |state| async move { deliver_pushes(&state).await })?).await?;
    scheduler.add(build_tick(state, |state| async move { deliver_mail(&state).await })?).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Builds a job that calls `run` on each tick, unless its previous call is still running.
fn build_tick<F: Future<Output = ()> + Send + 'static>(
    state: &AppState,
    run: fn(AppState) -> F,
) -> anyhow::Result<Job> {
    let state = state.clone();
    let run_lock = Arc::new(Mutex::new(()));
    Ok(Job::new_async(TICK_SCHEDULE, move |_, _| {
        let (state, run_lock) = (state.clone(), run_lock.clone());
        Box::pin(async move {
            if let Ok(_guard) = run_lock.try_lock() {
                run(state).await;
            }
        })
    })?)
}
