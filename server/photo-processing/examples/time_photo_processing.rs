//! Usage: `time_photo_processing <image path> <run count>`. Prints the total duration in
//! milliseconds.

use std::error::Error;
use std::hint::black_box;
use std::time::Instant;

const MAX_SIDE_PX: u16 = 2048;

fn main() -> Result<(), Box<dyn Error>> {
    let arguments: Vec<String> = std::env::args().skip(1).collect();
    let [image_path, run_count] = arguments.as_slice() else {
        return Err("usage: time_photo_processing <image path> <run count>".into());
    };
    let bytes = std::fs::read(image_path)?;
    let start_time = Instant::now();
    for _ in 0..run_count.parse::<u32>()? {
        black_box(photo_processing::process_photo(&bytes, MAX_SIDE_PX)?);
    }
    println!("{:.2}", start_time.elapsed().as_secs_f64() * 1000.0);
    Ok(())
}
