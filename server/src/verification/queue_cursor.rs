use std::fmt::{self, Display, Formatter};
use std::str::FromStr;

use chrono::{DateTime, Utc};
use uuid::Uuid;

/// The sort key of a record in the queue.
#[derive(Clone, Copy)]
pub struct QueueCursor {
    pub is_reported: bool,
    pub submitted_at: DateTime<Utc>,
    pub id: Uuid,
}

impl Display for QueueCursor {
    fn fmt(&self, formatter: &mut Formatter<'_>) -> fmt::Result {
        let microseconds = self.submitted_at.timestamp_micros();
        write!(formatter, "{}_{microseconds}_{}", self.is_reported, self.id)
    }
}

impl FromStr for QueueCursor {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let [is_reported, microseconds, id] = text.split('_').collect::<Vec<_>>()[..] else {
            anyhow::bail!("the cursor must have three parts");
        };
        // chrono accepts negative timestamps that PostgreSQL refuses.
        let microseconds = i64::try_from(microseconds.parse::<u64>()?)?;
        Ok(Self {
            is_reported: is_reported.parse()?,
            submitted_at: DateTime::from_timestamp_micros(microseconds)
                .ok_or_else(|| anyhow::anyhow!("the timestamp {microseconds} is out of range"))?,
            id: id.parse()?,
        })
    }
}
