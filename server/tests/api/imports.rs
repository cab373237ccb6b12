use crate::support::*;

const STOCK: &str = "Container,Size,Line,Customer,Gate in,Block,Row,Bay,Tier
CSQU3054383,40,MSC,Malwa Polymers,2026-06-02,A,1,1,2
ABCU1234560,40,MSC,Deccan Agro,2026-06-01,A,1,1,1
";
const LOADS: &str = "From,To,Size,Cargo,Weight,Pickup date,Price
Nhava Sheva,\"Aurangabad, MH\",45G1,Resin,24 MT,20/06/2026,\"₹ 40,000\"
Nhava Sheva,\"Aurangabad, MH\",45G1,Resin,24 MT,20/06/2026,\"₹ 40,000\"
";

async fn preview_stock(app: &TestApp, file: impl AsRef<[u8]>) -> Value {
    let yard = app.create_yard().await;
    yard.operator
        .post_file(&yard.build_path("/stock-imports?isPreview=true"), file.as_ref())
        .await
        .expect_ok()
}

fn pluck_counts(report: Value) -> Value {
    json!([report["addedCount"], report["skippedCount"]])
}

#[tokio::test]
async fn stock_is_stacked_whatever_the_order_of_its_rows() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    yard.import_stock(STOCK).await.expect_ok();
    assert_eq!(yard.list_containers("search=ABCU").await[0]["blockerCount"], 1);
}

#[tokio::test]
async fn file_as_people_save_it_reads_like_a_clean_one() {
    let app = TestApp::start().await;
    let saved = "\u{feff}Stock on 15 June;;;\r\n\r\nCONTAINER NO.;size;LINE;Customer;Gate-In Date;Block;Row;Bay;Tier;\r\n\
        csqu 305438-3;40';MSC; Malwa  Polymers ;02-Jun-26;A;1;1;2;\r\n;;;;\r\n\
        ABCU1234560;45G1;MSC;Deccan Agro;1/6/2026;A;1;1;१;\r\n";
    assert_eq!(preview_stock(&app, saved).await, preview_stock(&app, STOCK).await);
}

#[tokio::test]
async fn workbook_reads_like_the_csv() {
    let app = TestApp::start().await;
    assert_eq!(
        preview_stock(&app, include_bytes!("fixtures/stock.xlsx")).await,
        preview_stock(&app, STOCK).await
    );
}

#[tokio::test]
async fn problem_names_its_row_column_and_cause() {
    let app = TestApp::start().await;
    let file = format!("Title\n\n{STOCK}ABCU1234561,40,MSC,Deccan Agro,2026-06-01\n");
    let expected = json!({ "row": 6, "column": "Container", "value": "ABCU1234561", "code": "container_check_digit_wrong" });
    assert_eq!(preview_stock(&app, file).await["problems"], json!([expected]));
}

#[tokio::test]
async fn each_kind_of_bad_row_is_named() {
    let app = TestApp::start().await;
    for (row, code) in [
        ("ABCU1234540,40,MSC,X,06/13/2026", "import_date_invalid"),
        ("ABCU1234540,40,MSC,X,01/07/2026", "import_date_in_future"),
        ("ABCU1234540,30,MSC,X,01/06/2026", "import_size_invalid"),
        ("ABCU1234540,40,MSC,,01/06/2026", "required"),
        ("ABCU1234540,40,MSC,X,01/06/2026,A,1,2", "import_slot_incomplete"),
        ("ABCU1234540,40,MSC,X,01/06/2026,A,1,2,2", "slot_unsupported"),
        ("ABCU1234540,40,MSC,X,01/06/2026,A,1,2,1,9", "import_extra_cells"),
        ("ABCU1234560,40,MSC,X,03/06/2026", "import_row_repeated"),
    ] {
        let report = preview_stock(&app, format!("{STOCK}{row}")).await;
        assert_eq!(pluck_field(report["problems"].as_array().unwrap(), "code"), json!([code]));
    }
}

#[tokio::test]
async fn bad_row_does_not_blame_the_container_above_it() {
    let app = TestApp::start().await;
    assert_eq!(preview_stock(&app, STOCK.replace("2026-06-01", "soon")).await["problemCount"], 1);
}

#[tokio::test]
async fn missing_column_is_named() {
    let app = TestApp::start().await;
    let problem = &preview_stock(&app, STOCK.replace("Customer", "Notes")).await["problems"][0];
    assert_eq!([&problem["column"], &problem["code"]], ["Customer", "import_column_missing"]);
}

