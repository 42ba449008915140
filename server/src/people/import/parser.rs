//! Reads a CSV file as spreadsheets save it.

use std::collections::BTreeMap;

use csv::{ReaderBuilder, StringRecord};
use unicode_normalization::UnicodeNormalization;

use super::columns::Column;
use crate::error::{ApiError, ApiResult};

pub const MAXIMUM_FILE_BYTES: usize = 5 * 1024 * 1024;
pub const MAXIMUM_ROW_COUNT: usize = 10_000;

const DELIMITERS: [u8; 4] = *b",;\t|";
/// The header is among this many leading rows that are not blank.
const HEADER_SEARCH_ROW_COUNT: usize = 20;

pub struct Sheet {
    pub rows: Vec<Row>,
    /// The headers that name no `Column`.
    pub ignored_headers: Vec<String>,
}

pub struct Row {
    pub number: usize,
    pub has_extra_cells: bool,
    cells: BTreeMap<Column, String>,
}

impl Row {
    /// Returns `None` when the file has no such column.
    pub fn get_cell(&self, column: Column) -> Option<&str> {
        self.cells.get(&column).map(String::as_str)
    }
}

pub fn parse_sheet(bytes: &[u8]) -> ApiResult<Sheet> {
    if bytes.len() > MAXIMUM_FILE_BYTES {
        return Err(build_size_error());
    }
    let text = decode_text(bytes)?;
    for delimiter in DELIMITERS {
        let mut records = read_records(&text, delimiter);
        let header =
            records.by_ref().take(HEADER_SEARCH_ROW_COUNT).find(|(_, record)| is_header(record));
        if let Some((_, header)) = header {
            return build_sheet(&header, records);
        }
    }
    Err(build_file_error("We couldn’t find the header. Add a row with the columns Name and Email."))
}

pub fn build_size_error() -> ApiError {
    let megabyte_count = MAXIMUM_FILE_BYTES / 1024 / 1024;
    build_file_error(format!("This file is larger than {megabyte_count} MB. Split it in parts."))
}

/// Returns NFC text without a byte order mark, whose lines end in "\n".
fn decode_text(bytes: &[u8]) -> ApiResult<String> {
    // UTF-16 without a byte order mark can be valid UTF-8, with NUL between its letters.
    let text = str::from_utf8(bytes).ok().filter(|text| !text.contains('\0')).ok_or_else(|| {
        build_file_error(
            "This file isn’t UTF-8 text. In your spreadsheet, choose Save As and the format “CSV UTF-8”, then upload that file.",
        )
    })?;
    let text = text.trim_start_matches('\u{feff}').replace("\r\n", "\n");
    Ok(text.replace('\r', "\n").replace('\u{a0}', " ").nfc().collect())
}

/// Yields the trimmed records that are not blank, each with its spreadsheet row number.
fn read_records(text: &str, delimiter: u8) -> impl Iterator<Item = (usize, StringRecord)> {
    let mut builder = ReaderBuilder::new();
    builder.delimiter(delimiter).has_headers(false).flexible(true);
    let mut row_number = 0;
    // A flexible reader of valid UTF-8 in memory returns no errors.
    builder.from_reader(text.as_bytes()).into_records().flatten().filter_map(move |mut record| {
        // The reader skips empty lines, and counts them into the next record's position.
        let start = record.position().map_or(0, |position| position.byte() as usize);
        row_number += 1 + text[start..].bytes().take_while(|&byte| byte == b'\n').count();
        record.trim();
        record.iter().any(|cell| !cell.is_empty()).then_some((row_number, record))
    })
}

fn is_header(record: &StringRecord) -> bool {
    let has_column = |column| record.iter().any(|cell| Column::from_name(cell) == Some(column));
    has_column(Column::Name) && has_column(Column::Email)
}

fn build_sheet(
    header: &StringRecord,
    records: impl Iterator<Item = (usize, StringRecord)>,
) -> ApiResult<Sheet> {
    let mut column_indexes = BTreeMap::new();
    let mut ignored_headers = Vec::new();
    for (index, name) in header.iter().enumerate().filter(|(_, name)| !name.is_empty()) {
        let Some(column) = Column::from_name(name) else {
            ignored_headers.push(name.to_owned());
            continue;
        };
        if let Some(earlier_index) = column_indexes.insert(column, index) {
            return Err(build_file_error(format!(
                "The columns “{}” and “{name}” mean the same. Remove one.",
                &header[earlier_index]
            )));
        }
    }

    let build_row = |(number, record): (usize, StringRecord)| Row {
        number,
        has_extra_cells: record.iter().skip(header.len()).any(|cell| !cell.is_empty()),
        cells: column_indexes
            .iter()
            .map(|(&column, &index)| (column, record.get(index).unwrap_or_default().to_owned()))
            .collect(),
    };
    let rows: Vec<Row> = records.take(MAXIMUM_ROW_COUNT + 1).map(build_row).collect();
    match rows.len() {
        0 => Err(build_file_error("This file has a header but no people.")),
        1..=MAXIMUM_ROW_COUNT => Ok(Sheet { rows, ignored_headers }),
        _ => Err(build_file_error(format!(
            "This file has more than {MAXIMUM_ROW_COUNT} people. Split it in parts."
        ))),
    }
}

fn build_file_error(message: impl Into<String>) -> ApiError {
    ApiError::invalid_field("file", message)
}
