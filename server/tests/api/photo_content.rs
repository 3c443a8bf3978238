use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage, Rgba, RgbaImage};
use uuid::Uuid;

use crate::support::images::{build_exif_segment, build_jpeg, encode_jpeg};
use crate::support::{TestApp, TestResponse, TestUser, get_id};

const RED: [u8; 3] = [255, 0, 0];
const GREEN: [u8; 3] = [0, 255, 0];
const BLUE: [u8; 3] = [0, 0, 255];
const WHITE: [u8; 3] = [255, 255, 255];
const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;

async fn upload_file(user: &TestUser, file: &[u8]) -> TestResponse {
    user.post_photo(Uuid::new_v4(), Uuid::new_v4(), file).await
}

/// Returns the full image and the thumbnail that the server makes of `file`.
async fn process_file(user: &TestUser, file: &[u8]) -> [Vec<u8>; 2] {
    let id = get_id(&upload_file(user, file).await.assert_status(201));
    let download_photo = async |size| user.get(&format!("/photos/{id}?size={size}")).await.bytes;
    [
        download_photo("full").await,
        download_photo("thumbnail").await,
    ]
}

fn decode_jpeg(jpeg: &[u8]) -> RgbImage {
    image::load_from_memory_with_format(jpeg, ImageFormat::Jpeg)
        .unwrap()
        .into_rgb8()
}

/// Returns the saturated colours at top left, top right, bottom left and bottom right.
fn get_quadrant_colours(image: &RgbImage) -> [[u8; 3]; 4] {
    [(1, 1), (3, 1), (1, 3), (3, 3)].map(|(column, row)| {
        let pixel = image.get_pixel(image.width() * column / 4, image.height() * row / 4);
        pixel.0.map(|channel| if channel > 127 { 255 } else { 0 })
    })
}

fn contains_bytes(content: &[u8], pattern: &[u8]) -> bool {
    content
        .windows(pattern.len())
        .any(|window| window == pattern)
}

#[tokio::test]
async fn all_eight_exif_orientations_are_served_upright_and_unmirrored() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    // How a camera stores an image whose upright quadrants are red, green, blue and white.
    let stored_quadrants = [
        [RED, GREEN, BLUE, WHITE],
        [GREEN, RED, WHITE, BLUE],
        [WHITE, BLUE, GREEN, RED],
        [BLUE, WHITE, RED, GREEN],
        [RED, BLUE, GREEN, WHITE],
        [GREEN, WHITE, RED, BLUE],
        [WHITE, GREEN, BLUE, RED],
        [BLUE, RED, WHITE, GREEN],
    ];

    for (orientation, quadrants) in (1..=8).zip(stored_quadrants) {
        let (width, height) = if orientation <= 4 { (96, 64) } else { (64, 96) };
        let stored = RgbImage::from_fn(width, height, |x, y| {
            Rgb(quadrants[(2 * (2 * y / height) + 2 * x / width) as usize])
        });
        let file = encode_jpeg(&stored, &[build_exif_segment(orientation)]);

        for jpeg in process_file(&user, &file).await {
            let served = decode_jpeg(&jpeg);
            let actual = (served.dimensions(), get_quadrant_colours(&served));
            assert_eq!(
                actual,
                ((96, 64), [RED, GREEN, BLUE, WHITE]),
                "orientation {orientation}"
            );
        }
    }
}

#[tokio::test]
async fn no_metadata_survives() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let position = b"GPSLatitude=50.351234";
    let exif = [&build_exif_segment(1)[..], position].concat();
    let xmp = [&b"http://ns.adobe.com/xap/1.0/\0"[..], position].concat();
    let comment = [&[0xFF, 0xFE, 0, position.len() as u8 + 2][..], position].concat();
    let mut file = encode_jpeg(&RgbImage::new(32, 32), &[exif, xmp]);
    file.splice(2..2, comment);
    file.extend(position);

    for jpeg in process_file(&user, &file).await {
        assert_eq!(decode_jpeg(&jpeg).dimensions(), (32, 32));
        for metadata in [&position[..], b"Exif", b"adobe"] {
            assert!(!contains_bytes(&jpeg, metadata));
        }
    }
}

#[tokio::test]
async fn long_side_is_scaled_down_and_never_up() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for ((width, height), expected) in [
        ((1200, 2400), [(1024, 2048), (200, 400)]),
        ((300, 200), [(300, 200), (300, 200)]),
        ((8000, 1), [(2048, 1), (400, 1)]),
    ] {
        let served = process_file(&user, &build_jpeg(width, height)).await;
        assert_eq!(served.map(|jpeg| decode_jpeg(&jpeg).dimensions()), expected);
    }
}

#[tokio::test]
async fn transparent_png_with_a_jpeg_name_is_served_on_white() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut png = Cursor::new(Vec::new());
    RgbaImage::from_pixel(16, 16, Rgba([255, 0, 0, 0]))
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();

    let [full, _] = process_file(&user, png.get_ref()).await;

    assert_eq!(get_quadrant_colours(&decode_jpeg(&full)), [WHITE; 4]);
}

#[tokio::test]
async fn heic_or_damaged_content_with_a_jpeg_name_gets_a_field_error() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let heic_header = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic";

    for file in [&heic_header[..], b"", &build_jpeg(8, 8)[..40]] {
        upload_file(&user, file)
            .await
            .assert_field_error("file", "unsupported_image");
    }

    assert_eq!(app.store.count_files().await, 0);
}

#[tokio::test]
async fn file_size_is_limited_to_ten_mebibytes() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let jpeg = build_jpeg(8, 8);
    let pad_jpeg = |size: usize| [jpeg.clone(), vec![0; size - jpeg.len()]].concat();

    upload_file(&user, &pad_jpeg(MAX_PHOTO_BYTES))
        .await
        .assert_status(201);
    for size in [MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES + 100_000] {
        let error = upload_file(&user, &pad_jpeg(size))
            .await
            .assert_error(413, "payload_too_large");
        assert_eq!(error["message"], "the photo exceeds 10485760 bytes");
    }
}

#[tokio::test]
async fn image_over_fifty_megapixels_is_refused_from_its_header() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut file = build_jpeg(8, 8);
    let frame_header = file
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    let dimensions = [7100_u16.to_be_bytes(), 7100_u16.to_be_bytes()].concat();
    file[frame_header + 5..frame_header + 9].copy_from_slice(&dimensions);

    let error = upload_file(&user, &file)
        .await
        .assert_error(413, "payload_too_large");

    assert!(error["message"].as_str().unwrap().contains("50 megapixels"));
}
