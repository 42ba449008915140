//! When a routine runs, in the wall-clock time of its workspace.

use std::iter::successors;

use chrono::{Datelike, NaiveDate, NaiveTime, TimeDelta, TimeZone};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::timestamp::Timestamp;

#[derive(Clone, PartialEq, Eq, Deserialize, Serialize, ToSchema, Validate)]
pub struct RoutineSchedule {
    #[garde(custom(validate_recurrence))]
    pub recurrence: Recurrence,
    /// `HH:MM` or `HH:MM:SS`, in the workspace's time zone.
    #[garde(skip)]
    #[schema(value_type = String, example = "09:00")]
    pub time: NaiveTime,
}

#[derive(Clone, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(tag = "frequency", rename_all = "snake_case")]
pub enum Recurrence {
    Daily,
    Weekly {
        /// 1 is Monday and 7 is Sunday.
        weekdays: Vec<u8>,
    },
    #[serde(rename_all = "camelCase")]
    Monthly {
        /// 1 to 31. A shorter month runs on its last day.
        day_of_month: u8,
    },
}

fn validate_recurrence(recurrence: &Recurrence, _: &()) -> garde::Result {
    match recurrence {
        Recurrence::Weekly { weekdays }
            if !(1..=7).contains(&weekdays.len())
                || weekdays.iter().any(|day| !(1..=7).contains(day)) =>
        {
            Err(garde::Error::new("Choose 1 to 7 days of the week."))
        }
        Recurrence::Monthly { day_of_month } if !(1..=31).contains(day_of_month) => {
            Err(garde::Error::new("Choose a day from 1 to 31."))
        }
        _ => Ok(()),
    }
}

impl Recurrence {
    fn includes_date(&self, date: NaiveDate) -> bool {
        match self {
            Self::Daily => true,
            Self::Weekly { weekdays } => {
                weekdays.contains(&(date.weekday().number_from_monday() as u8))
            }
            Self::Monthly { day_of_month } => {
                date.day() as u8 == date.num_days_in_month().min(*day_of_month)
            }
        }
    }
}

impl RoutineSchedule {
    /// Returns the first run later than `after`.
    pub fn compute_next_run(&self, after: Timestamp, time_zone: Tz) -> Timestamp {
        let dates = get_local_date(after, time_zone).iter_days();
        let next_run = self.list_runs(dates, time_zone).find(|&run| run > after);
        next_run.expect("a valid recurrence includes a date in every month")
    }

    /// Returns the last run that is not later than `now`.
    pub fn compute_latest_run(&self, now: Timestamp, time_zone: Tz) -> Timestamp {
        let dates = successors(Some(get_local_date(now, time_zone)), NaiveDate::pred_opt);
        let latest_run = self.list_runs(dates, time_zone).find(|&run| run <= now);
        latest_run.expect("a valid recurrence includes a date in every month")
    }

    /// A time that daylight saving repeats runs the first time; one that it skips, an hour later.
    fn list_runs(
        &self,
        dates: impl Iterator<Item = NaiveDate>,
        time_zone: Tz,
    ) -> impl Iterator<Item = Timestamp> {
        dates.filter(|&date| self.recurrence.includes_date(date)).filter_map(move |date| {
            let resolve_time = |time| time_zone.from_local_datetime(&time).earliest();
            let local_time = date.and_time(self.time);
            let run = resolve_time(local_time)
                .or_else(|| resolve_time(local_time + TimeDelta::hours(1)))?;
            Some(run.to_utc().into())
        })
    }
}

fn get_local_date(instant: Timestamp, time_zone: Tz) -> NaiveDate {
    instant.to_date_time().with_timezone(&time_zone).date_naive()
}

#[cfg(test)]
mod tests {
    use chrono_tz::Europe::Berlin;
    use serde_json::{Value, from_value, json};

    use super::RoutineSchedule;

    #[track_caller]
    fn assert_next_run(recurrence: Value, time: &str, after: &str, expected: &str) {
        let schedule: RoutineSchedule =
            from_value(json!({ "recurrence": recurrence, "time": time })).unwrap();
        let next_run = schedule.compute_next_run(from_value(json!(after)).unwrap(), Berlin);
        assert_eq!(next_run, from_value(json!(expected)).unwrap());
    }

    #[test]
    fn time_skipped_by_daylight_saving_runs_an_hour_later() {
        let daily = json!({ "frequency": "daily" });
        assert_next_run(daily, "02:30", "2027-03-27T01:30:00Z", "2027-03-28T01:30:00Z");
    }

    #[test]
    fn time_repeated_by_daylight_saving_runs_once() {
        let daily = json!({ "frequency": "daily" });
        assert_next_run(daily, "02:30", "2027-10-31T00:30:00Z", "2027-11-01T01:30:00Z");
    }

    #[test]
    fn day_31_runs_on_the_last_day_of_a_shorter_month() {
        let monthly = json!({ "frequency": "monthly", "dayOfMonth": 31 });
        assert_next_run(monthly, "09:00", "2027-01-31T08:00:00Z", "2027-02-28T08:00:00Z");
    }

    #[test]
    fn weekday_is_that_of_the_workspaces_zone() {
        let mondays = json!({ "frequency": "weekly", "weekdays": [1] });
        assert_next_run(mondays, "00:30", "2027-03-01T09:00:00Z", "2027-03-07T23:30:00Z");
    }
}
