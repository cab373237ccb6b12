//! The OpenAPI document, and a page made from it that loads no script or other file.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use axum::response::Html;
use serde_json::Value;

use crate::features::build_registry;
use crate::http::openapi::build_document;
use crate::http::prelude::*;

static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::json!(build_document(build_registry().router)));
static PAGE: LazyLock<String> =
    LazyLock::new(|| include_str!("reference.html").replace("<!-- content -->", &render_document(&DOCUMENT)));

#[utoipa::path(get, path = "/openapi.json", security(()), responses((status = OK, description = "The OpenAPI document")))]
pub async fn get_openapi_document() -> Json<&'static Value> {
    Json(&DOCUMENT)
}

#[utoipa::path(get, path = "/docs", security(()), responses((status = OK, description = "The API reference, as HTML")))]
pub async fn get_api_reference() -> Html<&'static str> {
    Html(&PAGE)
}

fn list_entries(value: &Value) -> impl Iterator<Item = (&String, &Value)> {
    value.as_object().into_iter().flatten()
}

fn list_items(value: &Value) -> impl Iterator<Item = &Value> {
    value.as_array().into_iter().flatten()
}

fn render_text(value: &Value) -> String {
    value.as_str().unwrap_or_default().replace('&', "&amp;").replace('<', "&lt;")
}

fn render_row(name: &str, is_required: bool, schema: &Value, description: &Value) -> String {
    format!(
        "<tr><td>{name}{}<td>{}<td>{}",
        if is_required { "*" } else { "" },
        render_schema(schema),
        render_text(description)
    )
}

fn render_schema(schema: &Value) -> String {
    let join = |key: &str, render: fn(&Value) -> String, separator| {
        list_items(&schema[key]).map(render).collect::<Vec<_>>().join(separator)
    };
    if let Some((_, name)) = schema["$ref"].as_str().and_then(|reference| reference.rsplit_once('/')) {
        return format!("<a href=\"#{name}\">{name}</a>");
    }
    if schema["properties"].is_object() {
        let is_required = |name: &str| list_items(&schema["required"]).any(|required| required == name);
        let rows = list_entries(&schema["properties"])
            .map(|(name, field)| render_row(name, is_required(name), field, &field["description"]));
        return format!("<table>{}</table>", rows.collect::<String>());
    }
    if schema["items"].is_object() {
        return format!("list of {}", render_schema(&schema["items"]));
    }
    let forms = [
        join("allOf", render_schema, " with "),
        join("oneOf", render_schema, " or "),
        join("enum", render_text, ", "),
        render_text(&schema["format"]),
        join("type", render_text, " or "),
    ];
    forms.into_iter().find(|form| !form.is_empty()).unwrap_or_else(|| render_text(&schema["type"]))
}

fn render_operation(method: &str, path: &str, operation: &Value) -> String {
    let render_body = |label: &str, body: &Value| {
        let schemas: String =
            list_entries(&body["content"]).map(|(_, content)| render_schema(&content["schema"])).collect();
        format!("<tr><td>{label}<td>{schemas}<td>{}", render_text(&body["description"]))
    };
    let rows = list_items(&operation["parameters"])
        .map(|item| {
            render_row(
                &render_text(&item["name"]),
                item["required"] == true,
                &item["schema"],
                &item["description"],
            )
        })
        .chain(operation.get("requestBody").map(|body| render_body("body", body)))
        .chain(list_entries(&operation["responses"]).map(|(status, response)| render_body(status, response)));
    format!(
        "<details><summary><b>{}</b> {path}</summary><p>{} {}</p><table>{}</table></details>",
        method.to_uppercase(),
        render_text(&operation["summary"]),
        render_text(&operation["description"]),
        rows.collect::<String>(),
    )
}

fn render_document(document: &Value) -> String {
    let mut sections: BTreeMap<String, String> = BTreeMap::new();
    for (path, item) in list_entries(&document["paths"]) {
        for (method, operation) in list_entries(item) {
            sections
                .entry(render_text(&operation["tags"][0]))
                .or_default()
                .push_str(&render_operation(method, path, operation));
        }
    }
    let operations = sections.iter().map(|(tag, content)| format!("<h2>{tag}</h2>{content}"));
    let schemas = list_entries(&document["components"]["schemas"]).map(|(name, schema)| {
        format!(
            "<section id=\"{name}\"><b>{name}</b><p>{}</p>{}</section>",
            render_text(&schema["description"]),
            render_schema(schema)
        )
    });
    operations.chain(["<h2>Types</h2>".to_owned()]).chain(schemas).collect()
}
