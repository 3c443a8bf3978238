use std::fs::{self, DirBuilder, File};
use std::io;
use std::os::unix::fs::DirBuilderExt;
use std::path::{Path, PathBuf};

use anyhow::ensure;
use uuid::Uuid;

/// Holds an export's files until it is complete, and is deleted with this value. It is beside the
/// output path, because a rename is atomic only within one file system.
pub struct StagingDirectory {
    path: PathBuf,
    output_path: PathBuf,
}

impl StagingDirectory {
    pub fn create(output_path: &Path) -> anyhow::Result<Self> {
        // The rename would replace a device or a link, such as /dev/stdout.
        let is_special_file =
            fs::symlink_metadata(output_path).is_ok_and(|metadata| !metadata.is_file());
        ensure!(
            !is_special_file,
            "the path exists and is not a regular file"
        );
        let path = output_path.with_file_name(format!(".strandline-export-{}", Uuid::new_v4()));
        DirBuilder::new().mode(0o700).create(&path)?;
        Ok(Self {
            path,
            output_path: output_path.to_owned(),
        })
    }

    /// The file that `commit` moves to the output path. Its siblings are temporary.
    pub fn get_file_path(&self) -> PathBuf {
        self.path.join("output")
    }

    pub fn commit(self) -> io::Result<()> {
        File::open(self.get_file_path())?.sync_all()?;
        fs::rename(self.get_file_path(), &self.output_path)
    }
}

impl Drop for StagingDirectory {
    fn drop(&mut self) {
        if let Err(error) = fs::remove_dir_all(&self.path) {
            tracing::warn!(%error, path = %self.path.display(), "cannot delete the staging directory");
        }
    }
}
