use std::collections::BTreeSet;

use chrono::{Datelike, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Weekday};
use garde::Validate;
use serde::{Deserialize, Serialize};

const MAXIMUM_HOLIDAY_COUNT: usize = 1_000;
const MINIMUM_DAY_LENGTH: TimeDelta = TimeDelta::hours(1);

/// When a workspace works, in its own time zone.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, Serialize, Validate)]
#[serde(rename_all = "camelCase")]
pub struct WorkingHours {
    #[garde(custom(validate_weekdays))]
    pub weekdays: Vec<Weekday>,
    #[garde(skip)]
    pub start_time: NaiveTime,
    /// 00:00 is the end of the day.
    #[garde(custom(validate_end_time(self.start_time)))]
    pub end_time: NaiveTime,
    #[serde(default)]
    #[garde(custom(validate_holidays))]
    pub holidays: BTreeSet<NaiveDate>,
}

impl WorkingHours {
    /// Returns the local start and end of work on `date`; `None` on a day off.
    pub(super) fn find_local_period(
        &self,
        date: NaiveDate,
    ) -> Option<(NaiveDateTime, NaiveDateTime)> {
        let is_working_day =
            self.weekdays.contains(&date.weekday()) && !self.holidays.contains(&date);
        let start = date.and_time(self.start_time);
        is_working_day.then(|| (start, start + measure_day(self.start_time, self.end_time)))
    }
}

fn measure_day(start_time: NaiveTime, end_time: NaiveTime) -> TimeDelta {
    if end_time == NaiveTime::MIN {
        return TimeDelta::days(1) - (start_time - NaiveTime::MIN);
    }
    end_time - start_time
}

fn validate_weekdays(weekdays: &[Weekday], _: &()) -> garde::Result {
    if weekdays.is_empty() {
        return Err(garde::Error::new("Choose at least one working day."));
    }
    Ok(())
}

fn validate_end_time(start_time: NaiveTime) -> impl FnOnce(&NaiveTime, &()) -> garde::Result {
    move |&end_time, _| {
        if measure_day(start_time, end_time) < MINIMUM_DAY_LENGTH {
            return Err(garde::Error::new("End the day at least an hour after it starts."));
        }
        Ok(())
    }
}

fn validate_holidays(holidays: &BTreeSet<NaiveDate>, _: &()) -> garde::Result {
    if holidays.len() > MAXIMUM_HOLIDAY_COUNT {
        return Err(garde::Error::new(format!("List at most {MAXIMUM_HOLIDAY_COUNT} holidays.")));
    }
    Ok(())
}
