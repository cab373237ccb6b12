//! The physical rules of stacking.

use super::{Block, Slot, Visit};
use crate::domain::container::ContainerType;
use crate::domain::value::InvalidValue;

/// The containers on one ground position, lowest first.
pub struct Stack<'a> {
    pub block: &'a Block,
    pub row: i16,
    pub bay: i16,
    pub visits: Vec<&'a Visit>,
}

impl Stack<'_> {
    pub fn get_next_tier(&self) -> i16 {
        self.visits.len() as i16 + 1
    }

    pub fn get_next_slot(&self) -> Slot {
        Slot { block: self.block.name.clone(), row: self.row, bay: self.bay, tier: self.get_next_tier() }
    }

    pub fn can_take(&self, visit: &Visit) -> bool {
        visit.size == self.block.container_size
            && self.get_next_tier() <= self.block.max_tier
            && self.visits.last().is_none_or(|top| can_support(top.container_type))
    }
}

pub fn can_support(container_type: ContainerType) -> bool {
    !matches!(container_type, ContainerType::OpenTop | ContainerType::FlatRack)
}

/// The stacks of some blocks: block by block, then row by row.
pub struct Layout<'a> {
    blocks: &'a [Block],
    pub stacks: Vec<Stack<'a>>,
}

impl<'a> Layout<'a> {
    pub fn new(blocks: &'a [Block]) -> Self {
        let list_stacks = |block: &'a Block| {
            (1..=block.row_count).flat_map(move |row| {
                (1..=block.bay_count).map(move |bay| Stack { block, row, bay, visits: Vec::new() })
            })
        };
        Self { blocks, stacks: blocks.iter().flat_map(list_stacks).collect() }
    }

    /// The index of the stack that holds `slot`.
    pub fn find_stack(&self, slot: &Slot) -> Result<usize, InvalidValue> {
        let mut first_index = 0;
        for block in self.blocks {
            let bay_count = block.bay_count as usize;
            if block.name.eq_ignore_ascii_case(&slot.block) {
                let limits =
                    [(slot.row, block.row_count), (slot.bay, block.bay_count), (slot.tier, block.max_tier)];
                if !limits.iter().all(|(value, limit)| (1..=*limit).contains(value)) {
                    return Err(InvalidValue::new(
                        "slot_outside_block",
                        format!("{slot:?} is outside {block:?}"),
                    ));
                }
                return Ok(first_index + (slot.row as usize - 1) * bay_count + slot.bay as usize - 1);
            }
            first_index += block.row_count as usize * bay_count;
        }
        Err(InvalidValue::new("block_unknown", format!("the yard has no block {:?}", slot.block)))
    }

    /// Puts `visit` in `slot` if the rules allow it.
    pub fn place(&mut self, visit: &'a Visit, slot: &Slot) -> Result<(), InvalidValue> {
        let index = self.find_stack(slot)?;
        let stack = &mut self.stacks[index];
        if visit.size != stack.block.container_size {
            let detail =
                format!("block {} takes size {}, not {}", slot.block, stack.block.container_size, visit.size);
            return Err(InvalidValue::new("block_size_mismatch", detail));
        }
        if slot.tier < stack.get_next_tier() {
            return Err(InvalidValue::new("slot_occupied", format!("{slot:?} holds a container")));
        }
        if slot.tier > stack.get_next_tier() {
            return Err(InvalidValue::new("slot_unsupported", format!("{slot:?} is over an empty slot")));
        }
        if !stack.can_take(visit) {
            let detail = format!("{slot:?} is over an open top or a flat rack");
            return Err(InvalidValue::new("slot_over_open_container", detail));
        }
        stack.visits.push(visit);
        Ok(())
    }

    /// Lifts the container out of `slot` if nothing stands on it.
    pub fn lift(&mut self, slot: &Slot) -> Result<Option<&'a Visit>, InvalidValue> {
        let index = self.find_stack(slot)?;
        let visits = &mut self.stacks[index].visits;
        if visits.len() > slot.tier as usize {
            return Err(build_blocked_error(visits.len() - slot.tier as usize));
        }
        Ok(if visits.len() == slot.tier as usize { visits.pop() } else { None })
    }
}

pub fn build_blocked_error(blocker_count: usize) -> InvalidValue {
    InvalidValue::new("container_blocked", format!("{blocker_count} containers stand on it"))
}
