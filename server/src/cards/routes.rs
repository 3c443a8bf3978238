use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::unlocking::{RecordCounts, UserCard, load_user_cards};
use crate::auth::AuthenticatedUser;
use crate::catalog::{CARDS, Card};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_card_collection);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CardCollection {
    unlocked_cards: Vec<UserCard>,
    /// One entry for every card, locked or not.
    progress: Vec<CardProgress>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CardProgress {
    card_id: &'static str,
    /// At most `threshold`. A locked card that has reached it unlocks with the next record.
    current: i64,
    threshold: i64,
}

/// Get the caller's cards and their progress toward the others
#[utoipa::path(
    tag = "cards",
    security(("bearer" = [])),
    responses((status = 200, description = "The collection", body = CardCollection))
)]
#[get("/cards")]
async fn get_card_collection(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<CardCollection>> {
    let mut connection = state.pool.acquire().await?;
    let counts = RecordCounts::load(&mut connection, user.id).await?;
    Ok(Json(CardCollection {
        unlocked_cards: load_user_cards(&mut connection, user.id).await?,
        progress: CARDS
            .iter()
            .map(|card| compute_progress(card, &counts))
            .collect(),
    }))
}

fn compute_progress(card: &'static Card, counts: &RecordCounts) -> CardProgress {
    let threshold = card.unlock_rule.threshold;
    CardProgress {
        card_id: &card.id,
        current: counts.count_matches(&card.unlock_rule).min(threshold),
        threshold,
    }
}
