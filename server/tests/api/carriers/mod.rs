mod dcsa_client;
mod edi_exchange;
mod messages;
mod shipments;

use axum::Router;
use haulyard_dev::scenario::{EdiLine, build_interchange};
use tokio::net::TcpListener;

use crate::support::*;

const CONTAINER_NO: &str = "CSQU3054383";

/// The segments of one IFTSTA status. Times are `DDHHMM` in June 2026.
fn build_status(code: &str, port: &str, time: &str, eta: &str, reported: &str) -> String {
    format!(
        "BGM+23+1+9'DTM+137:202606{reported}:203'RFF+BM:HLCUSHA1'CNI+1'STS+1+{code}'DTM+334:202606{time}:203'LOC+175+{port}'\
         TDT+20+118W+1+++++:::MONSOON STAR'LOC+11+INNSA'DTM+132:202606{eta}:203'EQD+CN+{CONTAINER_NO}+45G1+++5'"
    )
}

fn build_iftsta(statuses: &[String]) -> String {
    build_interchange("IFTSTA", "HAULYARD", &statuses.iter().map(String::as_str).collect::<Vec<_>>())
}

async fn connect_line(app: &TestApp, settings: Value) -> EdiLine {
    app.create_admin(&app.generate_phone()).await.connect_edi_line("HLCU", settings).await
}

/// Serves `router` on a loopback port, and returns its origin.
async fn serve_mock(router: Router) -> String {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let origin = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(axum::serve(listener, router).into_future());
    origin
}

fn list_codes(tracking: &Value) -> Value {
    pluck_field(tracking["events"].as_array().unwrap(), "code")
}
