//! The OpenAPI document, from which the app's API types are generated.

use utoipa::OpenApi as _;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::ErrorBody;
use crate::records::RecordReference;
use crate::router::build_api_router;

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Countersign", description = "The API of the Countersign app."),
    security(("accessToken" = [])),
    components(schemas(ErrorBody, RecordReference))
)]
struct BaseDocument;

pub fn build_document() -> OpenApi {
    let mut document = BaseDocument::openapi().merge_from(build_api_router().into_openapi());
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("accessToken", bearer_scheme);

    let error_response = ResponseBuilder::new()
        .description("An error; `code` determines the status.")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for item in document.paths.paths.values_mut() {
        let operations =
            [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
