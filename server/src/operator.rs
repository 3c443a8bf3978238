use actix_web::get;
use actix_web::web::{Data, Json};
use clap::builder::NonEmptyStringValueParser;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::state::AppState;
use crate::validation::is_email_address;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_operator);
}

#[derive(Clone, clap::Args, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Operator {
    /// The organisation that runs this service, as named in the app's terms and privacy notice
    #[arg(
        id = "OPERATOR_NAME",
        long = "operator-name",
        env = "OPERATOR_NAME",
        value_parser = NonEmptyStringValueParser::new()
    )]
    pub name: String,

    /// The address at which users reach that organisation
    #[arg(
        id = "OPERATOR_CONTACT_EMAIL",
        long = "operator-contact-email",
        env = "OPERATOR_CONTACT_EMAIL",
        value_parser = parse_email_address
    )]
    pub contact_email: String,
}

fn parse_email_address(text: &str) -> Result<String, &'static str> {
    is_email_address(text)
        .then(|| text.to_owned())
        .ok_or("expected an e-mail address")
}

/// Get the operator's name and contact address
#[utoipa::path(
    tag = "service",
    responses((status = 200, description = "The operator", body = Operator))
)]
#[get("/operator")]
async fn get_operator(state: Data<AppState>) -> Json<Operator> {
    Json(state.config.operator.clone())
}
