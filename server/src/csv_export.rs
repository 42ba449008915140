//! Streams CSV downloads in batches, so that memory does not grow with the row count.

use std::fmt::Display;

use axum::body::Body;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use futures_util::{StreamExt, stream};

use crate::error::{ApiError, ApiResult};

pub const BATCH_SIZE: i64 = 1000;

/// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &[u8] = "\u{feff}".as_bytes();

pub struct Cell(String);

impl Cell {
    /// For text that a user wrote. A leading apostrophe keeps a spreadsheet from evaluating it.
    pub fn from_text(text: impl Into<Option<String>>) -> Self {
        let text = text.into().unwrap_or_default();
        let is_formula = text.trim_start().starts_with(['=', '+', '-', '@']);
        Self(if is_formula { format!("'{text}") } else { text })
    }

    /// For numbers, times, ids and other values that the server produced.
    pub fn from_value(value: impl Display) -> Self {
        Self(value.to_string())
    }

    pub fn from_optional_value(value: Option<impl Display>) -> Self {
        Self(value.map(|value| value.to_string()).unwrap_or_default())
    }
}

pub trait CsvRow: Send {
    const HEADER: &[&str];

    /// Rows are exported in ascending order of this positive key.
    fn get_sort_key(&self) -> i64;

    fn into_cells(self) -> Vec<Cell>;
}

/// `fetch_batch(after_sort_key)` returns up to `BATCH_SIZE` rows; an empty batch ends the file.
pub fn stream_csv<Row: CsvRow, F>(
    file_name: &str,
    fetch_batch: impl Fn(i64) -> F + Send + 'static,
) -> Response
where
    F: Future<Output = ApiResult<Vec<Row>>> + Send + 'static,
{
    let header = encode_rows([Row::HEADER.iter().map(Cell::from_value).collect()]);
    let header = header.map(|bytes| [BYTE_ORDER_MARK, &bytes].concat());
    let batches = stream::try_unfold(0, move |after_sort_key| {
        let batch = fetch_batch(after_sort_key);
        async move {
            let rows = batch.await?;
            let Some(last_sort_key) = rows.last().map(Row::get_sort_key) else { return Ok(None) };
            Ok(Some((encode_rows(rows.into_iter().map(Row::into_cells))?, last_sort_key)))
        }
    });
    let headers = [
        (CONTENT_TYPE, "text/csv; charset=utf-8".to_owned()),
        (CONTENT_DISPOSITION, format!("attachment; filename=\"{file_name}\"")),
    ];
    (headers, Body::from_stream(stream::iter([header]).chain(batches))).into_response()
}

fn encode_rows(rows: impl IntoIterator<Item = Vec<Cell>>) -> ApiResult<Vec<u8>> {
    let mut writer =
        csv::WriterBuilder::new().terminator(csv::Terminator::CRLF).from_writer(Vec::new());
    for cells in rows {
        writer.write_record(cells.iter().map(|cell| &cell.0)).map_err(ApiError::internal)?;
    }
    writer.into_inner().map_err(ApiError::internal)
}
