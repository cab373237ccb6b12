//! Plays visits through a placement rule and counts the rehandles. The product uses it to decide whether
//! to offer `min_rehandles`, and the benchmark to measure it.

use std::collections::HashMap;
use std::hash::{DefaultHasher, Hash, Hasher};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::dwell::DwellModel;
use super::layout::Layout;
use super::planner::{Planner, Strategy};
use super::{Block, Visit};

/// A larger yard is replayed in proportion: this many stacks, and the same share of its visits.
const MAX_STACK_COUNT: f64 = 200.0;
const MIN_RETRIEVAL_COUNT: u32 = 100;
/// A smaller saving may be chance.
const MIN_SAVING: f64 = 0.05;

/// It is stored as JSON in `yards.replay`.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = YardReplay)]
pub struct Replay {
    pub retrieval_count: u32,
    pub lowest_tier_rehandle_count: u32,
    pub min_rehandles_rehandle_count: u32,
}

impl Replay {
    pub fn has_enough_retrievals(&self) -> bool {
        self.retrieval_count >= MIN_RETRIEVAL_COUNT
    }

    pub fn shows_gain(&self) -> bool {
        let limit = f64::from(self.lowest_tier_rehandle_count) * (1.0 - MIN_SAVING);
        self.has_enough_retrievals() && f64::from(self.min_rehandles_rehandle_count) < limit
    }
}

/// Splits `visits` at the median departure: those that left before it, to learn from, and the rest.
pub fn split_history(visits: &[Visit]) -> (Vec<&Visit>, Vec<&Visit>) {
    let mut departures: Vec<f64> = visits.iter().filter_map(|visit| visit.departed_at).collect();
    departures.sort_by(f64::total_cmp);
    let split_at = departures.get(departures.len() / 2).copied().unwrap_or_default();
    visits.iter().partition(|visit| visit.departed_at.is_some_and(|departed_at| departed_at < split_at))
}

/// Learns dwell from the earlier half of `visits`, and replays the later half with each strategy.
pub fn compare_strategies(blocks: &[Block], visits: &[Visit]) -> Replay {
    let (earlier, mut later) = split_history(visits);
    let model = DwellModel::learn(earlier);
    let stack_count: f64 = blocks.iter().map(|block| f64::from(block.row_count * block.bay_count)).sum();
    let share = (MAX_STACK_COUNT / stack_count).min(1.0);
    let blocks: Vec<Block> = blocks.iter().map(|block| scale_block(block, share)).collect();
    later.retain(|visit| hash_to_fraction(visit) <= share);

    let count_with = |strategy| {
        count_rehandles(&blocks, &later, |layout, visit, now, excluded_index| {
            let choice = Planner::new(&model, visit, now).choose_stack(layout, strategy, excluded_index);
            choice.map(|choice| choice.stack_index)
        })
    };
    Replay {
        retrieval_count: later.iter().filter(|visit| visit.departed_at.is_some()).count() as u32,
        lowest_tier_rehandle_count: count_with(Strategy::LowestTier),
        min_rehandles_rehandle_count: count_with(Strategy::MinRehandles),
    }
}

fn scale_block(block: &Block, share: f64) -> Block {
    let stack_count = (f64::from(block.row_count * block.bay_count) * share).round().max(1.0);
    Block { row_count: 1, bay_count: stack_count as i16, ..block.clone() }
}

/// A number from 0 to 1 that the containers of one bill of lading share.
fn hash_to_fraction(visit: &Visit) -> f64 {
    let mut hasher = DefaultHasher::new();
    match &visit.bill_of_lading {
        Some(bill) => bill.hash(&mut hasher),
        None => visit.id.hash(&mut hasher),
    }
    hasher.finish() as f64 / u64::MAX as f64
}

/// `choose_stack` takes the layout, the container, the time and the stack to avoid. A container for which it
/// finds no stack stays on the ground outside the blocks.
pub fn count_rehandles<'a>(
    blocks: &'a [Block],
    visits: &[&'a Visit],
    choose_stack: impl Fn(&Layout, &Visit, f64, Option<usize>) -> Option<usize>,
) -> u32 {
    let arrivals = visits.iter().map(|visit| (visit.arrived_at, false, *visit));
    let departures = visits.iter().filter_map(|visit| Some((visit.departed_at?, true, *visit)));
    let mut events: Vec<(f64, bool, &Visit)> = arrivals.chain(departures).collect();
    events.sort_by(|first, second| first.0.total_cmp(&second.0));

    let mut layout = Layout::new(blocks);
    let mut stack_indexes: HashMap<Uuid, usize> = HashMap::new();
    let mut rehandle_count = 0;
    for (now, is_departure, visit) in events {
        let source_index = stack_indexes.remove(&visit.id);
        let mut lifted = if is_departure { Vec::new() } else { vec![visit] };
        if let Some(index) = source_index {
            while let Some(above) = layout.stacks[index].visits.pop().filter(|top| top.id != visit.id) {
                stack_indexes.remove(&above.id);
                // One that leaves at the same instant goes straight onto its truck.
                if above.departed_at != Some(now) {
                    lifted.push(above);
                    rehandle_count += 1;
                }
            }
        }
        for visit in lifted {
            if let Some(index) = choose_stack(&layout, visit, now, source_index) {
                layout.stacks[index].visits.push(visit);
                stack_indexes.insert(visit.id, index);
            }
        }
    }
    rehandle_count
}
