use actix_web::dev::Payload;
use actix_web::error::JsonPayloadError;
use actix_web::web::{Json, JsonConfig};
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use serde_path_to_error::Segment;

use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldError, FieldErrorCode};

const MAX_JSON_KIB: usize = 64;

/// A request's JSON object. Unlike `web::Json`, it reports a mistyped field as a field error.
pub struct JsonBody(Value);

impl JsonBody {
    pub fn parse<T: DeserializeOwned>(&self) -> ApiResult<T> {
        // PostgreSQL cannot store U+0000 in text or jsonb.
        if let Some(path) = find_nul_character(&self.0) {
            let requirement = "must not contain the character U+0000";
            return Err(
                FieldError::new(&path.join("."), FieldErrorCode::Invalid, requirement).into(),
            );
        }
        serde_path_to_error::deserialize(&self.0).map_err(|error| convert_error(&error).into())
    }
}

impl FromRequest for JsonBody {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let object = Json::<Map<String, Value>>::from_request(request, payload);
        Box::pin(async move { Ok(Self(Value::Object(object.await?.into_inner()))) })
    }
}

pub fn build_json_config() -> JsonConfig {
    JsonConfig::default()
        .limit(MAX_JSON_KIB * 1024)
        .error_handler(|error, _| match error {
            JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
                ApiError::PayloadTooLarge(format!("the JSON body exceeds {MAX_JSON_KIB} KiB"))
                    .into()
            }
            JsonPayloadError::ContentType => {
                ApiError::BadRequest("Content-Type must be application/json".to_owned()).into()
            }
            _ => ApiError::BadRequest(error.to_string()).into(),
        })
}

/// Returns the path of the first string value that contains U+0000.
fn find_nul_character(value: &Value) -> Option<Vec<String>> {
    let search_child = |key: &dyn ToString, child| {
        find_nul_character(child).map(|path| [vec![key.to_string()], path].concat())
    };
    match value {
        Value::String(text) => text.contains('\0').then(Vec::new),
        Value::Array(items) => {
            (items.iter().enumerate()).find_map(|(index, item)| search_child(&index, item))
        }
        Value::Object(fields) => fields
            .iter()
            .find_map(|(key, field)| search_child(key, field)),
        _ => None,
    }
}

/// serde exposes the kind of an error only through the start of its message.
fn convert_error(error: &serde_path_to_error::Error<serde_json::Error>) -> FieldError {
    let mut path: Vec<String> = error.path().iter().map(format_segment).collect();
    let message = error.inner().to_string();
    let code = if let Some(field_name) = message.strip_prefix("missing field ") {
        path.push(field_name.trim_matches('`').to_owned());
        FieldErrorCode::Required
    } else if message.starts_with("invalid type: null") {
        FieldErrorCode::Required
    } else if message.starts_with("unknown variant") {
        FieldErrorCode::UnknownChoice
    } else if message.starts_with("invalid value: integer") {
        FieldErrorCode::OutOfRange
    } else {
        FieldErrorCode::Invalid
    };
    match code {
        FieldErrorCode::Required => FieldError::new(&path.join("."), code, "is required"),
        _ => FieldError::new(
            &path.join("."),
            code,
            format!("cannot be parsed: {message}"),
        ),
    }
}

fn format_segment(segment: &Segment) -> String {
    match segment {
        Segment::Seq { index } => index.to_string(),
        _ => segment.to_string(),
    }
}
