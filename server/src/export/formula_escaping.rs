/// Some spreadsheets accept the full-width forms too.
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

/// Inserts an apostrophe wherever a spreadsheet could read `text` as the start of a formula: at its
/// start, and after each of the `separators` at which an import might split it into several cells.
pub fn escape_formulas(text: &str, separators: &[char]) -> String {
    let mut escaped = String::with_capacity(text.len());
    for segment in text.split_inclusive(separators) {
        let has_leading_control = escaped.is_empty() && segment.starts_with(char::is_control);
        if has_leading_control || is_formula(segment) {
            escaped.push('\'');
        }
        escaped.push_str(segment);
    }
    escaped
}

/// An import can trim a cell and remove its quotes before it evaluates the rest.
fn is_formula(cell: &str) -> bool {
    cell.trim_start_matches(|character: char| {
        character.is_whitespace() || character.is_control() || character == '"'
    })
    .starts_with(FORMULA_PREFIXES)
}
