//! Chooses the stack for a container.

use serde::Serialize;
use utoipa::ToSchema;

use super::dwell::{Departure, DwellModel};
use super::layout::{Layout, Stack, can_support};
use super::{Block, Visit};
use crate::domain::container::ContainerType;

/// How much the use of a stack to later arrivals counts against the risk to this container.
const FUTURE_WEIGHT: f64 = 1.1;
const HEIGHT_WEIGHT: f64 = 0.02;
/// The days from now at which departure distributions are compared.
const HORIZON_DAYS: [f64; 16] =
    [0.0, 0.25, 0.5, 1.0, 1.5, 2.0, 3.0, 4.0, 5.0, 6.0, 8.0, 10.0, 13.0, 17.0, 24.0, 40.0];

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = SlotStrategy)]
pub enum Strategy {
    LowestTier,
    MinRehandles,
}

/// How a block's shipping line suits a container, best first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LineFit {
    SameLine,
    NoLine,
    OtherLine,
}

/// How a block suits a container. A lower value is better, field by field.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct BlockFit {
    pub lacks_reefer_plug: bool,
    pub line: LineFit,
    wastes_reefer_plug: bool,
}

impl BlockFit {
    pub fn new(block: &Block, visit: &Visit) -> Self {
        let needs_plug = visit.container_type == ContainerType::Reefer && visit.is_laden;
        let line = match &block.shipping_line {
            Some(line) if line.eq_ignore_ascii_case(&visit.shipping_line) => LineFit::SameLine,
            Some(_) => LineFit::OtherLine,
            None => LineFit::NoLine,
        };
        Self {
            lacks_reefer_plug: needs_plug && !block.has_reefer_plugs,
            line,
            wastes_reefer_plug: !needs_plug && block.has_reefer_plugs,
        }
    }
}

/// The indexes of the stacks that can take `visit`, in the blocks that suit it best.
pub fn list_candidates(layout: &Layout, visit: &Visit, excluded_index: Option<usize>) -> Vec<usize> {
    let open_stacks: Vec<(BlockFit, usize)> = (layout.stacks.iter().enumerate())
        .filter(|(index, stack)| Some(*index) != excluded_index && stack.can_take(visit))
        .map(|(index, stack)| (BlockFit::new(stack.block, visit), index))
        .collect();
    let best_fit = open_stacks.iter().map(|(fit, _)| *fit).min();
    open_stacks.into_iter().filter(|(fit, _)| Some(*fit) == best_fit).map(|(_, index)| index).collect()
}

#[derive(Clone, Copy)]
pub struct Choice {
    pub stack_index: usize,
    /// The probability that the container is still there when one below it leaves.
    pub rehandle_risk: f64,
    cost: f64,
}

/// Compares stacks for one container at one instant. A curve holds survival probabilities at `horizons`.
pub struct Planner<'a> {
    model: &'a DwellModel,
    visit: &'a Visit,
    now: f64,
    horizons: Vec<f64>,
    own_curve: Vec<f64>,
    arrival_curve: Vec<f64>,
}

impl<'a> Planner<'a> {
    pub fn new(model: &'a DwellModel, visit: &'a Visit, now: f64) -> Self {
        let departure = model.predict_departure(visit, now);
        let mut horizons = HORIZON_DAYS.to_vec();
        if let Departure::Booked { in_days } = departure {
            // Brackets the appointment, so that it is ordered exactly against the appointments below.
            horizons.extend([in_days, in_days.next_up()]);
            horizons.sort_by(f64::total_cmp);
        }
        let build_curve =
            |departure: Departure| horizons.iter().map(|days| departure.compute_survival(*days)).collect();
        let (own_curve, arrival_curve) = (build_curve(departure), build_curve(model.predict_next_arrival()));
        Self { model, visit, now, horizons, own_curve, arrival_curve }
    }

    /// `None` when no stack can take the container. `excluded_index` is the stack that it comes from.
    pub fn choose_stack(
        &self,
        layout: &Layout,
        strategy: Strategy,
        excluded_index: Option<usize>,
    ) -> Option<Choice> {
        let mut candidates = list_candidates(layout, self.visit, excluded_index);
        if strategy == Strategy::LowestTier {
            let lowest_tier = candidates.iter().map(|index| layout.stacks[*index].get_next_tier()).min()?;
            candidates.retain(|index| layout.stacks[*index].get_next_tier() == lowest_tier);
        }
        let get_key = |choice: &Choice| match strategy {
            Strategy::LowestTier => choice.rehandle_risk,
            Strategy::MinRehandles => choice.cost,
        };
        let choices = candidates.into_iter().map(|index| self.score_stack(&layout.stacks[index], index));
        choices.min_by(|first, second| get_key(first).total_cmp(&get_key(second)))
    }

    fn score_stack(&self, stack: &Stack, stack_index: usize) -> Choice {
        // The probability that none of the stack has left, apart from those that leave with this container.
        let mut others_curve = vec![1.0; self.horizons.len()];
        for (index, below) in stack.visits.iter().enumerate() {
            let is_counted = stack.visits[..index].iter().any(|lower| lower.shares_bill_with(below));
            if !is_counted && !below.shares_bill_with(self.visit) {
                let departure = self.model.predict_departure(below, self.now);
                for (survival, days) in others_curve.iter_mut().zip(&self.horizons) {
                    *survival *= departure.compute_survival(*days);
                }
            }
        }
        let rehandle_risk = 1.0 - compute_leaves_first(&self.own_curve, &others_curve);

        let stacked_curve: Vec<f64> =
            others_curve.iter().zip(&self.own_curve).map(|(others, own)| others * own).collect();
        let joins_own_bill = stack.visits.iter().any(|below| below.shares_bill_with(self.visit));
        let fit_before = compute_leaves_first(
            &self.arrival_curve,
            if joins_own_bill { &stacked_curve } else { &others_curve },
        );
        let fit_after = match can_support(self.visit.container_type) {
            true => compute_leaves_first(&self.arrival_curve, &stacked_curve),
            false => 0.0,
        };
        let free_tier_count = f64::from(stack.block.max_tier - stack.get_next_tier());
        let cost = rehandle_risk
            + FUTURE_WEIGHT * free_tier_count / 2.0 * (fit_before - fit_after)
            + HEIGHT_WEIGHT * stack.visits.len() as f64;
        Choice { stack_index, rehandle_risk: rehandle_risk.clamp(0.0, 1.0), cost }
    }
}

/// The probability that the departure with survival curve `upper` comes before the one with `lower`.
fn compute_leaves_first(upper: &[f64], lower: &[f64]) -> f64 {
    let last = upper.len() - 1;
    let within_horizon: f64 = (0..last)
        .map(|index| (upper[index] - upper[index + 1]) * (lower[index] + lower[index + 1]) / 2.0)
        .sum();
    within_horizon + upper[last] * lower[last]
}
