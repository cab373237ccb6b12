//! Suggesting slots and putting containers in them.

use super::learning::fetch_learning;
use super::record::{Container, fetch_containers, fetch_own_container, lock_container, record_event};
use super::stock::{load_candidate_stock, load_stock};
use crate::domain::text::ShortText;
use crate::domain::value::InvalidValue;
use crate::domain::yard::layout::Layout;
use crate::domain::yard::planner::{BlockFit, Choice, LineFit, Planner, Strategy};
use crate::domain::yard::{ContainerEventKind, GridIndex, Slot, Tier, Visit, to_epoch_days};
use crate::features::yards::{list_blocks, require_block};
use crate::http::prelude::*;
use crate::http::roles::{YardOperator, YardStaff};

/// Above this probability, a rehandle is called likely.
const LOW_RISK_LIMIT: f64 = 0.35;

#[derive(Deserialize, ToSchema)]
pub struct SlotInput {
    /// The block's name.
    block: ShortText,
    row: GridIndex,
    bay: GridIndex,
    tier: Tier,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum SuggestionReason {
    Ground,
    SameBillOfLading,
    BelowLeaveLater,
    /// A rehandle is likely here, and no stack at the lowest tier is safer.
    RehandleLikely,
    /// A rehandle is likely here, but the safer stacks are worth more to later arrivals.
    KeepsStacksFree,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlotSuggestion {
    strategy: Strategy,
    block_id: Uuid,
    #[serde(flatten)]
    slot: Slot,
    line_fit: LineFit,
    /// A laden reefer, for which no block with plugs has room.
    lacks_reefer_plug: bool,
    reason: SuggestionReason,
    /// The probability that the container is still there when one below it leaves.
    rehandle_risk: f64,
}

#[derive(Serialize, ToSchema)]
pub struct RetrievalMove {
    container: Container,
    /// Absent when the yard has no room for it.
    to: Option<SlotSuggestion>,
}

pub fn build_rule_conflict(error: InvalidValue) -> ApiError {
    ApiError::conflict(error.code, error.detail)
}

fn describe_choice(layout: &Layout, visit: &Visit, strategy: Strategy, choice: Choice) -> SlotSuggestion {
    let stack = &layout.stacks[choice.stack_index];
    let fit = BlockFit::new(stack.block, visit);
    let reason = match stack.visits.last() {
        None => SuggestionReason::Ground,
        Some(top) if top.shares_bill_with(visit) => SuggestionReason::SameBillOfLading,
        Some(_) if choice.rehandle_risk <= LOW_RISK_LIMIT => SuggestionReason::BelowLeaveLater,
        Some(_) if strategy == Strategy::MinRehandles => SuggestionReason::KeepsStacksFree,
        Some(_) => SuggestionReason::RehandleLikely,
    };
    SlotSuggestion {
        strategy,
        block_id: stack.block.id,
        slot: stack.get_next_slot(),
        line_fit: fit.line,
        lacks_reefer_plug: fit.lacks_reefer_plug,
        reason,
        rehandle_risk: (choice.rehandle_risk * 100.0).round() / 100.0,
    }
}

/// `lowest_tier` first, then `min_rehandles` where the yard's replay shows a gain and its slot differs.
/// With no free slot for the container's size, the answer is 409 `yard_full`.
#[utoipa::path(get, path = "/containers/{id}/slot-suggestions", responses((status = OK, body = Page<SlotSuggestion>)))]
pub async fn suggest_slots(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<SlotSuggestion>>> {
    let mut connection = state.pool.acquire().await?;
    let container = fetch_own_container(&mut connection, staff.org_id, id).await?.require_in_yard()?;
    let learning = fetch_learning(&mut connection, container.yard_id).await?;
    let stock = load_candidate_stock(&mut connection, &container, &[id]).await?;
    let layout = stock.build_layout()?;
    let (visit, source) = stock.find_visit(id)?;
    let source_index = source.and_then(|slot| layout.find_stack(slot).ok());
    let planner = Planner::new(&learning.model, visit, to_epoch_days(state.now()));

    let mut suggestions: Vec<SlotSuggestion> = (learning.list_strategies().iter())
        .filter_map(|&strategy| {
            let choice = planner.choose_stack(&layout, strategy, source_index)?;
            Some(describe_choice(&layout, visit, strategy, choice))
        })
        .collect();
    suggestions.dedup_by(|second, first| second.slot == first.slot);
    if suggestions.is_empty() {
        return Err(ApiError::conflict(
            "yard_full",
            format!("no block has a free slot for size {}", container.size),
        ));
    }
    Ok(Json(Page::from_items(suggestions)))
}

/// The moves that uncover a container, in order. It is empty when nothing stands on it.
#[utoipa::path(get, path = "/containers/{id}/retrieval-moves", responses((status = OK, body = Page<RetrievalMove>)))]
pub async fn plan_retrieval(
    State(state): State<AppState>,
    staff: YardStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<RetrievalMove>>> {
    let mut connection = state.pool.acquire().await?;
    let container = fetch_own_container(&mut connection, staff.org_id, id).await?;
    if container.blocker_count == 0 {
        return Ok(Json(Page::from_items(Vec::new())));
    }
    let learning = fetch_learning(&mut connection, container.yard_id).await?;
    let strategy = *learning.list_strategies().last().expect("lowest_tier is always offered");
    let moved_ids = sqlx::query_scalar!(
        "SELECT above.id FROM containers c JOIN containers above USING (block_id, slot_row, slot_bay)
         WHERE c.id = $1 AND above.slot_tier > c.slot_tier",
        id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let stock = load_candidate_stock(&mut connection, &container, &moved_ids).await?;
    let mut layout = stock.build_layout()?;

    let (mut blocker_ids, mut destinations) = (Vec::new(), Vec::new());
    if let (_, Some(slot)) = stock.find_visit(id)? {
        let source_index = layout.find_stack(slot).map_err(build_rule_conflict)?;
        while let Some(blocker) = layout.stacks[source_index].visits.pop().filter(|top| top.id != id) {
            let planner = Planner::new(&learning.model, blocker, to_epoch_days(state.now()));
            let choice = planner.choose_stack(&layout, strategy, Some(source_index));
            blocker_ids.push(blocker.id);
            destinations.push(choice.map(|choice| describe_choice(&layout, blocker, strategy, choice)));
            if let Some(choice) = choice {
                layout.stacks[choice.stack_index].visits.push(blocker);
            }
        }
    }
    let blockers = fetch_containers(&mut connection, &blocker_ids).await?;
    let moves = blockers.into_iter().zip(destinations).map(|(container, to)| RetrievalMove { container, to });
    Ok(Json(Page::from_items(moves.collect())))
}

/// Places a container, or moves it from its slot.
#[utoipa::path(put, path = "/containers/{id}/slot", request_body = SlotInput, responses((status = OK, body = Container)))]
pub async fn place_container(
    operator: YardOperator,
    Path(id): Path<Uuid>,
    Mutation(mut tx, input): Mutation<SlotInput>,
) -> ApiResult<Json<Container>> {
    let (yard, container) = lock_container(&mut tx, operator.org_id, id).await?;
    let mut blocks = list_blocks(&mut tx, yard.id).await?;
    let target = require_block(&blocks, &input.block)?.clone();
    let slot =
        Slot { block: target.name, row: input.row.get(), bay: input.bay.get(), tier: input.tier.get() };
    if container.slot.as_deref() == Some(&slot) {
        return tx.respond(container).await;
    }
    blocks.retain(|block| block.id == target.id || Some(block.id) == container.block_id);
    let stock = load_stock(&mut tx, yard.id, blocks, &[id]).await?;
    let mut layout = stock.build_layout()?;
    layout.find_stack(&slot).for_field("block")?;
    let (visit, source) = stock.find_visit(id)?;
    if let Some(source) = source {
        layout.lift(source).map_err(build_rule_conflict)?;
    }
    layout.place(visit, &slot).map_err(build_rule_conflict)?;

    sqlx::query!(
        "UPDATE containers SET block_id = $2, slot_row = $3, slot_bay = $4, slot_tier = $5 WHERE id = $1",
        id,
        target.id,
        slot.row,
        slot.bay,
        slot.tier,
    )
    .execute(&mut *tx)
    .await?;
    let kind = if source.is_some() { ContainerEventKind::Moved } else { ContainerEventKind::Placed };
    let container = record_event(&mut tx, &yard, id, &operator.principal, kind, None).await?;
    tx.respond(container).await
}
