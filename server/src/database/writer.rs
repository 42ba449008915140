//! The task that owns the write connection, and commits waiting commands as a group.
//!
//! It lends the connection to one command at a time, each inside a savepoint of a shared
//! transaction, so that one fsync makes a batch durable. The task commits and runs the
//! after-commit callbacks itself, so a cancelled request cannot skip either.

use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Executor, SqliteConnection};
use tokio::sync::{mpsc, oneshot};

use crate::error::{ApiError, ApiResult};

const MAXIMUM_BATCH_SIZE: usize = 16;

type LeaseRequest = oneshot::Sender<ApiResult<Lease>>;

/// What a command that succeeded leaves with the writer until its batch commits.
struct Completion {
    after_commit: Box<dyn FnOnce() + Send>,
    result_sender: oneshot::Sender<ApiResult<()>>,
}

type LeaseReturn = (SqliteConnection, Option<Completion>);

pub struct Writer {
    request_sender: mpsc::UnboundedSender<LeaseRequest>,
}

impl Writer {
    pub fn spawn(connection: SqliteConnection, options: SqliteConnectOptions) -> Self {
        let (request_sender, request_receiver) = mpsc::unbounded_channel();
        tokio::spawn(run_batches(connection, options, request_receiver));
        Self { request_sender }
    }

    pub async fn acquire_lease(&self) -> ApiResult<Lease> {
        let (lease_sender, lease_receiver) = oneshot::channel();
        self.request_sender.send(lease_sender).map_err(ApiError::internal)?;
        lease_receiver.await.map_err(ApiError::internal)?
    }
}

/// Exclusive use of the write connection. Dropping it rolls the command's changes back.
pub struct Lease {
    loan: Option<(SqliteConnection, oneshot::Sender<LeaseReturn>)>,
}

impl Lease {
    pub fn get_connection(&self) -> &SqliteConnection {
        &self.loan.as_ref().expect("lease holds the connection until it is consumed").0
    }

    pub fn get_connection_mut(&mut self) -> &mut SqliteConnection {
        &mut self.loan.as_mut().expect("lease holds the connection until it is consumed").0
    }

    /// Returns once the changes are durable and `after_commit` has run.
    pub async fn commit(mut self, after_commit: impl FnOnce() + Send + 'static) -> ApiResult<()> {
        let (result_sender, result_receiver) = oneshot::channel();
        self.return_connection(Some(Completion {
            after_commit: Box::new(after_commit),
            result_sender,
        }));
        result_receiver.await.map_err(ApiError::internal)?
    }

    fn return_connection(&mut self, completion: Option<Completion>) {
        if let Some((connection, return_sender)) = self.loan.take() {
            // Sending fails only when the runtime is shutting down.
            let _ = return_sender.send((connection, completion));
        }
    }
}

impl Drop for Lease {
    fn drop(&mut self) {
        self.return_connection(None);
    }
}

async fn run_batches(
    connection: SqliteConnection,
    options: SqliteConnectOptions,
    mut request_receiver: mpsc::UnboundedReceiver<LeaseRequest>,
) {
    let mut idle_connection = Some(connection);
    while let Some(first_request) = request_receiver.recv().await {
        let connection = match begin_batch(idle_connection.take(), &options).await {
            Ok(connection) => connection,
            Err(error) => {
                let _ = first_request.send(Err(error.into()));
                continue;
            }
        };
        let mut completions = Vec::new();
        let result =
            run_batch(connection, first_request, &mut request_receiver, &mut completions).await;
        // A failed batch drops its connection, which rolls it back; the next batch reconnects.
        let result = result.map(|connection| idle_connection = Some(connection));
        for completion in completions {
            if result.is_ok() {
                (completion.after_commit)();
            }
            // The request may have been cancelled.
            let _ = completion.result_sender.send(result.clone());
        }
    }
}

async fn begin_batch(
    idle_connection: Option<SqliteConnection>,
    options: &SqliteConnectOptions,
) -> sqlx::Result<SqliteConnection> {
    let mut connection = match idle_connection {
        Some(connection) => connection,
        None => options.connect().await?,
    };
    connection.execute(sqlx::query("BEGIN IMMEDIATE; SAVEPOINT command")).await?;
    Ok(connection)
}

async fn run_batch(
    mut connection: SqliteConnection,
    first_request: LeaseRequest,
    request_receiver: &mut mpsc::UnboundedReceiver<LeaseRequest>,
    completions: &mut Vec<Completion>,
) -> ApiResult<SqliteConnection> {
    let waiting_requests = std::iter::from_fn(|| request_receiver.try_recv().ok());
    for request in std::iter::once(first_request).chain(waiting_requests).take(MAXIMUM_BATCH_SIZE) {
        let (return_sender, return_receiver) = oneshot::channel();
        // If the request was cancelled, the lease is dropped here and returns the connection.
        let _ = request.send(Ok(Lease { loan: Some((connection, return_sender)) }));
        let completion;
        (connection, completion) = return_receiver.await.map_err(ApiError::internal)?;
        let statement = match completion {
            Some(_) => "RELEASE command; SAVEPOINT command",
            None => "ROLLBACK TO command",
        };
        completions.extend(completion);
        connection.execute(sqlx::query(statement)).await?;
    }
    connection.execute(sqlx::query("COMMIT")).await?;
    Ok(connection)
}
