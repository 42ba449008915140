use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SearchGroup {
    Tasks,
    Approvals,
    Requests,
    Messages,
    Documents,
    Users,
    Projects,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchParameters {
    #[param(max_length = 200)]
    pub query: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct GroupParameters {
    #[param(inline)]
    pub group: SearchGroup,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TextSegment {
    pub text: String,
    pub is_match: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchResult {
    pub id: Uuid,
    /// A record's title, a person's name, or a message's author.
    pub title: String,
    /// A record's number, a person's team, a message's channel, or a document's project.
    #[schema(required)]
    pub label: Option<String>,
    pub title_segments: Vec<TextSegment>,
    pub excerpt_segments: Vec<TextSegment>,
    #[serde(skip)]
    pub sort_key: i64,
}

/// The first results of each group, newest first.
#[derive(Serialize, ToSchema)]
pub struct SearchResults {
    pub tasks: Vec<SearchResult>,
    pub approvals: Vec<SearchResult>,
    pub requests: Vec<SearchResult>,
    pub messages: Vec<SearchResult>,
    pub documents: Vec<SearchResult>,
    pub users: Vec<SearchResult>,
    pub projects: Vec<SearchResult>,
}
