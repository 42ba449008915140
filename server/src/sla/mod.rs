//! Service-level time: one calculation of risk and breach times for approvals and requests.

mod calendar;
mod deadlines;
mod settings;
mod working_hours;

pub use calendar::SlaCalendar;
pub use deadlines::{SlaDeadlines, SlaStage};
pub use settings::{find_working_hours, load_calendar, set_working_hours};
pub use working_hours::WorkingHours;
