use chrono::TimeDelta;

use super::SlaCalendar;
use crate::inbox::InboxReason;
use crate::timestamp::Timestamp;

/// A record is at risk once less than 20% of its time remains.
const RISK_ELAPSED_PERCENT: i32 = 80;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum SlaStage {
    AtRisk,
    Breached,
}

impl SlaStage {
    /// Returns the stage to alert after `alerted_stage`, which is `None` before the first alert.
    pub fn find_next(alerted_stage: Option<Self>) -> Option<Self> {
        match alerted_stage {
            None => Some(Self::AtRisk),
            Some(Self::AtRisk) => Some(Self::Breached),
            Some(Self::Breached) => None,
        }
    }

    pub fn to_inbox_reason(self) -> InboxReason {
        match self {
            Self::AtRisk => InboxReason::SlaRisk,
            Self::Breached => InboxReason::SlaBreached,
        }
    }

    pub fn to_audit_action(self) -> &'static str {
        match self {
            Self::AtRisk => "sla_risk_alerted",
            Self::Breached => "sla_breach_alerted",
        }
    }
}

/// Each stage begins strictly after its time: at `risk_at` itself, exactly 20% remains.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct SlaDeadlines {
    pub risk_at: Timestamp,
    pub due_at: Timestamp,
}

impl SlaDeadlines {
    /// For a record that has `duration` of the calendar's time from `start`.
    pub fn from_duration(calendar: &SlaCalendar, start: Timestamp, duration: TimeDelta) -> Self {
        Self {
            risk_at: calendar.add_duration(start, duration * RISK_ELAPSED_PERCENT / 100),
            due_at: calendar.add_duration(start, duration),
        }
    }

    /// For a record with a fixed `deadline`, whose time runs around the clock.
    pub fn from_deadline(start: Timestamp, deadline: Timestamp) -> Self {
        Self::from_duration(&SlaCalendar::AroundTheClock, start, deadline - start)
    }

    /// Moves each time that had not passed at `paused_at`, so that the pause does not count.
    pub fn exclude_pause(
        self,
        calendar: &SlaCalendar,
        paused_at: Timestamp,
        resumed_at: Timestamp,
    ) -> Self {
        let postpone_time = |time: Timestamp| {
            if time < paused_at {
                return time;
            }
            calendar.add_duration(resumed_at, calendar.measure_duration(paused_at, time))
        };
        Self { risk_at: postpone_time(self.risk_at), due_at: postpone_time(self.due_at) }
    }

    /// Returns the time after which the stage that follows `alerted_stage` begins.
    pub fn find_next_alert_time(self, alerted_stage: Option<SlaStage>) -> Option<Timestamp> {
        SlaStage::find_next(alerted_stage).map(|stage| match stage {
            SlaStage::AtRisk => self.risk_at,
            SlaStage::Breached => self.due_at,
        })
    }
}
