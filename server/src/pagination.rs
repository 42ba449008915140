//! Keyset pagination. A cursor is the sort key of the last row of the previous page.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};
use crate::extract::QueryParameters;

const DEFAULT_PAGE_SIZE: usize = 50;
const MAXIMUM_PAGE_SIZE: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Pagination {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    #[param(minimum = 1, maximum = 100, default = 50)]
    limit: Option<usize>,
}

impl<S: Send + Sync> FromRequestParts<S> for Pagination {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let QueryParameters::<Self>(pagination) =
            QueryParameters::from_request_parts(parts, state).await?;
        if !(1..=MAXIMUM_PAGE_SIZE).contains(&pagination.get_page_size()) {
            let message = format!("Ask for 1 to {MAXIMUM_PAGE_SIZE} items at a time.");
            return Err(ApiError::invalid_field("limit", message));
        }
        Ok(pagination)
    }
}

impl Pagination {
    fn get_page_size(&self) -> usize {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }

    /// The SQL `LIMIT`: one row more than the page, which shows whether another page follows.
    pub fn get_row_limit(&self) -> i64 {
        self.get_page_size() as i64 + 1
    }

    /// Returns the sort key to continue after; `None` for the first page.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let decode_key = |cursor: &str| {
            serde_json::from_slice(&BASE64_URL_SAFE_NO_PAD.decode(cursor).ok()?).ok()
        };
        let build_error = || ApiError::invalid_field("cursor", "Reload the list and try again.");
        self.cursor.as_deref().map(|cursor| decode_key(cursor).ok_or_else(build_error)).transpose()
    }

    /// Builds the page from rows fetched with `get_row_limit`.
    pub fn build_page<T, K: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_sort_key: impl Fn(&T) -> K,
    ) -> Page<T> {
        let has_next_page = rows.len() > self.get_page_size();
        rows.truncate(self.get_page_size());
        let last_row = rows.last().filter(|_| has_next_page);
        let next_cursor =
            last_row.map(|row| BASE64_URL_SAFE_NO_PAD.encode(json!(get_sort_key(row)).to_string()));
        Page { items: rows, next_cursor }
    }
}
