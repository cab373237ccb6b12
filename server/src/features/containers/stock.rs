//! Loads containers in the form that the stacking rules and the planner take.

use super::record::Container;
use crate::domain::container::ContainerType;
use crate::domain::yard::layout::Layout;
use crate::domain::yard::shortlist::{Vacancy, shortlist_blocks};
use crate::domain::yard::{Block, Pickup, Slot, Visit, to_epoch_days};
use crate::features::yards::list_blocks;
use crate::http::prelude::*;

pub struct VisitRow {
    pub id: Uuid,
    pub size: i16,
    pub container_type: ContainerType,
    pub is_laden: bool,
    pub shipping_line: String,
    pub customer: String,
    pub is_examined: bool,
    pub bill_of_lading: Option<String>,
    pub gate_in_at: DateTime<Utc>,
    pub gate_out_at: Option<DateTime<Utc>>,
    pub pickup_booked_at: Option<DateTime<Utc>>,
    pub pickup_due_at: Option<DateTime<Utc>>,
    pub block_id: Option<Uuid>,
    pub slot_row: Option<i16>,
    pub slot_bay: Option<i16>,
    pub slot_tier: Option<i16>,
}

impl VisitRow {
    pub fn into_visit(self) -> Visit {
        let pickup = self.pickup_booked_at.zip(self.pickup_due_at);
        Visit {
            id: self.id,
            size: self.size,
            container_type: self.container_type,
            is_laden: self.is_laden,
            shipping_line: self.shipping_line,
            customer: self.customer.to_lowercase(),
            is_examined: self.is_examined,
            bill_of_lading: self.bill_of_lading.map(|bill| bill.to_uppercase()),
            arrived_at: to_epoch_days(self.gate_in_at),
            departed_at: self.gate_out_at.map(to_epoch_days),
            pickup: pickup.map(|(booked_at, due_at)| Pickup {
                booked_at: to_epoch_days(booked_at),
                due_at: to_epoch_days(due_at),
            }),
        }
    }

    fn find_slot(&self, blocks: &[Block]) -> Option<Slot> {
        let block = blocks.iter().find(|block| Some(block.id) == self.block_id)?;
        Some(Slot {
            block: block.name.clone(),
            row: self.slot_row?,
            bay: self.slot_bay?,
            tier: self.slot_tier?,
        })
    }
}

/// Some blocks of a yard and their containers, lower tiers first.
pub struct Stock {
    pub blocks: Vec<Block>,
    pub visits: Vec<Visit>,
    /// The slot of each of `visits`, if it is in one of `blocks`.
    slots: Vec<Option<Slot>>,
}

/// Loads the containers in `blocks`, and also those with `extra_ids`.
pub async fn load_stock(
    connection: &mut PgConnection,
    yard_id: Uuid,
    blocks: Vec<Block>,
    extra_ids: &[Uuid],
) -> sqlx::Result<Stock> {
    let block_ids: Vec<Uuid> = blocks.iter().map(|block| block.id).collect();
    let mut rows = sqlx::query_as!(
        VisitRow,
        r#"SELECT id, size, container_type, is_laden, shipping_line, customer, examination <> 'none' AS "is_examined!",
                  bill_of_lading, gate_in_at, gate_out_at, pickup.created_at AS "pickup_booked_at?",
                  pickup.slot_start AS "pickup_due_at?", block_id, slot_row, slot_bay, slot_tier
           FROM containers
           LEFT JOIN LATERAL (SELECT * FROM booked_pickups WHERE yard_id = $1 AND container_no = number LIMIT 1) pickup ON true
           WHERE block_id = ANY($2) OR id = ANY($3)"#,
        yard_id,
        &block_ids,
        extra_ids,
    )
    .fetch_all(connection)
    .await?;
    rows.sort_unstable_by_key(|row| row.slot_tier);
    let slots = rows.iter().map(|row| row.find_slot(&blocks)).collect();
    Ok(Stock { blocks, slots, visits: rows.into_iter().map(VisitRow::into_visit).collect() })
}

/// Loads the block of `container`, and the blocks that suit the containers with `moved_ids`, which are of its size.
pub async fn load_candidate_stock(
    connection: &mut PgConnection,
    container: &Container,
    moved_ids: &[Uuid],
) -> sqlx::Result<Stock> {
    let mut blocks = list_blocks(connection, container.yard_id).await?;
    blocks.retain(|block| block.container_size == container.size);
    // Its own block is left out of the shortlist, where the stack that it leaves could pass for a vacancy.
    let other_ids: Vec<Uuid> =
        blocks.iter().map(|block| block.id).filter(|id| Some(*id) != container.block_id).collect();
    let rows = sqlx::query_file!("src/features/containers/vacancies.sql", &other_ids)
        .fetch_all(&mut *connection)
        .await?;
    let vacancies: Vec<Vacancy> = (blocks.iter())
        .filter_map(|block| {
            let row = rows.iter().find(|row| row.id == block.id)?;
            Some(Vacancy { block: block.clone(), tier: row.tier, stack_count: row.stack_count })
        })
        .collect();

    let moved = load_stock(connection, container.yard_id, Vec::new(), moved_ids).await?;
    let shortlist = moved.visits.iter().flat_map(|visit| shortlist_blocks(&vacancies, visit));
    let candidate_ids: Vec<Uuid> = shortlist.map(|block| block.id).chain(container.block_id).collect();
    blocks.retain(|block| candidate_ids.contains(&block.id));
    load_stock(connection, container.yard_id, blocks, &[container.id]).await
}

impl Stock {
    /// Fails only if a block was resized between the reads of the blocks and of the containers.
    pub fn build_layout(&self) -> ApiResult<Layout<'_>> {
        let mut layout = Layout::new(&self.blocks);
        for (visit, slot) in self.visits.iter().zip(&self.slots) {
            if let Some(slot) = slot {
                layout
                    .place(visit, slot)
                    .map_err(|error| ApiError::conflict("yard_changed", error.detail))?;
            }
        }
        Ok(layout)
    }

    /// A loaded container, with its slot if that is in one of `blocks`.
    pub fn find_visit(&self, id: Uuid) -> ApiResult<(&Visit, Option<&Slot>)> {
        let index = self.visits.iter().position(|visit| visit.id == id).or_not_found("container", id)?;
        Ok((&self.visits[index], self.slots[index].as_ref()))
    }
}
