//! Attachments: files that are uploaded first, then attached to records, whose readers may
//! download them.

mod cleanup;
mod download;
mod formats;
mod links;
mod model;
mod multipart;
mod queries;
mod routes;
mod storage;
mod upload;

pub use cleanup::run_due_jobs;
pub use links::{attach_to_record, detach_from_record, list_for_record, list_for_records};
pub use model::{Attachment, AttachmentKind};
pub use routes::build_router;
pub use storage::ATTACHMENT_DIRECTORY_NAME;
