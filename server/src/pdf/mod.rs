//! Renders Typst templates to PDF. A template reads its values from `data`, where users' text stays text.

mod world;

use anyhow::anyhow;
use axum::response::Response;
use serde::Serialize;
use typst::diag::SourceDiagnostic;

use self::world::TemplateWorld;
use crate::http::download::respond_with_file;
use crate::state::AppState;

pub const PDF_CONTENT_TYPE: &str = "application/pdf";

pub struct PdfDocument {
    /// Typst source. It starts with `#import "layout.typ": *`.
    template: &'static str,
    data: serde_json::Value,
    files: Vec<(String, Vec<u8>)>,
}

impl PdfDocument {
    pub fn new(template: &'static str, data: impl Serialize) -> Self {
        Self { template, data: serde_json::json!(data), files: Vec::new() }
    }

    /// Adds a file that the template can show with `image(name)`.
    pub fn with_file(mut self, name: &str, content: impl Into<Vec<u8>>) -> Self {
        self.files.push((name.to_owned(), content.into()));
        self
    }

    pub async fn render(self, state: &AppState) -> anyhow::Result<Vec<u8>> {
        state.run_blocking(move || self.compile()).await?
    }

    /// Renders the document as a download named `file_name`.
    pub async fn respond(self, state: &AppState, file_name: &str) -> anyhow::Result<Response> {
        Ok(respond_with_file(PDF_CONTENT_TYPE, file_name, self.render(state).await?))
    }

    fn compile(self) -> anyhow::Result<Vec<u8>> {
        let world = TemplateWorld::new(self.template, self.data.to_string(), self.files);
        let document = typst::compile(&world).output;
        let pdf = document.and_then(|document| typst_pdf::pdf(&document, &Default::default()));
        // Typst's memoization cache otherwise grows with every document.
        typst::comemo::evict(0);
        pdf.map_err(|errors| anyhow!("Typst failed: {}", join_messages(&errors)))
    }
}

fn join_messages(errors: &[SourceDiagnostic]) -> String {
    errors.iter().map(|error| error.message.as_str()).collect::<Vec<_>>().join("; ")
}
