use actix_multipart::MultipartError;
use actix_multipart::form::bytes::Bytes;
use actix_multipart::form::text::Text;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::ResponseError;
use actix_web::http::StatusCode;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::catalog::LIMITS;
use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldError, FieldErrorCode};

const MAX_TEXT_FIELD_BYTES: usize = 1024;

#[derive(MultipartForm, ToSchema)]
#[multipart(deny_unknown_fields, duplicate_field = "deny")]
#[schema(rename_all = "camelCase")]
pub struct PhotoUpload {
    /// The record that will list this photo. It need not exist yet.
    #[multipart(rename = "recordId")]
    #[schema(value_type = Uuid)]
    pub record_id: Text<Uuid>,
    /// A random UUID that the client generates.
    #[multipart(rename = "photoId")]
    #[schema(value_type = Uuid)]
    pub photo_id: Text<Uuid>,
    /// A JPEG or PNG image. Its file name and content type are ignored.
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
}

impl PhotoUpload {
    /// The form's own limit covers all fields together, so it is slightly higher than the file's.
    pub fn check_file_size(&self) -> ApiResult<()> {
        if self.file.data.len() > LIMITS.max_photo_bytes {
            return Err(build_size_error());
        }
        Ok(())
    }
}

pub fn build_multipart_config() -> MultipartFormConfig {
    let max_form_bytes = LIMITS.max_photo_bytes + MAX_TEXT_FIELD_BYTES;
    MultipartFormConfig::default()
        .total_limit(max_form_bytes)
        .memory_limit(max_form_bytes)
        .error_handler(|error, _| convert_error(error).into())
}

fn convert_error(error: MultipartError) -> ApiError {
    match error {
        _ if error.status_code() == StatusCode::PAYLOAD_TOO_LARGE => build_size_error(),
        MultipartError::MissingField(name) => {
            FieldError::new(&name, FieldErrorCode::Required, "is required").into()
        }
        MultipartError::Field { name, .. } => {
            FieldError::new(&name, FieldErrorCode::Invalid, "must be a UUID").into()
        }
        _ => ApiError::BadRequest(error.to_string()),
    }
}

fn build_size_error() -> ApiError {
    ApiError::PayloadTooLarge(format!(
        "the photo exceeds {} bytes",
        LIMITS.max_photo_bytes
    ))
}
