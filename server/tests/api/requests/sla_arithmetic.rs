//! Seeded properties of the SLA calculation. Inputs are multiples of a quarter of an hour.

use chrono::{Datelike, Days, NaiveDate, NaiveTime, TimeDelta, Timelike, Weekday};
use chrono_tz::{Africa, America, Asia, Australia, Europe, Pacific, Tz};
use countersign::sla::{SlaCalendar, SlaDeadlines, WorkingHours};
use countersign::timestamp::Timestamp;
use proptest::collection::{btree_set, vec};
use proptest::prelude::*;
use proptest::sample::{select, subsequence};
use proptest::test_runner::RngSeed;

const STEP: TimeDelta = TimeDelta::minutes(15);
const STEPS_PER_DAY: i32 = 96;

/// A zone, and a date shortly before its UTC offset changes, if it ever does.
const ZONES: [(Tz, &str); 12] = [
    (Tz::UTC, "2027-12-24"),
    (Asia::Kathmandu, "2028-02-24"),
    (Europe::Berlin, "2027-03-24"),
    (Europe::Berlin, "2027-10-27"),
    (America::Los_Angeles, "2027-03-10"),
    (America::Los_Angeles, "2027-11-03"),
    // These change at midnight.
    (America::Santiago, "2027-03-31"),
    (America::Santiago, "2027-09-01"),
    (Africa::Cairo, "2027-04-26"),
    // This changes by 30 minutes.
    (Australia::Lord_Howe, "2027-03-31"),
    (Australia::Lord_Howe, "2027-09-29"),
    // This skipped 30 December.
    (Pacific::Apia, "2011-12-26"),
];

#[derive(Clone, Debug)]
struct Scenario {
    hours: WorkingHours,
    time_zone: Tz,
    start: Timestamp,
}

impl Scenario {
    fn to_calendar(&self) -> SlaCalendar {
        SlaCalendar::WorkingHours(self.hours.clone(), self.time_zone)
    }

    /// The reference implementation: reads the local clock at `instant`.
    fn is_working_time(&self, instant: Timestamp) -> bool {
        let WorkingHours { weekdays, start_time, end_time, holidays } = &self.hours;
        let local = instant.to_date_time().with_timezone(&self.time_zone).naive_local();
        weekdays.contains(&local.weekday())
            && !holidays.contains(&local.date())
            && local.time() >= *start_time
            && (local.time() < *end_time || *end_time == NaiveTime::MIN)
    }

    /// Work that starts or ends in a repeated hour has no single reading of the local clock.
    fn has_unambiguous_boundaries(&self) -> bool {
        [self.hours.start_time, self.hours.end_time]
            .iter()
            .all(|time| ![1, 2, 23].contains(&time.hour()))
    }
}

fn generate_day_range() -> impl Strategy<Value = (i32, i32)> {
    let partial_day =
        (0..=STEPS_PER_DAY - 4).prop_flat_map(|start| (Just(start), start + 4..=STEPS_PER_DAY));
    prop_oneof![3 => partial_day, 1 => Just((0, STEPS_PER_DAY))]
}

fn generate_duration() -> impl Strategy<Value = TimeDelta> {
    (1..3 * STEPS_PER_DAY).prop_map(|step_count| STEP * step_count)
}

prop_compose! {
    fn generate_scenario()(
        (time_zone, first_date) in select(&ZONES[..]),
        weekday_indexes in subsequence((0..7u8).collect::<Vec<_>>(), 1..=7),
        (start_step, end_step) in generate_day_range(),
        holiday_offsets in btree_set(0..14u64, 0..3),
        start_offset in 0..6 * STEPS_PER_DAY,
    ) -> Scenario {
        let first_date: NaiveDate = first_date.parse().unwrap();
        let hours = WorkingHours {
            weekdays: weekday_indexes.iter().map(|&i| Weekday::try_from(i).unwrap()).collect(),
            start_time: NaiveTime::MIN + STEP * start_step,
            end_time: NaiveTime::MIN + STEP * end_step,
            holidays: holiday_offsets.iter().map(|&days| first_date + Days::new(days)).collect(),
        };
        let start = first_date.and_time(NaiveTime::MIN).and_utc() + STEP * start_offset;
        Scenario { hours, time_zone, start: start.into() }
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 512,
        rng_seed: RngSeed::Fixed(2027),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn measured_time_matches_the_local_clock(
        scenario in generate_scenario(),
        step_count in 0..10 * STEPS_PER_DAY,
    ) {
        prop_assume!(scenario.has_unambiguous_boundaries());
        let start = scenario.start;
        let working_steps = (0..step_count).filter(|&i| scenario.is_working_time(start + STEP * i));
        prop_assert_eq!(
            scenario.to_calendar().measure_duration(start, start + STEP * step_count),
            STEP * working_steps.count() as i32
        );
    }

    #[test]
    fn due_time_is_the_first_instant_at_which_the_duration_has_passed(
        scenario in generate_scenario(),
        duration in generate_duration(),
    ) {
        let (calendar, start) = (scenario.to_calendar(), scenario.start);
        let due_at = SlaDeadlines::from_duration(&calendar, start, duration).due_at;
        prop_assert_eq!(calendar.measure_duration(start, due_at), duration);
        prop_assert!(calendar.measure_duration(start, due_at - TimeDelta::milliseconds(1)) < duration);
    }

    #[test]
    fn one_fifth_remains_at_the_risk_time(
        scenario in generate_scenario(),
        duration in generate_duration(),
    ) {
        for calendar in [scenario.to_calendar(), SlaCalendar::AroundTheClock] {
            let SlaDeadlines { risk_at, due_at } =
                SlaDeadlines::from_duration(&calendar, scenario.start, duration);
            prop_assert_eq!(calendar.measure_duration(risk_at, due_at), duration / 5);
        }
    }

    #[test]
    fn pauses_neither_add_nor_remove_sla_time(
        scenario in generate_scenario(),
        duration in generate_duration(),
        run_and_pause_durations in vec((generate_duration(), generate_duration()), 1..5),
    ) {
        for calendar in [scenario.to_calendar(), SlaCalendar::AroundTheClock] {
            let mut deadlines = SlaDeadlines::from_duration(&calendar, scenario.start, duration);
            let (mut resumed_at, mut elapsed) = (scenario.start, TimeDelta::zero());
            for &(run_duration, pause_duration) in &run_and_pause_durations {
                let paused_at = (resumed_at + run_duration / 4).min(deadlines.due_at);
                elapsed += calendar.measure_duration(resumed_at, paused_at);
                resumed_at = paused_at + pause_duration;
                deadlines = deadlines.exclude_pause(&calendar, paused_at, resumed_at);
                prop_assert_eq!(calendar.measure_duration(resumed_at, deadlines.due_at), duration - elapsed);
                prop_assert_eq!(
                    calendar.measure_duration(resumed_at, deadlines.risk_at),
                    (duration * 4 / 5 - elapsed).max(TimeDelta::zero())
                );
            }
        }
    }

    #[test]
    fn pause_after_a_breach_changes_nothing(
        scenario in generate_scenario(),
        (duration, delay, pause_duration) in (generate_duration(), generate_duration(), generate_duration()),
    ) {
        let calendar = scenario.to_calendar();
        let deadlines = SlaDeadlines::from_duration(&calendar, scenario.start, duration);
        let paused_at = deadlines.due_at + delay;
        prop_assert_eq!(deadlines.exclude_pause(&calendar, paused_at, paused_at + pause_duration), deadlines);
    }
}
