//! Drives every route with input generated from its OpenAPI schema, as users who may use it.

use axum::http::Method;
use haulyard_server::features::build_registry;
use haulyard_server::http::openapi::build_document;

use super::build_walk;
use crate::support::*;

fn list_bad_values() -> Vec<Value> {
    let deep = (0..100).fold(json!(1), |inner, _| json!([inner]));
    let texts = [
        "",
        "a\u{0}b",
        "-262143-01-01",
        "+262142-12-31",
        "+262142-12-31T23:59:59Z",
        "-262143-01-01T00:00:00Z",
        "0001-01-01",
        "9999-12-31T23:59:59Z",
        "१२é𝕏%_",
    ];
    let numbers = [
        json!(0),
        json!(-1),
        json!(i16::MAX),
        json!(i32::MAX),
        json!(i32::MIN),
        json!(i64::MAX),
        json!(i64::MIN),
        json!(1e308),
    ];
    let others = [json!(uuid::Uuid::nil()), json!("x".repeat(5000)), json!([]), Value::Null, deep];
    texts.map(Value::from).into_iter().chain(numbers).chain(others).collect()
}

/// A value that has the shape of `schema`, and where it can, passes its checks.
fn build_example(document: &Value, schema: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return match reference.rsplit('/').next().unwrap() {
            "PhoneNumber" => json!("9876543210"),
            "ContainerNumber" => json!("CSQU3054383"),
            "ContainerSize" => json!(40),
            "Plate" => json!("MH01A1"),
            "TaxId" => json!("AAPFU0939F"),
            _ => build_example(document, document.pointer(&reference[1..]).unwrap()),
        };
    }
    if let Some(variant) = schema["oneOf"]
        .as_array()
        .and_then(|variants| variants.iter().find(|variant| variant["type"] != "null"))
    {
        return build_example(document, variant);
    }
    match (schema["type"].as_str().or(schema["type"][0].as_str()), schema["format"].as_str()) {
        _ if schema["enum"].is_array() => schema["enum"][0].clone(),
        (Some("object"), _) => {
            let required = schema["required"].as_array().into_iter().flatten().filter_map(Value::as_str);
            required.map(|name| (name, build_example(document, &schema["properties"][name]))).collect()
        }
        (Some("array"), _) => json!([build_example(document, &schema["items"])]),
        (Some("integer" | "number"), _) => json!(1),
        (Some("boolean"), _) => json!(true),
        (_, Some("date")) => json!("2026-06-20"),
        (_, Some("date-time")) => json!("2026-06-15T05:30:00Z"),
        (_, Some("uuid")) => json!(uuid::Uuid::nil()),
        _ => json!("text"),
    }
}

/// The JSON pointer of every value inside `value`.
fn list_pointers(value: &Value, prefix: &str) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => {
            fields.iter().map(|(name, child)| (format!("{prefix}/{name}"), child)).collect()
        }
        Value::Array(items) => items.first().map(|item| (format!("{prefix}/0"), item)).into_iter().collect(),
        _ => Vec::new(),
    };
    children
        .into_iter()
        .flat_map(|(pointer, child)| list_pointers(child, &pointer).into_iter().chain([pointer]))
        .collect()
}

/// Each request differs from a plausible one in one query parameter or body field.
fn list_bad_requests(
    document: &Value,
    operation: &Value,
    path: &str,
    valid_body: &Value,
) -> Vec<(String, Value)> {
    let schema = &operation["requestBody"]["content"]["application/json"]["schema"];
    let body = if schema.is_null() {
        Value::Null
    } else {
        build_example(document, schema).merge(valid_body.clone())
    };
    let properties = schema["$ref"]
        .as_str()
        .and_then(|reference| document.pointer(&reference[1..])?["properties"].as_object());
    let optional_names: Vec<&String> = properties
        .into_iter()
        .flat_map(|fields| fields.keys())
        .filter(|name| body.get(name).is_none())
        .collect();
    let parameters: Vec<&Value> = operation["parameters"]
        .as_array()
        .into_iter()
        .flatten()
        .filter(|parameter| parameter["in"] == "query")
        .collect();
    let to_text = |value: &Value| value.as_str().map_or_else(|| value.to_string(), str::to_owned);
    let build_path = |changed: Option<(&Value, &Value)>| {
        let pairs = parameters.iter().filter_map(|parameter| match changed {
            Some((target, value)) if target == *parameter => {
                Some((to_text(&parameter["name"]), to_text(value)))
            }
            _ => (parameter["required"] == true).then(|| {
                (to_text(&parameter["name"]), to_text(&build_example(document, &parameter["schema"])))
            }),
        });
        format!("{path}?{}", serde_urlencoded::to_string(pairs.collect::<Vec<_>>()).unwrap())
    };

    let mut requests = Vec::new();
    for bad_value in list_bad_values() {
        requests.extend(
            parameters.iter().map(|parameter| (build_path(Some((parameter, &bad_value))), body.clone())),
        );
        requests.extend(
            optional_names
                .iter()
                .map(|name| (build_path(None), body.clone().merge(json!({ *name: bad_value })))),
        );
        for pointer in list_pointers(&body, "") {
            let mut changed = body.clone();
            *changed.pointer_mut(&pointer).unwrap() = bad_value.clone();
            requests.push((build_path(None), changed));
        }
    }
    requests
}

/// The first of `accounts` whom the route does not turn away.
async fn find_entitled<'a>(
    accounts: &'a [Account],
    method: &Method,
    path: &str,
    body: &Value,
) -> Option<&'a Account> {
    for account in accounts {
        if ![401, 403, 404]
            .contains(&account.send_json(method.clone(), path, body.clone()).await.status.as_u16())
        {
            return Some(account);
        }
    }
    None
}

#[tokio::test]
async fn no_route_answers_bad_input_with_a_server_error() {
    let app = TestApp::start().await;
    let walk = build_walk(&app).await;
    app.create_admin(&app.generate_phone()).await;
    let phones: Vec<String> = sqlx::query_scalar("SELECT phone FROM users WHERE phone LIKE '+%' ORDER BY id")
        .fetch_all(&app.state.pool)
        .await
        .unwrap();
    let accounts = futures_util::future::join_all(phones.iter().map(|phone| app.sign_in(phone))).await;
    let document = serde_json::to_value(build_document(build_registry().router)).unwrap();

    let (mut failures, mut request_count) = (Vec::new(), 0);
    for case in &walk.cases {
        let (method, path) = case.build_request();
        let operation =
            &document["paths"][case.route.split_once(' ').unwrap().1][method.as_str().to_lowercase()];
        let requests = list_bad_requests(&document, operation, &path, &case.body);
        if requests.is_empty() {
            continue;
        }
        let Some(account) = find_entitled(&accounts, &method, &path, &case.body).await else { continue };
        request_count += requests.len();
        for (path, body) in requests {
            let response = account.send_json(method.clone(), &path, body.clone()).await;
            if response.status.is_server_error()
                || (response.status.is_client_error() && !response.to_json()["code"].is_string())
            {
                failures.push(
                    format!("{} {} {body}", response.status, response.request_line)
                        .chars()
                        .take(300)
                        .collect::<String>(),
                );
            }
        }
    }
    assert!(request_count > 3000, "only {request_count} requests were sent");
    assert!(failures.is_empty(), "{}", failures.join("\n"));
}
