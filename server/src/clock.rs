//! The only source of the current time. `clippy.toml` forbids `Utc::now`.

use std::time::SystemTime;

use chrono::DateTime;

use crate::timestamp::Timestamp;

pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> Timestamp {
        DateTime::from(SystemTime::now()).into()
    }
}
