//! Service-level time: one calculation of risk and breach times for approvals and requests.

mod calendar;
mod deadlines;
mod working_hours;

pub use calendar::SlaCalendar;
pub use deadlines::{SlaDeadlines, SlaStage};
pub use working_hours::WorkingHours;
