//! Stylesheets, fonts and icons, compiled into the binary.

use axum::Router;
use axum::http::header;
use axum::routing::get;

use crate::state::AppState;

macro_rules! embed_asset {
    ($file_name:literal, $content_type:literal) => {
        (
            concat!("/assets/", $file_name),
            $content_type,
            include_bytes!(concat!("../../assets/", $file_name)),
        )
    };
}

const ASSETS: &[(&str, &str, &[u8])] = &[
    embed_asset!("base.css", "text/css"),
    embed_asset!("console.css", "text/css"),
    embed_asset!("icons.svg", "image/svg+xml"),
    embed_asset!("inter-400.woff2", "font/woff2"),
    embed_asset!("inter-600.woff2", "font/woff2"),
    embed_asset!("inter-800.woff2", "font/woff2"),
    embed_asset!("inter-license.txt", "text/plain; charset=utf-8"),
    embed_asset!("ionicons-license.txt", "text/plain; charset=utf-8"),
    embed_asset!("mark.svg", "image/svg+xml"),
];

pub fn build_page_router() -> Router<AppState> {
    ASSETS.iter().fold(Router::new(), |router, &(path, content_type, content)| {
        let headers = [
            (header::CONTENT_TYPE, content_type),
            (header::CACHE_CONTROL, "public, max-age=3600"),
            (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        ];
        router.route(path, get(move || async move { (headers, content) }))
    })
}
