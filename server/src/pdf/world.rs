//! All that a template can reach: the layout, the fonts and the files passed in. It has no file system.

use std::collections::HashMap;
use std::sync::LazyLock;

use typst::diag::{FileError, FileResult};
use typst::foundations::{Bytes, Datetime, Dict, Duration, IntoValue};
use typst::syntax::{FileId, RootedPath, Source, VirtualPath, VirtualRoot};
use typst::text::{Font, FontBook};
use typst::utils::LazyHash;
use typst::{Library, LibraryExt, World};

macro_rules! include_fonts {
    ($($family:literal),+) => {
        &[$(
            include_bytes!(concat!("../../fonts/", $family, "-Regular.ttf")),
            include_bytes!(concat!("../../fonts/", $family, "-Bold.ttf")),
        )+]
    };
}

/// Noto Sans covers Latin, Devanagari and the rupee sign. Typst falls back to the others by coverage.
const FONT_FILES: &[&[u8]] = include_fonts!(
    "NotoSans",
    "NotoSansBengali",
    "NotoSansGujarati",
    "NotoSansGurmukhi",
    "NotoSansKannada",
    "NotoSansMalayalam",
    "NotoSansOriya",
    "NotoSansTamil",
    "NotoSansTelugu"
);

static FONTS: LazyLock<Vec<Font>> =
    LazyLock::new(|| FONT_FILES.iter().flat_map(|file| Font::iter(Bytes::new(*file))).collect());
static FONT_BOOK: LazyLock<LazyHash<FontBook>> =
    LazyLock::new(|| LazyHash::new(FontBook::from_fonts(FONTS.iter())));
static LAYOUT: LazyLock<Source> = LazyLock::new(|| parse_source("layout.typ", include_str!("layout.typ")));

fn parse_source(name: &str, text: &str) -> Source {
    let path = VirtualPath::new(name).expect("name is a plain file name");
    Source::new(RootedPath::new(VirtualRoot::Project, path).intern(), text.to_owned())
}

pub struct TemplateWorld {
    library: LazyHash<Library>,
    template: Source,
    files: HashMap<String, Bytes>,
}

impl TemplateWorld {
    pub fn new(template: &str, json: String, files: Vec<(String, Vec<u8>)>) -> Self {
        let inputs = Dict::from_iter([("data".into(), json.into_value())]);
        Self {
            library: LazyHash::new(Library::builder().with_inputs(inputs).build()),
            template: parse_source("template.typ", template),
            files: files.into_iter().map(|(name, content)| (name, Bytes::new(content))).collect(),
        }
    }
}

impl World for TemplateWorld {
    fn library(&self) -> &LazyHash<Library> {
        &self.library
    }

    fn book(&self) -> &LazyHash<FontBook> {
        &FONT_BOOK
    }

    fn main(&self) -> FileId {
        self.template.id()
    }

    fn source(&self, id: FileId) -> FileResult<Source> {
        let source = [&self.template, &LAYOUT].into_iter().find(|source| source.id() == id);
        source.cloned().ok_or(FileError::AccessDenied)
    }

    fn file(&self, id: FileId) -> FileResult<Bytes> {
        self.files.get(id.vpath().get_without_slash()).cloned().ok_or(FileError::AccessDenied)
    }

    fn font(&self, index: usize) -> Option<Font> {
        FONTS.get(index).cloned()
    }

    fn today(&self, _: Option<Duration>) -> Option<Datetime> {
        None
    }
}
