//! A tab-separated file of the archive. One definition gives its header, its rows and its
//! description in `meta.xml`.

use std::fs::File;
use std::mem::ManuallyDrop;
use std::path::Path;

use csv::{QuoteStyle, WriterBuilder};
use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

pub const DC: &str = "http://purl.org/dc/elements/1.1/";
pub const DCTERMS: &str = "http://purl.org/dc/terms/";
pub const DWC: &str = "http://rs.tdwg.org/dwc/terms/";
pub const OBIS: &str = "http://rs.iobis.org/obis/terms/";

const BUFFER_SIZE_BYTES: usize = 256 * 1024;
/// Random ids dominate the compressed size, so a higher level gains little.
const COMPRESSION_LEVEL: i64 = 3;

/// A term's namespace, its name and the function that formats its value.
pub type Column<Row> = (&'static str, &'static str, fn(&Row) -> String);

pub struct Table<Row: 'static> {
    pub file_name: &'static str,
    pub row_type: &'static str,
    /// The first column is `eventID`. No value may contain a tab or a line break.
    pub columns: &'static [Column<Row>],
}

/// A ZIP file takes one entry at a time, so each table is compressed into a ZIP file of its own.
pub struct TableWriter<Row: 'static> {
    columns: &'static [Column<Row>],
    /// Dropping an unfinished `ZipWriter` on a full disk prints its own message to standard error.
    writer: ManuallyDrop<csv::Writer<ZipWriter<File>>>,
    row_count: u64,
}

impl<Row> TableWriter<Row> {
    /// Creates a temporary file beside `archive_path`.
    pub fn create(table: &Table<Row>, archive_path: &Path) -> anyhow::Result<Self> {
        let file = File::create_new(archive_path.with_file_name(table.file_name))?;
        let mut zip_writer = ZipWriter::new(file);
        let options = SimpleFileOptions::default()
            .compression_level(Some(COMPRESSION_LEVEL))
            .large_file(true);
        zip_writer.start_file(table.file_name, options)?;
        let mut writer = WriterBuilder::new()
            .delimiter(b'\t')
            .quote_style(QuoteStyle::Never)
            .buffer_capacity(BUFFER_SIZE_BYTES)
            .from_writer(zip_writer);
        writer.write_record(table.columns.iter().map(|(_, name, _)| name))?;
        Ok(Self {
            columns: table.columns,
            writer: ManuallyDrop::new(writer),
            row_count: 0,
        })
    }

    pub fn write_row(&mut self, row: &Row) -> csv::Result<()> {
        self.row_count += 1;
        let values = self
            .columns
            .iter()
            .map(|(_, _, format_value)| format_value(row));
        self.writer.write_record(values)
    }

    /// Copies the compressed table to `archive`, and returns its row count.
    pub fn append_to(self, archive: &mut ZipWriter<File>) -> anyhow::Result<u64> {
        let zip_writer = ManuallyDrop::into_inner(self.writer)
            .into_inner()
            .map_err(|error| error.into_error())?;
        archive.merge_archive(ZipArchive::new(zip_writer.finish()?)?)?;
        Ok(self.row_count)
    }
}
