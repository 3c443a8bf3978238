use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

/// Replaces top-level fields of `base`.
pub fn merge(mut base: Value, overrides: Value) -> Value {
    let Value::Object(overrides) = overrides else {
        panic!("overrides must be an object, not {overrides}");
    };
    base.as_object_mut().unwrap().extend(overrides);
    base
}

pub fn get_id(object: &Value) -> Uuid {
    object["id"].as_str().unwrap().parse().unwrap()
}

/// A valid body for `POST /records`, by default of an egg case found an hour ago.
pub fn build_record(overrides: Value) -> Value {
    let details = match overrides["projectId"].as_str() {
        Some("entanglement") => json!({"material": "net"}),
        _ => json!({}),
    };
    let record = json!({
        "id": Uuid::new_v4(),
        "projectId": "eggcase",
        "speciesConfidence": "unsure",
        "observedAt": Utc::now() - TimeDelta::hours(1),
        "lat": 50.35,
        "lng": -5.15,
        "count": 1,
        "notes": "",
        "details": details,
        "photoIds": [],
    });
    merge(record, overrides)
}

/// A valid body for `POST /surveys`.
pub fn build_survey(overrides: Value) -> Value {
    let survey = json!({
        "id": Uuid::new_v4(),
        "observedAt": Utc::now() - TimeDelta::hours(1),
        "lat": 50.35,
        "lng": -5.15,
        "durationMinutes": 45,
        "searcherCount": 2,
        "foundNothing": false,
        "notes": "",
    });
    merge(survey, overrides)
}

/// A body for `PUT`, based on a record or survey that the server returned.
pub fn build_update(stored: &Value, overrides: Value) -> Value {
    merge(
        merge(stored.clone(), json!({"mutationId": Uuid::new_v4()})),
        overrides,
    )
}
