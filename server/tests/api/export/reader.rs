//! Runs the export commands and parses their files.

use std::collections::BTreeMap;
use std::fs::{self, File};
use std::io::read_to_string;
use std::path::Path;

use serde_json::Value;
use tokio::process::Command;
use zip::ZipArchive;

use crate::support::process::{TemporaryDirectory, build_command};
use crate::support::{TestApp, get_id};

pub type Row = BTreeMap<String, String>;

pub struct Archive {
    /// The text of each file, by name.
    pub files: BTreeMap<String, String>,
    pub events: Vec<Row>,
    pub occurrences: Vec<Row>,
    pub measurements: Vec<Row>,
}

impl Archive {
    pub fn find_occurrence(&self, record: &Value) -> &Row {
        find_row(
            &self.occurrences,
            "occurrenceID",
            &get_id(record).urn().to_string(),
        )
    }

    /// Each entry has the form `type: value unit`.
    pub fn describe_measurements(&self) -> Vec<String> {
        let describe_row = |row: &Row| {
            let [name, value, unit] =
                ["Type", "Value", "Unit"].map(|suffix| &row[&format!("measurement{suffix}")]);
            format!("{name}: {value} {unit}").trim_end().to_owned()
        };
        self.measurements.iter().map(describe_row).collect()
    }

    pub fn get_tables(&self) -> [&[Row]; 3] {
        [&self.events, &self.occurrences, &self.measurements]
    }

    #[track_caller]
    pub fn assert_empty(&self) {
        assert_eq!(self.get_tables().concat(), []);
    }

    #[track_caller]
    pub fn assert_lacks(&self, value: &str) {
        for (file_name, text) in &self.files {
            assert!(!text.contains(value), "{file_name} contains {value}");
        }
    }
}

pub fn build_export_command(app: &TestApp, command_name: &str, output_path: &Path) -> Command {
    let mut command = build_command(&[command_name, output_path.to_str().unwrap()]);
    command.env("DATABASE_URL", app.database.url.as_str());
    if command_name == "export-archive" {
        command
            .env("OPERATOR_NAME", "Sharks & <Rays> Trust")
            .env("OPERATOR_CONTACT_EMAIL", "data@example.org");
    }
    command
}

/// Returns the command's standard output.
pub async fn run_export(app: &TestApp, command_name: &str, output_path: &Path) -> String {
    let mut command = build_export_command(app, command_name, output_path);
    let output = command.output().await.unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

pub async fn export_records(app: &TestApp) -> Vec<Row> {
    parse_rows(&export_records_text(app).await, &csv::ReaderBuilder::new())
}

pub async fn export_records_text(app: &TestApp) -> String {
    let directory = TemporaryDirectory::create();
    let path = directory.0.join("records.csv");
    run_export(app, "export-records", &path).await;
    fs::read_to_string(path).unwrap()
}

pub async fn export_archive(app: &TestApp) -> Archive {
    let directory = TemporaryDirectory::create();
    let path = directory.0.join("archive.zip");
    run_export(app, "export-archive", &path).await;
    let mut zip_archive = ZipArchive::new(File::open(path).unwrap()).unwrap();
    let mut files = BTreeMap::new();
    for index in 0..zip_archive.len() {
        let file = zip_archive.by_index(index).unwrap();
        let file_name = String::from_utf8(file.name_raw().to_vec()).unwrap();
        files.insert(file_name, read_to_string(file).unwrap());
    }
    let parse_table = |file_name: &str| {
        let mut format = csv::ReaderBuilder::new();
        parse_rows(&files[file_name], format.delimiter(b'\t').quoting(false))
    };
    Archive {
        events: parse_table("event.txt"),
        occurrences: parse_table("occurrence.txt"),
        measurements: parse_table("extendedmeasurementorfact.txt"),
        files,
    }
}

fn parse_rows(text: &str, format: &csv::ReaderBuilder) -> Vec<Row> {
    format
        .from_reader(text.as_bytes())
        .deserialize()
        .map(|row| row.expect("each row has the header's column count"))
        .collect()
}

#[track_caller]
pub fn find_row<'a>(rows: &'a [Row], column: &str, value: &str) -> &'a Row {
    let row = rows.iter().find(|row| row[column] == value);
    row.unwrap_or_else(|| panic!("no row has the {column} {value}"))
}

#[track_caller]
pub fn assert_cells(row: &Row, expected_cells: &[(&str, &str)]) {
    for (column, expected_value) in expected_cells {
        assert_eq!(row[*column], *expected_value, "column {column}");
    }
}
