//! Arithmetic on the time that counts toward an SLA.

use std::ops::Range;

use chrono::{NaiveDateTime, TimeDelta, TimeZone};
use chrono_tz::{GapInfo, Tz};

use super::WorkingHours;
use crate::timestamp::Timestamp;

#[derive(Clone, Debug)]
pub enum SlaCalendar {
    AroundTheClock,
    WorkingHours(WorkingHours, Tz),
}

impl SlaCalendar {
    /// Returns the first instant at which `duration` of SLA time has passed since `start`.
    pub fn add_duration(&self, start: Timestamp, duration: TimeDelta) -> Timestamp {
        let Self::WorkingHours(hours, time_zone) = self else {
            return start + duration;
        };
        let mut remaining = duration;
        for period in iterate_periods(hours, *time_zone, start) {
            if remaining <= period.end - period.start {
                return period.start + remaining;
            }
            remaining -= period.end - period.start;
        }
        unreachable!("validated working hours have a period every week after the last holiday")
    }

    /// Returns the SLA time from `start` to `end`; zero when `end` is not after `start`.
    pub fn measure_duration(&self, start: Timestamp, end: Timestamp) -> TimeDelta {
        let Self::WorkingHours(hours, time_zone) = self else {
            return end.max(start) - start;
        };
        iterate_periods(hours, *time_zone, start)
            .take_while(|period| period.start < end)
            .map(|period| period.end.min(end) - period.start)
            .sum()
    }
}

/// Yields the working periods after `start` in order, the first one clipped to `start`.
fn iterate_periods(
    hours: &WorkingHours,
    time_zone: Tz,
    start: Timestamp,
) -> impl Iterator<Item = Range<Timestamp>> {
    let first_date = start.to_date_time().with_timezone(&time_zone).date_naive();
    first_date
        .iter_days()
        .filter_map(|date| hours.find_local_period(date))
        .map(move |(local_start, local_end)| {
            resolve_local_time(time_zone, local_start).max(start)
                ..resolve_local_time(time_zone, local_end)
        })
        .filter(|period| !period.is_empty())
}

/// A repeated local time resolves to its last occurrence, a skipped one to the end of the gap.
fn resolve_local_time(time_zone: Tz, local_time: NaiveDateTime) -> Timestamp {
    let instant = time_zone
        .from_local_datetime(&local_time)
        .latest()
        .or_else(|| GapInfo::new(&local_time, &time_zone)?.end);
    instant.expect("local_time exists, or is in a gap that ends").to_utc().into()
}
