<?xml version="1.0" encoding="UTF-8"?>
<eml:eml xmlns:eml="https://eml.ecoinformatics.org/eml-2.2.0"
    xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
    xsi:schemaLocation="https://eml.ecoinformatics.org/eml-2.2.0 https://rs.gbif.org/schema/eml-gbif-profile/1.3/eml.xsd"
    packageId="{dataset_id}/v{version}" system="http://gbif.org" scope="system" xml:lang="en">
  <dataset>
    <title xml:lang="en">{title}</title>
    <creator>
      <organizationName>{organization}</organizationName>
      <electronicMailAddress>{email}</electronicMailAddress>
    </creator>
    <metadataProvider>
      <organizationName>{organization}</organizationName>
      <electronicMailAddress>{email}</electronicMailAddress>
    </metadataProvider>
    <pubDate>{date}</pubDate>
    <language>en</language>
    <abstract>
      <para>Egg case finds and sightings of sharks, skates, rays and chimaeras, which members of the public submitted with the Strandline app and project staff verified. Timed egg case searches carry their effort, and include searches that found nothing. A stranded egg case may have drifted far from where it was laid.</para>
    </abstract>
    <keywordSet>
      <keyword>Samplingevent</keyword>
      <keywordThesaurus>GBIF Dataset Type Vocabulary: http://rs.gbif.org/vocabulary/gbif/dataset_type_2015-07-10.xml</keywordThesaurus>
    </keywordSet>
    <intellectualRights>
      <para>This work is licensed under a <ulink url="{license_url}"><citetitle>Creative Commons Attribution (CC-BY) 4.0 License</citetitle></ulink>.</para>
    </intellectualRights>
    {coverage}
    <contact>
      <organizationName>{organization}</organizationName>
      <electronicMailAddress>{email}</electronicMailAddress>
    </contact>
    <methods>
      <methodStep>
        <description>
          <para>Coordinates are rounded to 0.01 degrees, and dates are the observer's local dates. The coordinate uncertainty is the distance from the centre of that cell to its corner plus the accuracy of the GPS fix, or {manual_accuracy_m} m for a position entered by hand, rounded up to 100 m. Angling catches, entanglements, and live animals and underwater egg cases of sensitive species are withheld, as are the other records of the same search.</para>
        </description>
      </methodStep>
      <sampling>
        <studyExtent>
          <description>
            <para>Volunteers choose where and when to record, so effort is uneven in space and time.</para>
          </description>
        </studyExtent>
        <samplingDescription>
          <para>A timed egg case search is one event, with its duration and number of searchers. Every other record is an event of its own, with unknown effort. An event without occurrences is a search whose recorder stated that it found no egg cases; it does not show that a species is absent. The event remarks say when some records of a search are not published.</para>
        </samplingDescription>
      </sampling>
      <qualityControl>
        <description>
          <para>Project staff reviewed each occurrence, with its photographs if it had any, and corrected the species where necessary. Records that were not identified to species are given as Chondrichthyes. Sizes are the recorders' estimates. Effort and searches that found nothing are not reviewed.</para>
        </description>
      </qualityControl>
    </methods>
  </dataset>
  <additionalMetadata>
    <metadata>
      <gbif>
        <dateStamp>{timestamp}</dateStamp>
        <hierarchyLevel>dataset</hierarchyLevel>
        <citation>{organization} ({year}). {title}. Sampling event dataset, version of {date}.</citation>
      </gbif>
    </metadata>
  </additionalMetadata>
</eml:eml>
