use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Language;
use crate::catalog::{self, LIMITS};
use crate::error::ApiError;
use crate::validation::{FieldErrorCode, Validator, is_email_address, trim_optional_text};

const OTHER_REGION_ID: &str = "elsewhere";

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileInput {
    alias: String,
    show_alias: bool,
    /// Cleared when absent.
    contact_email: Option<String>,
    /// A region id of the catalog, or `elsewhere`. Cleared when absent.
    home_region_id: Option<String>,
    /// Unchanged when absent.
    language: Option<Language>,
}

pub struct ValidProfile(ProfileInput);

impl TryFrom<ProfileInput> for ValidProfile {
    type Error = ApiError;

    fn try_from(mut input: ProfileInput) -> Result<Self, ApiError> {
        input.alias = input.alias.trim().to_owned();
        input.contact_email = trim_optional_text(input.contact_email);

        let mut validator = Validator::default();
        check_alias(&mut validator, &input.alias);
        if let Some(contact_email) = &input.contact_email {
            check_contact_email(&mut validator, contact_email);
        }
        if let Some(region_id) = &input.home_region_id
            && region_id != OTHER_REGION_ID
            && !catalog::is_region_id(region_id)
        {
            let requirement = format!("must be a region id or {OTHER_REGION_ID}");
            validator.add_error("homeRegionId", FieldErrorCode::UnknownChoice, requirement);
        }
        validator.finish().map(|()| Self(input))
    }
}

fn check_alias(validator: &mut Validator, alias: &str) {
    const FIELD: &str = "alias";
    if alias.contains(char::is_control) {
        validator.add_error(
            FIELD,
            FieldErrorCode::Invalid,
            "must not contain control characters",
        );
    } else {
        validator.check_length(
            FIELD,
            alias,
            LIMITS.alias_min_length..=LIMITS.alias_max_length,
        );
    }
}

fn check_contact_email(validator: &mut Validator, contact_email: &str) {
    const FIELD: &str = "contactEmail";
    validator.check_length(FIELD, contact_email, 0..=LIMITS.email_max_length);
    if !validator.has_error(FIELD) && !is_email_address(contact_email) {
        validator.add_error(FIELD, FieldErrorCode::Invalid, "must be an e-mail address");
    }
}

pub async fn save_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    ValidProfile(profile): ValidProfile,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET alias = $2, show_alias = $3, contact_email = $4, home_region_id = $5,
             language = coalesce($6, language), terms_accepted_at = coalesce(terms_accepted_at, now())
         WHERE id = $1",
        user_id,
        profile.alias,
        profile.show_alias,
        profile.contact_email,
        profile.home_region_id,
        profile.language as _
    )
    .execute(connection)
    .await?;
    Ok(())
}
