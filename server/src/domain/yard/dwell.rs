//! Predicts when containers leave, from a log-normal dwell learned from past visits.

use std::collections::HashMap;
use std::f64::consts::PI;

use serde::{Deserialize, Serialize};

use super::Visit;

/// What a yard with no history is assumed to be like.
const PRIOR_MEDIAN_DAYS: f64 = 5.0;
const PRIOR_LOG_SD: f64 = 0.8;
/// Each estimate is shrunk as if this many average visits had been seen with it.
const PRIOR_VISIT_COUNT: f64 = 4.0;
/// Shorter visits count as this long, so that their logarithm is finite.
const MIN_DWELL_DAYS: f64 = 0.05;

/// All values are natural logarithms of days. It is stored as JSON in `yards.dwell_model`.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct DwellModel {
    mean: f64,
    total_sd: f64,
    /// For visits without and with an examination.
    examination_offsets: [f64; 2],
    customer_offsets: HashMap<String, f64>,
    residual_sd: f64,
}

/// The distribution of the time until a container leaves.
#[derive(Clone, Copy)]
pub enum Departure {
    Booked { in_days: f64 },
    Estimated { log_mean: f64, log_sd: f64, elapsed_days: f64, survival_so_far: f64 },
}

impl Departure {
    fn estimate(log_mean: f64, log_sd: f64, elapsed_days: f64) -> Self {
        let survival_so_far = compute_normal_tail((elapsed_days.ln() - log_mean) / log_sd);
        Self::Estimated {
            log_mean,
            log_sd,
            elapsed_days,
            survival_so_far: survival_so_far.max(f64::MIN_POSITIVE),
        }
    }

    /// The probability that the container is still in the yard after `days`.
    pub fn compute_survival(self, days: f64) -> f64 {
        match self {
            Self::Booked { in_days } => f64::from(days <= in_days),
            Self::Estimated { log_mean, log_sd, elapsed_days, survival_so_far } => {
                compute_normal_tail(((elapsed_days + days).ln() - log_mean) / log_sd) / survival_so_far
            }
        }
    }
}

/// P(Z > z), by Börjesson and Sundberg's approximation, whose relative error stays near 1% in the far tail.
fn compute_normal_tail(z: f64) -> f64 {
    let distance = z.abs();
    let density = (-z * z / 2.0).exp() / (2.0 * PI).sqrt();
    let tail = density / ((1.0 - 1.0 / PI) * distance + (z * z + 2.0 * PI).sqrt() / PI);
    if z >= 0.0 { tail } else { 1.0 - tail }
}

fn compute_shrunk_mean(values: impl Iterator<Item = f64>, prior: f64) -> f64 {
    let (sum, count) = values.fold((0.0, 0.0), |(sum, count), value| (sum + value, count + 1.0));
    (sum + prior * PRIOR_VISIT_COUNT) / (count + PRIOR_VISIT_COUNT)
}

impl Default for DwellModel {
    fn default() -> Self {
        Self::learn([])
    }
}

impl DwellModel {
    /// Learns from those of `visits` that have ended.
    pub fn learn<'a>(visits: impl IntoIterator<Item = &'a Visit>) -> Self {
        let samples: Vec<(&Visit, f64)> = visits
            .into_iter()
            .filter_map(|visit| {
                Some((visit, (visit.departed_at? - visit.arrived_at).max(MIN_DWELL_DAYS).ln()))
            })
            .collect();
        let compute_sd = |predict: &dyn Fn(&Visit) -> f64| {
            let squares = samples.iter().map(|(visit, value)| (value - predict(visit)).powi(2));
            compute_shrunk_mean(squares, PRIOR_LOG_SD.powi(2)).sqrt()
        };
        let mean = compute_shrunk_mean(samples.iter().map(|(_, value)| *value), PRIOR_MEDIAN_DAYS.ln());
        let examination_offsets = [false, true].map(|is_examined| {
            let group = samples.iter().filter(|(visit, _)| visit.is_examined == is_examined);
            compute_shrunk_mean(group.map(|(_, value)| value - mean), 0.0)
        });
        let mut residuals_by_customer: HashMap<&str, Vec<f64>> = HashMap::new();
        for (visit, value) in &samples {
            let residual = value - mean - examination_offsets[usize::from(visit.is_examined)];
            residuals_by_customer.entry(&visit.customer).or_default().push(residual);
        }
        let customer_offsets = residuals_by_customer
            .into_iter()
            .map(|(customer, residuals)| {
                (customer.to_owned(), compute_shrunk_mean(residuals.into_iter(), 0.0))
            })
            .collect();
        let total_sd = compute_sd(&|_| mean);
        let model = Self { mean, total_sd, examination_offsets, customer_offsets, residual_sd: total_sd };
        Self { residual_sd: compute_sd(&|visit| model.predict_log_dwell(visit)), ..model }
    }

    fn predict_log_dwell(&self, visit: &Visit) -> f64 {
        self.mean
            + self.examination_offsets[usize::from(visit.is_examined)]
            + self.customer_offsets.get(&visit.customer).unwrap_or(&0.0)
    }

    /// Uses only what is known at `now`.
    pub fn predict_departure(&self, visit: &Visit, now: f64) -> Departure {
        match visit.pickup.filter(|pickup| pickup.booked_at <= now) {
            Some(pickup) => Departure::Booked { in_days: (pickup.due_at - now).max(0.0) },
            None => Departure::estimate(
                self.predict_log_dwell(visit),
                self.residual_sd,
                (now - visit.arrived_at).max(0.0),
            ),
        }
    }

    /// The departure of an arrival about which nothing is known yet.
    pub fn predict_next_arrival(&self) -> Departure {
        Departure::estimate(self.mean, self.total_sd, 0.0)
    }

    /// The expected TEU after each of the next `day_count` days: what remains of `stock`, plus new arrivals.
    /// Each entry of `stock` is the TEU of some like containers, and one of them.
    pub fn forecast_teu(
        &self,
        stock: &[(f64, Visit)],
        arriving_teu_per_day: f64,
        now: f64,
        day_count: u32,
    ) -> Vec<f64> {
        let departures: Vec<_> =
            stock.iter().map(|(teu, visit)| (*teu, self.predict_departure(visit, now))).collect();
        let mut arrived_teu = 0.0;
        (1..=day_count)
            .map(f64::from)
            .map(|days| {
                arrived_teu +=
                    arriving_teu_per_day * self.predict_next_arrival().compute_survival(days - 0.5);
                let remaining =
                    departures.iter().map(|(teu, departure)| teu * departure.compute_survival(days));
                arrived_teu + remaining.sum::<f64>()
            })
            .collect()
    }
}
