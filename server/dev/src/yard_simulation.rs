//! Simulated yard traffic, for the benchmark, the seed and the tests. The parameters are assumptions.

use std::f64::consts::TAU;

use haulyard_server::domain::container::ContainerType;
use haulyard_server::domain::yard::{Block, Pickup, Visit};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use uuid::Uuid;

const MEDIAN_DWELL_DAYS: f64 = 5.0;
const CUSTOMER_LOG_SD: f64 = 0.40;
const RESIDUAL_LOG_SD: f64 = 0.65;
const EXAMINED_SHARE: f64 = 0.2;
const EXAMINED_DWELL_FACTOR: f64 = 1.8;
const PICKUP_NOTICE_DAYS: f64 = 2.0;

/// What can be known about a container's departure.
#[derive(Clone, Copy, PartialEq)]
pub enum Information {
    CustomerAndExamination,
    /// Also a pickup appointment, booked 48 hours ahead.
    Pickups,
    /// Also a bill of lading, shared by 1 to 5 containers that come and go together.
    Lots,
    /// Nothing: dwell is exponential.
    None,
}

pub struct Traffic {
    pub information: Information,
    pub customer_count: usize,
    /// The mean number of containers in the yard.
    pub mean_stock: f64,
    pub day_count: f64,
}

fn draw_normal(random: &mut StdRng) -> f64 {
    (2.0 * draw_exponential(random)).sqrt() * (TAU * random.random::<f64>()).cos()
}

fn draw_exponential(random: &mut StdRng) -> f64 {
    -(1.0 - random.random::<f64>()).ln()
}

/// A block of 40 ft containers, 5 high, for any line.
pub fn build_block(row_count: i16, bay_count: i16) -> Block {
    Block {
        id: Uuid::nil(),
        name: "A".to_owned(),
        row_count,
        bay_count,
        max_tier: 5,
        container_size: 40,
        shipping_line: None,
        has_reefer_plugs: false,
    }
}

/// A laden 40 ft dry container that arrived on day 0.
pub fn build_visit(serial: usize) -> Visit {
    Visit::new(Uuid::from_u128(serial as u128), 40, ContainerType::Dry)
}

impl Traffic {
    /// Poisson arrivals from day 0 to `day_count`. Each `customer` is an index, as text.
    pub fn simulate_visits(&self, seed: u64) -> Vec<Visit> {
        let mut random = StdRng::seed_from_u64(seed);
        let medians: Vec<f64> = (0..self.customer_count)
            .map(|_| MEDIAN_DWELL_DAYS * (CUSTOMER_LOG_SD * draw_normal(&mut random)).exp())
            .collect();
        let mean_dwell = medians.iter().sum::<f64>() / medians.len() as f64
            * (RESIDUAL_LOG_SD.powi(2) / 2.0).exp()
            * (1.0 + EXAMINED_SHARE * (EXAMINED_DWELL_FACTOR - 1.0));
        let max_lot_size = if self.information == Information::Lots { 5 } else { 1 };
        let mean_gap_days = mean_dwell / self.mean_stock * f64::from(1 + max_lot_size) / 2.0;

        let mut visits = Vec::new();
        let mut arrived_at = 0.0;
        while arrived_at < self.day_count {
            let customer = random.random_range(0..self.customer_count);
            let is_examined = random.random_bool(EXAMINED_SHARE);
            let median = medians[customer] * if is_examined { EXAMINED_DWELL_FACTOR } else { 1.0 };
            let due_at = arrived_at
                + match self.information {
                    Information::None => mean_dwell * draw_exponential(&mut random),
                    _ => median * (RESIDUAL_LOG_SD * draw_normal(&mut random)).exp(),
                };
            let bill_of_lading = (max_lot_size > 1).then(|| format!("BL{:06}", visits.len()));
            for _ in 0..random.random_range(1..=max_lot_size) {
                visits.push(Visit {
                    customer: customer.to_string(),
                    is_examined,
                    bill_of_lading: bill_of_lading.clone(),
                    arrived_at,
                    departed_at: (due_at < self.day_count).then_some(due_at),
                    pickup: (self.information == Information::Pickups)
                        .then_some(Pickup { booked_at: due_at - PICKUP_NOTICE_DAYS, due_at }),
                    ..build_visit(visits.len())
                });
            }
            arrived_at += mean_gap_days * draw_exponential(&mut random);
        }
        visits
    }
}
