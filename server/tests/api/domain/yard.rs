use haulyard_dev::yard_simulation::{Information, Traffic, build_block, build_visit};
use haulyard_server::domain::container::ContainerType;
use haulyard_server::domain::yard::dwell::DwellModel;
use haulyard_server::domain::yard::layout::{Layout, can_support};
use haulyard_server::domain::yard::planner::{Planner, Strategy};
use haulyard_server::domain::yard::replay::{Replay, compare_strategies};
use haulyard_server::domain::yard::shortlist::{Vacancy, shortlist_blocks};
use haulyard_server::domain::yard::{Block, Pickup, Slot, Visit};
use proptest::prelude::{prop, prop_assert, prop_assert_eq, proptest};

use crate::support::build_property_config;

fn build_booked_visit(serial: usize, due_at: f64) -> Visit {
    Visit { pickup: Some(Pickup { booked_at: 0.0, due_at }), ..build_visit(serial) }
}

/// The index of the stack that `strategy` picks for `visit` on day 0.
fn choose_among(stacks: &[&[Visit]], visit: &Visit, strategy: Strategy) -> usize {
    let blocks = [build_block(1, stacks.len() as i16)];
    let mut layout = Layout::new(&blocks);
    for (stack, visits) in layout.stacks.iter_mut().zip(stacks) {
        stack.visits.extend(*visits);
    }
    Planner::new(&DwellModel::default(), visit, 0.0)
        .choose_stack(&layout, strategy, None)
        .unwrap()
        .stack_index
}

fn replay_traffic(information: Information) -> Replay {
    let traffic = Traffic { information, customer_count: 10, mean_stock: 75.0, day_count: 120.0 };
    compare_strategies(&[build_block(4, 5)], &traffic.simulate_visits(1))
}

#[test]
fn lowest_tier_breaks_a_tie_toward_the_stack_that_leaves_later() {
    let stacks: [&[Visit]; 2] = [&[build_booked_visit(1, 1.1)], &[build_booked_visit(2, 1.3)]];
    assert_eq!(choose_among(&stacks, &build_booked_visit(3, 1.2), Strategy::LowestTier), 1);
}

#[test]
fn min_rehandles_stacks_a_bill_of_lading_together() {
    let build_billed = |serial| Visit { bill_of_lading: Some("BL1".to_owned()), ..build_visit(serial) };
    let stacks: [&[Visit]; 2] = [&[build_visit(1)], &[build_billed(2), build_billed(3)]];
    assert_eq!(choose_among(&stacks, &build_billed(4), Strategy::MinRehandles), 1);
}

#[test]
fn model_learns_which_customer_stays_longer() {
    let build_past = |customer: &str, days| Visit {
        customer: customer.to_owned(),
        departed_at: Some(days),
        ..build_visit(0)
    };
    let history: Vec<Visit> =
        (0..20).flat_map(|_| [build_past("quick", 2.0), build_past("slow", 12.0)]).collect();
    let model = DwellModel::learn(&history);
    let [quick, slow] =
        [0, 1].map(|index| model.predict_departure(&history[index], 0.0).compute_survival(5.0));
    assert!(quick < 0.1 && slow > 0.9, "{quick} {slow}");
}

#[test]
fn replay_shows_a_gain_only_where_departures_can_be_predicted() {
    assert!(replay_traffic(Information::Pickups).shows_gain());
    assert!(!replay_traffic(Information::None).shows_gain());
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn no_sequence_of_operations_breaks_the_stacking_rules(
        operations in prop::collection::vec((0..16_usize, 0..=3_i16, 0..=7_i16, prop::bool::weighted(0.1)), 0..400),
    ) {
        let blocks = [build_block(1, 2)];
        let visits: Vec<Visit> = (0..16)
            .map(|serial| Visit { container_type: if serial == 0 { ContainerType::FlatRack } else { ContainerType::Dry }, ..build_visit(serial) })
            .collect();
        let mut layout = Layout::new(&blocks);
        let mut slots: Vec<Option<Slot>> = vec![None; visits.len()];
        for (index, bay, tier, is_departure) in operations {
            if slots[index].as_ref().is_some_and(|slot| layout.lift(slot).is_err()) {
                continue;
            }
            let targets = [Some(Slot { block: "A".to_owned(), row: 1, bay, tier }), slots[index].take()];
            slots[index] = targets.into_iter().flatten().find(|slot| !is_departure && layout.place(&visits[index], slot).is_ok());

            for bay in 1..=2 {
                let mut stack: Vec<(i16, &Visit)> = (slots.iter().zip(&visits))
                    .filter_map(|(slot, visit)| slot.as_ref().filter(|slot| slot.bay == bay).map(|slot| (slot.tier, visit)))
                    .collect();
                stack.sort_by_key(|(tier, _)| *tier);
                let tiers: Vec<i16> = stack.iter().map(|(tier, _)| *tier).collect();
                prop_assert_eq!(tiers, (1..=5).take(stack.len()).collect::<Vec<i16>>());
                prop_assert!(stack.iter().rev().skip(1).all(|(_, visit)| can_support(visit.container_type)));
            }
        }
    }
}

proptest! {
    #![proptest_config(build_property_config())]

    #[test]
    fn shortlist_holds_the_four_best_stacks(specs in prop::collection::vec((prop::bool::ANY, 1..=5_i16, 1..=6_i64), 1..12)) {
        let build_vacancy = |(index, &(is_for_other_line, tier, stack_count))| {
            let shipping_line = Some("Other".to_owned()).filter(|_| is_for_other_line);
            Vacancy { block: Block { name: format!("{index}"), shipping_line, ..build_block(10, 10) }, tier, stack_count }
        };
        let vacancies: Vec<Vacancy> = specs.iter().enumerate().map(build_vacancy).collect();
        let list_best_stacks = |is_included: &dyn Fn(&Block) -> bool| {
            let included = vacancies.iter().filter(|vacancy| is_included(&vacancy.block));
            let mut stacks: Vec<_> = included
                .flat_map(|vacancy| vec![(vacancy.block.shipping_line.is_some(), vacancy.tier); vacancy.stack_count as usize])
                .collect();
            stacks.sort();
            stacks.truncate(4);
            stacks
        };
        let shortlist = shortlist_blocks(&vacancies, &build_visit(0));
        prop_assert_eq!(
            list_best_stacks(&|block| shortlist.iter().any(|listed| listed.name == block.name)),
            list_best_stacks(&|_| true)
        );
    }
}
