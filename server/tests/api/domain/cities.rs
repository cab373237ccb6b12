use haulyard_server::domain::city::search_cities;
use haulyard_server::domain::geo::{Point, build_road_route};

fn find_point(name: &str) -> Point {
    search_cities(name, 1)[0].to_point()
}

#[test]
fn search_matches_old_names_and_devanagari() {
    for (search, expected) in [
        ("Bombay", "Mumbai"),
        ("gurgaon", "Gurugram"),
        ("JNPT", "Nhava Sheva"),
        ("Vizag", "Visakhapatnam"),
        ("दिल्ली", "Delhi"),
        ("mund", "Mundra Port"),
    ] {
        assert_eq!(search_cities(search, 1)[0].name, expected);
    }
}

#[test]
fn road_goes_around_the_gulfs_and_bangladesh() {
    for (from, to, expected_waypoint_count) in [
        ("Mumbai", "Delhi", 0),
        ("Mumbai", "Rajkot", 2),
        ("Jamnagar", "Mundra Port", 1),
        ("Kolkata", "Guwahati", 1),
        ("Kolkata", "Agartala", 2),
    ] {
        for (start, end) in [(from, to), (to, from)] {
            assert_eq!(
                build_road_route(find_point(start), find_point(end)).len() - 2,
                expected_waypoint_count,
                "{start} to {end}"
            );
        }
    }
}

#[test]
fn empty_search_starts_with_the_main_ports_and_depots() {
    let names: Vec<&str> = search_cities("", 10).iter().map(|city| city.name).collect();
    assert!(names.contains(&"Nhava Sheva") && names.contains(&"Tughlakabad ICD"), "{names:?}");
}
