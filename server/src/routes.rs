use utoipa_actix_web::service_config::ServiceConfig;

/// Both the HTTP server and the OpenAPI document are built from this list.
pub fn configure_routes(config: &mut ServiceConfig) {
    crate::auth::configure_routes(config);
    crate::cards::configure_routes(config);
    crate::community::configure_routes(config);
    crate::events::configure_routes(config);
    crate::health::configure_routes(config);
    crate::moderation::configure_routes(config);
    crate::operator::configure_routes(config);
    crate::photos::configure_routes(config);
    crate::records::configure_routes(config);
    crate::surveys::configure_routes(config);
    crate::sync::configure_routes(config);
    crate::users::configure_routes(config);
    crate::verification::configure_routes(config);
}
