use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use haulyard_server::providers::clock::{Clock, SystemClock};

/// The system clock plus an offset, or a frozen instant plus that offset.
#[derive(Default)]
pub struct FakeClock(Mutex<ClockState>);

#[derive(Default)]
struct ClockState {
    frozen_at: Option<DateTime<Utc>>,
    offset: TimeDelta,
}

impl FakeClock {
    pub fn advance(&self, duration: TimeDelta) {
        self.0.lock().unwrap().offset += duration;
    }

    /// Stops the clock at `instant`. From then on only `advance` moves it.
    pub fn freeze(&self, instant: DateTime<Utc>) {
        *self.0.lock().unwrap() = ClockState { frozen_at: Some(instant), offset: TimeDelta::zero() };
    }

    /// Follows the system clock again.
    pub fn reset(&self) {
        *self.0.lock().unwrap() = ClockState::default();
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        let state = self.0.lock().unwrap();
        state.frozen_at.unwrap_or_else(|| SystemClock.now()) + state.offset
    }
}
