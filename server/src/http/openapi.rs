//! Builds the OpenAPI document from the handlers' attributes.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::path::{Operation, ParameterIn};
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, RefOr, Response};
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;
use crate::routes::configure_routes;

#[derive(OpenApi)]
#[openapi(info(title = "Strandline API"), components(schemas(ErrorBody)))]
struct BaseDocument;

pub fn build_document() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.delete,
        ];
        operations
            .into_iter()
            .flatten()
            .for_each(add_error_responses);
    }
    document
}

/// Adds the errors of middleware and extractors, and gives every error the `ApiError` body.
fn add_error_responses(operation: &mut Operation) {
    let has_body = operation.request_body.is_some();
    let has_input = has_body || has_parameter(operation, &ParameterIn::Query);
    let shared_errors = [
        ("400", "The request is malformed", has_input),
        (
            "401",
            "The access token was refused",
            operation.security.is_some(),
        ),
        (
            "404",
            "The resource does not exist",
            has_parameter(operation, &ParameterIn::Path),
        ),
        ("413", "The body is too large", has_body),
        ("422", "One or more fields are invalid", has_input),
        ("429", "A rate limit is exceeded", true),
        ("500", "Internal server error", true),
        ("503", "A dependency is unavailable; retry later", true),
    ];
    let responses = &mut operation.responses.responses;
    for (status, description, is_possible) in shared_errors {
        if is_possible {
            responses
                .entry(status.to_owned())
                .or_insert_with(|| Response::new(description).into());
        }
    }
    for (status, response) in responses {
        if let RefOr::T(response) = response
            && status.starts_with(['4', '5'])
        {
            let content = Content::new(Some(Ref::from_schema_name("ApiError")));
            response
                .content
                .insert("application/json".to_owned(), content.into());
        }
    }
}

fn has_parameter(operation: &Operation, location: &ParameterIn) -> bool {
    operation.parameters.iter().flatten().any(
        |parameter| matches!(parameter, RefOr::T(parameter) if parameter.parameter_in == *location),
    )
}
