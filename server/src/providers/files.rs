use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use object_store::ObjectStore;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;

#[derive(clap::Args)]
pub struct FileStoreConfig {
    /// Where uploads are kept when FILE_BUCKET is not set.
    #[arg(long, env, default_value = "files")]
    pub file_directory: PathBuf,
    /// An S3-compatible bucket for uploads, reached with the standard AWS_* variables.
    #[arg(long, env)]
    pub file_bucket: Option<String>,
}

impl FileStoreConfig {
    pub fn open_store(&self) -> anyhow::Result<Arc<dyn ObjectStore>> {
        if let Some(bucket) = &self.file_bucket {
            return Ok(Arc::new(AmazonS3Builder::from_env().with_bucket_name(bucket).build()?));
        }
        std::fs::create_dir_all(&self.file_directory)
            .with_context(|| format!("cannot create FILE_DIRECTORY {}", self.file_directory.display()))?;
        Ok(Arc::new(LocalFileSystem::new_with_prefix(&self.file_directory)?))
    }
}
