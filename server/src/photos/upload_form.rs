use actix_multipart::MultipartError;
use actix_multipart::form::bytes::Bytes;
use actix_multipart::form::text::Text;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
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

/// `MultipartFormConfig::error_handler` is not used, because Content-Type errors bypass it.
impl FromRequest for PhotoUpload {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let form = MultipartForm::<Self>::from_request(request, payload);
        Box::pin(async move {
            let upload = form.await.map_err(convert_error)?.into_inner();
            // The form's own limit covers all fields together, so it is slightly higher.
            if upload.file.data.len() > LIMITS.max_photo_bytes {
                return Err(build_size_error());
            }
            Ok(upload)
        })
    }
}

pub fn build_multipart_config() -> MultipartFormConfig {
    let max_form_bytes = LIMITS.max_photo_bytes + MAX_TEXT_FIELD_BYTES;
    MultipartFormConfig::default()
        .total_limit(max_form_bytes)
        .memory_limit(max_form_bytes)
}

fn convert_error(error: actix_web::Error) -> ApiError {
    if error.as_response_error().status_code() == StatusCode::PAYLOAD_TOO_LARGE {
        return build_size_error();
    }
    match error.as_error() {
        Some(MultipartError::MissingField(name)) => {
            FieldError::new(name, FieldErrorCode::Required, "is required").into()
        }
        Some(MultipartError::Field { name, .. }) => {
            FieldError::new(name, FieldErrorCode::Invalid, "must be a UUID").into()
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
