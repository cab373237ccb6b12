//! Narrows a large yard to the blocks in which the planner need look.

use super::planner::BlockFit;
use super::{Block, Visit};

/// The planner compares the stacks of about this many slots. More add time and little gain.
const COMPARED_SLOT_COUNT: i64 = 1_000;
/// The most containers that one retrieval moves.
const MAX_MOVE_COUNT: i64 = 4;

/// The lowest tier of a block at which a container can be put, and how many of its stacks are ready for that.
pub struct Vacancy {
    pub block: Block,
    pub tier: i16,
    pub stack_count: i64,
}

/// Blocks that hold the four best stacks for `visit`, by block fit and then by tier, and more of the best fit up to
/// `COMPARED_SLOT_COUNT`.
pub fn shortlist_blocks<'a>(vacancies: &'a [Vacancy], visit: &Visit) -> Vec<&'a Block> {
    let mut ranked: Vec<_> =
        vacancies.iter().map(|vacancy| (BlockFit::new(&vacancy.block, visit), vacancy)).collect();
    ranked.sort_by_key(|(fit, vacancy)| (*fit, vacancy.tier, -vacancy.stack_count));
    let (mut blocks, mut stack_count, mut slot_count) = (Vec::new(), 0, 0);
    for (fit, Vacancy { block, stack_count: ready_count, .. }) in &ranked {
        if stack_count >= MAX_MOVE_COUNT && (slot_count >= COMPARED_SLOT_COUNT || *fit != ranked[0].0) {
            break;
        }
        stack_count += ready_count;
        slot_count += i64::from(block.row_count) * i64::from(block.bay_count) * i64::from(block.max_tier);
        blocks.push(block);
    }
    blocks
}
