//! Turns an uploaded image into an upright JPEG and a thumbnail. Only pixels are copied, so no
//! metadata survives.
//!
//! This is a separate crate so that development builds can optimise it, and the generic code that
//! it instantiates, without optimising the server.

use std::io::Cursor;

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x3;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, Rgb, RgbImage, guess_format};
use libjpeg_turbo_rs::{PixelFormat, Subsampling, compress};

const MAX_MEGAPIXELS: u64 = 50;
const MAX_INPUT_SIDE_PX: u32 = 16_384;
const THUMBNAIL_SIDE_PX: u16 = 400;
const JPEG_QUALITY: u8 = 85;
const FULL_FILTER: FilterType = FilterType::Lanczos3;
/// Takes a third of the time of Lanczos3, whose extra sharpness a thumbnail does not need.
const THUMBNAIL_FILTER: FilterType = FilterType::Hamming;

#[derive(Debug, thiserror::Error)]
pub enum ProcessingError {
    #[error("the file is not a readable JPEG or PNG image")]
    Unsupported(#[from] ImageError),
    #[error("the image exceeds {MAX_MEGAPIXELS} megapixels or {MAX_INPUT_SIDE_PX} px on one side")]
    TooLarge,
}

pub struct ProcessedPhoto {
    pub full_jpeg: Vec<u8>,
    pub thumbnail_jpeg: Vec<u8>,
    pub width: u16,
    pub height: u16,
}

/// Detects the format from `bytes`. An image is scaled down to `max_side_px`, and never up.
pub fn process_photo(bytes: &[u8], max_side_px: u16) -> Result<ProcessedPhoto, ProcessingError> {
    let (decoded, orientation) = decode_image(bytes)?;
    // Rotating after scaling moves fewer pixels.
    let mut full = DynamicImage::from(scale_down(decoded, max_side_px, FULL_FILTER));
    full.apply_orientation(orientation);
    let full = full.into_rgb8();
    let (width, height) = get_dimensions(&full);
    Ok(ProcessedPhoto {
        full_jpeg: encode_jpeg(&full),
        thumbnail_jpeg: encode_jpeg(&scale_down(full, THUMBNAIL_SIDE_PX, THUMBNAIL_FILTER)),
        width,
        height,
    })
}

fn decode_image(bytes: &[u8]) -> Result<(RgbImage, Orientation), ProcessingError> {
    let reader = ImageReader::with_format(Cursor::new(bytes), guess_format(bytes)?);
    let mut decoder = reader.into_decoder()?;
    // `into_decoder` skips the library's allocation check.
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > MAX_MEGAPIXELS * 1_000_000 || width.max(height) > MAX_INPUT_SIDE_PX {
        return Err(ProcessingError::TooLarge);
    }
    let orientation = decoder.orientation()?;
    Ok((
        flatten_alpha(DynamicImage::from_decoder(decoder)?),
        orientation,
    ))
}

/// Blends onto white. Dropping the alpha channel would reveal pixels that the user had erased.
fn flatten_alpha(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|channel| (255 - (255 - channel) * alpha / 255) as u8))
    })
}

fn scale_down(image: RgbImage, max_side_px: u16, filter: FilterType) -> RgbImage {
    let scale = f64::from(max_side_px) / f64::from(image.width().max(image.height()));
    if scale >= 1.0 {
        return image;
    }
    let [width, height] = [image.width(), image.height()]
        .map(|side| ((f64::from(side) * scale).round() as u32).max(1));
    let mut scaled = RgbImage::new(width, height);
    let source = TypedImageRef::<U8x3>::from_buffer(image.width(), image.height(), &image)
        .expect("an RgbImage buffer matches its dimensions");
    let mut destination = TypedImage::<U8x3>::from_buffer(width, height, &mut scaled)
        .expect("an RgbImage buffer matches its dimensions");
    let options = ResizeOptions::new().resize_alg(ResizeAlg::Convolution(filter));
    Resizer::new()
        .resize_typed(&source, &mut destination, &options)
        .expect("resizing without a crop box is infallible");
    scaled
}

fn get_dimensions(image: &RgbImage) -> (u16, u16) {
    let convert_side = |side| u16::try_from(side).expect("scale_down limits each side to a u16");
    (convert_side(image.width()), convert_side(image.height()))
}

fn encode_jpeg(image: &RgbImage) -> Vec<u8> {
    let (width, height) = get_dimensions(image);
    compress(
        image,
        width.into(),
        height.into(),
        PixelFormat::Rgb,
        JPEG_QUALITY,
        Subsampling::S420,
    )
    .expect("encoding a non-empty image to memory is infallible")
}
