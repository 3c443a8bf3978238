//! The geographic, temporal and taxonomic extent of the published rows.

use std::collections::BTreeSet;

use chrono::NaiveDate;

use super::events::Event;
use super::occurrences::{Occurrence, Taxon};

#[derive(Default)]
pub struct Coverage {
    lat_range: Option<(f64, f64)>,
    lng_range: Option<(f64, f64)>,
    date_range: Option<(NaiveDate, NaiveDate)>,
    taxa: BTreeSet<Taxon>,
}

impl Coverage {
    pub fn add_entry(&mut self, event: &Event, occurrence: Option<&Occurrence>) {
        extend_range(&mut self.lat_range, event.location.lat);
        extend_range(&mut self.lng_range, event.location.lng);
        extend_range(&mut self.date_range, event.date);
        self.taxa.extend(occurrence.map(Occurrence::get_taxon));
    }

    /// Returns EML's `coverage` element, which an archive without rows lacks.
    pub fn render_element(&self) -> Option<String> {
        let (south, north) = self.lat_range?;
        let (west, east) = self.lng_range?;
        let (first_date, last_date) = self.date_range?;
        let taxa = self.render_taxa();
        Some(format!(
            "<coverage>
      <geographicCoverage>
        <geographicDescription>Coasts and seas where the public made records.</geographicDescription>
        <boundingCoordinates>
          <westBoundingCoordinate>{west}</westBoundingCoordinate>
          <eastBoundingCoordinate>{east}</eastBoundingCoordinate>
          <northBoundingCoordinate>{north}</northBoundingCoordinate>
          <southBoundingCoordinate>{south}</southBoundingCoordinate>
        </boundingCoordinates>
      </geographicCoverage>
      <temporalCoverage>
        <rangeOfDates>
          <beginDate><calendarDate>{first_date}</calendarDate></beginDate>
          <endDate><calendarDate>{last_date}</calendarDate></endDate>
        </rangeOfDates>
      </temporalCoverage>{taxa}
    </coverage>"
        ))
    }

    /// The schema does not allow an empty `taxonomicCoverage`.
    fn render_taxa(&self) -> String {
        if self.taxa.is_empty() {
            return String::new();
        }
        let classifications: String = self.taxa.iter().map(render_classification).collect();
        format!("\n      <taxonomicCoverage>{classifications}\n      </taxonomicCoverage>")
    }
}

fn render_classification(taxon: &Taxon) -> String {
    format!(
        "
        <taxonomicClassification>
          <taxonRankName>{}</taxonRankName>
          <taxonRankValue>{}</taxonRankValue>
        </taxonomicClassification>",
        taxon.rank, taxon.scientific_name
    )
}

fn extend_range<Value: Copy + PartialOrd>(range: &mut Option<(Value, Value)>, value: Value) {
    let (min, max) = range.get_or_insert((value, value));
    if value < *min {
        *min = value;
    } else if value > *max {
        *max = value;
    }
}
