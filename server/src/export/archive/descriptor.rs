//! `meta.xml`, which maps each column to its Darwin Core term.

use super::events::EVENT_TABLE;
use super::measurements::MEASUREMENT_TABLE;
use super::occurrences::OCCURRENCE_TABLE;
use super::table::Table;

enum TableRole {
    Core,
    Extension,
}

pub fn render_descriptor() -> String {
    let tables = [
        render_table(&EVENT_TABLE, TableRole::Core),
        render_table(&OCCURRENCE_TABLE, TableRole::Extension),
        render_table(&MEASUREMENT_TABLE, TableRole::Extension),
    ]
    .concat();
    format!(
        r#"<?xml version="1.0" encoding="UTF-8"?>
<archive xmlns="http://rs.tdwg.org/dwc/text/" metadata="eml.xml">
{tables}</archive>
"#
    )
}

fn render_table<Row>(table: &Table<Row>, role: TableRole) -> String {
    // In an extension, column 0 is only the join key: eventID is not a term of every row type.
    let (element, id_element, first_field_index) = match role {
        TableRole::Core => ("core", "id", 0),
        TableRole::Extension => ("extension", "coreid", 1),
    };
    let Table {
        file_name,
        row_type,
        columns,
    } = table;
    let fields: Vec<String> = columns
        .iter()
        .enumerate()
        .skip(first_field_index)
        .map(|(index, (namespace, name, _))| {
            format!(r#"    <field index="{index}" term="{namespace}{name}"/>"#)
        })
        .collect();
    let fields = fields.join("\n");
    format!(
        r#"  <{element} rowType="{row_type}" encoding="UTF-8"
      fieldsTerminatedBy="\t" linesTerminatedBy="\n" fieldsEnclosedBy="" ignoreHeaderLines="1">
    <files><location>{file_name}</location></files>
    <{id_element} index="0"/>
{fields}
  </{element}>
"#
    )
}
