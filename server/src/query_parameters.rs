use serde::de::IntoDeserializer;
use serde::{Deserialize, Deserializer};

use crate::validation::trim_optional_text;

/// Reads an empty query parameter, as in `?project=`, as an absent one.
pub fn deserialize_unless_blank<'de, D, T>(deserializer: D) -> Result<Option<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    trim_optional_text(Option::deserialize(deserializer)?)
        .map(|text| T::deserialize(text.into_deserializer()))
        .transpose()
}
