use actix_web::http::header::{self, ContentType};
use actix_web::web::{Data, Path, Query};
use actix_web::{HttpResponse, delete, get, post};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::lifecycle::delete_unclaimed_photo;
use super::storage::PhotoSize;
use super::upload::{Photo, UploadOutcome, store_photo};
use super::upload_form::{PhotoUpload, build_multipart_config};
use crate::auth::{AuthenticatedUser, OptionalUser};
use crate::error::{ApiError, ApiResult, apply_timeout};
use crate::http::middleware::REQUEST_TIMEOUT;
use crate::state::AppState;
use crate::sync::begin_user_transaction;
use crate::users::Role;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .app_data(build_multipart_config())
        .service(upload_photo)
        .service(get_photo)
        .service(delete_photo);
}

#[derive(Deserialize, IntoParams)]
struct PhotoQuery {
    /// Defaults to `full`.
    #[serde(default)]
    #[param(inline)]
    size: PhotoSize,
}

/// Upload a photo before its record
///
/// Idempotent on `photoId`. A photo that no record claims is deleted after 7 days.
#[utoipa::path(
    tag = "photos",
    security(("bearer" = [])),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses(
        (status = 200, description = "The photo already existed", body = Photo),
        (status = 201, description = "The photo was stored", body = Photo),
        (status = 409, description = "`id_conflict`"),
    )
)]
#[post("/photos")]
async fn upload_photo(
    state: Data<AppState>,
    user: AuthenticatedUser,
    upload: PhotoUpload,
) -> ApiResult<HttpResponse> {
    let operation = store_photo(&state, user.id, upload);
    let outcome = apply_timeout("storing the photo", REQUEST_TIMEOUT, operation).await??;
    Ok(match outcome {
        UploadOutcome::Created(photo) => HttpResponse::Created().json(photo),
        UploadOutcome::AlreadyStored(photo) => HttpResponse::Ok().json(photo),
    })
}

/// Get a photo
///
/// Anyone can read it while its record is publicly listed; otherwise only its owner and verifiers.
#[utoipa::path(
    tag = "photos",
    security((), ("bearer" = [])),
    params(PhotoQuery),
    responses((status = 200, description = "The image", content_type = "image/jpeg"))
)]
#[get("/photos/{id}")]
async fn get_photo(
    state: Data<AppState>,
    caller: ApiResult<OptionalUser>,
    id: Path<Uuid>,
    query: Query<PhotoQuery>,
) -> ApiResult<HttpResponse> {
    let storage_key = find_readable_photo(&state.pool, *id, caller).await?;
    let jpeg = state
        .photo_storage
        .read_file(storage_key, query.size)
        .await?;
    // `private` keeps a photo out of shared caches, where it would outlive its removal.
    Ok(HttpResponse::Ok()
        .insert_header(ContentType::jpeg())
        .insert_header((header::CACHE_CONTROL, "private, max-age=3600"))
        .insert_header((header::VARY, "Authorization"))
        .body(jpeg))
}

/// Returns the storage key. An expired token does not matter for a public photo.
async fn find_readable_photo(
    pool: &PgPool,
    id: Uuid,
    caller: ApiResult<OptionalUser>,
) -> ApiResult<Uuid> {
    let photo = sqlx::query!(
        r#"SELECT photos.user_id, storage_key, records.is_publicly_listed IS TRUE AS "is_public!"
           FROM photos LEFT JOIN records ON records.id = photos.record_id WHERE photos.id = $1"#,
        id
    )
    .fetch_optional(pool)
    .await?;
    if let Some(photo) = photo.as_ref().filter(|photo| photo.is_public) {
        return Ok(photo.storage_key);
    }
    match (photo, caller?.0) {
        (Some(photo), Some(user)) if user.id == photo.user_id || user.role == Role::Verifier => {
            Ok(photo.storage_key)
        }
        _ => Err(ApiError::NotFound),
    }
}

/// Delete a photo that no record has claimed
#[utoipa::path(
    tag = "photos",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The photo is deleted, or did not exist"),
        (status = 403, description = "A record has claimed the photo"),
        (status = 404, description = "The id belongs to another user"),
    )
)]
#[delete("/photos/{id}")]
async fn delete_photo(
    state: Data<AppState>,
    user: AuthenticatedUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    delete_unclaimed_photo(&mut transaction, user.id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
