use std::sync::atomic::{AtomicI64, Ordering};

use chrono::TimeDelta;
use countersign::clock::{Clock, SystemClock};
use countersign::timestamp::Timestamp;

/// Real time, or a frozen instant, plus an adjustable offset.
#[derive(Default)]
pub struct DevelopmentClock {
    frozen_at: Option<Timestamp>,
    offset_milliseconds: AtomicI64,
}

impl DevelopmentClock {
    pub fn frozen_at(instant: Timestamp) -> Self {
        Self { frozen_at: Some(instant), ..Self::default() }
    }

    pub fn set_offset(&self, offset: TimeDelta) {
        self.offset_milliseconds.store(offset.num_milliseconds(), Ordering::SeqCst);
    }

    pub fn advance(&self, duration: TimeDelta) {
        self.offset_milliseconds.fetch_add(duration.num_milliseconds(), Ordering::SeqCst);
    }
}

impl Clock for DevelopmentClock {
    fn now(&self) -> Timestamp {
        let offset = TimeDelta::milliseconds(self.offset_milliseconds.load(Ordering::SeqCst));
        self.frozen_at.unwrap_or_else(|| SystemClock.now()) + offset
    }
}
