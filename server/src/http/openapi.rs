//! The parts of the OpenAPI document that all operations share.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Paths, Ref, ResponseBuilder};
use utoipa::{Modify, OpenApi};
use utoipa_axum::router::OpenApiRouter;

use super::error::Problem;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Haulyard API",
        description = "Amounts are integer paise. Writes accept an `Idempotency-Key` header. Errors are RFC 9457 problem details with a stable `code`."
    ),
    components(schemas(Problem)),
    modifiers(&BearerScheme),
    security(("bearer" = []))
)]
struct BaseDocument;

struct BearerScheme;

impl Modify for BearerScheme {
    fn modify(&self, document: &mut utoipa::openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        document.components.get_or_insert_default().add_security_scheme("bearer", scheme);
    }
}

pub fn build_document(router: OpenApiRouter<AppState>) -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(router.into_openapi());
    document.info.license = None;
    document.info.contact = None;
    document
}

/// Gives each operation its tag and the standard error response.
pub fn describe_operations(paths: &mut Paths, tag: &str) {
    let problem = Content::new(Some(Ref::from_schema_name("Problem")));
    let error_response =
        ResponseBuilder::new().description("Error").content("application/problem+json", problem).build();
    for item in paths.paths.values_mut() {
        let operations = [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            operation.tags = Some(vec![tag.to_owned()]);
            operation.responses.responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
}