#[tokio::test]
async fn unreadable_and_oversized_files_are_refused() {
    let app = TestApp::start().await;
    let yard = app.create_yard().await;
    yard.import_stock(b"\xff\xd8\xff\xe0").await.expect_invalid("file", "import_file_unreadable");
    yard.import_stock(b"PK\x03\x04broken").await.expect_invalid("file", "import_file_unreadable");
    yard.import_stock("").await.expect_invalid("file", "import_header_missing");
    yard.import_stock(format!("{STOCK}{}", "x\n".repeat(19_999)))
        .await
        .expect_invalid("file", "import_too_many_rows");
    yard.import_stock(vec![b' '; 5 * 1024 * 1024 + 1]).await.expect_error(413, "too_large");
}

#[tokio::test]
async fn one_bad_row_stops_the_whole_import() {
    let app = TestApp::start().await;
    let fleet = app.create_org("fleet_owner").await;
    let file = b"Plate,Type,Capacity\nMH46BF2210,40 ft trailer,32\nnot a plate,20,20";
    fleet.post_file("/vehicle-imports", file).await.expect_invalid("file", "import_has_problems");
    assert!(fleet.get("/vehicles").await.expect_items().is_empty());
}

#[tokio::test]
async fn preview_stores_nothing() {
    let app = TestApp::start().await;
    let shipper = app.create_org("shipper").await;
    for path in ["/load-imports?isPreview=true", "/load-imports"] {
        assert_eq!(pluck_counts(shipper.post_file(path, LOADS.as_bytes()).await.expect_ok()), json!([2, 0]));
    }
}

#[tokio::test]
async fn importing_twice_doubles_nothing() {
    let app = TestApp::start().await;
    let (yard, company) = (app.create_yard().await, app.create_org("transport_company").await);
    let vehicles = "Plate,Type,Capacity\nMH46BF2210,40,32\nGJ6Y7317,Multi-axle,35";
    let stock_path = yard.build_path("/stock-imports");
    for (account, path, file) in [
        (&yard.operator, &*stock_path, STOCK),
        (&company, "/load-imports", LOADS),
        (&company, "/vehicle-imports", vehicles),
    ] {
        for expected in [[2, 0], [0, 2]] {
            assert_eq!(
                pluck_counts(account.post_file(path, file.as_bytes()).await.expect_ok()),
                json!(expected)
            );
        }
    }
}

#[tokio::test]
async fn import_keeps_an_unverified_org_within_its_limit() {
    let app = TestApp::start().await;
    let file = format!("{LOADS}{LOADS}");
    let report = app
        .create_pending_org("shipper")
        .await
        .post_file("/load-imports?isPreview=true", file.as_bytes())
        .await
        .expect_ok();
    assert_eq!(report["problems"][0]["code"], "unverified_limit_reached");
}

#[tokio::test]
async fn export_imports_into_another_yard() {
    let app = TestApp::start().await;
    let (source, target) = (app.create_yard().await, app.create_yard().await);
    source.build_stack(1, 2).await;
    source.add_container(1, json!({ "type": "open_top", "isLaden": false, "examination": "pending" })).await;
    let path = "/container-export?search=MSCU0000";
    target.import_stock(source.operator.get(&source.build_path(path)).await.bytes).await.expect_ok();
    let mut files = Vec::new();
    for yard in [source, target] {
        let bytes = yard.operator.get(&yard.build_path(path)).await.bytes;
        files.push(
            str::from_utf8(&bytes)
                .unwrap()
                .lines()
                .map(str::to_owned)
                .collect::<std::collections::BTreeSet<_>>(),
        );
    }
    assert_eq!((files[0].len(), &files[0]), (4, &files[1]));
}

#[tokio::test]
async fn workbook_that_unpacks_past_the_limit_is_refused() {
    let mut archive = zip::ZipWriter::new(std::io::Cursor::new(Vec::new()));
    archive.start_file("xl/sharedStrings.xml", zip::write::SimpleFileOptions::default()).unwrap();
    std::io::Write::write_all(&mut archive, &vec![b' '; 128 * 1024 * 1024]).unwrap();
    let app = TestApp::start().await;
    let response = app.create_yard().await.import_stock(archive.finish().unwrap().into_inner()).await;
    assert!(response.to_json()["detail"].as_str().unwrap().contains("unpacks to"));
}
