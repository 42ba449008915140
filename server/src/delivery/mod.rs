//! Pushes and mail: written to an outbox with the change that causes them, and sent afterwards.

mod categories;
mod device_tokens;
mod mail;
mod outbox;
mod push;
mod relay;
mod routes;
mod senders;
mod smtp;

pub use mail::{Mail, Mailer, deliver_due_mail, enqueue_mail};
pub use outbox::{Channel, FailingDeliveries, list_failing_deliveries};
pub use push::{Push, PushPayload, PushReceipt, PushSender, deliver_due_pushes, enqueue_push};
pub use routes::build_router;
pub use senders::{DeliverySettings, Senders};
