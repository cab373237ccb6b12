//! Both rankings against a brute-force one, on seeded random markets.

use haulyard_server::domain::city::City;
use haulyard_server::domain::lane::compute_city_km;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};

use crate::support::*;

const CITY_NAMES: [&str; 9] =
    ["Nhava Sheva", "Panvel", "Taloja", "Bhiwandi", "Chakan", "Vapi", "Surat", "Pithampur", "Chennai Port"];

struct Offer {
    owner: Account,
    record: Value,
    rating: f64,
}

/// Sets the rating after the org's records exist, so that the copies on them must follow.
async fn assign_rating(app: &TestApp, owner: &Account, random: &mut StdRng) -> f64 {
    let (average, count) =
        *[(0.0, 0), (2.0, 3), (4.0, 9), (4.5, 2), (5.0, 1), (5.0, 4)].choose(random).unwrap();
    let update = sqlx::query("UPDATE orgs SET rating_avg = $2, rating_count = $3 WHERE id = $1::uuid");
    update.bind(owner.get_org_id()).bind(average).bind(count).execute(&app.state.pool).await.unwrap();
    if count == 0 { 3.0 } else { average }
}

async fn create_posts(app: &TestApp, random: &mut StdRng) -> Vec<Offer> {
    let mut offers = Vec::new();
    for _ in 0..6 {
        let owner = app.create_org("fleet_owner").await;
        let mut records = Vec::new();
        for serial in 1000..1012 {
            let vehicle = json!({
                "plate": format!("MH04AB{serial}"),
                "kind": (["trailer_20", "trailer_40", "multi_axle"].choose(random)),
                "capacityT": random.random_range(20..40),
            });
            let post = json!({
                "vehicleId": owner.post("/vehicles", vehicle).await.expect_ok()["id"],
                "cityId": find_city_id(CITY_NAMES.choose(random).unwrap()),
                "availableFrom": app.state.today() + TimeDelta::days(random.random_range(0..3)),
                "lanes": random.random_bool(0.3).then_some("Nhava Sheva - Nagpur").as_slice(),
                "askingRatePerKm": random.random_bool(0.6).then(|| random.random_range(3_000..9_000)),
            });
            records.push(owner.post("/fleets", post).await.expect_ok());
        }
        let rating = assign_rating(app, &owner, random).await;
        offers.extend(records.into_iter().map(|record| Offer { owner: owner.clone(), record, rating }));
    }
    offers
}

async fn create_loads(app: &TestApp, random: &mut StdRng) -> Vec<Offer> {
    let mut offers = Vec::new();
    for _ in 0..4 {
        let owner = app.create_org("shipper").await;
        let rating = assign_rating(app, &owner, random).await;
        for _ in 0..8 {
            let load = json!({
                "originCityId": find_city_id(CITY_NAMES.choose(random).unwrap()),
                "destinationCityId": find_city_id("Nagpur"),
                "containerSize": ([20, 20, 40, 45].choose(random)),
                "weightT": random.random_range(10..30),
                "pickupDate": app.state.today() + TimeDelta::days(random.random_range(0..5)),
                "targetPrice": to_paise(random.random_range(30_000..70_000)),
            });
            offers.push(Offer { record: owner.post_load(load).await, owner: owner.clone(), rating });
        }
    }
    offers
}

/// The sort key of a pair, lowest first, or `None` if the trailer cannot take the load.
fn compute_sort_key(load: &Value, post: &Value, rating: f64) -> Option<(f64, bool, i32)> {
    let max_size = match post["vehicleKind"].as_str()? {
        "trailer_20" => 20,
        "trailer_40" => 40,
        _ => 45,
    };
    let fits = load["containerSize"].as_i64()? <= max_size
        && load["weightT"].as_f64() <= post["capacityT"].as_f64()
        && load["pickupDate"].as_str() >= post["availableFrom"].as_str();
    let read_city = |city: &Value| City::from(city["id"].as_i64().unwrap() as i32);
    let km = compute_city_km(read_city(&load["origin"]), read_city(&post["city"]));
    let target = load["targetPrice"].as_f64()?;
    let amount =
        post["askingRatePerKm"].as_f64().map_or(target, |rate| rate * load["distanceKm"].as_f64().unwrap());
    let score = 0.5 * (target / amount).min(1.0)
        + 0.3 * (1.0 - f64::from(km) / 500.0).max(0.0)
        + 0.2 * (rating / 5.0);
    let is_preferred = post["lanes"][0]["origin"] == load["origin"];
    fits.then_some((-score, !is_preferred, km))
}

fn rank_by_brute_force(
    candidates: &[Offer],
    compute_key: impl Fn(&Offer) -> Option<(f64, bool, i32)>,
) -> Value {
    let mut ranked: Vec<_> =
        candidates.iter().filter_map(|offer| Some((compute_key(offer)?, offer.record.get_id()))).collect();
    ranked.sort_by(|first, second| first.partial_cmp(second).unwrap());
    ranked.into_iter().take(10).map(|(_, id)| id).collect()
}

async fn list_match_ids(offer: &Offer, collection: &str) -> Value {
    pluck_field(
        &offer.owner.get(&format!("/{collection}/{}/matches", offer.record.get_id())).await.expect_items(),
        "id",
    )
}

#[tokio::test]
async fn matches_equal_a_brute_force_ranking() {
    for seed in 0..2 {
        let (app, mut random) = (TestApp::start().await, StdRng::seed_from_u64(seed));
        let (posts, loads) = (create_posts(&app, &mut random).await, create_loads(&app, &mut random).await);
        for load in &loads {
            let expected =
                rank_by_brute_force(&posts, |post| compute_sort_key(&load.record, &post.record, post.rating));
            assert_eq!(list_match_ids(load, "loads").await, expected, "seed {seed}");
        }
        for post in posts.iter().step_by(3) {
            let expected =
                rank_by_brute_force(&loads, |load| compute_sort_key(&load.record, &post.record, load.rating));
            assert_eq!(list_match_ids(post, "fleets").await, expected, "seed {seed}");
        }
    }
}
