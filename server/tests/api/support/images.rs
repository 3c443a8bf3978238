use image::RgbImage;
use libjpeg_turbo_rs::{Encoder, PixelFormat, SavedMarker};

const APP1_MARKER: u8 = 0xE1;

/// A uniformly grey JPEG.
pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    let pixels = vec![128; (width * height * 3) as usize];
    encode_jpeg(&RgbImage::from_raw(width, height, pixels).unwrap(), &[])
}

/// Each of `app1_segments` becomes an APP1 segment, which is where EXIF and XMP are stored.
pub fn encode_jpeg(image: &RgbImage, app1_segments: &[Vec<u8>]) -> Vec<u8> {
    let (width, height) = (image.width() as usize, image.height() as usize);
    let mut encoder = Encoder::new(image, width, height, PixelFormat::Rgb).quality(90);
    for segment in app1_segments {
        encoder = encoder.saved_marker(SavedMarker {
            code: APP1_MARKER,
            data: segment.clone(),
        });
    }
    encoder.encode().unwrap()
}

/// A big-endian EXIF segment whose only tag is Orientation.
pub fn build_exif_segment(orientation: u8) -> Vec<u8> {
    let header = b"Exif\0\0MM\0\x2a\0\0\0\x08";
    let entry_count = [0, 1];
    let orientation_entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    let next_directory_offset = [0; 4];
    [
        &header[..],
        &entry_count,
        &orientation_entry,
        &next_directory_offset,
    ]
    .concat()
}
